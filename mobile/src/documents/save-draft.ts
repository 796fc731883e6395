import { readDocument, writeDocument } from '@/db/documents';
import { deleteDrafts } from '@/db/drafts';
import { liveFolderId } from '@/db/folders';
import { catchUp } from '@/domain/catch-up';
import { dayOf } from '@/domain/day';
import { type DocumentDetails, type DocumentRecord, nextUpdatedAt } from '@/domain/document';
import { type DocumentForm, readForm } from '@/domain/document-form';
import { fileNamesOf } from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import type { LibraryDependencies } from './dependencies';

/** "Paid" belongs to one deadline: a new date, or a new kind of date, starts afresh. */
function deadlineState(
  { type, secondaryDate }: DocumentDetails,
  previous: DocumentRecord | null,
  now: number,
) {
  if (previous?.type === type && previous.secondaryDate === secondaryDate) {
    return { deadlineSetOn: previous.deadlineSetOn, settledAt: previous.settledAt };
  }
  return { deadlineSetOn: secondaryDate ? dayOf(now) : null, settledAt: null };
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
    const { details, errors } = readForm(draft.form);
    if (!details) throw new UserError('broken_rule', { rule: Object.values(errors)[0] ?? '' });
    if (draft.pages.length === 0) throw new UserError('no_pages');

    const now = clock.now();
    const record: DocumentRecord = {
      ...details,
      ...deadlineState(details, previous, now),
      id,
      folderId: await liveFolderId(sql, details.folderId),
      pinnedAt: previous?.pinnedAt ?? null,
      needsDetailsSince: null,
      createdAt: previous?.createdAt ?? now,
      updatedAt: nextUpdatedAt(previous?.updatedAt ?? 0, now),
      deletedAt: null,
      backupState: 'local',
      pages: draft.pages.map(({ page }) => page),
    };
    await writeDocument(sql, record, () => crypto.randomId());
    return [
      ...fileNamesOf(stored.pages),
      ...(previous?.pages ?? []).flatMap((page) => page.fileName ?? []),
    ];
  });
  await pageStore.release(filesInvolved);
}
