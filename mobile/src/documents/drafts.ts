import { readDocument } from '@/db/documents';
import { deleteDrafts, deleteUnchangedDrafts, readDraft, writeDraft } from '@/db/drafts';
import { NO_ADJUSTMENT } from '@/domain/adjustment';
import type { DocumentRecord, Page } from '@/domain/document';
import { type DocumentForm, formOf } from '@/domain/document-form';
import { type Draft, type DraftPage, fileNamesOf } from '@/domain/draft';
import { Problem } from '@/domain/problem';
import { changeDraft } from './change-draft';
import type { LibraryDependencies } from './dependencies';
import { saveDraft } from './save-draft';

/** A saved page's uncropped photo is gone, so the page itself is what can be adjusted. */
function draftPageOf(page: Page): DraftPage {
  const { fileName, width, height } = page;
  return { page, photo: fileName ? { fileName, width, height } : null, adjustment: NO_ADJUSTMENT };
}

function draftOf(record: DocumentRecord): Draft {
  return {
    id: record.id,
    isNew: false,
    changed: false,
    form: formOf(record),
    pages: record.pages.map(draftPageOf),
  };
}

export function createDrafts(dependencies: LibraryDependencies) {
  const { db, clock, crypto, pageStore } = dependencies;

  return {
    /** Returns the id of the new draft. */
    async startNew(form: DocumentForm): Promise<string> {
      const draft = { id: crypto.randomId(), isNew: true, changed: false, form, pages: [] };
      await db.write('draft', (sql) => writeDraft(sql, draft, clock.now()));
      return draft.id;
    },

    /** An unfinished edit of the same document is carried on, not replaced. */
    startEdit(documentId: string): Promise<void> {
      return db.write('draft', async (sql) => {
        if ((await readDraft(sql, documentId))?.changed) return;
        const record = await readDocument(sql, documentId);
        if (!record) throw new Problem('This document has been deleted.');
        await writeDraft(sql, draftOf(record), clock.now());
      });
    },

    keepForm: (id: string, form: DocumentForm) => changeDraft(dependencies, id, () => ({ form })),

    save: (id: string, form: DocumentForm) => saveDraft(dependencies, id, form),

    /** Drops the drafts that were opened and left with nothing in them worth keeping. */
    forgetUnchanged: (openedBefore: number) =>
      db.write('draft', (sql) => deleteUnchangedDrafts(sql, openedBefore)),

    async discard(id: string): Promise<void> {
      const drafts = await db.write('draft', (sql) => deleteDrafts(sql, [id]));
      await pageStore.release(drafts.flatMap((draft) => fileNamesOf(draft.pages)));
    },
  };
}
