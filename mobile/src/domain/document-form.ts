import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import { t } from '@/i18n';
import { amountToText, parseAmount } from './amount';
import type { Day } from './day';
import type { DocumentDetails } from './document';
import {
  carriesOver,
  type DocumentType,
  TYPE_FIELDS,
  type TypeField,
  typeHasField,
} from './document-types';
import { addTypedTags, tagListSchema } from './tags';
import { textUpTo, normaliseParagraphs } from './text';
import { parseTypedDay } from './typed-day';
import { type FieldErrors, findFieldErrors } from './validation';

export const DEFAULT_TYPE: DocumentType = 'receipt_bill';

export type DateKey = 'primaryDate' | 'secondaryDate';

/** A value, and the type that gives it its meaning. */
interface EnteredValue {
  type: DocumentType;
  key: TypeField['key'];
  value: string;
}

/** A document's details exactly as typed so far. */
export interface DocumentForm {
  name: string;
  type: DocumentType;
  /** False while the type is only the one that every new document starts with. */
  typeChosen: boolean;
  folderId: string | null;
  amount: string;
  currency: string;
  /** Both dates hold a `Day`, or the text of one that is being typed. */
  primaryDate: string | null;
  secondaryDate: string | null;
  /** Whether a deadline in the past is paid or renewed. Null until the user says. */
  alreadySettled: boolean | null;
  orderId: string;
  referenceNo: string;
  party: string;
  note: string;
  contactId: string | null;
  contactName: string;
  tags: string[];
  /** A tag that is typed but not yet confirmed. It is saved too. */
  typedTag: string;
  /** Entered under earlier types, and with no place in this one. They are kept until Save. */
  hiddenValues: EnteredValue[];
}

export type Person = Pick<DocumentForm, 'contactId' | 'contactName'>;

export const NOBODY: Person = { contactId: null, contactName: '' };

const BLANK_FIELDS = {
  amount: '',
  primaryDate: null,
  secondaryDate: null,
  orderId: '',
  referenceNo: '',
  party: '',
} satisfies Pick<DocumentForm, TypeField['key']>;

export type FormErrors = FieldErrors<DocumentForm>;

export function blankForm(currency: string, folderId: string | null = null): DocumentForm {
  return {
    ...BLANK_FIELDS,
    ...NOBODY,
    name: '',
    type: DEFAULT_TYPE,
    typeChosen: false,
    folderId,
    currency,
    alreadySettled: null,
    note: '',
    tags: [],
    typedTag: '',
    hiddenValues: [],
  };
}

export function formOf(details: DocumentDetails): DocumentForm {
  return {
    ...blankForm(details.currency, details.folderId),
    name: details.name,
    type: details.type,
    typeChosen: true,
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
  const shown = TYPE_FIELDS[form.type].map(({ key }) => ({
    type: form.type,
    key,
    value: form[key] ?? '',
  }));
  const entered = [...form.hiddenValues, ...shown].filter(({ value }) => value.trim() !== '');
  const fitting = entered.filter((each) => carriesOver(each.key, each.type, type));
  return {
    ...form,
    ...BLANK_FIELDS,
    ...Object.fromEntries(fitting.map(({ key, value }) => [key, value])),
    type,
    alreadySettled: type === form.type ? form.alreadySettled : null,
    hiddenValues: entered.filter((each) => !fitting.includes(each)),
  };
}

/** Null where the type has no such date, or none that can be read has been entered. */
export function dayIn(form: DocumentForm, key: DateKey): Day | null {
  return typeHasField(form.type, key) ? parseTypedDay(form[key] ?? '') : null;
}

const optionalDay = z
  .string()
  .nullable()
  .transform((text) => text?.trim() ?? '')
  .refine((text) => text === '' || parseTypedDay(text), {
    error: () => t('Type a day, a month and a year, such as 8/1/27 or 8 Jan 2027.'),
  })
  .transform(parseTypedDay);

export const optionalLine = textUpTo(LIMITS.shortText).transform((text) => text || null);

const typedTextSchema = z.object({
  name: textUpTo(LIMITS.name).refine((name) => name !== '', {
    error: () => t('Give the document a name.'),
  }),
  primaryDate: optionalDay,
  secondaryDate: optionalDay,
  orderId: optionalLine,
  referenceNo: optionalLine,
  party: optionalLine,
  contactName: optionalLine,
  note: textUpTo(LIMITS.note, normaliseParagraphs),
  tags: tagListSchema,
});

/** The form as Save takes it: only its own type's fields, and the half-typed tag confirmed. */
function asSubmitted(form: DocumentForm): DocumentForm {
  return { ...changeType(form, form.type), tags: addTypedTags(form.tags, form.typedTag) };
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

  const { type, folderId, currency, contactId } = form;
  return { details: { ...text.data, amount, type, folderId, currency, contactId }, errors: {} };
}

/** What the form calls the fields with these keys, in the order that it shows them. */
export function labelsOfFields(type: DocumentType, keys: string[]): string[] {
  const fields = [
    { key: 'name', label: t('Name') },
    ...TYPE_FIELDS[type].map(({ key, label }) => ({ key, label: label() })),
    { key: 'tags', label: t('Tags') },
    { key: 'note', label: t('Note') },
    { key: 'contactName', label: t('Person') },
  ];
  return fields.filter(({ key }) => keys.includes(key)).map(({ label }) => label);
}
