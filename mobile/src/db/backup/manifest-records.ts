import type { Version } from '@/domain/manifest';
import { compareVersions, mergeVersions } from '@/domain/manifest-merge';
import type { Records } from '@/domain/manifest-packing';
import type { Sql, SqlValue } from '@/services/sql';
import { JSON_LIST, selectValues } from '../select';

export type RecordKind = keyof Records;

/** The versions that win the merge on the drive, among the records that meet the condition. */
export async function selectWinners<Kind extends RecordKind>(
  sql: Sql,
  kind: Kind,
  condition = 'true',
  values: SqlValue[] = [],
) {
  const bodies = await selectValues(
    sql,
    `SELECT body AS value FROM manifest_records WHERE kind = ? AND wins AND ${condition} ORDER BY body`,
    [kind, ...values],
  );
  return bodies.map((body) => JSON.parse(body) as Records[Kind][number]);
}

/** A record that several files hold is stored once. */
export async function addRecords(
  sql: Sql,
  fileKey: number,
  kind: RecordKind,
  versions: Version[],
): Promise<void> {
  const bodies = JSON.stringify(versions.map((version) => JSON.stringify(version)));
  const stored = `SELECT record_key FROM manifest_records
    WHERE kind = ?1 AND manifest_records.id = value ->> 'id' AND body = value`;
  await sql.run(
    `INSERT INTO manifest_records (kind, id, updated_at, is_deletion, body)
     SELECT DISTINCT ?1, value ->> 'id', value ->> 'updatedAt', value ->> 'deleted' IS NOT NULL, value
     FROM json_each(?2) WHERE NOT EXISTS (${stored})`,
    [kind, bodies],
  );
  await sql.run(
    `INSERT OR IGNORE INTO manifest_contents (file_key, record_key) SELECT ?3, (${stored}) FROM json_each(?2)`,
    [kind, bodies, fileKey],
  );
}

/** Removes the records that no other file holds, and returns what they were about. */
export function removeRecords(sql: Sql, fileId: string) {
  return sql.all<{ kind: RecordKind; id: string }>(
    `DELETE FROM manifest_records WHERE record_key IN (
       SELECT record_key FROM manifest_files JOIN manifest_contents AS held USING (file_key)
       WHERE file_id = ? AND NOT EXISTS (
         SELECT 1 FROM manifest_contents WHERE record_key = held.record_key AND file_key <> held.file_key))
     RETURNING kind, id`,
    [fileId],
  );
}

/** Marks which of the records for these ids win the merge. */
export async function rankRecords(sql: Sql, kind: RecordKind, ids: string[]): Promise<void> {
  const rows = await sql.all<{ key: number; wins: number; body: string }>(
    `SELECT record_key AS key, wins, body FROM manifest_records WHERE kind = ? AND id IN ${JSON_LIST}`,
    [kind, JSON.stringify(ids)],
  );
  const records = rows.map((row) => ({ ...row, version: JSON.parse(row.body) as Version }));
  const winners = mergeVersions(records.map(({ version }) => version));
  const isWinner = (version: Version) =>
    compareVersions(version, winners.get(version.id) ?? null) === 0;

  const misranked = records.filter(({ wins, version }) => Boolean(wins) !== isWinner(version));
  await sql.run(`UPDATE manifest_records SET wins = NOT wins WHERE record_key IN ${JSON_LIST}`, [
    JSON.stringify(misranked.map(({ key }) => key)),
  ]);
}
