import { notePagesOfDeleted } from '@/db/backup/removed-pages';
import { countBackedUpPages, countMissingPages, countSent } from '@/db/backup/uploads';
import type { CheckResult } from '@/domain/backup-status';
import { parsePageFileId } from '@/domain/drive-layout';
import { refreshIndex } from '../manifest-index';
import { byHash, checkPages } from './check-pages';
import { deleteRemovedPages } from './delete-pages';
import { sync } from './sync';
import type { SyncRun } from './sync-run';
import { tidyManifests } from './tidy';

const PAGES_PER_STEP = 30;

/** Trusts nothing that earlier runs noted: downloads every manifest and page, and checks its hash. */
export async function checkBackup(
  run: SyncRun,
  report: (progress: { pagesDone: number; pagesTotal: number }) => void,
): Promise<CheckResult> {
  const { db, drive } = run;
  await refreshIndex(run, { rereadAll: true });

  const pagesTotal = await db.read(countBackedUpPages);
  const lostIds: string[] = [];
  let unanswered = 0;
  for (let pagesDone = 0; pagesDone < pagesTotal; pagesDone += PAGES_PER_STEP) {
    report({ pagesDone, pagesTotal });
    const found = await checkPages(run, Math.min(PAGES_PER_STEP, pagesTotal - pagesDone), byHash);
    lostIds.push(...found.lostIds);
    unanswered += found.unanswered;
  }

  await sync(run);

  const onDrive = (await drive.listPages()).flatMap((fileId) => parsePageFileId(fileId) ?? []);
  await db.write('backup', (sql) => notePagesOfDeleted(sql, onDrive));
  await deleteRemovedPages(run);
  await tidyManifests(run, 'outdated');

  return db.read(async (sql) => {
    const pagesMissing = await countMissingPages(sql);
    return {
      pagesChecked: (await countBackedUpPages(sql)) + pagesMissing,
      pagesResent: await countSent(sql, lostIds),
      pagesMissing,
      pagesUnchecked: unanswered,
    };
  });
}
