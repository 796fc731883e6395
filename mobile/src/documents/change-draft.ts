import { readDraft, writeDraft } from '@/db/drafts';
import type { Draft } from '@/domain/draft';
import type { LibraryDependencies } from './dependencies';

export type DraftChange = (
  draft: Draft,
) => Partial<Pick<Draft, 'form' | 'pages' | 'waitingPhotos' | 'isPile' | 'changed'>>;

/**
 * Reads, changes and stores a draft in one step, so that typing and a page still being processed
 * never undo each other. Does nothing once the draft has been saved or discarded.
 */
export function changeDraft(
  { db, clock }: Pick<LibraryDependencies, 'db' | 'clock'>,
  id: string,
  change: DraftChange,
): Promise<void> {
  return db.write('draft', async (sql) => {
    const draft = await readDraft(sql, id);
    if (draft) await writeDraft(sql, { ...draft, changed: true, ...change(draft) }, clock.now());
  });
}
