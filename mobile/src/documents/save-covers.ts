import { setCovers } from '@/db/document-edits';
import { readDocument } from '@/db/documents';
import type { Area } from '@/domain/document';
import { UserError } from '@/domain/errors/user-error';
import type { LibraryDependencies } from './dependencies';

export type CoversByPage = Record<string, Area[]>;

export function saveCovers(
  { db, clock }: LibraryDependencies,
  documentId: string,
  coversByPage: CoversByPage,
): Promise<void> {
  return db.write('library', async (sql) => {
    const record = await readDocument(sql, documentId);
    for (const [pageId, covers] of Object.entries(coversByPage)) {
      // Another phone's edit may have replaced it. The user must not think that it is covered.
      if (!record?.pages.some(({ id }) => id === pageId))
        throw new UserError('covered_page_changed');
      await setCovers(sql, { documentId, pageId }, covers, clock.now());
    }
  });
}
