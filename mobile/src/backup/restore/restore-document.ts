import { markIncomplete, markRestored, type QueuedDocument } from '@/db/backup/restore-job';
import { readStandings } from '@/db/backup/standings';
import { readDocument } from '@/db/documents';
import { parsePageFileId } from '@/domain/drive-layout';
import { pagesOf } from '@/domain/manifest';
import { isStorageFull } from '@/domain/errors/user-error';
import type { Sql } from '@/services/sql';
import { type FetchedPage, fetchPage, isMissing } from './fetch-page';
import { type Merge, mergeDocument } from './merge-document';
import type { DocumentRun } from './restore-run';

async function planMerge(sql: Sql, id: string) {
  const [standing] = await readStandings(sql, [id]);
  const incoming = standing?.newer === 'drive' ? standing.onDrive : null;
  const winner = incoming ?? standing?.local ?? null;
  return { previous: await readDocument(sql, id), incoming, winner };
}

/**
 * Fetches the pages of whichever version wins. If this phone's does, that fills any it is missing.
 * Null the first time that a version lacks a page, since another phone may just have replaced it.
 */
async function fetchWinner(
  run: DocumentRun,
  { id, incompleteVersion }: QueuedDocument,
): Promise<Merge | null> {
  const { previous, incoming, winner } = await run.db.read((sql) => planMerge(sql, id));
  const pages: FetchedPage[] = [];
  for (const entry of pagesOf(winner)) {
    pages.push(await fetchPage(run, entry, previous?.pages ?? []));
  }

  if (winner && pages.some(isMissing) && winner.updatedAt !== incompleteVersion) {
    await run.db.write('backup', (sql) => markIncomplete(sql, winner));
    return null;
  }
  return { id, previous, incoming, pages };
}

/** An image that this phone cannot decode stays missing, so that it cannot hold up the rest. */
async function storeImages({ pageStore }: DocumentRun, pages: FetchedPage[]): Promise<void> {
  for (const { page, image } of pages) {
    try {
      if (image) page.fileName = await pageStore.storeImage(image);
    } catch (error) {
      if (isStorageFull(error)) throw error;
    }
  }
}

/** False when the user has changed the document meanwhile. */
async function store(run: DocumentRun, merge: Merge): Promise<boolean> {
  const { db, pageStore } = run;
  const { id } = merge;
  try {
    await storeImages(run, merge.pages);
    return await db.write('backup', async (sql) => {
      const current = await readDocument(sql, id);
      if (current?.updatedAt !== merge.previous?.updatedAt) return false;
      await markRestored(sql, id, await mergeDocument(sql, { ...merge, previous: current }, run));
      return true;
    });
  } finally {
    const involved = [...merge.pages.map(({ page }) => page), ...(merge.previous?.pages ?? [])];
    await pageStore.release(involved.flatMap((page) => page.fileName ?? []));
  }
}

/** False when the document stays queued, to be weighed again once the manifests have been listed anew. */
export async function restoreDocument(run: DocumentRun, queued: QueuedDocument): Promise<boolean> {
  const merge = await fetchWinner(run, queued);
  const isRestored = merge !== null && (await store(run, merge));
  for (const fileId of run.arrivals.keys()) {
    if (parsePageFileId(fileId)?.documentId === queued.id) run.arrivals.delete(fileId);
  }
  return isRestored;
}
