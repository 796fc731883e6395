import type { Amount } from './amount';
import { dayOf, formatDay } from './day';
import type { DocumentSummary } from './document';
import { groupInLakhs } from './numbers';
import { nameSortKey } from './search-text';

export const SORTS = ['added', 'date', 'amount', 'name'] as const;
export type Sort = (typeof SORTS)[number];

export const SORT_LABELS: Record<Sort, { label: string; hint: string }> = {
  added: { label: 'Date added', hint: 'Newest first' },
  date: { label: 'Date on the document', hint: 'Latest first' },
  amount: { label: 'Amount', hint: 'Largest first' },
  name: { label: 'Name', hint: 'A to Z' },
};

const SMALLEST_AMOUNT_BAND = 1000;

/** With no currency sign, since the numbers of every currency are sorted together. */
function amountBand(amount: Amount): string {
  const whole = Math.floor(amount / 100);
  if (whole < SMALLEST_AMOUNT_BAND) return `Under ${groupInLakhs(SMALLEST_AMOUNT_BAND)}`;
  const lowest = 10 ** (String(whole).length - 1);
  return `${groupInLakhs(lowest)} to ${groupInLakhs(lowest * 10 - 1)}`;
}

/** The heading of the group that a document falls in. */
export function bandOf(
  sort: Sort,
  { name, amount, primaryDate, createdAt }: DocumentSummary,
): string {
  switch (sort) {
    case 'added':
      return `Added in ${formatDay(dayOf(createdAt), 'MMMM yyyy')}`;
    case 'date':
      return primaryDate === null ? 'No date' : formatDay(primaryDate, 'MMMM yyyy');
    case 'amount':
      return amount === null ? 'No amount' : amountBand(amount);
    case 'name':
      return /^\p{L}/u.exec(nameSortKey(name))?.[0].toUpperCase() ?? '#';
  }
}
