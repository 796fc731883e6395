import { readKnownVersions } from '@/db/backup/comparison';
import { takeFolders } from '@/db/backup/folders';
import { listLocalPages } from '@/db/backup/versions';
import { NO_PROGRESS, type RestoreProgress } from '@/domain/backup-status';
import { DriveError } from '@/domain/errors/drive-error';
import { hasCode, UserError } from '@/domain/errors/user-error';
import { slicesOf } from '@/domain/slices';
import type { Sql } from '@/services/sql';
import type { PhoneServices } from '../drive/connect';
import type { SkipList } from '../drive/retries';
import { hasNews, isLive, mergeDocuments } from '../format/merge';
import { type DocumentVersion, isDeletion, type PageEntry, pagesOf } from '../format/records';
import { forEachConcurrently } from '../task-queue';
import { type FetchedPage, mergeDocument } from './merge-document';
import { DOCUMENTS_PER_READ, type Source } from './source';

// Thumbnails and rows come on top of the pages, and a phone with no space left stops working.
const SPACE_PER_PAGE_BYTE = 1.1;
const SPARE_BYTES = 20_000_000;
// Lists reload for the first document that arrives, and then no more often than this.
const RELOAD_GAP_MS = 1000;

export interface PullRun extends PhoneServices {
  source: Source;
  /** Gains the pages that the drive would not serve. Their documents are pulled again next time. */
  skipped: SkipList;
  /** For a source that has no requests to stop. */
  signal?: AbortSignal;
  onProgress: (progress: RestoreProgress) => void;
  /** Runs in the transaction that stores a document. */
  keepProgress?: (sql: Sql, progress: RestoreProgress) => Promise<void>;
}

export const totalBytes = (items: { bytes: number }[]) =>
  items.reduce((sum, { bytes }) => sum + bytes, 0);

export async function measureShortfall(
  { files }: PhoneServices,
  pageBytes: number,
): Promise<number> {
  if (pageBytes === 0) return 0;
  const needed = Math.ceil(pageBytes * SPACE_PER_PAGE_BYTE) + SPARE_BYTES;
  return Math.max(0, needed - (await files.freeBytes()));
}

interface Difference {
  version: DocumentVersion;
  /** Its pages that this phone has no image of. */
  lacking: PageEntry[];
  heldFiles: string[];
  hasNews: boolean;
  dropsPage: boolean;
  isDeletedHere: boolean;
}

/** How each of a source's versions differs from what this phone knows. */
export async function findDifferences(
  sql: Sql,
  versions: DocumentVersion[],
): Promise<Difference[]> {
  const ids = versions.map(({ id }) => id);
  const locals = await readKnownVersions(sql, ids);
  const held = (await listLocalPages(sql, ids)).filter((page) => page.fileName);

  return versions.map((version) => {
    const local = locals.get(version.id) ?? null;
    const merged = mergeDocuments(version, local);
    const own = held.filter(({ documentId }) => documentId === version.id);
    const kept = isLive(merged) ? pagesOf(merged) : [];
    const lacking = pagesOf(version).filter(
      (page) =>
        kept.some(({ id }) => id === page.id) && !own.some(({ sha256 }) => sha256 === page.sha256),
    );
    return {
      version,
      lacking,
      heldFiles: own.flatMap((page) => page.fileName ?? []),
      hasNews: hasNews(local, version),
      dropsPage: own.some(({ sha256 }) => !kept.some((page) => page.sha256 === sha256)),
      isDeletedHere: isLive(version) && !isLive(merged),
    };
  });
}

/** The documents to bring in, newest first. */
async function planPull({ db, source }: PullRun, ids: string[]) {
  const plan: { id: string; createdAt: number; bytes: number }[] = [];
  for (const slice of slicesOf(ids, DOCUMENTS_PER_READ)) {
    const versions = await source.readDocuments(slice);
    for (const { version, lacking, hasNews } of await db.read((sql) =>
      findDifferences(sql, versions),
    )) {
      const createdAt = isDeletion(version) ? 0 : version.createdAt;
      if (hasNews || lacking.length > 0)
        plan.push({ id: version.id, createdAt, bytes: totalBytes(lacking) });
    }
  }
  return plan.sort((a, b) => b.createdAt - a.createdAt);
}

/** A page that the drive will not serve does not keep the rest from the user, but never replaces one that is here. */
function isWorthStoringInPart(
  { hasNews, dropsPage, heldFiles }: Difference,
  fetched: FetchedPage[],
) {
  return !dropsPage && (fetched.length > 0 || (hasNews && heldFiles.length > 0));
}

/** An image that this phone cannot decode stays missing, so that it cannot hold up the rest. */
async function storeImage({ pageStore }: PullRun, image: Uint8Array): Promise<string | null> {
  try {
    return await pageStore.storeImage(image);
  } catch (error) {
    if (hasCode(error, 'image_not_opened')) return null;
    throw error;
  }
}

/** Merges the source's folders, and these of its documents, into the library. It only reads the source. */
export async function pull(
  run: PullRun,
  ids: string[],
  from = NO_PROGRESS,
): Promise<RestoreProgress> {
  const { db, clock, source, pageStore } = run;
  const plan = await planPull(run, ids);
  const shortfall = await measureShortfall(run, totalBytes(plan));
  if (shortfall > 0) throw new UserError('no_room', { bytes: shortfall });

  const progress = {
    ...from,
    documentsTotal: from.documentsDone + plan.length,
    bytesTotal: from.bytesDone + totalBytes(plan),
  };
  const arriving = new Map<PageEntry, { bytes: number }>();
  const report = () =>
    run.onProgress({
      ...progress,
      bytesDone: progress.bytesDone + totalBytes([...arriving.values()]),
    });
  let announcedAt = -Infinity;

  async function fetchPage(page: PageEntry): Promise<FetchedPage[]> {
    const image = await run.skipped.attempt(page.id, () =>
      source.readPage(page, (bytes) => {
        arriving.set(page, { bytes });
        report();
      }),
    );
    if (image instanceof DriveError) return [];
    return [{ page, fileName: image && (await storeImage(run, image)) }];
  }

  async function pullDocument({ id, bytes }: { id: string; bytes: number }): Promise<void> {
    if (run.signal?.aborted) throw new UserError('aborted');
    const versions = await source.readDocuments([id]);
    const [difference] = await db.read((sql) => findDifferences(sql, versions));
    if (!difference) return;
    const { version, lacking, heldFiles } = difference;
    const fetched: FetchedPage[] = [];
    try {
      for (const page of lacking) fetched.push(...(await fetchPage(page)));
      const isComplete = fetched.length === lacking.length;
      if (!isComplete && !isWorthStoringInPart(difference, fetched)) return;

      const store = async (sql: Sql) => {
        const outcome = await mergeDocument(
          sql,
          { version, fetched, isFromDrive: source.isDrive },
          run,
        );
        if (!isComplete) return;
        progress.documentsDone += 1;
        progress.bytesDone += bytes;
        progress.restored += Number(outcome.restored);
        progress.movedToRecentlyDeleted += Number(outcome.movedToRecentlyDeleted);
        await run.keepProgress?.(sql, progress);
      };
      await db.write('library', store, { quiet: true });
    } finally {
      lacking.forEach((page) => arriving.delete(page));
      await pageStore.release([...heldFiles, ...fetched.flatMap(({ fileName }) => fileName ?? [])]);
    }
    report();
    if (clock.uptime() - announcedAt < RELOAD_GAP_MS) return;
    announcedAt = clock.uptime();
    db.announce('library');
  }

  const folders = await source.readFolders();
  const begin = async (sql: Sql) => {
    await run.keepProgress?.(sql, progress);
    return takeFolders(sql, folders);
  };
  const hasNewFolders = await db.write('library', begin, { quiet: true });
  try {
    if (plan.length > 0) report();
    await forEachConcurrently(plan, pullDocument);
  } finally {
    if (hasNewFolders || announcedAt > -Infinity) db.announce('library');
  }
  return progress;
}
