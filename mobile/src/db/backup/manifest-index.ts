// The phone's copy of the drive's manifests: which files there are, and the records in each.
import { isNewerFolder, mergeFolders } from '@/backup/format/merge';
import { MANIFEST_BYTES } from '@/backup/format/packing';
import type { FolderVersion, Manifest, Records } from '@/backup/format/records';
import type { ManifestFile } from '@/services/cloud-drive';
import type { Sql } from '@/services/sql';
import { JSON_LIST, selectNumber, selectValues } from '../select';
import { readLocalFolders } from './folders';

const SMALL_FILE_BYTES = MANIFEST_BYTES / 4;
const SMALL_FILES_TO_COMPACT = 20;
const FILES_PER_ROUND = 20;

export type RecordKind = keyof Records;

export interface IndexedRecord<Kind extends RecordKind> {
  key: number;
  fileId: string;
  /** Null while the record is all that the drive has to say of its document or folder. */
  expiresAt: number | null;
  version: Records[Kind][number];
}

export async function readRecords<Kind extends RecordKind>(sql: Sql, kind: Kind, ids: string[]) {
  const rows = await sql.all<Omit<IndexedRecord<Kind>, 'version'> & { body: string }>(
    `SELECT manifest_records.rowid AS key, file_id AS fileId, expires_at AS expiresAt, body
     FROM manifest_records CROSS JOIN manifest_files USING (file_key)
     WHERE kind = ? AND id IN ${JSON_LIST}`,
    [kind, JSON.stringify(ids)],
  );
  return rows.map(({ body, ...row }) => ({
    ...row,
    version: JSON.parse(body) as Records[Kind][number],
  }));
}

/** The ids that have a record in these files, or in any file. */
export function listRecordIds(sql: Sql, kind: RecordKind, fileIds?: string[]): Promise<string[]> {
  const select = 'SELECT DISTINCT id AS value FROM';
  if (!fileIds) return selectValues(sql, `${select} manifest_records WHERE kind = ?`, [kind]);
  return selectValues(
    sql,
    `${select} manifest_files CROSS JOIN manifest_records INDEXED BY manifest_records_by_file USING (file_key)
     WHERE kind = ? AND file_id IN ${JSON_LIST}`,
    [kind, JSON.stringify(fileIds)],
  );
}

export async function readDriveFolders(sql: Sql): Promise<Map<string, FolderVersion>> {
  const query = "SELECT DISTINCT body AS value FROM manifest_records WHERE kind = 'folders'";
  return mergeFolders(
    (await selectValues(sql, query)).map((body) => JSON.parse(body) as FolderVersion),
  );
}

export async function listUnsentFolders(sql: Sql): Promise<FolderVersion[]> {
  const onDrive = await readDriveFolders(sql);
  return (await readLocalFolders(sql)).filter((folder) =>
    isNewerFolder(folder, onDrive.get(folder.id)),
  );
}

/** Each indexed file's size, by its id. */
export async function readIndexedSizes(sql: Sql): Promise<Map<string, number>> {
  const files = await sql.all<ManifestFile>('SELECT file_id AS fileId, size FROM manifest_files');
  return new Map(files.map(({ fileId, size }) => [fileId, size]));
}

export function readLatestExport(sql: Sql): Promise<number> {
  return selectNumber(sql, 'SELECT max(exported_at) AS value FROM manifest_files');
}

export async function insertManifest(sql: Sql, file: ManifestFile, manifest: Manifest) {
  const fileKey = await selectNumber(
    sql,
    `INSERT INTO manifest_files (file_id, size, exported_at, holds_erased) VALUES (?, ?, ?, 0)
     ON CONFLICT (file_id) DO UPDATE SET size = excluded.size, holds_erased = 0 RETURNING file_key AS value`,
    [file.fileId, file.size, manifest.exportedAt],
  );
  await sql.run('DELETE FROM manifest_records WHERE file_key = ?', [fileKey]);
  for (const kind of ['folders', 'documents'] as const) {
    await sql.run(
      `INSERT INTO manifest_records (file_key, kind, id, body)
       SELECT ?, ?, value ->> 'id', value FROM json_each(?)`,
      [fileKey, kind, JSON.stringify(manifest[kind])],
    );
  }
}

export async function deleteManifest(sql: Sql, fileId: string): Promise<void> {
  // A file that went without being replaced may have been the replacement for others.
  await sql.run(
    `UPDATE manifest_files SET is_replaced = 0
     WHERE is_replaced AND NOT (SELECT is_replaced FROM manifest_files WHERE file_id = ?)`,
    [fileId],
  );
  await sql.run('DELETE FROM manifest_files WHERE file_id = ?', [fileId]);
}

export async function setExpiries(sql: Sql, records: { key: number; expiresAt: number | null }[]) {
  await sql.run(
    `UPDATE manifest_records SET expires_at = value ->> 'expiresAt'
     FROM json_each(?) WHERE manifest_records.rowid = value ->> 'key'`,
    [JSON.stringify(records.map(({ key, expiresAt }) => ({ key, expiresAt })))],
  );
}

/** Takes an erased document's details off the phone, and has their files rewritten. */
export async function eraseRecords(sql: Sql, keys: number[]): Promise<void> {
  const records = `FROM manifest_records WHERE rowid IN ${JSON_LIST}`;
  const list = [JSON.stringify(keys)];
  await sql.run(
    `UPDATE manifest_files SET holds_erased = 1 WHERE file_key IN (SELECT file_key ${records})`,
    list,
  );
  await sql.run(`DELETE ${records}`, list);
}

export function listFilesHoldingErased(sql: Sql): Promise<Omit<ManifestFile, 'sha256'>[]> {
  return sql.all('SELECT file_id AS fileId, size FROM manifest_files WHERE holds_erased');
}

/**
 * The files with a record that expires outside the span, or else the small ones once they pile up.
 * A large file counts as small when most of it is out of date.
 */
export async function listFilesToCompact(sql: Sql, kept: { from: number; to: number }) {
  // An erased document's records have left the index, but stand until its deletion is sent.
  if ((await sql.all('SELECT 1 FROM erased_documents WHERE is_sent = 0 LIMIT 1')).length > 0)
    return [];

  const expired = await selectValues(
    sql,
    `SELECT file_id AS value FROM manifest_files WHERE NOT is_replaced AND (holds_erased OR file_key IN (
       SELECT file_key FROM manifest_records WHERE expires_at <= ? OR expires_at > ?))
     LIMIT ${FILES_PER_ROUND}`,
    [kept.from, kept.to],
  );
  if (expired.length > 0) return expired;

  const small = await selectValues(
    sql,
    `SELECT file_id AS value FROM manifest_files LEFT JOIN (
       SELECT file_key, total(octet_length(body)) AS outdated
       FROM manifest_records INDEXED BY manifest_records_expiring WHERE expires_at IS NOT NULL GROUP BY file_key
     ) USING (file_key)
     WHERE NOT is_replaced AND size - coalesce(outdated, 0) < ${SMALL_FILE_BYTES} LIMIT ${FILES_PER_ROUND}`,
  );
  return small.length >= SMALL_FILES_TO_COMPACT ? small : [];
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

/** Takes every file that fails its hash now, and keeps the time at which each first did. */
export async function recordDamagedManifests(sql: Sql, files: ManifestFile[], now: number) {
  const damaged = "SELECT value ->> 'fileId', value ->> 'size' FROM json_each(?)";
  const list = JSON.stringify(files);
  await sql.run(`DELETE FROM damaged_manifests WHERE (file_id, size) NOT IN (${damaged})`, [list]);
  await sql.run(`INSERT OR IGNORE INTO damaged_manifests SELECT *, ? FROM (${damaged})`, [
    now,
    list,
  ]);
}

export function listDamagedSince(sql: Sql, time: number): Promise<string[]> {
  const query = 'SELECT file_id AS value FROM damaged_manifests WHERE first_failed_at <= ?';
  return selectValues(sql, query, [time]);
}
