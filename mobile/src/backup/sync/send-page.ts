import type { Upload } from '@/db/backup/uploads';
import { DriveError } from '@/domain/drive-error';
import { SMALLEST_PART } from './pace';
import { openUpload } from './page-upload';
import type { SyncRun } from './sync-run';

const RESUME_FAILURES = 3;

/** Null when the phone's own copy is gone or damaged, which must never pass for a backup. */
async function readIntactImage({ files, crypto }: SyncRun, page: Upload) {
  const image = await files.read(page.fileName).catch(() => null);
  return image && (await crypto.sha256(image)) === page.sha256 ? image : null;
}

/**
 * Gets a page onto the drive, from the byte that the drive confirms. False when the page has
 * failed, or when the user has removed it meanwhile. Trouble that is not this page's own is thrown.
 */
export async function sendPage(run: SyncRun, page: Upload): Promise<boolean> {
  const { pace } = run;
  const upload = await openUpload(run, page);
  if (upload.confirmed === page.bytes) return true;
  const image = await readIntactImage(run, page);
  if (!image) return false;

  // The drop, and then each resume, since this page or any other last gained a byte.
  let fruitlessTries = 0;
  // A drive that keeps losing parts must not be sent them for ever.
  let timesSetBack = 0;

  while (upload.confirmed < page.bytes && upload.isWanted) {
    const before = { page: upload.confirmed, allPages: pace.bytesGained() };
    if (fruitlessTries === 0) await upload.sendPart(image, pace.partSize(page.bytes));
    else await pace.inSingleFile(upload.sendPart, image, SMALLEST_PART);

    const gain = upload.confirmed - before.page;
    if (gain > 0) {
      pace.noteGain(gain);
      fruitlessTries = 0;
      continue;
    }
    if (gain < 0) timesSetBack += 1;
    fruitlessTries = pace.bytesGained() > before.allPages ? 1 : fruitlessTries + 1;
    if (Math.max(fruitlessTries, timesSetBack) > RESUME_FAILURES) {
      if (upload.wasRefused) throw new DriveError('refused');
      return false;
    }
  }
  return upload.confirmed === page.bytes;
}
