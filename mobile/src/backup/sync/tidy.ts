import { millisecondsInDay } from 'date-fns/constants';
import { forgetManifest, listDamagedSince } from '@/db/backup/manifest-files';
import { selectWinners } from '@/db/backup/manifest-records';
import {
  listFilesToRewrite,
  listReplaced,
  markReplaced,
  type Purge,
  readWinnersIn,
} from '@/db/backup/tidying';
import { mergeVersions } from '@/domain/manifest-merge';
import { packManifests } from '@/domain/manifest-packing';
import type { Sql } from '@/services/sql';
import { inLanes } from '../lanes';
import { downloadManifest } from '../manifest-index';
import { type SyncRun, tryToDelete } from './sync-run';
import { writeManifest } from './write-records';

/**
 * Leaves out exactly the records that lose. An equal copy in another file is no reason to, since
 * another phone may be tidying that file away for the same reason.
 */
async function planRewrite(sql: Sql, purge: Purge, now: number) {
  const oldFiles = await listFilesToRewrite(sql, purge);
  if (oldFiles.length === 0) return null;
  const folders = mergeVersions(await selectWinners(sql, 'folders'));
  return { oldFiles, manifests: packManifests(await readWinnersIn(sql, oldFiles), folders, now) };
}

async function deleteReplaced(run: SyncRun): Promise<void> {
  await inLanes(await run.db.read(listReplaced), async (fileId) => {
    if (!(await tryToDelete(run, fileId))) return;
    await run.db.write('backup', (sql) => forgetManifest(sql, fileId));
  });
}

/** Replaces manifests with new ones, which are read back before the old are deleted. */
export async function tidyManifests(run: SyncRun, purge: Purge): Promise<void> {
  const { db, clock } = run;
  for (;;) {
    await deleteReplaced(run);
    const plan = await db.read((sql) => planRewrite(sql, purge, clock.now()));
    if (!plan) return;

    const replaced = new Set(plan.oldFiles);
    for (const manifest of plan.manifests) {
      // A name comes from the time and the bytes, so a clock that was set back can repeat one.
      replaced.delete(await writeManifest(run, manifest, { readBack: true }));
    }
    await db.write('backup', (sql) => markReplaced(sql, [...replaced]));
  }
}

/** A file that fails its hash may be another phone's upload in progress, so it is given a day. */
export async function deleteDamagedManifests(run: SyncRun, lastReadAt: number): Promise<void> {
  const { db, drive } = run;
  const damaged = await db.read((sql) => listDamagedSince(sql, lastReadAt - millisecondsInDay));
  if (damaged.length === 0) return;

  // If the drive garbles whatever it serves, the files themselves may well be sound.
  const another = (await drive.findManifest()).find(({ fileId }) => !damaged.includes(fileId));
  if (!another || (await downloadManifest(run, another)) === null) return;
  await inLanes(damaged, (fileId) => tryToDelete(run, fileId));
}
