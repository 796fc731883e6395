import { readDriveVersions, reconcile } from '@/db/backup/comparison';
import { listRecordIds } from '@/db/backup/manifest-index';
import { confirmPage, listCheckedLongestAgo, markLost } from '@/db/backup/uploads';
import { DriveError } from '@/domain/errors/drive-error';
import { slicesOf } from '@/domain/slices';
import type { DriveRun } from '../drive/connect';
import { downloadPage } from '../drive/download';
import { createSkipList } from '../drive/retries';
import { published } from '../format/merge';
import { type PageEntry, pagesOf } from '../format/records';
import { DOCUMENTS_PER_READ } from '../pull/source';
import { CONCURRENCY, forEachConcurrently } from '../task-queue';

type RecordedPage = Pick<PageEntry, 'id' | 'remoteFileId' | 'bytes' | 'sha256'> & {
  documentId: string;
};

function recordFinding({ db }: DriveRun, page: RecordedPage, { isLost }: { isLost: boolean }) {
  return db.write('backup', async (sql) => {
    await (isLost ? markLost : confirmPage)(sql, page.id, page.remoteFileId);
    await reconcile(sql, [page.documentId]);
  });
}

/**
 * Compares the sizes of the few pages that were checked longest ago, and goes on for as long as it
 * finds losses, since they seldom come alone. A page that gets no answer waits for its next turn.
 */
export async function spotCheckPages(run: DriveRun): Promise<void> {
  const skipped = createSkipList();
  let losses: number;
  do {
    losses = 0;
    const pages = await run.db.read((sql) => listCheckedLongestAgo(sql, CONCURRENCY));
    await forEachConcurrently(pages, async (page) => {
      const isThere = await skipped.attempt(page.id, () =>
        run.drive.hasPage(page.remoteFileId, page.bytes),
      );
      if (!isThere) losses += 1;
      await recordFinding(run, page, { isLost: !isThere });
    });
  } while (losses > 0);
}

/** Every page in the backup, whichever phone sent it. */
export async function listRecordedPages({ db }: DriveRun): Promise<RecordedPage[]> {
  const pages: RecordedPage[] = [];
  const ids = await db.read((sql) => listRecordIds(sql, 'documents'));
  for (const slice of slicesOf(ids, DOCUMENTS_PER_READ)) {
    for (const [documentId, version] of await db.read((sql) => readDriveVersions(sql, slice))) {
      pages.push(...pagesOf(published(version)).map((page) => ({ ...page, documentId })));
    }
  }
  return pages;
}

/** Downloads each page and checks its hash. */
export async function checkPages(
  run: DriveRun,
  pages: RecordedPage[],
  onProgress: (done: number) => void,
) {
  const skipped = createSkipList();
  const lost: RecordedPage[] = [];
  let checked = 0;
  let done = 0;

  await forEachConcurrently(pages, async (page) => {
    const image = await skipped.attempt(page.id, () => downloadPage(run, page));
    onProgress((done += 1));
    if (image instanceof DriveError) return;
    checked += 1;
    if (!image) lost.push(page);
    await recordFinding(run, page, { isLost: !image });
  });
  return { checked, lost };
}
