import { setDamagedOnDrive, type Upload } from '@/db/backup/uploads';
import { DriveError } from '@/domain/errors/drive-error';
import { pageFileId } from '@/domain/drive-layout';
import { SMALLEST_PART } from './pace';
import { openUpload } from './page-upload';
import { type SyncRun, tryToDelete } from './sync-run';

const RESUME_FAILURES = 3;

/** Null when the phone's own copy is gone or damaged, which must never pass for a backup. */
async function readIntactImage({ files, crypto }: SyncRun, page: Upload) {
  const image = await files.read(page.fileName).catch(() => null);
  return image && (await crypto.sha256(image)) === page.sha256 ? image : null;
}

/** Its parts have the right sizes, so the drive would go on confirming them. */
async function clearDamagedCopy(run: SyncRun, page: Upload, fileId: string): Promise<boolean> {
  if (!(await readIntactImage(run, page)) || !(await tryToDelete(run, fileId))) return false;
  await run.db.write('backup', (sql) => setDamagedOnDrive(sql, page.id, false));
  return true;
}

async function sendParts(run: SyncRun, page: Upload): Promise<boolean> {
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

/**
 * Gets a page onto the drive, from the byte that the drive confirms. A page that is `stuck` waits
 * for the next run, and one that has `failed` for Retry, unless the user has removed it meanwhile.
 */
export function sendPage(run: SyncRun, page: Upload): Promise<'sent' | 'failed' | 'stuck'> {
  const fileId = pageFileId(page.documentId, page.id);
  return run.unsent.attempt(fileId, async () => {
    if (page.isDamagedOnDrive && !(await clearDamagedCopy(run, page, fileId))) return 'failed';
    return (await sendParts(run, page)) ? 'sent' : 'failed';
  });
}
