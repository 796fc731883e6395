import { t } from '@/i18n';
import { type Day, daysBetween, formatDay } from './day';
import type { DocumentSummary } from './document';
import type { DocumentType } from './document-types';

/** The words for a deadline that needs doing, and so is overdue until it is marked as done. */
export interface DoneWords {
  state: () => string;
  already: () => string;
  mark: () => string;
  markNamed: (name: string) => string;
  marked: (name: string) => string;
  overdue: (days: number) => string;
}

interface DateRule {
  /** How many days ahead Home starts to show it. */
  daysOnHome: number;
  /** Each ends on the day itself, so that a document added late still gets a reminder. */
  remindDaysBefore: number[];
  today: () => string;
  tomorrow: () => string;
  inDays: (days: number) => string;
  on: (date: string) => string;
  done?: DoneWords;
}

export const DATED_TYPES = ['receipt_bill', 'warranty_invoice', 'personal', 'ticket'] as const;
export type DatedType = (typeof DATED_TYPES)[number];

export const DATE_RULES: Record<DatedType, DateRule> & Partial<Record<DocumentType, DateRule>> = {
  receipt_bill: {
    daysOnHome: 30,
    remindDaysBefore: [3, 0],
    today: () => t('Due today'),
    tomorrow: () => t('Due tomorrow'),
    inDays: (count) => t('{count, plural, one {Due in # day} other {Due in # days}}', { count }),
    on: (date) => t('Due {date}', { date }),
    done: {
      state: () => t('Paid'),
      already: () => t('Already paid'),
      mark: () => t('Mark paid'),
      markNamed: (name) => t('Mark {name} as paid', { name }),
      marked: (name) => t('Marked {name} as paid', { name }),
      overdue: (count) =>
        t('{count, plural, one {Overdue by # day} other {Overdue by # days}}', { count }),
    },
  },
  warranty_invoice: {
    daysOnHome: 30,
    remindDaysBefore: [30, 7, 0],
    today: () => t('Warranty ends today'),
    tomorrow: () => t('Warranty ends tomorrow'),
    inDays: (count) =>
      t('{count, plural, one {Warranty ends in # day} other {Warranty ends in # days}}', { count }),
    on: (date) => t('Warranty ends {date}', { date }),
  },
  personal: {
    daysOnHome: 90,
    remindDaysBefore: [90, 30, 7, 0],
    today: () => t('Expires today'),
    tomorrow: () => t('Expires tomorrow'),
    inDays: (count) =>
      t('{count, plural, one {Expires in # day} other {Expires in # days}}', { count }),
    on: (date) => t('Expires {date}', { date }),
    done: {
      state: () => t('Renewed'),
      already: () => t('Already renewed'),
      mark: () => t('Mark renewed'),
      markNamed: (name) => t('Mark {name} as renewed', { name }),
      marked: (name) => t('Marked {name} as renewed', { name }),
      overdue: (count) =>
        t('{count, plural, one {Expired for # day} other {Expired for # days}}', { count }),
    },
  },
  ticket: {
    daysOnHome: 30,
    remindDaysBefore: [1, 0],
    today: () => t('Coming up today'),
    tomorrow: () => t('Coming up tomorrow'),
    inDays: (count) =>
      t('{count, plural, one {Coming up in # day} other {Coming up in # days}}', { count }),
    on: (date) => t('Coming up {date}', { date }),
  },
};

/** A document and the one date of it that is worth a reminder. */
export interface UpcomingItem extends DocumentSummary {
  type: DatedType;
  day: Day;
  /** When that day was entered. */
  enteredAt: number;
}

const DAYS_WORTH_COUNTING = 14;
const yearOf = (day: Day) => day.slice(0, 4);

/** "Due in 3 days", "Warranty ends 12 Mar", "Overdue by 2 days" */
export function describeUpcoming(
  { type, day }: Pick<UpcomingItem, 'type' | 'day'>,
  today: Day,
): string {
  const rule = DATE_RULES[type];
  const days = daysBetween(today, day);
  if (rule.done && days < 0) return rule.done.overdue(-days);
  if (days === 0) return rule.today();
  if (days === 1) return rule.tomorrow();
  if (days > 1 && days <= DAYS_WORTH_COUNTING) return rule.inDays(days);
  return rule.on(yearOf(day) === yearOf(today) ? formatDay(day, 'd MMM') : formatDay(day));
}
