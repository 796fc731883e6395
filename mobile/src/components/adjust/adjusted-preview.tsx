import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { Adjustment } from '@/domain/adjustment';
import type { DraftPage } from '@/domain/draft';
import { useApp } from '@/hooks/use-app';
import { JpegImage } from '../document/page-image';
import { Column } from '../ui/layout';
import { Loaded } from '../ui/loaded';

interface Props {
  page: DraftPage;
  adjustment: Adjustment;
}

/** The page as it would be saved. The last one stays, dimmed, while the next is drawn. */
export function AdjustedPreview({ page, adjustment }: Props) {
  const { scanner } = useApp();
  const preview = useQuery({
    queryKey: ['preview', page.page.id, adjustment],
    queryFn: () => scanner.preview(page, adjustment),
    placeholderData: keepPreviousData,
  });
  return (
    <Column grow style={[styles.stage, preview.isPlaceholderData && styles.outdated]}>
      <Loaded query={preview}>
        {(jpeg) => (
          <JpegImage
            jpeg={jpeg}
            accessibilityLabel="The page as it will be saved"
            style={styles.page}
          />
        )}
      </Loaded>
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', paddingVertical: SPACE.m },
  outdated: { opacity: 0.5 },
  page: { flex: 1 },
});
