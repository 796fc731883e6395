import { LIMITS } from '@/constants/limits';
import { countOf } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { useNameIfSingle } from '@/hooks/use-documents';
import { Dialog } from '../ui/dialog';

interface Props {
  ids: string[];
  onDeleted: () => void;
}

export function DeleteDialog({ ids, onDeleted }: Props) {
  const { library, toasts } = useApp();
  const name = useNameIfSingle(ids);
  const several = ids.length > 1;

  async function deleteDocuments() {
    await library.trash.delete(ids);
    onDeleted();
    toasts.show(`Deleted ${name ?? countOf(ids.length, 'document')}`, () =>
      library.trash.recover(ids),
    );
  }

  return (
    <Dialog
      title={`Delete ${several ? countOf(ids.length, 'document') : 'this document'}?`}
      message={`You can get ${several ? 'them' : 'it'} back from Recently deleted for ${LIMITS.daysInRecentlyDeleted} days.`}
      confirmLabel="Delete"
      dangerous
      onConfirm={deleteDocuments}
    />
  );
}
