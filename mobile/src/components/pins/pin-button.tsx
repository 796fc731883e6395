import type { DocumentRecord } from '@/domain/document';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Button } from '../ui/button';

export function PinButton({ record: { id, name, pinnedAt } }: { record: DocumentRecord }) {
  const { library, toasts } = useApp();
  const isPinned = pinnedAt !== null;
  const toggle = useAction(async () => {
    await library.filing.setPinned(id, !isPinned);
    toasts.show(isPinned ? t('Unpinned {name}', { name }) : t('Pinned {name} to Home', { name }));
  });
  return (
    <Button
      kind="link"
      icon={isPinned ? 'bookmark' : 'bookmark-outline'}
      label={isPinned ? t('Unpin') : t('Pin')}
      spokenLabel={isPinned ? t('Unpin from Home') : t('Pin to Home')}
      onPress={toggle.run}
    />
  );
}
