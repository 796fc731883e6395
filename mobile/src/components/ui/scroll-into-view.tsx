import { createContext, type ReactNode, type RefObject, useContext, useRef } from 'react';
import { type ScrollView, type ScrollViewProps, View } from 'react-native';
import { SPACE } from '@/constants/layout';

type Reveal = (target: Pick<View, 'measureLayout'>) => void;

/** So that an error comes with the field that it is about. */
const ROOM_ABOVE = 120;

export const RevealContext = createContext<Reveal | null>(null);

/**
 * For a scroll view: the props to give it, and a function that scrolls it just far enough to show
 * a part of its content. `coveredHeight` says how much of its lower end is out of sight.
 */
export function useReveal(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
  coveredHeight = () => 0,
) {
  const view = useRef({ offset: 0, height: 0 });
  const highestTop = useRef(Infinity);

  const reveal: Reveal = (target) => {
    if (!content.current) return;
    target.measureLayout(content.current, (_left, top, _width, height) => {
      // Of several that appear together, the first is the one to show.
      if (top > highestTop.current) return;
      highestTop.current = top;
      requestAnimationFrame(() => (highestTop.current = Infinity));

      const { offset, height: viewHeight } = view.current;
      const least = Math.min(top, top + height + SPACE.m - (viewHeight - coveredHeight()));
      scroller.current?.scrollTo({ y: Math.max(0, least, Math.min(offset, top - ROOM_ABOVE)) });
    });
  };

  const scrollProps: ScrollViewProps = {
    scrollEventThrottle: 16,
    onScroll: ({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (view.current.height = nativeEvent.layout.height),
  };
  return { reveal, scrollProps };
}

/** Scrolls its content into view as it appears, in the body of a screen, a sheet or a dialog. */
export function ScrollIntoView({ children }: { children: ReactNode }) {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  const shown = useRef(false);

  function showOnce() {
    if (view.current && !shown.current) reveal?.(view.current);
    shown.current = true;
  }
  return (
    <View ref={view} onLayout={showOnce}>
      {children}
    </View>
  );
}
