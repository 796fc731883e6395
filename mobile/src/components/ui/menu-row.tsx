import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, Switch, View } from 'react-native';
import { RADIUS, ROW_GAP, SPACE } from '@/constants/layout';
import { useLargeText } from '@/hooks/use-large-text';
import { useColours } from '@/hooks/use-theme';
import { useFill } from './card';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Content {
  icon?: IconName;
  /** Stands where the icon would. */
  leading?: ReactNode;
  label: string;
  hint?: string;
  value?: string;
  /** A few words on the accent, where the value would be. */
  badge?: string;
}

interface Props extends Content, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  dangerous?: boolean;
  disabled?: boolean;
  outlined?: boolean;
  /** A chevron, unless something else or null is given. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** A row on a rounded card of its own. */
export function MenuRow({
  icon,
  leading,
  label,
  hint,
  value,
  badge,
  dangerous,
  outlined,
  trailing,
  ...touchable
}: Props) {
  const colours = useColours();
  const fill = useFill();
  const largeText = useLargeText();
  return (
    <Touchable
      {...touchable}
      style={[styles.row, { backgroundColor: fill, borderColor: outlined ? colours.accent : fill }]}
    >
      {icon && !largeText ? (
        <Icon name={icon} tone={dangerous ? 'danger' : 'accentText'} />
      ) : (
        leading
      )}
      <Column grow gap={SPACE.xxs}>
        <View style={styles.labelAndValue}>
          <Text tone={dangerous ? 'danger' : 'text'} style={styles.label}>
            {label}
          </Text>
          {value ? (
            <Text kind="small" tone="muted" style={styles.label}>
              {value}
            </Text>
          ) : null}
          {badge ? (
            <Text
              kind="meta"
              tone="onAccent"
              style={[styles.badge, { backgroundColor: colours.accent }]}
            >
              {badge}
            </Text>
          ) : null}
        </View>
        {hint ? (
          <Text kind="meta" tone="muted">
            {hint}
          </Text>
        ) : null}
      </Column>
      {trailing === undefined ? <Icon name="chevron-forward" size={18} tone="muted" /> : trailing}
    </Touchable>
  );
}

export function ChoiceRow({ chosen, ...row }: Content & { chosen: boolean; onPress: () => void }) {
  const tick = (
    <Icon
      name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
      size={22}
      tone={chosen ? 'accentText' : 'muted'}
    />
  );
  return <MenuRow {...row} role="radio" aria-checked={chosen} outlined={chosen} trailing={tick} />;
}

/** The whole row is the control, and the switch only shows its state. */
export function SwitchRow({
  on,
  onChange,
  ...row
}: Content & { on: boolean; onChange: (on: boolean) => void }) {
  const colours = useColours();
  const picture = (
    <View aria-hidden pointerEvents="none">
      <Switch
        value={on}
        thumbColor="#FFFFFF"
        trackColor={{ true: colours.accent, false: colours.muted }}
      />
    </View>
  );
  return (
    <MenuRow
      {...row}
      role="switch"
      aria-checked={on}
      trailing={picture}
      onPress={() => onChange(!on)}
    />
  );
}

const OUTLINE = 2;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    padding: SPACE.m - OUTLINE,
    borderWidth: OUTLINE,
    borderRadius: RADIUS.control,
  },
  labelAndValue: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
  },
  label: { flexShrink: 1 },
  badge: {
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
