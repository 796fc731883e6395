import type { DocumentType } from '@/domain/document-types';
import type { IconName } from '../ui/icon';

export const TYPE_ICONS: Record<DocumentType, IconName> = {
  receipt_bill: 'receipt-outline',
  warranty_invoice: 'shield-checkmark-outline',
  ticket: 'ticket-outline',
  delivery: 'cube-outline',
  personal: 'id-card-outline',
  medical: 'medkit-outline',
};
