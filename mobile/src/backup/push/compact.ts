// Everything that the app deletes from the drive is deleted here.
import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import {
  compare,
  expireFolderRecords,
  isLiveOnceMerged,
  isRecorded,
  readDriveVersions,
  unindexManifest,
} from '@/db/backup/comparison';
import {
  listDamagedSince,
  listFilesToCompact,
  listRecordIds,
  listReplaced,
  markReplaced,
  readDriveFolders,
  readRecords,
  type RecordKind,
} from '@/db/backup/manifest-index';
import { findReady } from '@/db/backup/queue';
import { deleteObsoleteFile, listObsoleteFiles, type ObsoleteFile } from '@/db/backup/uploads';
import { pageFolder } from '@/domain/drive-layout';
import { DriveError } from '@/domain/errors/drive-error';
import { slicesOf } from '@/domain/slices';
import type { Sql } from '@/services/sql';
import { download } from '../drive/download';
import { refreshIndex, writeManifest } from '../drive/manifests';
import { published } from '../format/merge';
import { packManifests } from '../format/packing';
import { type DocumentVersion, pagesOf } from '../format/records';
import { DOCUMENTS_PER_READ } from '../pull/source';
import type { SyncRun } from '../sync';
import { forEachConcurrently } from '../task-queue';

/** False when the drive would not delete the file. The next sync tries again. */
async function tryToDelete({ drive, undeleted }: SyncRun, fileId: string): Promise<boolean> {
  return !((await undeleted.attempt(fileId, () => drive.delete(fileId))) instanceof DriveError);
}

/** A copy may go once its removal is in a manifest, its replacement is confirmed, and nothing names it. */
async function findDeletable(sql: Sql, files: ObsoleteFile[], isDriveFull: boolean) {
  const ready = await findReady(sql, [...new Set(files.map((file) => file.documentId))]);
  return (await compare(sql, ready)).flatMap((each) => {
    const own = files.filter(({ documentId }) => documentId === each.id);
    if (!isLiveOnceMerged(each)) return isRecorded(each) || isDriveFull ? own : [];

    const pages = [...pagesOf(each.onDrive), ...pagesOf(each.local)];
    const named = pages.flatMap((page) => page.remoteFileId ?? []).map(pageFolder);
    return isRecorded(each) ? own.filter(({ fileId }) => !named.includes(pageFolder(fileId))) : [];
  });
}

/** A drive that is too full to record a deletion loses the deleted document's pages first. */
export async function deleteObsoletePages(
  run: SyncRun,
  { isDriveFull = false } = {},
): Promise<void> {
  const { db } = run;
  for (const files of slicesOf(await db.read(listObsoleteFiles), DOCUMENTS_PER_READ)) {
    const deletable = () => db.read((sql) => findDeletable(sql, files, isDriveFull));
    if ((await deletable()).length === 0) continue;

    // A sync can last for hours, in which another phone may have recorded one of these pages.
    await refreshIndex(run);
    await forEachConcurrently(await deletable(), async ({ fileId }) => {
      if (await tryToDelete(run, fileId))
        await db.write('backup', (sql) => deleteObsoleteFile(sql, fileId));
    });
  }
}

/**
 * Those of the ids that the new files must hold. One is left out only when another file says more.
 * An equal copy is no reason, since another phone may be compacting that file for the same one.
 */
async function findStillNeeded(sql: Sql, kind: RecordKind, ids: string[], oldFiles: string[]) {
  const current = (await readRecords(sql, kind, ids)).filter(({ expiresAt }) => expiresAt === null);
  return ids.filter((id) => {
    const files = current.filter(({ version }) => version.id === id).map(({ fileId }) => fileId);
    return files.length === 0 || files.some((fileId) => oldFiles.includes(fileId));
  });
}

async function planManifests({ db, clock }: SyncRun, oldFiles: string[]) {
  const idsIn = (kind: RecordKind) => db.read((sql) => listRecordIds(sql, kind, oldFiles));
  const documents: DocumentVersion[] = [];
  for (const ids of slicesOf(await idsIn('documents'), DOCUMENTS_PER_READ)) {
    const needed = await db.read((sql) => findStillNeeded(sql, 'documents', ids, oldFiles));
    const versions = await db.read((sql) => readDriveVersions(sql, needed));
    documents.push(...[...versions.values()].map(published));
  }

  const known = await db.read(readDriveFolders);
  const folderIds = await idsIn('folders');
  const needed = await db.read((sql) => findStillNeeded(sql, 'folders', folderIds, oldFiles));
  return packManifests(
    { documents, folders: needed.flatMap((id) => known.get(id) ?? []) },
    known,
    clock.now(),
  );
}

/** Replaces manifests with ones that hold the merged records. The new are read back before the old go. */
export async function compactManifests(run: SyncRun, { allOutdated = false } = {}): Promise<void> {
  const { db, clock } = run;
  for (;;) {
    await forEachConcurrently(await db.read(listReplaced), async (fileId) => {
      if (await tryToDelete(run, fileId))
        await db.write('backup', (sql) => unindexManifest(sql, fileId));
    });

    await db.write('backup', expireFolderRecords);
    // A record that would last longer got its time from a clock that was ahead.
    const kept = { from: clock.now(), to: clock.now() + (allOutdated ? 0 : millisecondsInWeek) };
    const oldFiles = await db.read((sql) => listFilesToCompact(sql, kept));
    if (oldFiles.length === 0) return;

    const replaced = new Set(oldFiles);
    for (const manifest of await planManifests(run, oldFiles)) {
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
  if (!another || !(await download(run, another))) return;
  await forEachConcurrently(damaged, (fileId) => tryToDelete(run, fileId));
}
