import type { Page } from '@/domain/document';
import { isDriveError } from '@/domain/errors/drive-error';
import { sessionUrlOf } from '@/domain/drive-layout';
import type { PageEntry } from '@/domain/manifest';
import { awaitingBytes, downloadRest } from '../download';
import type { DocumentRun } from './restore-run';

// A file can stay locked or unreadable for good, and must not hold up the rest.
const WAITS_FOR_A_BUSY_PAGE = 3;

export interface FetchedPage {
  /** It has a file already if this phone holds the same image. */
  page: Page;
  /** Downloaded and matching its hash, but not yet stored. */
  image: Uint8Array | null;
  bytesOnDrive: number;
}

export const isMissing = ({ page, image }: FetchedPage) => !page.fileName && !image;

/** Null when the page is gone from the drive, or damaged, or the drive cannot serve it. */
async function downloadImage(run: DocumentRun, entry: PageEntry) {
  const { remoteFileId: fileId, sha256 } = entry;
  const arrival = run.arrivals.get(fileId) ?? awaitingBytes(entry.bytes);
  run.arrivals.set(fileId, arrival);
  try {
    if (await downloadRest(run, { fileId, sha256 }, arrival, run.onProgress)) return arrival.bytes;
  } catch (error) {
    const waits = run.busyReplies.get(fileId) ?? 0;
    if (isDriveError(error, 'busy') && waits < WAITS_FOR_A_BUSY_PAGE) {
      run.busyReplies.set(fileId, waits + 1);
      throw error;
    }
    if (!isDriveError(error, 'missing', 'unexpected', 'forbidden', 'busy')) throw error;
  }
  run.arrivals.delete(fileId);
  return null;
}

export async function fetchPage(
  run: DocumentRun,
  entry: PageEntry,
  held: Page[],
): Promise<FetchedPage> {
  const { remoteFileId, ...details } = entry;
  const twin = held.find((page) => page.fileName && page.sha256 === entry.sha256);
  const page = { ...details, fileName: twin?.fileName ?? null };

  if (twin) {
    const offset = await run.drive.queryOffset(sessionUrlOf(remoteFileId, entry.bytes));
    return { page, image: null, bytesOnDrive: offset ?? 0 };
  }
  const image = await downloadImage(run, entry);
  return { page, image, bytesOnDrive: image?.length ?? 0 };
}
