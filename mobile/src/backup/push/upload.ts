import pLimit from 'p-limit';
import {
  confirmPage,
  discardPage,
  markLost,
  recordUploadedBytes,
  recordUploadEnd,
  recordUploadStart,
  type Upload,
} from '@/db/backup/uploads';
import { pageFileId } from '@/domain/drive-layout';
import { DriveError, isDriveError } from '@/domain/errors/drive-error';
import type { DriveRun } from '../drive/connect';
import { downloadPage } from '../drive/download';

const SMALLEST_CHUNK = 32 * 1024;
const LARGEST_CHUNK = 1024 * 1024;
// A cut never sets a large page back by more than this share of it.
const CHUNKS_IN_A_LARGE_PAGE = 20;
// A cut wastes half a chunk on average, so chunks stay this much smaller than the gap between cuts.
const CHUNKS_BETWEEN_CUTS = 24;
// A cut can take every chunk that is on its way, so a link that drops carries fewer at once.
const CHUNKS_AT_ONCE_AFTER_A_CUT = 2;
const RESUME_FAILURES = 3;

export type LinkQuality = ReturnType<typeof createLinkQuality>;

/** What the uploads of one sync have learnt about the connection. */
export function createLinkQuality({ afterCut }: { afterCut: boolean }) {
  return {
    bytesGained: 0,
    bytesSinceCut: afterCut ? 0 : Infinity,
    largestChunk: LARGEST_CHUNK,
    limitAfterCut: pLimit(CHUNKS_AT_ONCE_AFTER_A_CUT),
    /** Pages that were cut together resume one by one, or the next cut would take them all again. */
    limitResumes: pLimit(1),
  };
}

export const hasBeenCut = (link: LinkQuality) => link.bytesSinceCut !== Infinity;

function chunkSize(link: LinkQuality, pageBytes: number): number {
  const forPage = pageBytes > LARGEST_CHUNK ? pageBytes / CHUNKS_IN_A_LARGE_PAGE : pageBytes;
  const forLink = link.bytesSinceCut / CHUNKS_BETWEEN_CUTS;
  return Math.max(SMALLEST_CHUNK, Math.floor(Math.min(forPage, forLink, link.largestChunk)));
}

export interface UploadRun extends DriveRun {
  link: LinkQuality;
  /** Below zero when the drive has lost bytes that it once held. */
  onBytesSent: (bytes: number) => void;
}

/** Why a page waits for Retry. */
type UploadFailure = 'image_damaged' | 'upload_stalled' | 'upload_garbled';

/** Starts a page's upload, or asks how far the one under way has got, and stores each step. */
async function openUpload({ db, drive, crypto, link, onBytesSent }: UploadRun, page: Upload) {
  const fileId = page.uploadFileId ?? pageFileId(page.documentId, crypto.randomId());
  const sessionUrl = page.sessionUrl ?? (await drive.startUpload(fileId, page.bytes));
  const upload = {
    fileId,
    remoteFileId: fileId,
    offset: page.uploadedBytes,
    isWanted: true,
    wasRefused: false,
    sendChunk,
  };

  async function confirm(offset: number) {
    onBytesSent(offset - upload.offset);
    upload.offset = offset;
    upload.isWanted = await db.write('backup', (sql) =>
      recordUploadedBytes(sql, page.id, fileId, offset),
    );
  }

  // With no connection this throws, so time offline never counts against the page.
  async function askWhatArrived() {
    const offset = await drive.queryOffset(sessionUrl);
    await confirm(offset ?? 0);
    if (offset === null && upload.isWanted) await drive.startUpload(fileId, page.bytes);
  }

  /** One try at the next chunk. An error that another try could not mend is thrown. */
  async function sendChunk(image: Uint8Array, size = chunkSize(link, page.bytes)): Promise<void> {
    const chunk = image.subarray(upload.offset, upload.offset + size);
    try {
      upload.remoteFileId = await drive.putChunk(sessionUrl, upload.offset, chunk);
    } catch (error) {
      upload.wasRefused = isDriveError(error, 'refused');
      if (isDriveError(error, 'file_too_large') && chunk.length > SMALLEST_CHUNK) {
        link.largestChunk = Math.min(link.largestChunk, chunk.length / 2);
      } else if (isDriveError(error, 'offline', 'missing', 'refused', 'unexpected')) {
        link.bytesSinceCut = 0;
      } else {
        throw error;
      }
      return askWhatArrived();
    }
    return confirm(upload.offset + chunk.length);
  }

  if (page.sessionUrl) await askWhatArrived();
  else
    upload.isWanted = await db.write('backup', (sql) =>
      recordUploadStart(sql, page, fileId, sessionUrl),
    );
  return upload;
}

async function uploadImage(
  run: UploadRun,
  page: Upload,
  image: Uint8Array,
): Promise<UploadFailure | null> {
  const { db, link } = run;
  const upload = await openUpload(run, page);
  // The drop, and then each resume, since this page or any other last gained a byte.
  let fruitlessTries = 0;
  // A drive that keeps losing chunks must not be sent them for ever.
  let losses = 0;

  function sendNextChunk() {
    if (fruitlessTries > 0) {
      return link.limitResumes(() => link.limitAfterCut(upload.sendChunk, image, SMALLEST_CHUNK));
    }
    return hasBeenCut(link) ? link.limitAfterCut(upload.sendChunk, image) : upload.sendChunk(image);
  }

  while (upload.offset < page.bytes && upload.isWanted) {
    const before = { page: upload.offset, allPages: link.bytesGained };
    await sendNextChunk();

    const gain = upload.offset - before.page;
    if (gain > 0) {
      link.bytesGained += gain;
      link.bytesSinceCut += gain;
      fruitlessTries = 0;
      continue;
    }
    if (gain < 0) losses += 1;
    fruitlessTries = link.bytesGained > before.allPages ? 1 : fruitlessTries + 1;
    if (Math.max(fruitlessTries, losses) > RESUME_FAILURES) {
      if (upload.wasRefused) throw new DriveError('refused');
      return 'upload_stalled';
    }
  }
  if (!upload.isWanted) return null;

  // The copy that this one replaces will be deleted, so this one is read back first.
  const { fileId, remoteFileId } = upload;
  if (page.resends > 0 && !(await downloadPage(run, { ...page, remoteFileId }))) {
    await db.write('backup', (sql) => discardPage(sql, page.id));
    return 'upload_garbled';
  }
  await db.write('backup', (sql) => recordUploadEnd(sql, page.id, fileId, remoteFileId));
  return null;
}

/** Confirms a page on the drive, or sends it from the byte that the drive has. Null when nothing failed. */
export async function sendPage(run: UploadRun, page: Upload): Promise<UploadFailure | null> {
  const { db, drive, files, crypto } = run;
  const { id, remoteFileId } = page;
  if (remoteFileId) {
    const isThere = await drive.hasPage(remoteFileId, page.bytes);
    await db.write('backup', (sql) => (isThere ? confirmPage : markLost)(sql, id, remoteFileId));
    return isThere
      ? null
      : sendPage(run, { ...page, remoteFileId: null, resends: page.resends + 1, uploadedBytes: 0 });
  }

  // A copy that is damaged on the phone must never pass for a backup.
  const image = await files.read(page.fileName).catch(() => null);
  const isIntact = image && (await crypto.sha256(image)) === page.sha256;
  return isIntact ? uploadImage(run, page, image) : 'image_damaged';
}
