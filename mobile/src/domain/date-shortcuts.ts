import { t } from '@/i18n';
import { type Day, shiftDays, shiftMonths } from './day';
import { type DateKey, dayIn, type DocumentForm } from './document-form';

/** The days most likely to be meant for one of a document's dates. */
export function dateShortcuts(
  form: DocumentForm,
  key: DateKey,
  today: Day,
): { label: string; day: Day }[] {
  const { type } = form;
  const fromToday = (label: string, days: number) => ({ label, day: shiftDays(today, days) });

  if (key === 'primaryDate') {
    return [
      fromToday(t('Today'), 0),
      type === 'ticket' ? fromToday(t('Tomorrow'), 1) : fromToday(t('Yesterday'), -1),
    ];
  }
  if (type === 'warranty_invoice') {
    // A warranty runs from the purchase, not from the day that it is filed.
    return [1, 2, 3, 5].map((years) => ({
      label: t('{count, plural, one {# year} other {# years}}', { count: years }),
      day: shiftMonths(dayIn(form, 'primaryDate') ?? today, 12 * years),
    }));
  }
  if (type === 'personal') {
    return [1, 5, 10].map((years) => ({
      label: t('{count, plural, one {In # year} other {In # years}}', { count: years }),
      day: shiftMonths(today, 12 * years),
    }));
  }
  return [7, 15, 30].map((days) => fromToday(t('In {days} days', { days }), days));
}
