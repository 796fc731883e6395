import { dayOf } from '@/domain/day';
import type { DocumentRecord } from '@/domain/document';
import { UserError } from '@/domain/errors/user-error';

/** Not counting the list. */
export const MAX_PDF_PAGES = 100;

/** A document with no date of its own counts from the day that it was added. */
export function oldestFirst(records: DocumentRecord[]): DocumentRecord[] {
  return records
    .map((record) => ({ record, day: record.primaryDate ?? dayOf(record.createdAt) }))
    .sort(
      (a, b) => Date.parse(a.day) - Date.parse(b.day) || a.record.createdAt - b.record.createdAt,
    )
    .map(({ record }) => record);
}

export function totalsOf(records: DocumentRecord[]) {
  const totals = new Map<string, number>();
  for (const { amount, currency } of records) {
    if (amount !== null) totals.set(currency, (totals.get(currency) ?? 0) + amount);
  }
  return [...totals].map(([currency, amount]) => ({ currency, amount }));
}

export function countPages(records: DocumentRecord[]): number {
  return records.reduce((count, { pages }) => count + pages.length, 0);
}

/** Why these documents cannot make one PDF, or null when they can. */
export function checkContents(records: DocumentRecord[]): UserError | null {
  const pages = countPages(records);
  if (pages === 0) return new UserError('nothing_to_share');
  if (pages > MAX_PDF_PAGES) return new UserError('pdf_too_long', { limit: MAX_PDF_PAGES, pages });
  return null;
}
