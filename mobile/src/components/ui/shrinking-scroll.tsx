import { useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type TextInput,
  View,
  type ViewProps,
} from 'react-native';
import { SPACE } from '@/constants/layout';

/** The body of a sheet or dialog. When the keyboard makes it shorter, the field being typed in stays in view. */
export function ShrinkingScroll(props: ViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<Pick<TextInput, 'measureLayout'>>(null);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!content.current) return;
    focused.current?.measureLayout(content.current, (_left, top, _width, height) => {
      scroller.current?.scrollTo({ y: Math.max(0, top + height + SPACE.xl - layout.height) });
    });
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={revealFocusedField}>
      <View
        ref={content}
        collapsable={false}
        onFocus={({ target }) => (focused.current = target)}
        onBlur={() => (focused.current = null)}
        {...props}
      />
    </ScrollView>
  );
}
