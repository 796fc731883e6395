import { type ComponentProps, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from 'react-native-keyboard-controller';
import { SPACE } from '@/constants/layout';
import { RevealContext, useReveal } from './scroll-into-view';
import { useRoomForToast } from './toast-pill';

// Room under the caret for a pinned footer, and for the field's error or suggestions.
const ROOM_ABOVE_KEYBOARD = 140;

const keyboardHeight = () =>
  KeyboardController.isVisible() ? KeyboardController.state().height : 0;

/** A screen's scrolling content. It keeps the field being typed in clear of the keyboard. */
export function ScrollBody({ children, ...props }: ComponentProps<typeof KeyboardAwareScrollView>) {
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  const content = useRef<View>(null);
  const { reveal, scrollProps } = useReveal(scroller, content, keyboardHeight);
  const paddingBottom = useRoomForToast();
  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.container}
      {...scrollProps}
      {...props}
    >
      <View ref={content} collapsable={false} style={[styles.content, { paddingBottom }]}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: SPACE.s, paddingTop: SPACE.s },
});
