import type { Database } from '@/db/database';
import { readDraft } from '@/db/drafts';
import type { Library } from '@/documents/library';
import { type DraftPage, isSavedPile, type WaitingPhoto } from '@/domain/draft';
import { hasCode, isStorageFull, UserError } from '@/domain/errors/user-error';

// A photo that crashes the app must not do so at every launch.
const INTERRUPTIONS_BEFORE_NO_CROP = 2;
const INTERRUPTIONS_BEFORE_GIVING_UP = 4;

interface Dependencies {
  db: Database;
  library: Library;
  crop: (page: DraftPage) => Promise<DraftPage>;
}

function summarise(failures: unknown[], total: number): unknown {
  const leftOut = { failed: failures.length, total };
  if (total === 1) return failures[0];
  if (failures.some(isStorageFull)) return new UserError('no_room_for_images', leftOut);
  if (failures.some((failure) => hasCode(failure, 'too_many_pages'))) {
    return new UserError('no_pages_left_for_images', leftOut);
  }
  return new UserError('some_images_unreadable', leftOut);
}

/**
 * Makes pages of a draft's waiting photos, with one in memory at a time. One that cannot be added
 * does not stop the rest, and the error says how many were left out. A saved pile's papers may
 * have been thrown away, so on a full disk its photos go on waiting.
 */
export async function addWaitingPhotos(
  { db, library: { drafts, draftPages }, crop }: Dependencies,
  draftId: string,
): Promise<void> {
  const failures: unknown[] = [];
  const read = () => db.read((sql) => readDraft(sql, draftId));

  async function add({ fileName, interruptions }: WaitingPhoto): Promise<void> {
    try {
      if (failures.some(isStorageFull)) throw new UserError('storage_full');
      if (interruptions >= INTERRUPTIONS_BEFORE_GIVING_UP) throw new UserError('image_unreadable');
      await draftPages.add(
        draftId,
        fileName,
        interruptions < INTERRUPTIONS_BEFORE_NO_CROP ? crop : undefined,
      );
    } catch (error) {
      const draft = await read();
      // Discarding a draft deletes its photos, and is no failure.
      if (!draft) return;
      if (isSavedPile(draft) && isStorageFull(error)) {
        await draftPages.forgetInterruptions(draftId);
        throw new UserError('pile_needs_room');
      }
      failures.push(error);
      await draftPages.dropWaiting(draftId, fileName);
    }
  }

  let total = 0;
  for (let draft = await read(); draft; draft = await read()) {
    if (isSavedPile(draft)) await drafts.saveForLater(draftId);
    const [next] = draft.waitingPhotos;
    if (!next) break;
    total += 1;
    await add(next);
  }
  if (failures.length > 0) throw summarise(failures, total);
}
