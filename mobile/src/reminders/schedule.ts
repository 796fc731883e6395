import { setHours } from 'date-fns/setHours';
import { formatAmount } from '@/domain/amount';
import { type Day, dayOf, shiftDays, startOf } from '@/domain/day';
import { DATE_RULES, describeUpcoming, type UpcomingItem } from '@/domain/upcoming';
import type { LocalNotification } from '@/services/notifications';

/** iOS drops any beyond this. */
export const MOST_REMINDERS = 64;
const REMINDER_HOUR = 9;

type Item = Pick<UpcomingItem, 'id' | 'name' | 'type' | 'day' | 'amount' | 'currency'>;

const reminderTimeOn = (day: Day) => setHours(startOf(day), REMINDER_HOUR).getTime();

/** The first day whose reminders are still to come. */
export function firstReminderDay(now: number): Day {
  const today = dayOf(now);
  return reminderTimeOn(today) > now ? today : shiftDays(today, 1);
}

function wordReminder(item: Item, day: Day, discreet: boolean) {
  const when = describeUpcoming(item, day);
  if (discreet) return { title: 'A document needs a look', body: when };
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
  const firstDay = firstReminderDay(now);
  return items
    .flatMap((item) =>
      DATE_RULES[item.type].remindDaysBefore.map((days) => ({
        item,
        day: shiftDays(item.day, -days),
      })),
    )
    .filter(({ day }) => day >= firstDay)
    .map((reminder) => ({ ...reminder, at: reminderTimeOn(reminder.day) }))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS)
    .map(({ item, day, at }) => ({
      id: `${item.id}.${day}`,
      documentId: item.id,
      at,
      ...wordReminder(item, day, discreet),
    }));
}
