import { refileAsRecorded } from '@/db/backup/folder-versions';
import {
  endRestore,
  listDocumentsToRestore,
  type QueuedDocument,
  queueWantedDocuments,
  readRestoreProgress,
  readRestoreTally,
} from '@/db/backup/restore-job';
import type { RestoreProgress, RestoreResult } from '@/domain/backup-status';
import { UserError } from '@/domain/errors/user-error';
import { inLanes } from '../lanes';
import { refreshIndex } from '../manifest-index';
import { createAnnouncer } from './announcer';
import { measureShortfall, noteLostImages } from './look';
import { mergeFolders } from './merge-folders';
import { restoreDocument } from './restore-document';
import type { RestoreRun } from './restore-run';

/** Merges the drive's backup into this phone, from wherever an earlier run stopped. Only reads the drive. */
export async function restore(
  run: RestoreRun,
  report: (progress: RestoreProgress) => void,
): Promise<RestoreResult> {
  const { db } = run;
  const { unreadableFiles } = await refreshIndex(run);
  await noteLostImages(run);
  await db.write('backup', queueWantedDocuments);

  const progress = await db.read(readRestoreProgress);
  const shortfall = await measureShortfall(run, progress.bytesTotal - progress.bytesDone);
  if (shortfall > 0) {
    throw new UserError('no_room', { bytes: shortfall });
  }

  await db.write('library', mergeFolders);
  await restoreQueued(run, progress, report);

  return db.write('library', async (sql) => {
    await refileAsRecorded(sql);
    const tally = await readRestoreTally(sql);
    await endRestore(sql);
    return { ...tally, unreadableFiles };
  });
}

async function restoreQueued(
  run: RestoreRun,
  { documentsDone, bytesDone, ...totals }: RestoreProgress,
  report: (progress: RestoreProgress) => void,
): Promise<void> {
  const announcer = createAnnouncer(run.db);
  const nextDocuments = () => run.db.read(listDocumentsToRestore);

  function onProgress() {
    const bytesHeld = [...run.arrivals.values()].reduce((sum, { held }) => sum + held, bytesDone);
    report({ ...totals, documentsDone, bytesDone: Math.min(bytesHeld, totals.bytesTotal) });
  }

  async function restoreAndCount(queued: QueuedDocument) {
    if (!(await restoreDocument({ ...run, onProgress }, queued))) return;
    documentsDone += 1;
    bytesDone += queued.bytes;
    onProgress();
    announcer.noteChange();
  }

  try {
    onProgress();
    for (let next = await nextDocuments(); next.length > 0; next = await nextDocuments()) {
      const doneIfAllArrive = documentsDone + next.length;
      await inLanes(next, restoreAndCount);
      if (documentsDone === doneIfAllArrive) continue;

      await refreshIndex(run);
      await run.db.write('library', mergeFolders);
    }
  } finally {
    announcer.finish();
  }
}
