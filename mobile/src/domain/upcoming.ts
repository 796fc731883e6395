import { type Day, daysBetween, formatDay } from './day';
import type { DocumentSummary } from './document';
import type { DocumentType } from './document-types';
import { countOf } from './numbers';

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
    today: () => 'Due today',
    tomorrow: () => 'Due tomorrow',
    inDays: (days) => `Due in ${days} days`,
    on: (date) => `Due ${date}`,
    done: {
      state: () => 'Paid',
      already: () => 'Already paid',
      mark: () => 'Mark paid',
      markNamed: (name) => `Mark ${name} as paid`,
      marked: (name) => `Marked ${name} as paid`,
      overdue: (days) => `Overdue by ${countOf(days, 'day')}`,
    },
  },
  warranty_invoice: {
    daysOnHome: 30,
    remindDaysBefore: [30, 7, 0],
    today: () => 'Warranty ends today',
    tomorrow: () => 'Warranty ends tomorrow',
    inDays: (days) => `Warranty ends in ${days} days`,
    on: (date) => `Warranty ends ${date}`,
  },
  personal: {
    daysOnHome: 90,
    remindDaysBefore: [90, 30, 7, 0],
    today: () => 'Expires today',
    tomorrow: () => 'Expires tomorrow',
    inDays: (days) => `Expires in ${days} days`,
    on: (date) => `Expires ${date}`,
    done: {
      state: () => 'Renewed',
      already: () => 'Already renewed',
      mark: () => 'Mark renewed',
      markNamed: (name) => `Mark ${name} as renewed`,
      marked: (name) => `Marked ${name} as renewed`,
      overdue: (days) => `Expired for ${countOf(days, 'day')}`,
    },
  },
  ticket: {
    daysOnHome: 30,
    remindDaysBefore: [1, 0],
    today: () => 'Coming up today',
    tomorrow: () => 'Coming up tomorrow',
    inDays: (days) => `Coming up in ${days} days`,
    on: (date) => `Coming up ${date}`,
  },
};

/** A document and the one date of it that is worth a reminder. */
export interface UpcomingItem extends DocumentSummary {
  type: DatedType;
  day: Day;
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
