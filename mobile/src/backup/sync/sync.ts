import { hasDeletionsWaiting, hasWorkWaiting, queueEdits, takeDeletions } from '@/db/backup/queue';
import { refreshIndex } from '../manifest-index';
import { resendSharedPages, spotCheckPages } from './check-pages';
import { deleteRemovedPages } from './delete-pages';
import { sendBatch } from './send-batch';
import type { SyncRun } from './sync-run';
import { deleteDamagedManifests, tidyManifests } from './tidy';
import { writeRecords } from './write-records';

async function sendDeletionsAndFolders(run: SyncRun): Promise<void> {
  do await writeRecords(run, await run.db.write('backup', takeDeletions));
  while (await run.db.read(hasDeletionsWaiting));
}

async function cleanUp(run: SyncRun): Promise<void> {
  await deleteRemovedPages(run);
  await tidyManifests(run, 'deleted');
}

/** One sync. It can be killed at any point and run again, and it never edits a document. */
export async function sync(run: SyncRun): Promise<void> {
  const { db, clock } = run;
  const queueAndLook = () =>
    db.write('backup', async (sql) => {
      await queueEdits(sql, clock.now());
      return hasWorkWaiting(sql);
    });

  const listedAt = clock.now();
  await refreshIndex(run);
  await spotCheckPages(run);

  while (!run.unsent.isHopeless() && (await queueAndLook())) {
    // Deleting comes first: it must not wait on a full drive, and may make the room that is needed.
    await sendDeletionsAndFolders(run);
    await cleanUp(run);
    await sendBatch(run);
  }

  await cleanUp(run);
  await resendSharedPages(run);
  await deleteDamagedManifests(run, listedAt);
  if (run.unsent.errors().length > 0) throw run.unsent.errors()[0];
}
