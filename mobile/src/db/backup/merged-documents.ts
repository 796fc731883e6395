import type { Deletion, DocumentEntry } from '@/domain/manifest';
import type { Sql } from '@/services/sql';
import { recordRemovedPages } from '../pages';
import { JSON_LIST, selectNumber } from '../select';

/** Clears what was noted about the version that the drive's has just replaced. */
export async function markSameAsDrive(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM erased_documents WHERE id = ?', [id]);
  await sql.run(
    "UPDATE documents SET backup_state = 'backed_up', queued_at = NULL, losing_version = NULL WHERE id = ?",
    [id],
  );
}

/** The days in Recently deleted count from now, however long ago the other phone deleted it. */
export async function takeDeletion(sql: Sql, deletion: Deletion, now: number): Promise<void> {
  await sql.run(
    'UPDATE documents SET deleted_at = coalesce(deleted_at, ?), updated_at = ? WHERE id = ?',
    [now, deletion.updatedAt, deletion.id],
  );
  await recordRemovedPages(sql, [deletion.id]);
  await markSameAsDrive(sql, deletion.id);
}

export async function claimsPageOfAnother(
  sql: Sql,
  { id, pages }: DocumentEntry,
): Promise<boolean> {
  const query = `SELECT count(*) AS value FROM pages WHERE id IN ${JSON_LIST} AND document_id <> ?`;
  return (await selectNumber(sql, query, [JSON.stringify(pages.map((page) => page.id)), id])) > 0;
}

/** A page whose file has gone from the phone becomes a missing one, which a restore fills. */
export async function markPagesMissingUnlessIn(sql: Sql, fileNames: string[]): Promise<void> {
  await sql.run(`UPDATE pages SET file_name = NULL WHERE file_name NOT IN ${JSON_LIST}`, [
    JSON.stringify(fileNames),
  ]);
}
