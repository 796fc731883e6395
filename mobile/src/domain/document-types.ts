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

export type TypeField = { meaning: FieldMeaning; label: string } & (
  | { kind: 'amount'; key: 'amount' }
  | { kind: 'date'; key: 'primaryDate' | 'secondaryDate' }
  | { kind: 'text'; key: 'orderId' | 'referenceNo' | 'party' }
);

const AMOUNT: TypeField = { kind: 'amount', key: 'amount', meaning: 'amount', label: 'Amount' };

export const TYPE_LABELS: Record<DocumentType, string> = {
  receipt_bill: 'Receipt/bill',
  warranty_invoice: 'Warranty/invoice',
  ticket: 'Ticket',
  delivery: 'Delivery confirmation',
  personal: 'Personal document',
  medical: 'Medical',
};

/** For where there is room for one word only. */
export const SHORT_TYPE_LABELS: Record<DocumentType, string> = {
  receipt_bill: 'Receipt',
  warranty_invoice: 'Warranty',
  ticket: 'Ticket',
  delivery: 'Delivery',
  personal: 'Personal',
  medical: 'Medical',
};

/** The fields that each type has, in the order that the form and the detail page show them. */
export const TYPE_FIELDS: Record<DocumentType, TypeField[]> = {
  receipt_bill: [
    AMOUNT,
    { kind: 'date', key: 'primaryDate', meaning: 'date', label: 'Bill date' },
    { kind: 'date', key: 'secondaryDate', meaning: 'dueDate', label: 'Due date' },
    { kind: 'text', key: 'party', meaning: 'merchant', label: 'Merchant' },
  ],
  warranty_invoice: [
    AMOUNT,
    { kind: 'date', key: 'primaryDate', meaning: 'date', label: 'Purchase date' },
    { kind: 'date', key: 'secondaryDate', meaning: 'warrantyEnd', label: 'Warranty end date' },
    { kind: 'text', key: 'orderId', meaning: 'orderId', label: 'Order ID' },
  ],
  ticket: [
    { kind: 'date', key: 'primaryDate', meaning: 'eventDate', label: 'Event or travel date' },
    { kind: 'text', key: 'referenceNo', meaning: 'ticketReference', label: 'Reference ID' },
    { kind: 'text', key: 'party', meaning: 'venue', label: 'Venue' },
  ],
  delivery: [
    { kind: 'text', key: 'orderId', meaning: 'orderId', label: 'Order ID' },
    { kind: 'date', key: 'primaryDate', meaning: 'date', label: 'Delivery date' },
    { kind: 'text', key: 'party', meaning: 'courier', label: 'Courier' },
  ],
  personal: [
    { kind: 'text', key: 'referenceNo', meaning: 'documentNumber', label: 'Document number' },
    { kind: 'date', key: 'secondaryDate', meaning: 'expiryDate', label: 'Expiry date' },
  ],
  medical: [
    { kind: 'date', key: 'primaryDate', meaning: 'date', label: 'Visit date' },
    { kind: 'text', key: 'party', meaning: 'merchant', label: 'Provider' },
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
