import { ActivityIndicator, StyleSheet } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, ROW_GAP, SPACE } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'raised', tone: 'text' },
  danger: { fill: 'danger', tone: 'card' },
  link: { fill: null, tone: 'accentText' },
} as const;

interface Props {
  label: string;
  /** For screen readers, where the label makes sense only beside what it belongs to. */
  spokenLabel?: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** Grows as tall as the button beside it, whose label may take more lines. */
  stretch?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  spokenLabel,
  kind = 'primary',
  icon,
  busy,
  disabled,
  stretch,
  onPress,
}: Props) {
  const colours = useColours();
  const { fill, tone } = KINDS[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        fill && [styles.filled, { backgroundColor: colours[fill] }],
        stretch && styles.stretch,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colours[tone]} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text kind="rowTitle" tone={tone} centred tight={kind === 'link'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s, padding: SPACE.s },
  filled: { minHeight: CONTROL_HEIGHT, paddingHorizontal: ROW_GAP, borderRadius: RADIUS.control },
  stretch: { flexGrow: 1 },
  label: { flexShrink: 1 },
});
