import { useRef } from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  View,
  type ViewProps,
} from 'react-native';
import { RevealContext, useReveal } from './scroll-into-view';

/** The body of a sheet or dialog. When the keyboard makes it shorter, the field being typed in stays in view. */
export function ShrinkingScroll(props: ViewProps) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const focused = useRef<FocusEvent['target']>(null);
  const { reveal, scrollProps } = useReveal(scroller, content);

  function resize(event: LayoutChangeEvent) {
    scrollProps.onLayout?.(event);
    if (focused.current) reveal(focused.current);
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      {...scrollProps}
      onLayout={resize}
    >
      <RevealContext value={reveal}>
        <View
          ref={content}
          collapsable={false}
          onFocus={({ target }) => (focused.current = target)}
          onBlur={() => (focused.current = null)}
          {...props}
        />
      </RevealContext>
    </ScrollView>
  );
}
