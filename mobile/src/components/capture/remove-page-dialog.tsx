import { useApp } from '@/hooks/use-app';
import { Dialog } from '../ui/dialog';

interface Props {
  draftId: string;
  pageId: string;
  index: number;
}

export function RemovePageDialog({ draftId, pageId, index }: Props) {
  const { draftPages } = useApp().library;
  return (
    <Dialog
      title={`Remove page ${index + 1}?`}
      confirmLabel="Remove"
      dangerous
      onConfirm={() => draftPages.remove(draftId, pageId)}
    />
  );
}
