import { StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SPACE } from '@/constants/layout';
import { type Draft, waitingPhotoAt } from '@/domain/draft';
import type { Size } from '@/domain/image';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';
import { WaitingImage } from '../capture/waiting-image';
import { PageImage } from '../document/page-image';
import { Card } from '../ui/card';
import { Zoomable } from '../ui/zoomable';

const USUAL_KEYBOARD_SHARE = 0.4;
const HEADER_AND_FOOTER = 2 * CONTROL_HEIGHT + 4 * SPACE.s;
/** A label, its input and a line of suggestions, at the usual text size. */
const ROOM_FOR_A_FIELD = 150;
const LOWEST_PINNED = 100;
const UNPINNED_SHARE = 0.3;

/**
 * The window is pinned above the fields where it fits beside one of them and the keyboard, and
 * scrolls with them elsewhere. It leaves the keyboard's room free beforehand: if it shrank as that
 * opened, the focused field would already have been scrolled too far, and end up behind it.
 */
export function usePageWindowLayout(): { size: Size; isPinned: boolean } {
  const { width, height, fontScale } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const keyboard = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  const room = height - top - HEADER_AND_FOOTER - ROOM_FOR_A_FIELD * fontScale;
  const spare = room - Math.max(keyboard, height * USUAL_KEYBOARD_SHARE);
  const isPinned = spare >= LOWEST_PINNED;
  return {
    isPinned,
    size: { width: width - 2 * SPACE.s, height: isPinned ? spare : height * UNPINNED_SHARE },
  };
}

interface Props {
  draft: Draft;
  index: number;
  size: Size;
}

/** Part of the page to copy from, at the screen's full width. It drags and zooms. */
export function PageWindow({ draft, index, size }: Props) {
  const colours = useColours();
  const page = draft.pages[index]?.page;
  const waiting = waitingPhotoAt(draft, index);
  const label = t('Page {number}', { number: index + 1 });
  return (
    <Card flush style={[styles.frame, size, { backgroundColor: colours.raised }]}>
      {waiting && <WaitingImage photo={waiting} contentFit="cover" accessibilityLabel={label} />}
      {page && (
        <Zoomable key={page.id} size={size} contentHeight={(size.width * page.height) / page.width}>
          <PageImage
            fileName={page.fileName}
            accessibilityLabel={label}
            allowDownscaling={false}
            style={styles.page}
          />
        </Zoomable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  page: { flex: 1 },
});
