import { t } from '@/i18n';
import type { Day } from './day';
import { dayIn, type DocumentForm } from './document-form';
import type { DocumentType } from './document-types';

const OUT_OF_ORDER: Partial<Record<DocumentType, () => string>> = {
  receipt_bill: () => t('The due date is before the bill date. Check that both are right.'),
  warranty_invoice: () =>
    t('The warranty ends before the purchase date. Check that both are right.'),
};

/** Only a warning, since a paper can really say so. */
export function warnOfDateOrder(form: DocumentForm): string | undefined {
  const [start, end] = [dayIn(form, 'primaryDate'), dayIn(form, 'secondaryDate')];
  return start && end && end < start ? OUT_OF_ORDER[form.type]?.() : undefined;
}

export function hasDateToRemindOf(form: DocumentForm, today: Day): boolean {
  const day = dayIn(form, form.type === 'ticket' ? 'primaryDate' : 'secondaryDate');
  return day !== null && day >= today;
}
