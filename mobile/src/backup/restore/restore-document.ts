import { markRestored } from '@/db/backup/restore-job';
import { readStandings } from '@/db/backup/standings';
import { readDocument } from '@/db/documents';
import { parsePageFileId } from '@/domain/drive-layout';
import { type DocumentVersion, pagesOf } from '@/domain/manifest';
import { compareVersions } from '@/domain/manifest-merge';
import { isStorageFull } from '@/domain/problem';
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

/** Fetches the pages of whichever version wins. If this phone's does, that fills any it is missing. */
async function fetchWinner(run: DocumentRun, id: string): Promise<Merge> {
  let triedBefore: DocumentVersion | null = null;
  for (;;) {
    const { previous, incoming, winner } = await run.db.read((sql) => planMerge(sql, id));
    const pages: FetchedPage[] = [];
    for (const entry of pagesOf(winner)) {
      pages.push(await fetchPage(run, entry, previous?.pages ?? []));
    }
    const isSecondTry = compareVersions(winner, triedBefore) === 0;
    if (isSecondTry || !pages.some(isMissing)) return { id, previous, incoming, pages };

    // Another phone may have replaced the page since the manifests were listed.
    triedBefore = winner;
    await run.listAgain();
  }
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

/** False when the user changed the document meanwhile: it stays queued, to be weighed again. */
export async function restoreDocument(run: DocumentRun, id: string): Promise<boolean> {
  const { db, pageStore, arrivals } = run;
  const merge = await fetchWinner(run, id);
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
    for (const fileId of arrivals.keys()) {
      if (parsePageFileId(fileId)?.documentId === id) arrivals.delete(fileId);
    }
  }
}
