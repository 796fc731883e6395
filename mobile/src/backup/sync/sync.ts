import { hasWorkWaiting, queueEdits, takeDeletions } from '@/db/backup/queue';
import { refreshIndex } from '../manifest-index';
import { resendSharedPages, spotCheckPages } from './check-pages';
import { deleteRemovedPages } from './delete-pages';
import { sendBatch } from './send-batch';
import type { SyncRun } from './sync-run';
import { deleteDamagedManifests, tidyManifests } from './tidy';
import { writeRecords } from './write-records';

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

  while (await queueAndLook()) {
    // Deletions go first, because they may make the room that a full drive needs.
    await writeRecords(run, await db.write('backup', takeDeletions));
    await deleteRemovedPages(run);
    await sendBatch(run);
    await tidyManifests(run);
  }

  await deleteRemovedPages(run);
  await resendSharedPages(run);
  await tidyManifests(run);
  await deleteDamagedManifests(run, listedAt);
}
