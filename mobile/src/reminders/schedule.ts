import { millisecondsInHour } from 'date-fns/constants';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { formatAmount } from '@/domain/amount';
import { type Day, dayOf, shiftDays, startOf } from '@/domain/day';
import { DATE_RULES, describeUpcoming, type UpcomingItem } from '@/domain/upcoming';
import { t } from '@/i18n';
import type { LocalNotification } from '@/services/notifications';

/** iOS drops any beyond this. */
export const MOST_REMINDERS = 64;
const REMINDER_HOUR = 9;

type Item = Pick<
  UpcomingItem,
  'id' | 'name' | 'type' | 'day' | 'amount' | 'currency' | 'enteredAt'
>;

const reminderTimeOn = (day: Day) => setHours(startOf(day), REMINDER_HOUR).getTime();

/** The first day whose reminders are still to come. */
export function firstReminderDay(now: number): Day {
  const today = dayOf(now);
  return reminderTimeOn(today) > now ? today : shiftDays(today, 1);
}

function reminderTimes({ type, day, enteredAt }: Item): number[] {
  const onTheDay = reminderTimeOn(day);
  const missedTheMorning = enteredAt >= onTheDay && dayOf(enteredAt) === day;
  if (missedTheMorning) {
    // Counted from when it was entered and not from now, so that it comes only once.
    const restOfDay = startOf(shiftDays(day, 1)).getTime() - enteredAt;
    return [enteredAt + Math.min(millisecondsInHour, Math.floor(restOfDay / 2))];
  }
  return DATE_RULES[type].remindDaysBefore.map((days) => subDays(onTheDay, days).getTime());
}

function wordReminder(item: Item, day: Day, discreet: boolean) {
  const when = describeUpcoming(item, day);
  if (discreet) return { title: t('A document needs a look'), body: when };
  const owed =
    item.type === 'receipt_bill' && item.amount !== null
      ? ` · ${formatAmount(item.amount, item.currency)}`
      : '';
  return { title: item.name, body: when + owed };
}

/** The nearest reminders that are still to come. Discreet ones show no name or amount. */
export function planReminders(
  items: Item[],
  now: number,
  { discreet }: { discreet: boolean },
): LocalNotification[] {
  return items
    .flatMap((item) => reminderTimes(item).map((at) => ({ item, at })))
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS)
    .map(({ item, at }) => {
      const day = dayOf(at);
      return {
        id: `${item.id}.${day}`,
        documentId: item.id,
        at,
        ...wordReminder(item, day, discreet),
      };
    });
}
