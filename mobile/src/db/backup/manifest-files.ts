import type { Manifest } from '@/domain/manifest';
import { compareVersions, mergeVersions } from '@/domain/manifest-merge';
import type { ManifestFile } from '@/services/cloud-drive';
import type { Sql } from '@/services/sql';
import { selectNumber, selectValues } from '../select';
import { addRecords, rankRecords, type RecordKind, removeRecords } from './manifest-records';
import { readErasures, reviseStates } from './standings';

/** Each indexed file's size, by its id. */
export async function readIndexedSizes(sql: Sql): Promise<Map<string, number>> {
  const files = await sql.all<{ fileId: string; size: number }>(
    'SELECT file_id AS fileId, size FROM manifest_files',
  );
  return new Map(files.map(({ fileId, size }) => [fileId, size]));
}

async function mergeAgain(sql: Sql, idsOf: (kind: RecordKind) => string[]): Promise<void> {
  await rankRecords(sql, 'folders', idsOf('folders'));
  await rankRecords(sql, 'documents', idsOf('documents'));
  await reviseStates(sql, idsOf('documents'));
}

export async function indexManifest(
  sql: Sql,
  { fileId, size }: ManifestFile,
  manifest: Manifest,
): Promise<void> {
  const erasures = mergeVersions(
    await readErasures(
      sql,
      manifest.documents.map(({ id }) => id),
    ),
  );
  const documents = manifest.documents.filter(
    (version) => compareVersions(version, erasures.get(version.id) ?? null) >= 0,
  );
  const holdsErased = documents.length < manifest.documents.length;

  const fileKey = await selectNumber(
    sql,
    `INSERT INTO manifest_files (file_id, size, exported_at, holds_erased) VALUES (?, ?, ?, ?)
     ON CONFLICT (file_id) DO UPDATE SET size = excluded.size RETURNING file_key AS value`,
    [fileId, size, manifest.exportedAt, Number(holdsErased)],
  );
  await addRecords(sql, fileKey, 'folders', manifest.folders);
  await addRecords(sql, fileKey, 'documents', documents);
  await mergeAgain(sql, (kind) => manifest[kind].map(({ id }) => id));
}

/** A document whose version was only in this file is no longer backed up. */
export async function forgetManifest(sql: Sql, fileId: string): Promise<void> {
  // A file that went without being replaced may have been the replacement for others.
  await sql.run(
    `UPDATE manifest_files SET is_replaced = 0
     WHERE is_replaced AND NOT (SELECT is_replaced FROM manifest_files WHERE file_id = ?)`,
    [fileId],
  );
  const gone = await removeRecords(sql, fileId);
  await sql.run('DELETE FROM manifest_files WHERE file_id = ?', [fileId]);
  await mergeAgain(sql, (kind) => gone.filter((each) => each.kind === kind).map(({ id }) => id));
}

/** Takes every file that fails its hash now, and keeps the time at which each first did. */
export async function noteDamagedManifests(
  sql: Sql,
  files: ManifestFile[],
  now: number,
): Promise<void> {
  const damaged = "SELECT value ->> 'fileId', value ->> 'size' FROM json_each(?)";
  const list = JSON.stringify(files);
  await sql.run(`DELETE FROM damaged_manifests WHERE (file_id, size) NOT IN (${damaged})`, [list]);
  await sql.run(`INSERT OR IGNORE INTO damaged_manifests SELECT *, ? FROM (${damaged})`, [
    now,
    list,
  ]);
}

export function listDamagedSince(sql: Sql, time: number): Promise<string[]> {
  return selectValues(
    sql,
    'SELECT file_id AS value FROM damaged_manifests WHERE first_failed_at <= ?',
    [time],
  );
}
