import { useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { Page } from '@/domain/document';
import { countPages, type Draft, type WaitingPhoto, waitingPhotoAt } from '@/domain/draft';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { PageImage } from '../document/page-image';
import { Touchable } from '../ui/touchable';
import { WaitingImage } from './waiting-image';

export const THUMBNAIL_HEIGHT = 52;
const STEP = TOUCH_TARGET + SPACE.xs;

interface Props {
  draft: Draft;
  /** With none chosen, the line follows the newest page. */
  chosenIndex: number | null;
  onChoose: (index: number) => void;
}

/** A line of a draft's pages. A photo has its place here before it has become one. */
export function PageThumbnails({ draft, chosenIndex, onChoose }: Props) {
  const colours = useColours();
  const list = useRef<FlatList<{ key: string; page?: Page; photo?: WaitingPhoto }>>(null);
  const places = Array.from({ length: countPages(draft) }, (_, index) => ({
    key: String(index),
    page: draft.pages[index]?.page,
    photo: waitingPhotoAt(draft, index),
  }));

  return (
    <FlatList
      ref={list}
      data={places}
      horizontal
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      getItemLayout={(_, index) => ({ index, length: STEP, offset: STEP * index })}
      onContentSizeChange={() => chosenIndex === null && list.current?.scrollToEnd()}
      renderItem={({ item: { page, photo }, index }) => (
        <Touchable
          aria-label={t('Show page {number}', { number: index + 1 })}
          aria-selected={index === chosenIndex}
          aria-busy={!page}
          onPress={() => onChoose(index)}
          style={[
            styles.thumbnail,
            {
              backgroundColor: colours.raised,
              borderColor: index === chosenIndex ? colours.accent : colours.raised,
            },
          ]}
        >
          {page && <PageImage thumbnail fileName={page.fileName} style={StyleSheet.absoluteFill} />}
          {photo && <WaitingImage photo={photo} contentFit="cover" />}
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: TOUCH_TARGET,
    height: THUMBNAIL_HEIGHT,
    marginRight: SPACE.xs,
    borderWidth: 2,
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
});
