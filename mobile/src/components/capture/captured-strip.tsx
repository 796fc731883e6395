import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { LIMITS } from '@/constants/limits';
import type { DraftPage } from '@/domain/draft';
import { countOf } from '@/domain/numbers';
import { useAnnouncement } from '@/hooks/use-announcement';
import { PageImage } from '../document/page-image';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const THUMBNAIL_HEIGHT = 56;

interface Props {
  pages: DraftPage[];
  onOpen: (index: number) => void;
}

export function CapturedStrip({ pages, onOpen }: Props) {
  const scroller = useRef<ScrollView>(null);
  useAnnouncement(countOf(pages.length, 'page'));
  const full = pages.length === LIMITS.pagesPerDocument;
  return (
    <Row style={styles.strip}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.pages}
        onContentSizeChange={() => scroller.current?.scrollToEnd()}
      >
        {pages.map(({ page }, index) => (
          <Touchable
            key={page.id}
            aria-label={`Adjust page ${index + 1}`}
            onPress={() => onOpen(index)}
          >
            <PageImage thumbnail fileName={page.fileName} style={styles.thumbnail} />
          </Touchable>
        ))}
      </ScrollView>
      <Text kind="small" tone={full ? 'accentText' : 'muted'} centred tight>
        {pages.length} of {LIMITS.pagesPerDocument}
        {full && '\nPage limit'}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: THUMBNAIL_HEIGHT, paddingHorizontal: SPACE.s },
  pages: { gap: SPACE.s },
  thumbnail: { width: TOUCH_TARGET, height: THUMBNAIL_HEIGHT, borderRadius: RADIUS.thumbnail },
});
