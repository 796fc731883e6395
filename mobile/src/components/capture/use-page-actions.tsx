import { useNavigation } from '@react-navigation/native';
import { turnedClockwise } from '@/domain/adjustment';
import { type DraftPage, keyOf } from '@/domain/draft';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';
import { useOverlays } from '../ui/overlay-host';

const turned = ({ adjustment }: DraftPage) => turnedClockwise(adjustment);

/** What can be done to a draft's pages, wherever they show. */
export function usePageActions(draftId: string) {
  const { library, scanner } = useApp();
  const navigation = useNavigation();
  const overlays = useOverlays();
  const rotate = useAction((page: DraftPage | 'all') =>
    page === 'all'
      ? scanner.adjustAllPages(draftId, turned)
      : scanner.adjustPage(draftId, keyOf(page), turned),
  );

  return {
    rotate: rotate.run,
    isRotating: rotate.busy,
    adjust: (index: number) => navigation.navigate('AdjustPage', { draftId, index }),
    confirmRemoval: (page: DraftPage, number: number) =>
      overlays.show(
        <Dialog
          title={t('Remove page {number}?', { number })}
          confirmLabel={t('Remove')}
          dangerous
          onConfirm={() => library.draftPages.remove(draftId, keyOf(page))}
        />,
      ),
  };
}
