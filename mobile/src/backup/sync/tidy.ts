import { millisecondsInDay } from 'date-fns/constants';
import { forgetManifest, listDamagedSince } from '@/db/backup/manifest-files';
import { selectWinners } from '@/db/backup/manifest-records';
import { listFilesToRewrite, readWinnersIn } from '@/db/backup/tidying';
import { mergeVersions } from '@/domain/manifest-merge';
import { packManifests } from '@/domain/manifest-packing';
import type { Sql } from '@/services/sql';
import type { DriveRun } from '../connect';
import { inLanes } from '../lanes';
import { downloadManifest } from '../manifest-index';
import { writeManifest } from './write-records';

/**
 * Leaves out exactly the records that lose. An equal copy in another file is no reason to, since
 * another phone may be tidying that file away for the same reason.
 */
async function planRewrite(sql: Sql, now: number) {
  const oldFiles = await listFilesToRewrite(sql);
  if (oldFiles.length === 0) return null;
  const folders = mergeVersions(await selectWinners(sql, 'folders'));
  return { oldFiles, manifests: packManifests(await readWinnersIn(sql, oldFiles), folders, now) };
}

/** Replaces manifests with new ones, which are read back before the old are deleted. */
export async function tidyManifests(run: DriveRun): Promise<void> {
  const { db, drive, clock } = run;
  const nextPlan = () => db.read((sql) => planRewrite(sql, clock.now()));

  for (let plan = await nextPlan(); plan; plan = await nextPlan()) {
    const replaced = new Set(plan.oldFiles);
    for (const manifest of plan.manifests) {
      // A name comes from the time and the bytes, so a clock that was set back can repeat one.
      replaced.delete(await writeManifest(run, manifest, { readBack: true }));
    }
    await inLanes([...replaced], async (fileId) => {
      await drive.delete(fileId);
      await db.write('backup', (sql) => forgetManifest(sql, fileId));
    });
  }
}

/** A file that fails its hash may be another phone's upload in progress, so it is given a day. */
export async function deleteDamagedManifests(run: DriveRun, lastReadAt: number): Promise<void> {
  const { db, drive } = run;
  const damaged = await db.read((sql) => listDamagedSince(sql, lastReadAt - millisecondsInDay));
  if (damaged.length === 0) return;

  // If the drive garbles whatever it serves, the files themselves may well be sound.
  const another = (await drive.findManifest()).find(({ fileId }) => !damaged.includes(fileId));
  if (!another || (await downloadManifest(run, another)) === null) return;
  await inLanes(damaged, (fileId) => drive.delete(fileId));
}
