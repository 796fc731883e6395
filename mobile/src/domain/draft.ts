import { type Adjustment, NO_ADJUSTMENT } from './adjustment';
import type { DocumentRecord, Page } from './document';
import { type DocumentForm, formOf } from './document-form';
import type { Size } from './image';

export interface DraftPage {
  page: Page;
  /** The uncropped image that the page was made from. Null for a page whose image is missing. */
  photo: (Size & { fileName: string }) | null;
  adjustment: Adjustment;
}

/** A document being made or edited. It is stored at every change, so it outlives the app. */
export interface Draft {
  /** Also the id of the document that it becomes, so saving twice cannot make two. */
  id: string;
  /** The document as it was when the edit began. Null for a new one. */
  original: { form: DocumentForm; pages: Page[] } | null;
  /** Whether leaving would lose anything. */
  changed: boolean;
  form: DocumentForm;
  pages: DraftPage[];
}

/** A saved page's uncropped photo is gone, so the page itself is what can be adjusted. */
export function draftPageOf(page: Page): DraftPage {
  const { fileName, width, height } = page;
  return { page, photo: fileName ? { fileName, width, height } : null, adjustment: NO_ADJUSTMENT };
}

export function draftOf(record: DocumentRecord): Draft {
  const { id, pages } = record;
  const form = formOf(record);
  return { id, original: { form, pages }, changed: false, form, pages: pages.map(draftPageOf) };
}

export function fileNamesOf(pages: DraftPage[]): string[] {
  return pages.flatMap(({ page, photo }) => [page.fileName ?? [], photo?.fileName ?? []].flat());
}
