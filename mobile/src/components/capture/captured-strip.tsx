import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { countPages } from '@/domain/draft';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/i18n';
import { Row } from '../ui/layout';
import { Text } from '../ui/text';
import { PageProgress } from './page-progress';
import { PageThumbnails, THUMBNAIL_HEIGHT } from './page-thumbnails';

export function CapturedStrip({
  limit,
  ...thumbnails
}: ComponentProps<typeof PageThumbnails> & { limit: number }) {
  const count = countPages(thumbnails.draft);
  const tally = t('{count} of {limit}', { count, limit });
  const isFull = count >= limit;
  useAnnouncement(tally);
  return (
    <Row style={styles.strip}>
      <View style={styles.progress}>
        <PageProgress draft={thumbnails.draft} />
      </View>
      <PageThumbnails {...thumbnails} />
      <View>
        <Text kind="small" tone={isFull ? 'accentText' : 'muted'} centred tight>
          {tally}
        </Text>
        {isFull && (
          <Text kind="meta" tone="accentText" centred tight>
            {t('Page limit')}
          </Text>
        )}
      </View>
    </Row>
  );
}

const PROGRESS_ROOM = 10;

const styles = StyleSheet.create({
  // The bar's room is always there, so that the viewfinder does not jump at each photo.
  strip: {
    minHeight: PROGRESS_ROOM + THUMBNAIL_HEIGHT,
    paddingTop: PROGRESS_ROOM,
    paddingHorizontal: SPACE.s,
  },
  progress: { position: 'absolute', top: 0, left: SPACE.s, right: SPACE.s },
});
