import type { Adjustment } from './adjustment';
import type { Page } from './document';
import type { DocumentForm } from './document-form';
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
  isNew: boolean;
  /** Whether leaving would lose anything. */
  changed: boolean;
  form: DocumentForm;
  pages: DraftPage[];
}

export function fileNamesOf(pages: DraftPage[]): string[] {
  return pages.flatMap(({ page, photo }) => [page.fileName ?? [], photo?.fileName ?? []].flat());
}
