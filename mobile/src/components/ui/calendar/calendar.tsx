import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/constants/layout';
import { type Day, formatDay, shiftMonths } from '@/domain/day';
import { t } from '@/i18n';
import { Chip } from '../chip';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { Row } from '../layout';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { MonthGrid, type MonthGridProps } from './month-grid';

type Zoom = 'days' | 'months' | 'years';

const YEARS_SHOWN = 20;
const YEARS_BEFORE = 7;

const STEPS: Record<Zoom, { months: number; back: () => string; forward: () => string }> = {
  days: { months: 1, back: () => t('Previous month'), forward: () => t('Next month') },
  months: { months: 12, back: () => t('Previous year'), forward: () => t('Next year') },
  years: {
    months: 12 * YEARS_SHOWN,
    back: () => t('Previous years'),
    forward: () => t('Next years'),
  },
};

interface Props extends MonthGridProps {
  onMonthChange: (month: Day) => void;
}

/** A month of days. Its title opens the years, then that year's months, so any day is four taps away. */
export function Calendar({ onMonthChange, ...grid }: Props) {
  const { month } = grid;
  const [zoom, setZoom] = useState<Zoom>('days');
  const step = STEPS[zoom];
  const title = formatDay(month, zoom === 'days' ? 'MMMM yyyy' : 'yyyy');

  const years = Array.from({ length: YEARS_SHOWN }, (_, index) =>
    shiftMonths(month, 12 * (index - YEARS_BEFORE)),
  );
  const months = Array.from({ length: 12 }, (_, index) =>
    shiftMonths(formatDay(month, 'yyyy-01-01'), index),
  );

  const choices = (days: Day[], pattern: string, next: Zoom) => (
    <View style={styles.choices}>
      {days.map((day) => (
        <View key={day} style={styles.choice}>
          <Chip
            label={formatDay(day, pattern)}
            active={formatDay(day, pattern) === formatDay(month, pattern)}
            onPress={() => {
              onMonthChange(day);
              setZoom(next);
            }}
          />
        </View>
      ))}
    </View>
  );

  return (
    <View>
      <Row gap={0}>
        <IconButton
          icon="chevron-back"
          size={20}
          label={step.back()}
          onPress={() => onMonthChange(shiftMonths(month, -step.months))}
        />
        <Touchable
          aria-label={t('{title}, choose a year', { title })}
          onPress={() => setZoom(zoom === 'years' ? 'days' : 'years')}
          style={styles.title}
        >
          <Text kind="strong" tight>
            {title}
          </Text>
          <Icon name={zoom === 'years' ? 'chevron-up' : 'chevron-down'} size={14} tone="muted" />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          size={20}
          label={step.forward()}
          onPress={() => onMonthChange(shiftMonths(month, step.months))}
        />
      </Row>
      {zoom === 'days' && <MonthGrid {...grid} />}
      {zoom === 'months' && choices(months, 'MMM', 'days')}
      {zoom === 'years' && choices(years, 'yyyy', 'months')}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  choices: { flexDirection: 'row', flexWrap: 'wrap' },
  choice: { minWidth: '25%', flexGrow: 1, padding: SPACE.xs },
});
