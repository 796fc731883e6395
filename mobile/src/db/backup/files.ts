// What saving to a file, and restoring from one, read and keep.
import type { FileOfSet } from '@/domain/backup-status';
import { slicesOf } from '@/domain/slices';
import type { Sql } from '@/services/sql';
import { selectNumber } from '../select';

const VERSIONS_PER_SLICE = 250;

/** Newest first, as a restore brings them. */
export function listDocumentSizes(sql: Sql): Promise<{ id: string; bytes: number }[]> {
  return sql.all(
    `SELECT id, (SELECT total(bytes) FROM pages WHERE document_id = documents.id AND file_name IS NOT NULL) AS bytes
     FROM documents WHERE deleted_at IS NULL ORDER BY created_at DESC, id DESC`,
  );
}

/** Records that these versions are in a file. That never makes a document backed up. */
export async function markCopied(sql: Sql, versions: { id: string; updatedAt: number }[]) {
  for (const slice of slicesOf(versions, VERSIONS_PER_SLICE)) {
    await sql.run(
      `UPDATE documents SET copied_version = max(copy.value, coalesce(copied_version, copy.value))
     FROM json_each(?) AS copy WHERE documents.id = copy.key`,
      [JSON.stringify(Object.fromEntries(slice.map(({ id, updatedAt }) => [id, updatedAt])))],
    );
  }
}

/** Documents that are in no backup or file. */
export function countUnprotected(sql: Sql): Promise<number> {
  return selectNumber(
    sql,
    'SELECT count(*) AS value FROM documents WHERE copied_version IS NULL AND deleted_at IS NULL',
  );
}

/** Only the sets of the file that was restored last are awaited, since a later set supersedes an earlier one. */
export async function awaitSetsOf(sql: Sql, files: FileOfSet[]): Promise<void> {
  await sql.run(
    "DELETE FROM awaited_files WHERE set_id NOT IN (SELECT value ->> 'setId' FROM json_each(?))",
    [JSON.stringify(files)],
  );
  for (const { setId, total, savedAt } of files) {
    for (let number = 1; number <= total; number += 1) {
      await sql.run('INSERT OR IGNORE INTO awaited_files VALUES (?, ?, ?, ?, 0)', [
        setId,
        number,
        total,
        savedAt,
      ]);
    }
  }
}

export async function markFilesRestored(sql: Sql, files: FileOfSet[]): Promise<void> {
  for (const { setId, number } of files) {
    await sql.run('UPDATE awaited_files SET is_restored = 1 WHERE set_id = ? AND number = ?', [
      setId,
      number,
    ]);
  }
}

export function listAwaitedFiles(sql: Sql): Promise<FileOfSet[]> {
  return sql.all(
    'SELECT set_id AS setId, number, total, saved_at AS savedAt FROM awaited_files WHERE NOT is_restored ORDER BY saved_at, number',
  );
}

export function stopAwaitingFiles(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM awaited_files');
}
