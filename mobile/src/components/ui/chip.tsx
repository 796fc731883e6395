import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  spokenLabel?: string;
  active?: boolean;
  /** Shown after the label. */
  icon?: IconName;
  onPress: () => void;
}

export function Chip({ label, spokenLabel, active = false, icon, onPress }: Props) {
  const colours = useColours();
  const tone = active ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-selected={active}
      onPress={onPress}
      style={styles.target}
    >
      <Row
        gap={SPACE.xs}
        style={[styles.pill, { backgroundColor: active ? colours.accent : colours.raised }]}
      >
        <Text kind="small" tone={tone} numberOfLines={2} style={styles.label}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} tone={tone} />}
      </Row>
    </Touchable>
  );
}

export function ChipWrap({ children }: { children: ReactNode }) {
  return <View style={styles.wrap}>{children}</View>;
}

/** One line of chips that scrolls sideways. */
export function ChipLine({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.lineContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: 264, paddingVertical: SPACE.xs },
  pill: {
    paddingHorizontal: 15,
    paddingVertical: SPACE.s,
    borderRadius: RADIUS.sheet,
    justifyContent: 'center',
  },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.s },
  line: { flexGrow: 0, flexShrink: 0 },
  lineContent: { gap: SPACE.s },
});
