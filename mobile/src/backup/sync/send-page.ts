import { noteConfirmedBytes, type Upload } from '@/db/backup/uploads';
import { DriveError, isDriveError } from '@/domain/drive-error';
import { pageFileId, sessionUrlOf } from '@/domain/drive-layout';
import { SMALLEST_PART } from './pace';
import type { SyncRun } from './sync-run';

const RESUME_FAILURES = 3;

/**
 * Gets a page onto the drive, from the byte that the drive confirms. False when the page has
 * failed, or when the user has removed it meanwhile. Trouble that is not this page's own is thrown.
 */
export async function sendPage(run: SyncRun, page: Upload): Promise<boolean> {
  const { db, drive, pace, meter } = run;
  const fileId = pageFileId(page.documentId, page.id);
  const sessionUrl = sessionUrlOf(fileId, page.bytes);
  let confirmed = page.uploadedBytes;
  let isStarted = false;
  let isWanted = true;
  let wasRefused = false;

  async function confirm(offset: number | null) {
    isStarted = offset !== null;
    meter.advance((offset ?? 0) - confirmed);
    confirmed = offset ?? 0;
    isWanted = await db.write('backup', (sql) => noteConfirmedBytes(sql, page, confirmed));
  }

  async function sendPart(part: Uint8Array) {
    if (!isStarted) await drive.startUpload(fileId, page.bytes);
    try {
      await drive.putChunk(sessionUrl, confirmed, part);
    } catch (error) {
      wasRefused = isDriveError(error, 'refused');
      if (isDriveError(error, 'too_large') && part.length > SMALLEST_PART) {
        pace.noteTooLarge(part.length);
      } else if (isDriveError(error, 'offline', 'missing', 'refused', 'unexpected')) {
        pace.noteCut();
      } else {
        throw error;
      }
      // With no connection this throws, so time offline never counts against the page.
      return confirm(await drive.queryOffset(sessionUrl));
    }
    return confirm(confirmed + part.length);
  }

  // A new page is noted as started before it is, so that deleting it always cleans up the drive.
  await confirm(page.sessionUrl ? await drive.queryOffset(page.sessionUrl) : null);
  if (confirmed === page.bytes) return true;
  const image = await readIntactImage(run, page);
  if (!image) return false;

  let furthest = confirmed;
  // The drop, and then each resume, since this page or any other last gained a byte.
  let fruitlessTries = 0;
  while (confirmed < page.bytes && isWanted && fruitlessTries <= RESUME_FAILURES) {
    const gainedBefore = pace.bytesGained();
    const partOf = (size: number) => image.subarray(confirmed, confirmed + size);
    if (fruitlessTries === 0) await sendPart(partOf(pace.partSize(page.bytes)));
    else await pace.inSingleFile(sendPart, partOf(SMALLEST_PART));

    if (confirmed > furthest) {
      pace.noteGain(confirmed - furthest);
      furthest = confirmed;
      fruitlessTries = 0;
    } else {
      fruitlessTries = pace.bytesGained() > gainedBefore ? 1 : fruitlessTries + 1;
    }
  }

  if (fruitlessTries > RESUME_FAILURES && wasRefused) throw new DriveError('refused');
  return confirmed === page.bytes;
}

/** Null when the phone's own copy is gone or damaged, which must never pass for a backup. */
async function readIntactImage({ files, crypto }: SyncRun, page: Upload) {
  const image = await files.read(page.fileName).catch(() => null);
  return image && (await crypto.sha256(image)) === page.sha256 ? image : null;
}
