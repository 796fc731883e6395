import {
  listCheckedLongestAgo,
  listSharedUploads,
  noteConfirmedBytes,
  setDamagedOnDrive,
  type Upload,
} from '@/db/backup/uploads';
import { isDriveError } from '@/domain/errors/drive-error';
import { pageFileId, sessionUrlOf } from '@/domain/drive-layout';
import type { DriveRun } from '../connect';
import { awaitingBytes, downloadRest } from '../download';
import { inLanes, LANES } from '../lanes';
import { sendPage } from './send-page';
import { ONE_FILES_TROUBLE } from './stuck-files';
import type { SyncRun } from './sync-run';

type Finding = 'sound' | 'gone' | 'damaged' | 'unanswered';
type Inspection = (run: DriveRun, page: Upload) => Promise<Finding>;

const bySize: Inspection = async ({ drive }, { id, documentId, bytes }) => {
  const confirmed = await drive.queryOffset(sessionUrlOf(pageFileId(documentId, id), bytes));
  return confirmed === bytes ? 'sound' : 'gone';
};

export const byHash: Inspection = async (run, page) => {
  const file = { fileId: pageFileId(page.documentId, page.id), sha256: page.sha256 };
  const readsBack = () =>
    downloadRest(run, file, awaitingBytes(page.bytes)).catch((error: unknown) => {
      if (isDriveError(error, 'missing')) return false;
      throw error;
    });

  if (await readsBack()) return 'sound';
  if ((await bySize(run, page)) === 'gone') return 'gone';
  // A damaged page will be deleted, so one bad read is not enough.
  return (await readsBack()) ? 'sound' : 'damaged';
};

/** Inspects the pages checked longest ago. Each goes to the back of the line, even if unanswered. */
export async function checkPages(run: DriveRun, count: number, inspect: Inspection) {
  const { db } = run;
  const lostIds: string[] = [];
  let unanswered = 0;

  await inLanes(await db.read((sql) => listCheckedLongestAgo(sql, count)), async (page) => {
    const finding = await inspect(run, page).catch((error: unknown): Finding => {
      if (isDriveError(error, ...ONE_FILES_TROUBLE)) return 'unanswered';
      throw error;
    });
    const isLost = finding === 'gone' || finding === 'damaged';
    if (isLost) lostIds.push(page.id);
    if (finding === 'unanswered') unanswered += 1;
    await db.write('backup', async (sql) => {
      await noteConfirmedBytes(sql, page, isLost ? 0 : page.bytes);
      await setDamagedOnDrive(sql, page.id, finding === 'damaged');
    });
  });
  return { lostIds, unanswered };
}

/** Checks a few pages, and goes on for as long as it finds losses, since they seldom come alone. */
export async function spotCheckPages(run: DriveRun): Promise<void> {
  let lostIds: string[];
  do ({ lostIds } = await checkPages(run, LANES, bySize));
  while (lostIds.length > 0);
}

/** A document that has lost is never queued, yet may hold the last copy of a page that the winner names. */
export async function resendSharedPages(run: SyncRun): Promise<void> {
  const pages = await run.db.read(listSharedUploads);
  const left = pages.reduce((sum, page) => sum + page.bytes - page.uploadedBytes, 0);
  run.meter.expect({ sent: 0, left });
  await inLanes(pages, (page) => sendPage(run, page));
}
