import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { amountToText, parseAmount } from './amount';
import type { Day } from './day';
import type { DocumentDetails } from './document';
import { type DocumentType, TYPE_FIELDS, type TypeField, typeHasField } from './document-types';
import { addTypedTags, tagListSchema } from './tags';
import { textUpTo, normaliseParagraphs } from './text';
import { type FieldErrors, findFieldErrors } from './validation';

/** A document's details exactly as typed so far. */
export interface DocumentForm {
  name: string;
  type: DocumentType;
  folderId: string | null;
  amount: string;
  currency: string;
  primaryDate: Day | null;
  secondaryDate: Day | null;
  orderId: string;
  referenceNo: string;
  party: string;
  note: string;
  contactId: string | null;
  contactName: string;
  tags: string[];
  /** A tag that is typed but not yet confirmed. It is saved too. */
  typedTag: string;
  /** Filled in under an earlier type and unused by this one. Their values are kept until Save. */
  hiddenFields: TypeField[];
}

export type FormErrors = FieldErrors<DocumentForm>;

export function blankForm(currency: string, folderId: string | null = null): DocumentForm {
  return {
    name: '',
    type: 'receipt_bill',
    folderId,
    amount: '',
    currency,
    primaryDate: null,
    secondaryDate: null,
    orderId: '',
    referenceNo: '',
    party: '',
    note: '',
    contactId: null,
    contactName: '',
    tags: [],
    typedTag: '',
    hiddenFields: [],
  };
}

export function formOf(details: DocumentDetails): DocumentForm {
  return {
    ...blankForm(details.currency, details.folderId),
    name: details.name,
    type: details.type,
    amount: amountToText(details.amount),
    primaryDate: details.primaryDate,
    secondaryDate: details.secondaryDate,
    orderId: details.orderId ?? '',
    referenceNo: details.referenceNo ?? '',
    party: details.party ?? '',
    note: details.note,
    contactId: details.contactId,
    contactName: details.contactName ?? '',
    tags: details.tags,
  };
}

export function changeType(form: DocumentForm, type: DocumentType): DocumentForm {
  const shownFields = TYPE_FIELDS[form.type].filter(
    ({ key }) => !form.hiddenFields.some((hidden) => hidden.key === key),
  );
  const hiddenFields = [...form.hiddenFields, ...shownFields].filter(
    ({ key }) => form[key]?.trim() && !typeHasField(type, key),
  );
  return { ...form, type, hiddenFields };
}

const optionalLine = textUpTo(LIMITS.shortText).transform((text) => text || null);

const typedTextSchema = z.object({
  name: textUpTo(LIMITS.name).refine((name) => name !== '', 'Give the document a name.'),
  orderId: optionalLine,
  referenceNo: optionalLine,
  party: optionalLine,
  contactName: optionalLine,
  note: textUpTo(LIMITS.note, normaliseParagraphs),
  tags: tagListSchema,
});

/** The form as Save takes it: hidden fields cleared, and the half-typed tag confirmed. */
function asSubmitted(form: DocumentForm): DocumentForm {
  const blank = blankForm(form.currency);
  const cleared = Object.fromEntries(form.hiddenFields.map(({ key }) => [key, blank[key]]));
  return { ...form, ...cleared, tags: addTypedTags(form.tags, form.typedTag) };
}

/** The details to save, or null and a message for each field that is wrong. */
export function readForm(typed: DocumentForm): {
  details: DocumentDetails | null;
  errors: FormErrors;
} {
  const form = asSubmitted(typed);
  const text = typedTextSchema.safeParse(form);
  const { amount, error: amountError } = parseAmount(form.amount, form.currency);

  if (!text.success || amountError !== undefined) {
    const errors = findFieldErrors(typedTextSchema, form);
    return { details: null, errors: amountError ? { ...errors, amount: amountError } : errors };
  }

  const { type, folderId, currency, primaryDate, secondaryDate, contactId } = form;
  return {
    details: {
      ...text.data,
      amount,
      type,
      folderId,
      currency,
      primaryDate,
      secondaryDate,
      contactId,
    },
    errors: {},
  };
}

/** What the form calls the fields with these keys, in the order that it shows them. */
export function labelsOfFields(type: DocumentType, keys: string[]): string[] {
  const fields = [
    { key: 'name', label: 'Name' },
    ...TYPE_FIELDS[type],
    { key: 'tags', label: 'Tags' },
    { key: 'note', label: 'Note' },
    { key: 'contactName', label: 'Person' },
  ];
  return fields.filter(({ key }) => keys.includes(key)).map(({ label }) => label);
}
