import type { Sql } from '@/services/sql';
import { selectNumber, selectValues } from './select';

interface LibraryStats {
  documents: number;
  pages: number;
  /** Pages, those in Recently deleted included, and the database. */
  bytes: number;
}

const COUNT_LIVE = 'SELECT count(*) AS value FROM documents WHERE deleted_at IS NULL';

/** Documents whose latest version this phone has never seen on a drive or in a saved file. */
export function countOnlyOnPhone(sql: Sql): Promise<number> {
  return selectNumber(sql, `${COUNT_LIVE} AND copied_version IS NOT updated_at`);
}

export async function readLibraryStats(sql: Sql): Promise<LibraryStats> {
  return {
    documents: await selectNumber(sql, COUNT_LIVE),
    pages: await selectNumber(
      sql,
      `SELECT count(*) AS value FROM pages
       WHERE document_id NOT IN (SELECT id FROM documents WHERE deleted_at IS NOT NULL)`,
    ),
    bytes: await selectNumber(
      sql,
      `SELECT (SELECT total(bytes) FROM pages WHERE file_name IS NOT NULL) + page_count * page_size AS value
       FROM pragma_page_count, pragma_page_size`,
    ),
  };
}

/** Empties every table there is, so that one added later cannot be forgotten. Needs a transaction. */
export async function deleteEveryRow(sql: Sql): Promise<void> {
  const tables = await selectValues(
    sql,
    "SELECT name AS value FROM sqlite_schema WHERE type = 'table'",
  );
  await sql.exec('PRAGMA defer_foreign_keys = ON');
  for (const table of tables) await sql.exec(`DELETE FROM ${table}`);
}

/** Deleted text lingers in the write-ahead log until the log is emptied. */
export function emptyWriteAheadLog(sql: Sql): Promise<void> {
  return sql.exec('PRAGMA wal_checkpoint(TRUNCATE)');
}

export async function shrinkFiles(sql: Sql): Promise<void> {
  await sql.exec('VACUUM');
  await emptyWriteAheadLog(sql);
}
