import { MANIFEST_BYTES, type Records } from '@/domain/manifest-packing';
import type { Sql } from '@/services/sql';
import { JSON_LIST, selectNumber, selectValues } from '../select';
import { selectWinners } from './manifest-records';

const SMALL_FILE_BYTES = MANIFEST_BYTES / 4;
const SMALL_FILES_IN_A_PILE = 20;
const FILES_PER_ROUND = 40;

/** Which losing records get their file rewritten at once: those of deleted things, or all. */
export type Purge = 'deleted' | 'outdated';

const TO_PURGE: Record<Purge, string> = {
  deleted: `NOT is_deletion AND EXISTS (
    SELECT 1 FROM manifest_records WHERE kind = loser.kind AND id = loser.id AND wins AND is_deletion)`,
  outdated: 'true',
};

function listToPurge(sql: Sql, purge: Purge): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT file_id AS value FROM manifest_files WHERE NOT is_replaced AND (holds_erased OR file_key IN (
       SELECT file_key FROM manifest_records AS loser CROSS JOIN manifest_contents USING (record_key)
       WHERE wins = 0 AND ${TO_PURGE[purge]}))
     LIMIT ${FILES_PER_ROUND}`,
  );
}

/** A large file counts as small once most of its records have lost. */
function listSmall(sql: Sql): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT file_id AS value FROM manifest_files LEFT JOIN (
       SELECT file_key, total(octet_length(body)) AS lost
       FROM manifest_records CROSS JOIN manifest_contents USING (record_key)
       WHERE wins = 0 GROUP BY file_key
     ) USING (file_key)
     WHERE NOT is_replaced AND size - coalesce(lost, 0) < ${SMALL_FILE_BYTES} LIMIT ${FILES_PER_ROUND}`,
  );
}

/** The files that hold records to purge, or else the small ones once they pile up. */
export async function listFilesToRewrite(sql: Sql, purge: Purge): Promise<string[]> {
  // An erased document's records have left the index, but have not lost until its deletion is sent.
  const unsent = 'SELECT count(*) AS value FROM erased_documents WHERE is_sent = 0';
  if ((await selectNumber(sql, unsent)) > 0) return [];

  const toPurge = await listToPurge(sql, purge);
  if (toPurge.length > 0) return toPurge;
  const small = await listSmall(sql);
  return small.length >= SMALL_FILES_IN_A_PILE ? small : [];
}

export async function readWinnersIn(sql: Sql, fileIds: string[]): Promise<Records> {
  const inFiles = `record_key IN (
    SELECT record_key FROM manifest_files JOIN manifest_contents USING (file_key) WHERE file_id IN ${JSON_LIST})`;
  const list = [JSON.stringify(fileIds)];
  return {
    documents: await selectWinners(sql, 'documents', inFiles, list),
    folders: await selectWinners(sql, 'folders', inFiles, list),
  };
}

/** They are not rewritten again, however long the drive takes to delete them. */
export async function markReplaced(sql: Sql, fileIds: string[]): Promise<void> {
  await sql.run(`UPDATE manifest_files SET is_replaced = 1 WHERE file_id IN ${JSON_LIST}`, [
    JSON.stringify(fileIds),
  ]);
}

export function listReplaced(sql: Sql): Promise<string[]> {
  return selectValues(sql, 'SELECT file_id AS value FROM manifest_files WHERE is_replaced');
}
