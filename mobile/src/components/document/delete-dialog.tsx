import { LIMITS } from '@/constants/limits';
import { useApp } from '@/hooks/use-app';
import { useNameIfSingle } from '@/hooks/use-documents';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';

interface Props {
  ids: string[];
  onDeleted: () => void;
}

export function DeleteDialog({ ids, onDeleted }: Props) {
  const { library, toasts } = useApp();
  const name = useNameIfSingle(ids);
  const count = ids.length;

  async function deleteDocuments() {
    await library.trash.delete(ids);
    onDeleted();
    toasts.show(
      name
        ? t('Deleted {name}', { name })
        : t('{count, plural, one {Deleted # document} other {Deleted # documents}}', { count }),
      () => library.trash.recover(ids),
    );
  }

  return (
    <Dialog
      title={t('{count, plural, =1 {Delete this document?} other {Delete # documents?}}', {
        count,
      })}
      message={t(
        '{count, plural, =1 {You can get it back from Recently deleted for {days} days.} other {You can get them back from Recently deleted for {days} days.}}',
        { count, days: LIMITS.daysInRecentlyDeleted },
      )}
      confirmLabel={t('Delete')}
      dangerous
      onConfirm={deleteDocuments}
    />
  );
}
