import { StyleSheet, View } from 'react-native';
import { RADIUS } from '@/constants/layout';
import { type Day, daysBetween, formatDay, monthOf, shiftDays, startOf } from '@/domain/day';
import { useColours } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { weekdayNames } from '@/i18n/dates';
import { Text } from '../text';
import { Touchable } from '../touchable';

export interface MonthGridProps {
  /** Any day of the month to show. */
  month: Day;
  chosen: Day | null;
  /** Days that get a dot, each with what a screen reader says of it. */
  marks?: Map<Day, string>;
  onChoose: (day: Day) => void;
}

export function MonthGrid({ month, chosen, marks, onChoose }: MonthGridProps) {
  const colours = useColours();
  const today = useToday();
  const weekdays = weekdayNames().map(([, short]) => short);
  const { from, to } = monthOf(month);
  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, index) =>
    shiftDays(from, index),
  );

  return (
    <View style={styles.grid}>
      {weekdays.map((weekday) => (
        <Text key={weekday} kind="meta" tone="muted" centred tight aria-hidden style={styles.cell}>
          {weekday}
        </Text>
      ))}
      {weekdays.slice(0, startOf(from).getDay()).map((weekday) => (
        <View key={weekday} style={styles.cell} />
      ))}
      {days.map((day, index) => {
        const mark = marks?.get(day);
        const isChosen = day === chosen;
        const name = formatDay(day, 'd MMMM yyyy');
        return (
          <Touchable
            key={day}
            aria-label={mark ? `${name}, ${mark}` : name}
            aria-selected={isChosen}
            onPress={() => onChoose(day)}
            style={styles.cell}
          >
            <View
              style={[
                styles.disc,
                day === today && { borderColor: colours.accent },
                isChosen && { backgroundColor: colours.accent },
              ]}
            >
              <Text kind="small" tone={isChosen ? 'onAccent' : 'text'} tight>
                {index + 1}
              </Text>
              {mark ? (
                <View
                  style={[
                    styles.dot,
                    { backgroundColor: isChosen ? colours.onAccent : colours.accentText },
                  ]}
                />
              ) : null}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // A shade under a seventh, since rounding up would push Saturday onto the next line.
  cell: { width: '14.28%', minWidth: 0, alignItems: 'center' },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  dot: { position: 'absolute', bottom: 2, width: 5, height: 5, borderRadius: RADIUS.round },
});
