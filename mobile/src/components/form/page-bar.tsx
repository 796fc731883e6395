import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@/constants/limits';
import { countPages, type Draft, type DraftPage, keyOf } from '@/domain/draft';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { PageThumbnails } from '../capture/page-thumbnails';
import { usePageActions } from '../capture/use-page-actions';
import { type Action, ActionSheet } from '../ui/actions';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/layout';
import { useOverlays } from '../ui/overlay-host';

interface Props {
  draft: Draft;
  index: number;
  onIndexChange: (index: number) => void;
}

/** Chooses the page that the form shows, and changes, reorders and adds to the pages. */
export function PageBar({ draft, index, onIndexChange }: Props) {
  const { draftPages } = useApp().library;
  const navigation = useNavigation();
  const overlays = useOverlays();
  const { rotate, adjust, confirmRemoval } = usePageActions(draft.id);
  const move = useAction(async ({ page, to }: { page: DraftPage; to: number }) => {
    await draftPages.move(draft.id, keyOf(page), to);
    onIndexChange(to);
  });
  const shown = draft.pages[index];
  const number = index + 1;

  function showActions(page: DraftPage) {
    const last = draft.pages.length - 1;
    const moveTo = (to: number) => () => move.run({ page, to });
    const actions: (Action | false)[] = [
      { icon: 'refresh-outline', label: t('Rotate'), onPress: () => rotate(page) },
      last > 0 && { icon: 'sync-outline', label: t('Rotate all'), onPress: () => rotate('all') },
      index > 1 && {
        icon: 'play-skip-back-outline',
        label: t('Move to the front'),
        onPress: moveTo(0),
      },
      index > 0 && { icon: 'arrow-back', label: t('Move earlier'), onPress: moveTo(index - 1) },
      index < last && { icon: 'arrow-forward', label: t('Move later'), onPress: moveTo(index + 1) },
      {
        icon: 'trash-outline',
        label: t('Remove'),
        dangerous: true,
        onPress: () => confirmRemoval(page, number),
      },
    ];
    overlays.show(
      <ActionSheet
        title={t('Page {number}', { number })}
        actions={actions.filter((action) => action !== false)}
      />,
    );
  }

  return (
    <Row gap={0}>
      <PageThumbnails draft={draft} chosenIndex={index} onChoose={onIndexChange} />
      {shown && (
        <>
          <IconButton
            icon="crop-outline"
            size={20}
            label={t('Adjust page {number}', { number })}
            onPress={() => adjust(index)}
          />
          <IconButton
            icon="ellipsis-horizontal"
            size={20}
            label={t('More for page {number}', { number })}
            onPress={() => showActions(shown)}
          />
        </>
      )}
      {countPages(draft) < LIMITS.pagesPerDocument && (
        <Button
          kind="link"
          label={t('Add page')}
          onPress={() => navigation.navigate('Capture', { draftId: draft.id, fromForm: true })}
        />
      )}
    </Row>
  );
}
