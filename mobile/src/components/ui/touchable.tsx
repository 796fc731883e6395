import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { useTap } from '@/hooks/use-tap';

interface Props extends Omit<PressableProps, 'style' | 'onPress' | 'onPressIn'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Under every control: large enough for a thumb, and dimmed while pressed or out of use. */
export function Touchable({ style, role = 'button', disabled, onPress, ...props }: Props) {
  const outOfUse = disabled && !props['aria-busy'];
  const tap = useTap(onPress, props['aria-label'], role);
  return (
    <Pressable
      role={role}
      // Android keeps a view disabled when this goes from true to undefined.
      disabled={disabled ?? false}
      {...tap}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        outOfUse && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
