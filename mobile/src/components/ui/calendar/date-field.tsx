import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { type Day, formatDay } from '@/domain/day';
import { useToday } from '@/hooks/use-today';
import { Chip, ChipLine } from '../chip';
import { useOverlays } from '../overlay-host';
import { useOwnLayer } from '../overlay-layer';
import { PickerField } from '../picker-field';
import { Sheet } from '../sheet';
import { Calendar } from './calendar';

interface Props {
  label: string;
  value: Day | null;
  /** Given the day on which the sheet opens, which can be later than the day the form did. */
  shortcuts?: (today: Day) => { label: string; day: Day }[];
  error?: string;
  onChange: (day: Day | null) => void;
}

export function DateField(props: Props) {
  const { label, value, error, onChange } = props;
  const overlays = useOverlays();
  return (
    <PickerField
      label={label}
      icon="calendar-outline"
      value={value && formatDay(value)}
      error={error}
      onPress={() => overlays.show(<DateSheet {...props} />)}
      onClear={() => onChange(null)}
    />
  );
}

export function DateSheet({ label, value, shortcuts, onChange }: Props) {
  const { close } = useOwnLayer();
  const today = useToday();
  const [month, setMonth] = useState(value ?? today);

  function choose(day: Day) {
    onChange(day);
    close();
  }

  return (
    <Sheet title={label}>
      <ChipLine>
        {shortcuts?.(today).map((shortcut) => (
          <Chip
            key={shortcut.label}
            label={shortcut.label}
            active={shortcut.day === value}
            onPress={() => choose(shortcut.day)}
          />
        ))}
      </ChipLine>
      <View style={styles.calendar}>
        <Calendar month={month} onMonthChange={setMonth} chosen={value} onChoose={choose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // As tall as a month of six weeks, so that the arrows stay under the thumb from month to month.
  calendar: { minHeight: 328, marginHorizontal: -SPACE.m - SPACE.xs },
});
