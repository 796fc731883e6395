import { noteConfirmedBytes, type Upload } from '@/db/backup/uploads';
import { isDriveError } from '@/domain/errors/drive-error';
import { pageFileId, sessionUrlOf } from '@/domain/drive-layout';
import { SMALLEST_PART } from './pace';
import type { SyncRun } from './sync-run';

/** Finds out how much of a page the drive holds, and keeps that stored as parts are sent. */
export async function openUpload({ db, drive, pace, meter }: SyncRun, page: Upload) {
  const fileId = pageFileId(page.documentId, page.id);
  const sessionUrl = sessionUrlOf(fileId, page.bytes);
  const upload = { confirmed: page.uploadedBytes, isWanted: true, wasRefused: false, sendPart };
  let isStarted = false;

  async function confirm(offset: number | null) {
    const confirmed = offset ?? 0;
    isStarted = offset !== null;
    meter.advance(confirmed - upload.confirmed);
    upload.confirmed = confirmed;
    upload.isWanted = await db.write('backup', (sql) => noteConfirmedBytes(sql, page, confirmed));
  }

  /** One try at the next part. Trouble that another try could not mend is thrown. */
  async function sendPart(image: Uint8Array, size: number): Promise<void> {
    const part = image.subarray(upload.confirmed, upload.confirmed + size);
    if (!isStarted) await drive.startUpload(fileId, page.bytes);
    try {
      await drive.putChunk(sessionUrl, upload.confirmed, part);
    } catch (error) {
      upload.wasRefused = isDriveError(error, 'refused');
      if (isDriveError(error, 'file_too_large') && part.length > SMALLEST_PART) {
        pace.noteTooLarge(part.length);
      } else if (isDriveError(error, 'offline', 'missing', 'refused', 'unexpected')) {
        pace.noteCut();
      } else {
        throw error;
      }
      // With no connection this throws, so time offline never counts against the page.
      return confirm(await drive.queryOffset(sessionUrl));
    }
    return confirm(upload.confirmed + part.length);
  }

  // A new page is noted as started before it is, so that deleting it always cleans up the drive.
  await confirm(page.sessionUrl ? await drive.queryOffset(page.sessionUrl) : null);
  return upload;
}
