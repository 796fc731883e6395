import { setCovers } from '@/db/document-edits';
import { coversLackedBy } from '@/domain/covers';
import type { Sql } from '@/services/sql';
import { coverKey, timeOf } from '../format/fields';
import {
  type DocumentEntry,
  type DocumentVersion,
  isDeletion,
  type PageEntry,
} from '../format/records';

/** What `side` covers on other crops of a page that is new to it. */
function findMissed(page: PageEntry, side: DocumentVersion, merged: DocumentEntry) {
  if (isDeletion(side) || side.pages.some(({ id }) => id === page.id)) return [];
  // A phone that has removed a cover, or carried it to a new crop, has given it a later time.
  const isUnseen = (key: string) => timeOf(merged, key) === timeOf(side, key);
  return side.pages.flatMap((other) => {
    const covers = other.covers?.filter((cover) => isUnseen(coverKey(other.id, cover)));
    return coversLackedBy(page, { ...other, covers });
  });
}

/**
 * One phone can crop a page before it has heard of a cover that another drew. The first to hold
 * both sides of that carries the cover over, as an edit of its own.
 */
export async function addMissedCovers(
  sql: Sql,
  merged: DocumentEntry,
  sides: DocumentVersion[],
  now: number,
): Promise<void> {
  for (const page of merged.pages) {
    const missed = sides.flatMap((side) => findMissed(page, side, merged));
    if (missed.length === 0) continue;
    await setCovers(sql, { documentId: merged.id, page }, [...(page.covers ?? []), ...missed], now);
  }
}
