import { t } from '@/i18n';
import { amountToText, formatWithoutSign, parseAmount } from './amount';
import { type Day, type DayRange, financialYearOf, formatDay, monthOf, shiftMonths } from './day';
import { type Filters, suggest } from './search';
import { addTypedTags } from './tags';
import type { FieldErrors } from './validation';

/** The filters with their amounts and a tag as typed so far. */
export interface FilterForm extends Omit<Filters, 'minAmount' | 'maxAmount'> {
  minAmount: string;
  maxAmount: string;
  typedTag: string;
}

export function filterFormOf(filters: Filters): FilterForm {
  return {
    ...filters,
    minAmount: amountToText(filters.minAmount),
    maxAmount: amountToText(filters.maxAmount),
    typedTag: '',
  };
}

/** The tag of that name, or else the only one that it is part of. */
function completeTag(typed: string, knownTags: string[]): string | null {
  if (knownTags.includes(typed)) return typed;
  const [first = null, second] = suggest(knownTags, typed);
  return second === undefined ? first : null;
}

/** The filters to apply, or null and a message for each field that is wrong. */
export function readFilterForm(
  { typedTag, ...form }: FilterForm,
  currency: string,
  knownTags: string[],
): { filters: Filters | null; errors: FieldErrors<FilterForm> } {
  const { amount: minAmount = null, error: minError } = parseAmount(form.minAmount, currency);
  const { amount: maxAmount = null, error: maxError } = parseAmount(form.maxAmount, currency);
  const amountsReversed = minAmount !== null && maxAmount !== null && minAmount > maxAmount;
  const datesReversed = form.from !== null && form.to !== null && form.from > form.to;
  const typedTags = addTypedTags([], typedTag).map((tag) => completeTag(tag, knownTags));
  const tags = [...new Set([...form.tags, ...typedTags.filter((tag) => tag !== null)])];

  const errors = {
    minAmount: amountsReversed ? t('The minimum is more than the maximum.') : minError,
    maxAmount: maxError,
    from: datesReversed ? t('The start date is after the end date.') : undefined,
    typedTag: typedTags.includes(null)
      ? t('There is no such tag. Choose one, or clear the box.')
      : undefined,
  };
  const valid = Object.values(errors).every((error) => error === undefined);
  return { filters: valid ? { ...form, minAmount, maxAmount, tags } : null, errors };
}

export function dateRangeShortcuts(today: Day): { label: string; range: DayRange }[] {
  return [
    { label: t('This month'), range: monthOf(today) },
    { label: t('Last month'), range: monthOf(shiftMonths(today, -1)) },
    { label: t('This financial year'), range: financialYearOf(today) },
    { label: t('Last financial year'), range: financialYearOf(shiftMonths(today, -12)) },
  ];
}

/** With no currency sign, since a range compares the numbers of every currency alike. */
export function describeAmountRange({ minAmount, maxAmount }: Filters): string | null {
  const [min, max] = [minAmount, maxAmount].map((amount) =>
    amount === null ? null : formatWithoutSign(amount),
  );
  if (min && max) return t('Amount: {min} to {max}', { min, max });
  if (min) return t('Amount: from {min}', { min });
  return max ? t('Amount: up to {max}', { max }) : null;
}

export function describeDateRange({ from, to }: Filters): string | null {
  if (from && to) return t('{start} to {end}', { start: formatDay(from), end: formatDay(to) });
  if (from) return t('From {date}', { date: formatDay(from) });
  return to ? t('Up to {date}', { date: formatDay(to) }) : null;
}

export function describeLeftOut(
  { from, to, minAmount, maxAmount }: Filters,
  count: number,
): string {
  if ((minAmount ?? maxAmount) === null) {
    return t(
      '{count, plural, one {# document left out for having no date.} other {# documents left out for having no date.}}',
      { count },
    );
  }
  if ((from ?? to) === null) {
    return t(
      '{count, plural, one {# document left out for having no amount.} other {# documents left out for having no amount.}}',
      { count },
    );
  }
  return t(
    '{count, plural, one {# document left out for having no date or no amount.} other {# documents left out for having no date or no amount.}}',
    { count },
  );
}
