import pLimit from 'p-limit';
import { readDocument } from '@/db/documents';
import {
  deleteDrafts,
  deleteUnchangedDrafts,
  readDraft,
  touchDraft,
  writeDraft,
} from '@/db/drafts';
import { findNextNeedingDetails } from '@/db/needs-details';
import { readOrigins } from '@/db/page-photos';
import { catchUp } from '@/domain/catch-up';
import type { DocumentDetails } from '@/domain/document';
import type { DocumentForm } from '@/domain/document-form';
import { type Draft, draftOf, draftPageOf, fileNamesOfDraft, newDraft } from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import { fillFiling } from '@/domain/prefill';
import type { Sql } from '@/services/sql';
import { changeDraft } from './change-draft';
import type { LibraryDependencies } from './dependencies';
import { saveDraft, saveForLater } from './save-draft';

/** An unfinished edit of the same document is carried on, not replaced. */
async function prepareEdit(sql: Sql, documentId: string): Promise<Draft> {
  const record = await readDocument(sql, documentId);
  if (!record) throw new UserError('document_deleted');
  const unfinished = await readDraft(sql, documentId);
  const draft = unfinished?.changed ? catchUp(unfinished, record) : draftOf(record);

  const origins = await readOrigins(sql, documentId);
  const pages = draft.pages.map((each) =>
    origins.has(each.page.id) ? draftPageOf(each.page, origins.get(each.page.id)) : each,
  );
  return { ...draft, pages };
}

export function createDrafts(dependencies: LibraryDependencies) {
  const { db, clock, crypto, pageStore } = dependencies;
  const unwrittenForms = new Map<string, DocumentForm>();
  const enqueueFormWrite = pLimit(1);

  const changeForm = (id: string, changes: Partial<DocumentForm>) =>
    changeDraft(dependencies, id, ({ form }) => ({ form: { ...form, ...changes } }));

  return {
    /** Returns the id of the new draft. */
    async startNew(form: DocumentForm): Promise<string> {
      const draft = newDraft(crypto.randomId(), form);
      await db.write('draft', (sql) => writeDraft(sql, draft, clock.now()));
      return draft.id;
    },

    startEdit: (documentId: string) =>
      db.write('draft', async (sql) =>
        writeDraft(sql, await prepareEdit(sql, documentId), clock.now()),
      ),

    /** Starts an edit of the next document that needs details, and returns its id if there is one. */
    startNextNeedingDetails: (afterId: string | null, lastChoices: DocumentDetails | null) =>
      db.write('draft', async (sql) => {
        const id = await findNextNeedingDetails(sql, afterId);
        if (id === null) return null;
        const draft = await prepareEdit(sql, id);
        const form =
          lastChoices && !draft.changed ? fillFiling(draft.form, lastChoices) : draft.form;
        await writeDraft(sql, { ...draft, form }, clock.now());
        return id;
      }),

    markAsLatest: (id: string) => db.write('draft', (sql) => touchDraft(sql, id, clock.now())),

    changeForm,

    /** However fast the typing, only the latest text waits to be written. */
    keepForm(id: string, form: DocumentForm): Promise<void> {
      unwrittenForms.set(id, form);
      return enqueueFormWrite(async () => {
        const latest = unwrittenForms.get(id);
        unwrittenForms.delete(id);
        if (latest) await changeForm(id, latest);
      });
    },

    save: (id: string, form: DocumentForm) => saveDraft(dependencies, id, form),

    saveForLater: (id: string) => saveForLater(dependencies, id),

    /** Drops the drafts that were opened and left with nothing in them worth keeping. */
    deleteUnchanged: (openedBefore: number) =>
      db.write('draft', (sql) => deleteUnchangedDrafts(sql, openedBefore)),

    async discard(id: string): Promise<void> {
      const [draft] = await db.write('draft', (sql) => deleteDrafts(sql, [id]));
      if (draft) await pageStore.release(fileNamesOfDraft(draft));
    },
  };
}
