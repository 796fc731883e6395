import { StyleSheet } from 'react-native';
import { countPages, type Draft, waitingPhotoAt } from '@/domain/draft';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { PageImage } from '../document/page-image';
import { type Action, ActionStrip } from '../ui/actions';
import { Column } from '../ui/layout';
import { Text } from '../ui/text';
import { usePageActions } from './use-page-actions';
import { WaitingImage } from './waiting-image';

/** One of a draft's pages, large, in the viewfinder's place. It stays until the user moves on. */
export function CropReview({ draft, index }: { draft: Draft; index: number }) {
  const colours = useColours();
  const { rotate, isRotating, adjust, confirmRemoval } = usePageActions(draft.id);
  const shown = draft.pages[index];
  const waiting = waitingPhotoAt(draft, index);
  const number = index + 1;
  const rotateAll: Action = {
    icon: 'sync-outline',
    label: t('Rotate all'),
    onPress: () => rotate('all'),
  };

  return (
    <Column style={[StyleSheet.absoluteFill, styles.review, { backgroundColor: colours.page }]}>
      <Text kind="small" tone="muted" centred tight>
        {t('Page {number}', { number })}
      </Text>
      {waiting && <WaitingImage photo={waiting} contentFit="contain" />}
      {shown && (
        <>
          <PageImage
            fileName={shown.page.fileName}
            style={[styles.page, isRotating && styles.outdated]}
          />
          <ActionStrip
            actions={[
              {
                icon: 'trash-outline',
                label: t('Remove'),
                onPress: () => confirmRemoval(shown, number),
              },
              { icon: 'refresh-outline', label: t('Rotate'), onPress: () => rotate(shown) },
              ...(countPages(draft) > 1 ? [rotateAll] : []),
              { icon: 'crop-outline', label: t('Adjust'), onPress: () => adjust(index) },
            ]}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  review: { justifyContent: 'center' },
  page: { flex: 1 },
  outdated: { opacity: 0.5 },
});
