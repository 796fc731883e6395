import { t } from '@/i18n';
import type { Amount } from './amount';
import { dayOf, formatDay } from './day';
import type { DocumentSummary } from './document';
import { nameSortKey } from './search-text';

export const SORTS = ['added', 'date', 'amount', 'name'] as const;
export type Sort = (typeof SORTS)[number];

export const SORT_LABELS: Record<Sort, () => { label: string; hint: string }> = {
  added: () => ({ label: t('Date added'), hint: t('Newest first') }),
  date: () => ({ label: t('Date on the document'), hint: t('Latest first') }),
  amount: () => ({ label: t('Amount'), hint: t('Largest first') }),
  name: () => ({ label: t('Name'), hint: t('A to Z') }),
};

const SMALLEST_AMOUNT_BAND = 1000;

/** With no currency sign, since the numbers of every currency are sorted together. */
function amountBand(amount: Amount): string {
  const whole = Math.floor(amount / 100);
  if (whole < SMALLEST_AMOUNT_BAND) return t('Under {amount}', { amount: SMALLEST_AMOUNT_BAND });
  const lowest = 10 ** (String(whole).length - 1);
  return t('{min} to {max}', { min: lowest, max: lowest * 10 - 1 });
}

/** The heading of the group that a document falls in. */
export function bandOf(
  sort: Sort,
  { name, amount, primaryDate, createdAt }: DocumentSummary,
): string {
  switch (sort) {
    case 'added':
      return t('Added in {month}', { month: formatDay(dayOf(createdAt), 'MMMM yyyy') });
    case 'date':
      return primaryDate === null ? t('No date') : formatDay(primaryDate, 'MMMM yyyy');
    case 'amount':
      return amount === null ? t('No amount') : amountBand(amount);
    case 'name':
      return /^\p{L}/u.exec(nameSortKey(name))?.[0].toUpperCase() ?? '#';
  }
}
