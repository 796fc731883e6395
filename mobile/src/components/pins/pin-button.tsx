import type { DocumentRecord } from '@/domain/document';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { Button } from '../ui/button';

export function PinButton({ record: { id, name, pinnedAt } }: { record: DocumentRecord }) {
  const { library, toasts } = useApp();
  const isPinned = pinnedAt !== null;
  const toggle = useAction(async () => {
    await library.filing.setPinned(id, !isPinned);
    toasts.show(isPinned ? `Unpinned ${name}` : `Pinned ${name} to Home`);
  });
  return (
    <Button
      kind="link"
      icon={isPinned ? 'bookmark' : 'bookmark-outline'}
      label={isPinned ? 'Unpin' : 'Pin'}
      spokenLabel={isPinned ? 'Unpin from Home' : 'Pin to Home'}
      onPress={toggle.run}
    />
  );
}
