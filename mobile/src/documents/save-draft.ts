import { readDocument, writeDocument } from '@/db/documents';
import { deleteDrafts, writeDraft } from '@/db/drafts';
import { liveFolderId } from '@/db/folders';
import { insertOrigins } from '@/db/page-photos';
import { catchUp } from '@/domain/catch-up';
import { deadlineState } from '@/domain/deadline';
import { type DocumentRecord, nextUpdatedAt } from '@/domain/document';
import { type DocumentForm, readForm } from '@/domain/document-form';
import { type Draft, fileNamesOfDraft } from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import { groupIntoDocuments, scanName } from '@/domain/pile';
import type { Sql } from '@/services/sql';
import type { Crypto } from '@/services/system';
import type { LibraryDependencies } from './dependencies';

interface Saving {
  crypto: Crypto;
  now: number;
  previous: DocumentRecord | null;
  needsDetails: boolean;
}

async function writeAsDocument(
  sql: Sql,
  draft: Draft,
  { crypto, now, previous, needsDetails }: Saving,
): Promise<void> {
  const { details, errors } = readForm(draft.form);
  if (!details) throw new UserError('broken_rule', { rule: Object.values(errors)[0] ?? '' });
  if (draft.pages.length === 0) throw new UserError('no_pages');

  const record: DocumentRecord = {
    ...details,
    ...deadlineState(details, previous, now, draft.form.alreadySettled),
    id: draft.id,
    folderId: await liveFolderId(sql, details.folderId),
    pinnedAt: previous?.pinnedAt ?? null,
    needsDetailsSince: needsDetails ? now : null,
    createdAt: previous?.createdAt ?? now,
    updatedAt: nextUpdatedAt(previous?.updatedAt ?? 0, now),
    deletedAt: null,
    backupState: 'local',
    pages: draft.pages.map(({ page }) => page),
  };
  await writeDocument(sql, record, () => crypto.randomId());

  const savedBefore = new Set(previous?.pages.map(({ id }) => id));
  await insertOrigins(
    sql,
    draft.pages.filter(({ page }) => !savedBefore.has(page.id)),
  );
}

/** Turns a draft into its document in one transaction. The pages' files are already written. */
export async function saveDraft(
  { db, clock, crypto, pageStore }: LibraryDependencies,
  id: string,
  form: DocumentForm,
): Promise<void> {
  const filesInvolved = await db.write('library', async (sql) => {
    const previous = await readDocument(sql, id);
    const [stored] = await deleteDrafts(sql, [id]);
    // A second tap on Save finds the draft gone and the document there.
    if (!stored && previous) return [];
    if (!stored) throw new UserError('draft_gone');

    const draft = catchUp({ ...stored, form }, previous);
    await writeAsDocument(sql, draft, { crypto, now: clock.now(), previous, needsDetails: false });
    return [
      ...fileNamesOfDraft(stored),
      ...(previous?.pages ?? []).flatMap((page) => page.fileName ?? []),
    ];
  });
  await pageStore.release(filesInvolved);
}

/**
 * Turns a new draft into a document that needs details, or a pile into several. What is left of a
 * pile with photos still waiting stays a draft, to be saved again as they become pages.
 */
export async function saveForLater(
  { db, clock, crypto, pageStore }: LibraryDependencies,
  id: string,
): Promise<void> {
  const filesInvolved = await db.write('library', async (sql) => {
    const [draft] = await deleteDrafts(sql, [id]);
    if (!draft) return [];

    const groups = draft.isPile ? groupIntoDocuments(draft.pages) : [draft.pages];
    const before = draft.savedCount ?? 0;
    const areSeveral = before + groups.length + draft.waitingPhotos.length > 1;
    for (const [index, pages] of groups.entries()) {
      const place = before + index;
      // Lists go by the time of adding, so each needs a later one than the last.
      const now = clock.now() + place;
      const name = draft.form.name || scanName(now, areSeveral ? place + 1 : undefined);
      await writeAsDocument(
        sql,
        {
          ...draft,
          id: draft.isPile ? crypto.randomId() : id,
          form: { ...draft.form, name },
          pages,
        },
        { crypto, now, previous: null, needsDetails: true },
      );
    }

    if (draft.isPile && draft.waitingPhotos.length > 0) {
      await writeDraft(
        sql,
        { ...draft, pages: [], savedCount: before + groups.length },
        clock.now(),
      );
    }
    return fileNamesOfDraft(draft);
  });
  await pageStore.release(filesInvolved);
}
