import { millisecondsInDay } from 'date-fns/constants';
import { LIMITS } from '@/constants/limits';
import {
  correctDeletionTimes,
  eraseDocuments,
  findDeleted,
  listDeletedBy,
  markDeleted,
  markRecovered,
} from '@/db/deleted-documents';
import { deleteDrafts } from '@/db/drafts';
import { listPageFiles } from '@/db/pages';
import { emptyWriteAheadLog } from '@/db/upkeep';
import { fileNamesOfDraft } from '@/domain/draft';
import type { LibraryDependencies } from './dependencies';

const KEPT_FOR = LIMITS.daysInRecentlyDeleted * millisecondsInDay;

const LONGEST_BELIEVABLE_WAIT = 180 * millisecondsInDay;

export function daysLeftToRecover(deletedAt: number, now: number): number {
  return Math.max(
    1,
    Math.ceil((deletedAt + KEPT_FOR - Math.max(now, deletedAt)) / millisecondsInDay),
  );
}

/** Recently deleted: where a document waits before it is erased for good. */
export function createTrash({ db, clock, pageStore }: LibraryDependencies) {
  async function erase(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const fileNames = await db.write('library', async (sql) => {
      const deleted = await findDeleted(sql, ids);
      const names = await listPageFiles(sql, deleted);
      const unfinishedEdits = await deleteDrafts(sql, deleted);
      await eraseDocuments(sql, deleted);
      return [...names, ...unfinishedEdits.flatMap(fileNamesOfDraft)];
    });
    await db.read(emptyWriteAheadLog);
    await pageStore.release(fileNames);
  }

  const deletedBy = (time: number) => db.read((sql) => listDeletedBy(sql, time));

  const recover = (ids: string[]) =>
    db.write('library', async (sql) =>
      markRecovered(sql, await findDeleted(sql, ids), clock.now()),
    );

  return {
    delete: (ids: string[]) => db.write('library', (sql) => markDeleted(sql, ids, clock.now())),

    recover,
    recoverAll: async () => recover(await deletedBy(Number.MAX_SAFE_INTEGER)),
    erase,
    eraseAll: async () => erase(await deletedBy(Number.MAX_SAFE_INTEGER)),
    async eraseExpired(): Promise<void> {
      const now = clock.now();
      // A clock set to the wrong year must not erase anything, so such a wait starts again.
      await db.write(
        'library',
        (sql) => correctDeletionTimes(sql, { from: now - LONGEST_BELIEVABLE_WAIT, to: now }, now),
        { quiet: true },
      );
      await erase(await deletedBy(now - KEPT_FOR));
    },
  };
}
