import type { Corners } from './adjustment';
import type { Amount } from './amount';
import type { Day } from './day';
import type { DocumentType } from './document-types';

// Every field named `…At` is in milliseconds since 1970.

export type BackupState = 'local' | 'queued' | 'uploading' | 'backed_up' | 'failed';

/** A part of a page, as fractions of its width and height from the top left. */
export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** A page's bytes never change: another image is another page. */
export interface Page {
  id: string;
  /** Null while a restore has not been able to bring the image back. */
  fileName: string | null;
  width: number;
  height: number;
  bytes: number;
  sha256: string;
  /** Blacked out in shared copies. The stored image stays whole. */
  covers?: Area[];
  /** Once a saved page has been adjusted: the page as first saved, and where this one lies on that. */
  cutFrom?: { pageId: string; corners: Corners };
}

/** What the user fills in. */
export interface DocumentDetails {
  name: string;
  type: DocumentType;
  folderId: string | null;
  amount: Amount | null;
  currency: string;
  /** When it happened or happens. */
  primaryDate: Day | null;
  /** The deadline: due, warranty end or expiry. */
  secondaryDate: Day | null;
  orderId: string | null;
  referenceNo: string | null;
  /** The merchant, courier, venue or provider. */
  party: string | null;
  note: string;
  contactId: string | null;
  contactName: string | null;
  /** Names, in lower case. */
  tags: string[];
}

export interface DocumentRecord extends DocumentDetails {
  id: string;
  /**
   * The day that the deadline was entered, or the deadline itself if earlier.
   * Version 1.0 could store a later day, and such a deadline is never overdue.
   */
  deadlineSetOn: Day | null;
  /** When the user marked the deadline as paid or renewed. */
  settledAt: number | null;
  pinnedAt: number | null;
  /** Set while a document that was saved for later has not been through the form. */
  needsDetailsSince: number | null;
  createdAt: number;
  updatedAt: number;
  deletedAt: number | null;
  backupState: BackupState;
  pages: Page[];
}

/** What a row in a list shows. */
export interface DocumentSummary extends Pick<
  DocumentRecord,
  | 'id'
  | 'name'
  | 'type'
  | 'amount'
  | 'currency'
  | 'primaryDate'
  | 'party'
  | 'contactName'
  | 'createdAt'
> {
  coverFileName: string | null;
}

/** Always later than the previous edit, so that a slow clock cannot make an edit lose to an older one. */
export function nextUpdatedAt(previous: number, now: number): number {
  return Math.max(now, previous + 1);
}

export function thumbnailOf(fileName: string): string {
  return `thumb-${fileName}`;
}
