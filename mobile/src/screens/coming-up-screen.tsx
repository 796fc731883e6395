import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { DOCUMENT_TEXT_INSET } from '@/components/document/document-row';
import { Button } from '@/components/ui/button';
import { Calendar } from '@/components/ui/calendar/calendar';
import { Card } from '@/components/ui/card';
import { CardList } from '@/components/ui/card-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { RemindersSwitch } from '@/components/upcoming/reminders-switch';
import { UpcomingRow } from '@/components/upcoming/upcoming-row';
import { SPACE } from '@/constants/layout';
import { type Day, formatDay } from '@/domain/day';
import type { UpcomingItem } from '@/domain/upcoming';
import { useToday } from '@/hooks/use-today';
import { useUpcomingFrom } from '@/hooks/use-upcoming';
import { t } from '@/i18n';

export function ComingUpScreen() {
  const today = useToday();
  const [month, setMonth] = useState(today);
  const [chosenDay, setChosenDay] = useState<Day | null>(null);
  const upcoming = useUpcomingFrom(month, today);

  function showMonth(next: Day) {
    setMonth(next);
    setChosenDay(null);
  }

  function groupOf({ day }: UpcomingItem): string {
    if (chosenDay) return formatDay(day, 'EEEE, d MMMM yyyy');
    return day < today ? t('Overdue') : formatDay(day, 'MMMM yyyy');
  }

  const marks = new Map(
    upcoming.data?.map(({ day }) => [
      day,
      day < today ? t('something is overdue') : t('something is coming up'),
    ]),
  );
  const header = (
    <Column>
      <RemindersSwitch />
      <Card flush style={styles.calendar}>
        <Calendar
          month={month}
          onMonthChange={showMonth}
          marks={marks}
          chosen={chosenDay}
          onChoose={(day) => setChosenDay(day === chosenDay ? null : day)}
        />
      </Card>
    </Column>
  );

  const empty = chosenDay ? (
    <EmptyState
      icon="calendar-clear-outline"
      message={t('Nothing on {date}.', { date: formatDay(chosenDay) })}
    >
      <Button kind="secondary" label={t('Show all dates')} onPress={() => setChosenDay(null)} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="calendar-clear-outline"
      message={t('No due date, warranty end, expiry or ticket in the 12 months from here.')}
    />
  );

  return (
    <PushedScreen title={t('Coming up')}>
      <Loaded query={upcoming}>
        {(items) => (
          <CardList
            items={chosenDay ? items.filter(({ day }) => day === chosenDay) : items}
            keyOf={({ id }) => id}
            groupOf={groupOf}
            renderRow={(item) => <UpcomingRow item={item} today={today} />}
            textInset={DOCUMENT_TEXT_INSET}
            header={header}
            empty={empty}
          />
        )}
      </Loaded>
    </PushedScreen>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingVertical: SPACE.xs },
});
