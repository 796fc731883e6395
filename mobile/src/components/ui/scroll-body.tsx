import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SPACE } from '@/constants/layout';

// Room under the caret for a pinned footer, and for the field's error or suggestions.
const ROOM_ABOVE_KEYBOARD = 140;

/** A screen's scrolling content. It keeps the field being typed in clear of the keyboard. */
export function ScrollBody(props: ComponentProps<typeof KeyboardAwareScrollView>) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.s, paddingTop: SPACE.s, paddingBottom: SPACE.xxl },
});
