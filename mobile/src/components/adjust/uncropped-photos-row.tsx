import { sumUncroppedBytes } from '@/db/page-photos';
import { formatBytes } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { useRead } from '@/hooks/use-database';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';
import { MenuRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';

/** For Settings: the space that uncropped photos take, and the way to free it. */
export function UncroppedPhotosRow() {
  const { library, toasts } = useApp();
  const overlays = useOverlays();
  const bytes = useRead(['library', 'uncropped bytes'], sumUncroppedBytes).data ?? 0;
  const size = formatBytes(bytes);

  function offerToClear() {
    if (bytes === 0) return toasts.show(t('There are no uncropped photos to clear.'));
    overlays.show(
      <Dialog
        title={t('Clear the uncropped photos?')}
        message={t(
          'This frees {size}. Your pages stay as they are, but their crops and filters can no longer be undone.',
          { size },
        )}
        confirmLabel={t('Clear')}
        dangerous
        onConfirm={() => library.pageStore.clearUncroppedPhotos()}
      />,
    );
  }

  return (
    <MenuRow
      icon="crop-outline"
      label={t('Uncropped photos')}
      hint={t('Kept only on this phone, so that a crop can be undone')}
      value={size}
      onPress={offerToClear}
    />
  );
}
