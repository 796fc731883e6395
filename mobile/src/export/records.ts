import type { DocumentRecord } from '@/domain/document';

const isoTime = (time: number) => new Date(time).toISOString();

export type ExportedDocument = ReturnType<typeof toExported>;

/** A document as both formats give it. The order of the fields is the order of the CSV's columns. */
export function toExported(record: DocumentRecord, folderName: string | null) {
  return {
    name: record.name,
    type: record.type,
    folder: folderName,
    amount: record.amount === null ? null : record.amount / 100,
    currency: record.amount === null ? null : record.currency,
    primaryDate: record.primaryDate,
    secondaryDate: record.secondaryDate,
    settledAt: record.settledAt === null ? null : isoTime(record.settledAt),
    party: record.party,
    orderId: record.orderId,
    referenceNo: record.referenceNo,
    contactName: record.contactName,
    tags: record.tags,
    note: record.note,
    createdAt: isoTime(record.createdAt),
    updatedAt: isoTime(record.updatedAt),
    id: record.id,
    pages: record.pages.map((page) => page.fileName),
  };
}
