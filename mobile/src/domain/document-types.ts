import { t } from '@/i18n';

export const DOCUMENT_TYPES = [
  'receipt_bill',
  'warranty_invoice',
  'ticket',
  'delivery',
  'personal',
  'medical',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

/**
 * What a value stands for. Types share columns, so the same `key` can be a due date in one and an
 * expiry date in another. These names are stored, so none may be renamed.
 */
export type FieldMeaning =
  | 'amount'
  | 'date'
  | 'eventDate'
  | 'dueDate'
  | 'warrantyEnd'
  | 'expiryDate'
  | 'merchant'
  | 'courier'
  | 'venue'
  | 'orderId'
  | 'ticketReference'
  | 'documentNumber';

export type TypeField = { meaning: FieldMeaning; label: () => string } & (
  | { kind: 'amount'; key: 'amount' }
  | { kind: 'date'; key: 'primaryDate' | 'secondaryDate' }
  | { kind: 'text'; key: 'orderId' | 'referenceNo' | 'party' }
);

const AMOUNT: TypeField = {
  kind: 'amount',
  key: 'amount',
  meaning: 'amount',
  label: () => t('Amount'),
};

export const TYPE_LABELS: Record<DocumentType, () => string> = {
  receipt_bill: () => t('Receipt/bill'),
  warranty_invoice: () => t('Warranty/invoice'),
  ticket: () => t('Ticket'),
  delivery: () => t('Delivery confirmation'),
  personal: () => t('Personal document'),
  medical: () => t('Medical'),
};

/** For where there is room for one word only. */
export const SHORT_TYPE_LABELS: Record<DocumentType, () => string> = {
  receipt_bill: () => t('Receipt'),
  warranty_invoice: () => t('Warranty'),
  ticket: () => t('Ticket'),
  delivery: () => t('Delivery'),
  personal: () => t('Personal'),
  medical: () => t('Medical'),
};

/** The fields that each type has, in the order that the form and the detail page show them. */
export const TYPE_FIELDS: Record<DocumentType, TypeField[]> = {
  receipt_bill: [
    AMOUNT,
    { kind: 'date', key: 'primaryDate', meaning: 'date', label: () => t('Bill date') },
    { kind: 'date', key: 'secondaryDate', meaning: 'dueDate', label: () => t('Due date') },
    { kind: 'text', key: 'party', meaning: 'merchant', label: () => t('Merchant') },
  ],
  warranty_invoice: [
    AMOUNT,
    { kind: 'date', key: 'primaryDate', meaning: 'date', label: () => t('Purchase date') },
    {
      kind: 'date',
      key: 'secondaryDate',
      meaning: 'warrantyEnd',
      label: () => t('Warranty end date'),
    },
    { kind: 'text', key: 'orderId', meaning: 'orderId', label: () => t('Order ID') },
  ],
  ticket: [
    {
      kind: 'date',
      key: 'primaryDate',
      meaning: 'eventDate',
      label: () => t('Event or travel date'),
    },
    {
      kind: 'text',
      key: 'referenceNo',
      meaning: 'ticketReference',
      label: () => t('Reference ID'),
    },
    { kind: 'text', key: 'party', meaning: 'venue', label: () => t('Venue') },
  ],
  delivery: [
    { kind: 'text', key: 'orderId', meaning: 'orderId', label: () => t('Order ID') },
    { kind: 'date', key: 'primaryDate', meaning: 'date', label: () => t('Delivery date') },
    { kind: 'text', key: 'party', meaning: 'courier', label: () => t('Courier') },
  ],
  personal: [
    {
      kind: 'text',
      key: 'referenceNo',
      meaning: 'documentNumber',
      label: () => t('Document number'),
    },
    { kind: 'date', key: 'secondaryDate', meaning: 'expiryDate', label: () => t('Expiry date') },
  ],
  medical: [
    { kind: 'date', key: 'primaryDate', meaning: 'date', label: () => t('Visit date') },
    { kind: 'text', key: 'party', meaning: 'merchant', label: () => t('Provider') },
    AMOUNT,
  ],
};

export function fieldOf(type: DocumentType, key: TypeField['key']): TypeField | undefined {
  return TYPE_FIELDS[type].find((field) => field.key === key);
}

export function typeHasField(type: DocumentType, key: TypeField['key']): boolean {
  return fieldOf(type, key) !== undefined;
}

/** A value survives a change of type only where it goes on meaning the same. */
export function carriesOver(key: TypeField['key'], from: DocumentType, to: DocumentType): boolean {
  return typeHasField(from, key) && fieldOf(from, key)?.meaning === fieldOf(to, key)?.meaning;
}
