import { readDocument } from '@/db/documents';
import {
  deleteDrafts,
  deleteUnchangedDrafts,
  readDraft,
  touchDraft,
  writeDraft,
} from '@/db/drafts';
import { catchUp } from '@/domain/catch-up';
import type { DocumentForm } from '@/domain/document-form';
import { draftOf, fileNamesOf } from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import { changeDraft } from './change-draft';
import type { LibraryDependencies } from './dependencies';
import { saveDraft } from './save-draft';

export function createDrafts(dependencies: LibraryDependencies) {
  const { db, clock, crypto, pageStore } = dependencies;

  return {
    /** Returns the id of the new draft. */
    async startNew(form: DocumentForm): Promise<string> {
      const draft = { id: crypto.randomId(), original: null, changed: false, form, pages: [] };
      await db.write('draft', (sql) => writeDraft(sql, draft, clock.now()));
      return draft.id;
    },

    /** An unfinished edit of the same document is carried on, not replaced. */
    startEdit(documentId: string): Promise<void> {
      return db.write('draft', async (sql) => {
        const record = await readDocument(sql, documentId);
        if (!record) throw new UserError('document_deleted');
        const unfinished = await readDraft(sql, documentId);
        await writeDraft(
          sql,
          unfinished ? catchUp(unfinished, record) : draftOf(record),
          clock.now(),
        );
      });
    },

    markAsLatest: (id: string) => db.write('draft', (sql) => touchDraft(sql, id, clock.now())),

    keepForm: (id: string, form: DocumentForm) => changeDraft(dependencies, id, () => ({ form })),

    save: (id: string, form: DocumentForm) => saveDraft(dependencies, id, form),

    /** Drops the drafts that were opened and left with nothing in them worth keeping. */
    deleteUnchanged: (openedBefore: number) =>
      db.write('draft', (sql) => deleteUnchangedDrafts(sql, openedBefore)),

    async discard(id: string): Promise<void> {
      const drafts = await db.write('draft', (sql) => deleteDrafts(sql, [id]));
      await pageStore.release(drafts.flatMap((draft) => fileNamesOf(draft.pages)));
    },
  };
}
