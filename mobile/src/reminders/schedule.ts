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

type Item = Pick<UpcomingItem, 'id' | 'name' | 'type' | 'day' | 'amount' | 'currency'>;

const reminderTimeOn = (day: Day) => setHours(startOf(day), REMINDER_HOUR).getTime();

/** The first day whose reminders are still to come. */
export function firstReminderDay(now: number): Day {
  const today = dayOf(now);
  return reminderTimeOn(today) > now ? today : shiftDays(today, 1);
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
    .flatMap((item) => {
      const onTheDay = reminderTimeOn(item.day);
      return DATE_RULES[item.type].remindDaysBefore.map((days) => ({
        item,
        at: subDays(onTheDay, days).getTime(),
      }));
    })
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
