import { StyleSheet } from 'react-native';
import { SPACE } from '@/constants/layout';
import type { Adjustment } from '@/domain/adjustment';
import { type DraftPage, keyOf } from '@/domain/draft';
import { useApp } from '@/hooks/use-app';
import { usePreviewFile } from '@/hooks/use-preview-file';
import { t } from '@/i18n';
import { PrivateImage } from '../document/page-image';
import { Column } from '../ui/layout';
import { Loaded } from '../ui/loaded';
import { Measured } from '../ui/measured';
import { Zoomable } from '../ui/zoomable';

interface Props {
  page: DraftPage;
  adjustment: Adjustment;
}

/** The very pixels that would be saved. The last ones stay, dimmed, while the next are drawn. */
export function AdjustedPreview({ page, adjustment }: Props) {
  const { scanner } = useApp();
  const preview = usePreviewFile(['adjusted', keyOf(page), adjustment], () =>
    scanner.preview(page, adjustment),
  );
  return (
    <Column grow style={[styles.stage, preview.isPlaceholderData && styles.outdated]}>
      <Loaded query={preview}>
        {({ uri }) => (
          <Measured>
            {(size) => (
              <Zoomable size={size}>
                <PrivateImage
                  uri={uri}
                  accessibilityLabel={t('The page as it will be saved')}
                  allowDownscaling={false}
                  style={size}
                />
              </Zoomable>
            )}
          </Measured>
        )}
      </Loaded>
    </Column>
  );
}

const styles = StyleSheet.create({
  stage: { justifyContent: 'center', paddingVertical: SPACE.s },
  outdated: { opacity: 0.5 },
});
