import { useQuery } from '@tanstack/react-query';
import { formatBytes } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';
import { MenuRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';

/** For Settings. It shows only while a damaged database or its pages are set aside. */
export function QuarantineRow() {
  const { quarantine } = useApp().services;
  const overlays = useOverlays();
  const bytes = useQuery({ queryKey: ['quarantine'], queryFn: () => quarantine.size() });
  if (!bytes.data) return null;

  const size = formatBytes(bytes.data);
  const offerToDelete = () =>
    overlays.show(
      <Dialog
        title={t('Delete the damaged data?')}
        message={t(
          'This frees {size}. It may hold the only copy of pages that were never backed up.',
          { size },
        )}
        confirmLabel={t('Delete')}
        dangerous
        onConfirm={() => quarantine.clear().then(() => bytes.refetch())}
      />,
    );

  return (
    <MenuRow
      icon="bandage-outline"
      label={t('Damaged data')}
      hint={t('Set aside when your papers could not be opened')}
      value={size}
      onPress={offerToDelete}
    />
  );
}
