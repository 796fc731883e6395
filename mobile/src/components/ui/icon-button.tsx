import { StyleSheet } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import type { Tone } from './text';
import { Touchable } from './touchable';

interface Props {
  icon: IconName;
  label: string;
  size?: number;
  tone?: Tone;
  /** On a disc of its own, for use over a picture. */
  raised?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, size = 24, tone, raised, disabled, onPress }: Props) {
  const colours = useColours();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, raised && { backgroundColor: colours.card }]}
    >
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.round },
});
