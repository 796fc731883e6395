import { setCovers } from '@/db/document-edits';
import { readDocument } from '@/db/documents';
import { isInside } from '@/domain/covers';
import type { Area } from '@/domain/document';
import { UserError } from '@/domain/errors/user-error';
import type { LibraryDependencies } from './dependencies';

/** By page id: the covers that the user was shown, and what they made of them. */
export type CoversByPage = Record<string, { before: Area[]; after: Area[] }>;

/** A cover that came from another phone in the meantime is kept, since the user never saw it. */
export function saveCovers(
  { db, clock }: LibraryDependencies,
  documentId: string,
  coversByPage: CoversByPage,
): Promise<void> {
  return db.write('library', async (sql) => {
    const record = await readDocument(sql, documentId);
    for (const [pageId, { before, after }] of Object.entries(coversByPage)) {
      const page = record?.pages.find(({ id }) => id === pageId);
      // Another phone's edit may have replaced it. The user must not think that it is covered.
      if (!page) throw new UserError('covered_page_changed');
      const arrived = (page.covers ?? []).filter(
        (box) => !before.some((seen) => isInside(box, seen)),
      );
      await setCovers(sql, { documentId, page }, [...after, ...arrived], clock.now());
    }
  });
}
