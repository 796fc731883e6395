import {
  forgetManifest,
  indexManifest,
  noteDamagedManifests,
  readIndexedSizes,
} from '@/db/backup/manifest-files';
import { DriveError, isDriveError } from '@/domain/errors/drive-error';
import { parseManifest } from '@/domain/manifest';
import type { ManifestFile } from '@/services/cloud-drive';
import type { DriveRun } from './connect';
import { awaitingBytes, downloadRest } from './download';
import { inLanes } from './lanes';

// Far beyond anything that the app writes, and still safe to hold in memory.
const LARGEST_MANIFEST_BYTES = 16 * 1024 * 1024;
const LISTINGS = 5;

/** Null when the file fails its hash. */
export async function downloadManifest(run: DriveRun, file: ManifestFile): Promise<string | null> {
  const arrival = awaitingBytes(file.size);
  return (await downloadRest(run, file, arrival)) ? new TextDecoder().decode(arrival.bytes) : null;
}

async function indexListedFiles(run: DriveRun, rereadAll: boolean) {
  const { db, drive, clock } = run;
  const listed = await drive.findManifest();
  const indexed = await db.read(readIndexedSizes);
  const readable = new Set<string>();
  const damaged: ManifestFile[] = [];

  const isKnown = (file: ManifestFile) => !rereadAll && indexed.get(file.fileId) === file.size;
  listed.filter(isKnown).forEach((file) => readable.add(file.fileId));
  const unread = listed.filter((file) => !isKnown(file) && file.size <= LARGEST_MANIFEST_BYTES);

  await inLanes(unread, async (file) => {
    const json = await downloadManifest(run, file);
    if (json === null) damaged.push(file);
    const manifest = json && parseManifest(json);
    if (!manifest) return;
    await db.write('backup', (sql) => indexManifest(sql, file, manifest));
    readable.add(file.fileId);
  });

  // Last, so that a record which has only moved to another file is never taken for gone.
  for (const fileId of indexed.keys()) {
    if (!readable.has(fileId)) await db.write('backup', (sql) => forgetManifest(sql, fileId));
  }
  await db.write('backup', (sql) => noteDamagedManifests(sql, damaged, clock.now()));

  // A cut upload that was sent again has a whole twin, and is no loss.
  const hashesRead = new Set(
    listed.filter((file) => readable.has(file.fileId)).map((file) => file.sha256),
  );
  const unreadable = listed.filter((file) => !hashesRead.has(file.sha256));
  return { readableFiles: readable.size, unreadableFiles: unreadable.length };
}

/** Brings the index in line with the drive. Files never change, so each is downloaded once. */
export async function refreshIndex(run: DriveRun, { rereadAll = false } = {}) {
  for (let listing = 1; listing <= LISTINGS; listing += 1) {
    try {
      return await indexListedFiles(run, rereadAll);
    } catch (error) {
      // Another phone has tidied the file away, so its records are in one that was not listed.
      if (!isDriveError(error, 'missing')) throw error;
    }
  }
  throw new DriveError('busy');
}
