import { markPagesMissingUnlessIn } from '@/db/backup/merged-documents';
import { summariseBackup } from '@/db/backup/restore-preview';
import type { RestorePreview } from '@/domain/backup-status';
import { UserError } from '@/domain/errors/user-error';
import type { DriveRun } from '../connect';
import { refreshIndex } from '../manifest-index';

// Thumbnails and rows come on top of the pages, and a phone with no space left stops working.
const SPACE_PER_PAGE_BYTE = 1.1;
const SPARE_BYTES = 20_000_000;

export async function measureShortfall({ files }: DriveRun, pageBytes: number): Promise<number> {
  if (pageBytes === 0) return 0;
  const needed = Math.ceil(pageBytes * SPACE_PER_PAGE_BYTE) + SPARE_BYTES;
  return Math.max(0, needed - (await files.freeBytes()));
}

/** Lists inside the transaction, so that a page being saved just now is not taken for lost. */
export function noteLostImages({ db, files }: DriveRun): Promise<void> {
  return db.write('library', async (sql) => markPagesMissingUnlessIn(sql, await files.list()));
}

/** Null only when the drive itself says that it holds no manifest. */
export async function lookForBackup(run: DriveRun): Promise<RestorePreview | null> {
  const { readableFiles, unreadableFiles } = await refreshIndex(run);
  if (readableFiles === 0 && unreadableFiles === 0) return null;
  if (readableFiles === 0) {
    throw new UserError('backup_unreadable');
  }

  await noteLostImages(run);
  const summary = await run.db.read(summariseBackup);
  return { ...summary, bytesShort: await measureShortfall(run, summary.bytesToDownload) };
}
