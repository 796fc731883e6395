export const DOCUMENT_TYPES = [
  'receipt_bill',
  'warranty_invoice',
  'ticket',
  'delivery',
  'personal',
  'medical',
] as const;
export type DocumentType = (typeof DOCUMENT_TYPES)[number];

export type TypeField =
  | { kind: 'amount'; key: 'amount'; label: string }
  | { kind: 'date'; key: 'primaryDate' | 'secondaryDate'; label: string }
  | { kind: 'text'; key: 'orderId' | 'referenceNo' | 'party'; label: string };

const AMOUNT: TypeField = { kind: 'amount', key: 'amount', label: 'Amount' };

export const TYPE_LABELS: Record<DocumentType, string> = {
  receipt_bill: 'Receipt/bill',
  warranty_invoice: 'Warranty/invoice',
  ticket: 'Ticket',
  delivery: 'Delivery confirmation',
  personal: 'Personal document',
  medical: 'Medical',
};

/** The fields that each type has, in the order that the form and the detail page show them. */
export const TYPE_FIELDS: Record<DocumentType, TypeField[]> = {
  receipt_bill: [
    AMOUNT,
    { kind: 'date', key: 'primaryDate', label: 'Bill date' },
    { kind: 'date', key: 'secondaryDate', label: 'Due date' },
    { kind: 'text', key: 'party', label: 'Merchant' },
  ],
  warranty_invoice: [
    AMOUNT,
    { kind: 'date', key: 'primaryDate', label: 'Purchase date' },
    { kind: 'date', key: 'secondaryDate', label: 'Warranty end date' },
    { kind: 'text', key: 'orderId', label: 'Order ID' },
  ],
  ticket: [
    { kind: 'date', key: 'primaryDate', label: 'Event or travel date' },
    { kind: 'text', key: 'referenceNo', label: 'Reference ID' },
    { kind: 'text', key: 'party', label: 'Venue' },
  ],
  delivery: [
    { kind: 'text', key: 'orderId', label: 'Order ID' },
    { kind: 'date', key: 'primaryDate', label: 'Delivery date' },
    { kind: 'text', key: 'party', label: 'Courier' },
  ],
  personal: [
    { kind: 'text', key: 'referenceNo', label: 'Document number' },
    { kind: 'date', key: 'secondaryDate', label: 'Expiry date' },
  ],
  medical: [
    { kind: 'date', key: 'primaryDate', label: 'Visit date' },
    { kind: 'text', key: 'party', label: 'Provider' },
    AMOUNT,
  ],
};

export function typeHasField(type: DocumentType, key: TypeField['key']): boolean {
  return TYPE_FIELDS[type].some((field) => field.key === key);
}
