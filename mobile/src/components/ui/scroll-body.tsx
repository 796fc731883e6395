import { type ComponentProps, useRef } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SPACE } from '@/constants/layout';
import { RevealContext, useReveal } from './scroll-into-view';

// Room under the caret for a pinned footer, and for the field's error or suggestions.
const ROOM_ABOVE_KEYBOARD = 140;

const keyboardHeight = () => Keyboard.metrics()?.height ?? 0;

/** A screen's scrolling content. It keeps the field being typed in clear of the keyboard. */
export function ScrollBody(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const { reveal, scrollProps } = useReveal(scroller, keyboardHeight);
  return (
    <RevealContext value={reveal}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={ROOM_ABOVE_KEYBOARD}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
        {...scrollProps}
        {...props}
      />
    </RevealContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.s, paddingTop: SPACE.s, paddingBottom: SPACE.xxl },
});
