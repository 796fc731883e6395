import {
  listCheckedLongestAgo,
  listSharedUploads,
  noteConfirmedBytes,
  type PageOnDrive,
} from '@/db/backup/uploads';
import { pageFileId, sessionUrlOf } from '@/domain/drive-layout';
import type { DriveRun } from '../connect';
import { inLanes, LANES } from '../lanes';
import { sendPage } from './send-page';
import type { SyncRun } from './sync-run';

/** Asks the drive about the pages checked longest ago, and returns the ids of those that are gone. */
export async function checkPages({ db, drive }: DriveRun, count: number): Promise<string[]> {
  const gone: string[] = [];

  async function check(page: PageOnDrive) {
    const sessionUrl = sessionUrlOf(pageFileId(page.documentId, page.id), page.bytes);
    const confirmed = (await drive.queryOffset(sessionUrl)) ?? 0;
    if (confirmed !== page.bytes) gone.push(page.id);
    await db.write('backup', (sql) => noteConfirmedBytes(sql, page, confirmed));
  }

  await inLanes(await db.read((sql) => listCheckedLongestAgo(sql, count)), check);
  return gone;
}

/** Checks a few pages, and goes on for as long as it finds losses, since they seldom come alone. */
export async function spotCheckPages(run: DriveRun): Promise<void> {
  let gone: string[];
  do gone = await checkPages(run, LANES);
  while (gone.length > 0);
}

/** A document that has lost is never queued, yet may hold the last copy of a page that the winner names. */
export async function resendSharedPages(run: SyncRun): Promise<void> {
  const pages = await run.db.read(listSharedUploads);
  const left = pages.reduce((sum, page) => sum + page.bytes - page.uploadedBytes, 0);
  run.meter.expect({ sent: 0, left });
  await inLanes(pages, (page) => sendPage(run, page));
}
