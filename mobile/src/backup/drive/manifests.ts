import { indexManifest, unindexManifest } from '@/db/backup/comparison';
import { readIndexedSizes, recordDamagedManifests } from '@/db/backup/manifest-index';
import { DriveError, isDriveError } from '@/domain/errors/drive-error';
import type { ManifestFile } from '@/services/cloud-drive';
import { LARGEST_MANIFEST_BYTES, type Manifest, parseJson, parseManifest } from '../format/records';
import { forEachConcurrently } from '../task-queue';
import type { DriveRun } from './connect';
import { download } from './download';

const MOST_LISTINGS = 5;

async function indexListedFiles(run: DriveRun, rereadAll: boolean) {
  const { db, drive, clock } = run;
  const listed = await drive.findManifest();
  const indexed = await db.read(readIndexedSizes);
  const damaged: ManifestFile[] = [];

  const isKnown = (file: ManifestFile) => !rereadAll && indexed.get(file.fileId) === file.size;
  const readable = new Set(listed.filter(isKnown).map((file) => file.fileId));
  const unread = listed.filter((file) => !isKnown(file) && file.size <= LARGEST_MANIFEST_BYTES);

  await forEachConcurrently(unread, async (file) => {
    const bytes = await download(run, file);
    if (!bytes) damaged.push(file);
    const manifest = bytes && parseManifest(parseJson(bytes));
    if (!manifest) return;
    await db.write('backup', (sql) => indexManifest(sql, file, manifest));
    readable.add(file.fileId);
  });

  // Last, so that a record which has only moved to another file is never taken for gone.
  for (const fileId of indexed.keys()) {
    if (!readable.has(fileId)) await db.write('backup', (sql) => unindexManifest(sql, fileId));
  }
  await db.write('backup', (sql) => recordDamagedManifests(sql, damaged, clock.now()));

  // A cut upload that was sent again has a whole twin, and is no loss.
  const hashesRead = new Set(
    listed.filter((file) => readable.has(file.fileId)).map((file) => file.sha256),
  );
  const unreadable = listed.filter((file) => !hashesRead.has(file.sha256));
  return { readableFiles: readable.size, unreadableFiles: unreadable.length };
}

/** Brings the index in line with the drive. Files never change, so each is downloaded once. */
export async function refreshIndex(run: DriveRun, { rereadAll = false } = {}) {
  for (let listing = 1; listing <= MOST_LISTINGS; listing += 1) {
    try {
      return await indexListedFiles(run, rereadAll);
    } catch (error) {
      // Another phone has compacted the file away, so its records are in one that was not listed.
      if (!isDriveError(error, 'missing')) throw error;
    }
  }
  throw new DriveError('busy');
}

/** Adds a manifest to the drive and to the index, and returns its file id. */
export async function writeManifest(run: DriveRun, manifest: Manifest, { readBack = false } = {}) {
  const checked = parseManifest(manifest);
  if (!checked) throw new Error('A restore could not read this manifest, so it was not written.');

  const file = await run.drive.putManifest(JSON.stringify(checked));
  if (readBack && !(await download(run, file))) throw new DriveError('unexpected');
  await run.db.write('backup', (sql) => indexManifest(sql, file, checked));
  return file.fileId;
}
