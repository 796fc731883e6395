import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SPACE } from '@/constants/layout';
import type { Page } from '@/domain/document';
import { useColours } from '@/hooks/use-theme';
import { PageImage } from '../document/page-image';
import { Card } from '../ui/card';
import { Spinner } from '../ui/loaded';
import { Zoomable } from '../ui/zoomable';

const SHARE_OF_SCREEN = 0.3;
const HEADER_AND_FOOTER = 2 * CONTROL_HEIGHT + 3 * SPACE.s;
/** A label, its input and a line of suggestions, at the usual text size. */
const ROOM_FOR_A_FIELD = 150;
const TOO_LOW_TO_READ = 64;

/**
 * The page to copy from, at the screen's full width. It stays in sight above the fields while they
 * scroll, and gives way only where the keyboard leaves no room for both.
 */
export function PinnedPage({ page, number }: { page: Page | undefined; number: number }) {
  const colours = useColours();
  const screen = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const covered = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

  const spare =
    screen.height -
    top -
    Math.max(bottom, covered) -
    HEADER_AND_FOOTER -
    ROOM_FOR_A_FIELD * screen.fontScale;
  const size = {
    width: screen.width - 2 * SPACE.s,
    height: Math.min(spare, screen.height * SHARE_OF_SCREEN),
  };
  if (size.height < TOO_LOW_TO_READ) return null;

  return (
    <Card flush style={[styles.frame, size, { backgroundColor: colours.raised }]}>
      {page ? (
        <Zoomable key={page.id} size={size} contentHeight={(size.width * page.height) / page.width}>
          <PageImage
            fileName={page.fileName}
            accessibilityLabel={`Page ${number}`}
            allowDownscaling={false}
            style={styles.page}
          />
        </Zoomable>
      ) : (
        <Spinner />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: SPACE.s, justifyContent: 'center' },
  page: { flex: 1 },
});
