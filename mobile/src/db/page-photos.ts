import type { Adjustment } from '@/domain/adjustment';
import type { DraftPage, KeptPhoto, PageOrigin } from '@/domain/draft';
import type { Sql } from '@/services/sql';
import { selectNumber, selectValues } from './select';

// A page that was never adjusted is its own photo, which then takes no space of its own.
const HAS_OWN_FILE = 'file_name <> (SELECT file_name FROM pages WHERE id = page_id)';

type Row = Omit<KeptPhoto, 'isWhole'> & { pageId: string; isWhole: number; adjustment: string };

/** By page id. A restored page has none, nor has one whose photo was cleared. */
export async function readOrigins(sql: Sql, documentId: string): Promise<Map<string, PageOrigin>> {
  const rows = await sql.all<Row>(
    `SELECT page_id AS pageId, file_name AS fileName, width, height, bytes, is_whole AS isWhole, adjustment
     FROM page_photos WHERE page_id IN (SELECT id FROM pages WHERE document_id = ?)`,
    [documentId],
  );
  return new Map(
    rows.map(({ pageId, isWhole, adjustment, ...photo }) => [
      pageId,
      {
        keptPhoto: { ...photo, isWhole: isWhole === 1 },
        adjustment: JSON.parse(adjustment) as Adjustment,
      },
    ]),
  );
}

/** For pages that have just been saved for the first time. */
export async function insertOrigins(sql: Sql, pages: DraftPage[]): Promise<void> {
  const rows = pages.flatMap(({ page, keptPhoto, adjustment }) =>
    keptPhoto ? [{ ...keptPhoto, pageId: page.id, adjustment }] : [],
  );
  await sql.run(
    `INSERT INTO page_photos (page_id, file_name, width, height, bytes, is_whole, adjustment)
     SELECT value ->> 'pageId', value ->> 'fileName', value ->> 'width', value ->> 'height',
       value ->> 'bytes', value ->> 'isWhole', value ->> 'adjustment'
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export function sumUncroppedBytes(sql: Sql): Promise<number> {
  return selectNumber(sql, `SELECT sum(bytes) AS value FROM page_photos WHERE ${HAS_OWN_FILE}`);
}

/** Returns the names of their files. */
export function deleteUncroppedPhotos(sql: Sql): Promise<string[]> {
  return selectValues(
    sql,
    `DELETE FROM page_photos WHERE ${HAS_OWN_FILE} RETURNING file_name AS value`,
  );
}

/** Those whose page is gone. Returns the names of their files. */
export function deleteOrphanedPhotos(sql: Sql): Promise<string[]> {
  return selectValues(
    sql,
    'DELETE FROM page_photos WHERE page_id IS NULL RETURNING file_name AS value',
  );
}
