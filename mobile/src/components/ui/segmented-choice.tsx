import { StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '@/constants/layout';
import { useColours } from '@/hooks/use-theme';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedChoice<Value>({ label, options, value, onChange }: Props<Value>) {
  const colours = useColours();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap={0}
      style={[styles.track, { backgroundColor: colours.raised }]}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && { backgroundColor: colours.accent }]}
          >
            <Text kind="small" tone={chosen ? 'onAccent' : 'text'} centred tight>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { alignItems: 'stretch', padding: SPACE.xxs, borderRadius: RADIUS.control },
  segment: { flex: 1, paddingHorizontal: SPACE.xs, borderRadius: RADIUS.control - SPACE.xxs },
});
