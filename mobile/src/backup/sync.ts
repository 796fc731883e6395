import { hasChangesToPush, isPulling, isWaiting, listWaiting, type Scope } from '@/db/backup/queue';
import { queueChanges } from '@/db/backup/states';
import type { BackupStatus, CheckResult } from '@/domain/backup-status';
import { isDriveError } from '@/domain/errors/drive-error';
import { hasCode, toUserError, UserError } from '@/domain/errors/user-error';
import type { DriveRun } from './drive/connect';
import { refreshIndex } from './drive/manifests';
import { createSkipList, type SkipList } from './drive/retries';
import { pull } from './pull/pull';
import { driveSource } from './pull/source';
import { sendBatch, writeRecords } from './push/batches';
import { compactManifests, deleteDamagedManifests, deleteObsoletePages } from './push/compact';
import type { LinkQuality } from './push/upload';
import { checkPages, listRecordedPages, spotCheckPages } from './push/verify';

export interface SyncRun extends DriveRun, Scope {
  link: LinkQuality;
  progress: { bytesDone: number; bytesTotal: number };
  /** Pages that the drive would not take, and files that it would not delete. */
  skipped: SkipList;
  undeleted: SkipList;
  show: (status: BackupStatus) => void;
  onBackedUp: () => Promise<void>;
}

/** Resolves to what kept some of it from arriving. That must not keep this phone's own changes back. */
async function pullChanges(run: SyncRun): Promise<unknown> {
  if (!(await run.db.read(isPulling))) return null;
  const ids = await run.db.read((sql) => listWaiting(sql, 'incoming', run));
  const skipped = createSkipList();
  const onProgress = ({ bytesDone, bytesTotal }: SyncRun['progress']) =>
    run.show({ phase: 'receiving', bytesDone, bytesTotal });
  try {
    await pull({ ...run, source: driveSource(run), skipped, onProgress }, ids);
    return skipped.firstError();
  } catch (error) {
    if (hasCode(error, 'no_room', 'storage_full')) return error;
    throw error;
  }
}

async function pushDeletionsAndFolders(run: SyncRun): Promise<void> {
  do {
    const ids = await run.db.read((sql) => listWaiting(sql, 'deleted', run));
    await writeRecords(run, ids).catch(async (error: unknown) => {
      if (!isDriveError(error, 'full', 'refused')) throw error;
      await deleteObsoletePages(run, { isDriveFull: true });
      await writeRecords(run, ids);
    });
  } while (await run.db.read((sql) => isWaiting(sql, 'deleted', run)));
}

async function compact(run: SyncRun): Promise<void> {
  await deleteObsoletePages(run);
  await compactManifests(run);
}

/** One sync: pull, push, compact. It can be killed at any point and run again. */
export async function sync(run: SyncRun): Promise<void> {
  const { db, clock } = run;
  const hasMoreToPush = () =>
    db.write('backup', async (sql) => {
      await queueChanges(sql, clock.now());
      return hasChangesToPush(sql, run);
    });

  const listedAt = clock.now();
  await refreshIndex(run);
  const pullError = await pullChanges(run);
  if (!run.isLimited) await spotCheckPages(run);

  while (!run.skipped.isFull() && (await hasMoreToPush())) {
    // Deleting comes first: it must not wait on a full drive, and may make the room that is needed.
    await pushDeletionsAndFolders(run);
    await compact(run);
    await sendBatch(run);
  }

  await compact(run);
  await deleteDamagedManifests(run, listedAt);

  const error = run.skipped.firstError() ?? pullError;
  if (error) throw toUserError(error);
  if (run.undeleted.firstError()) throw new UserError('not_all_deleted');
}

/** Trusts nothing that earlier syncs recorded: downloads every manifest and page, and checks its hash. */
export async function checkBackup(run: SyncRun): Promise<CheckResult> {
  const { unreadableFiles } = await refreshIndex(run, { rereadAll: true });
  const pages = await listRecordedPages(run);
  const { checked, lost } = await checkPages(run, pages, (pagesDone) =>
    run.show({ phase: 'checking', pagesDone, pagesTotal: pages.length }),
  );

  await sync(run);
  await compactManifests(run, { allOutdated: true });

  // A page that another phone has removed meanwhile is neither resent nor missing.
  const lostAt = new Map(lost.map((page) => [page.id, page.remoteFileId]));
  const stillWanted = (await listRecordedPages(run)).filter(({ id }) => lostAt.has(id));
  const pagesMissing = stillWanted.filter(
    (page) => page.remoteFileId === lostAt.get(page.id),
  ).length;
  return {
    pagesChecked: checked,
    pagesResent: stillWanted.length - pagesMissing,
    pagesMissing,
    pagesUnchecked: pages.length - checked,
    unreadableFiles,
  };
}
