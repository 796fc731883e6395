import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { RADIUS, ROW_GAP, SPACE } from '@/constants/layout';
import type { Page } from '@/domain/document';
import type { Size } from '@/domain/image';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { PageImage } from '../document/page-image';
import { Text } from '../ui/text';
import { Zoomable } from '../ui/zoomable';

interface Props {
  pages: Page[];
  size: Size;
  index: number;
  onIndexChange: (index: number) => void;
}

export function PagePager({ pages, size, index, onIndexChange }: Props) {
  const colours = useColours();
  const [firstIndex] = useState(index);
  const [zoomed, setZoomed] = useState<Record<number, boolean>>({});
  const list = useRef<FlatList<Page>>(null);
  const inView = useRef(index);

  function followScroll(offset: number) {
    inView.current = Math.max(0, Math.min(pages.length - 1, Math.round(offset / size.width)));
    onIndexChange(inView.current);
  }

  // The page can also be changed from outside, as it is on the way back from the full screen.
  useEffect(() => {
    if (index === inView.current) return;
    inView.current = index;
    list.current?.scrollToOffset({ offset: index * size.width, animated: false });
  }, [index, size.width]);

  return (
    <>
      <FlatList
        ref={list}
        aria-label={t('Pages')}
        data={pages}
        horizontal
        pagingEnabled
        scrollEnabled={!zoomed[index]}
        showsHorizontalScrollIndicator={false}
        // A decoded page takes 12 MB, so only the one in view and its neighbours are kept.
        windowSize={3}
        initialNumToRender={1}
        initialScrollIndex={firstIndex}
        getItemLayout={(_, at) => ({ index: at, length: size.width, offset: size.width * at })}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent.contentOffset.x)}
        renderItem={({ item, index: at }) => (
          <Zoomable
            size={size}
            onZoomChange={(isZoomed) => setZoomed((all) => ({ ...all, [at]: isZoomed }))}
          >
            <PageImage
              fileName={item.fileName}
              accessibilityLabel={t('Page {number}', { number: at + 1 })}
              allowDownscaling={false}
              style={size}
            />
          </Zoomable>
        )}
      />
      {pages.length > 1 && (
        <Text kind="meta" tight style={[styles.counter, { backgroundColor: colours.card }]}>
          {t('{number} of {total}', { number: index + 1, total: pages.length })}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counter: {
    position: 'absolute',
    left: SPACE.s,
    bottom: SPACE.s,
    paddingHorizontal: ROW_GAP,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
