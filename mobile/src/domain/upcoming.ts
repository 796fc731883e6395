import { type Day, daysBetween, formatDay } from './day';
import type { DocumentSummary } from './document';
import type { DocumentType } from './document-types';
import { countOf } from './numbers';

interface DateRule {
  /** Comes before "tomorrow", "in 3 days" or "12 Mar". */
  phrase: string;
  /** How many days ahead Home starts to show it. */
  daysOnHome: number;
  remindDaysBefore: number[];
  /** Present for a deadline that needs doing: once past, it is overdue until marked with this word. */
  done?: { word: string; pastPhrase: string };
}

export const DATED_TYPES = ['receipt_bill', 'warranty_invoice', 'personal', 'ticket'] as const;
export type DatedType = (typeof DATED_TYPES)[number];

export const DATE_RULES: Record<DatedType, DateRule> & Partial<Record<DocumentType, DateRule>> = {
  receipt_bill: {
    phrase: 'Due',
    daysOnHome: 30,
    remindDaysBefore: [3, 0],
    done: { word: 'Paid', pastPhrase: 'Overdue by' },
  },
  warranty_invoice: { phrase: 'Warranty ends', daysOnHome: 30, remindDaysBefore: [30, 7] },
  personal: {
    phrase: 'Expires',
    daysOnHome: 90,
    remindDaysBefore: [90, 30],
    done: { word: 'Renewed', pastPhrase: 'Expired for' },
  },
  ticket: { phrase: 'Coming up', daysOnHome: 30, remindDaysBefore: [1] },
};

/** A document and the one date of it that is worth speaking up about. */
export interface UpcomingItem extends DocumentSummary {
  type: DatedType;
  day: Day;
}

const DAYS_WORTH_COUNTING = 14;

function describeDay(day: Day, today: Day): string {
  const days = daysBetween(today, day);
  if (days === 0) return 'today';
  if (days === 1) return 'tomorrow';
  if (days <= DAYS_WORTH_COUNTING) return `in ${days} days`;
  return formatDay(day, 'yyyy') === formatDay(today, 'yyyy')
    ? formatDay(day, 'd MMM')
    : formatDay(day);
}

/** "Due in 3 days", "Warranty ends 12 Mar", "Overdue by 2 days" */
export function describeUpcoming(
  { type, day }: Pick<UpcomingItem, 'type' | 'day'>,
  today: Day,
): string {
  const { phrase, done } = DATE_RULES[type];
  if (done && day < today) return `${done.pastPhrase} ${countOf(daysBetween(day, today), 'day')}`;
  return `${phrase} ${describeDay(day, today)}`;
}
