import { type Deletion, deletionOf, type DocumentVersion, versionOf } from '@/domain/manifest';
import { compareVersions, mergeVersions } from '@/domain/manifest-merge';
import type { Sql } from '@/services/sql';
import { readDocuments } from '../documents';
import { JSON_LIST } from '../select';
import { selectWinners } from './manifest-records';

/** How this phone's version of a document stands against the one that wins on the drive. */
export interface Standing {
  id: string;
  local: DocumentVersion | null;
  onDrive: DocumentVersion | null;
  newer: 'phone' | 'drive' | 'neither';
}

function whichIsNewer(comparison: number): Standing['newer'] {
  if (comparison === 0) return 'neither';
  return comparison > 0 ? 'phone' : 'drive';
}

export async function readErasures(sql: Sql, ids: string[]): Promise<Deletion[]> {
  const erased = await sql.all<{ id: string; updatedAt: number }>(
    `SELECT id, updated_at AS updatedAt FROM erased_documents WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return erased.map(deletionOf);
}

export async function readStandings(sql: Sql, ids: string[]): Promise<Standing[]> {
  const list = [JSON.stringify(ids)];
  const records = await readDocuments(sql, ids);
  const versions = [...(await readErasures(sql, ids)), ...records.map(versionOf)];
  const onPhone = new Map(versions.map((version) => [version.id, version]));
  const winners = mergeVersions(await selectWinners(sql, 'documents', `id IN ${JSON_LIST}`, list));

  return ids.map((id) => {
    const local = onPhone.get(id) ?? null;
    const onDrive = winners.get(id) ?? null;
    return { id, local, onDrive, newer: whichIsNewer(compareVersions(local, onDrive)) };
  });
}

/**
 * Takes `backed_up` from each document whose version is not the drive's winner, and takes those
 * that lose out of the queue. It never gives `backed_up`, which also needs the pages confirmed.
 */
export async function reviseStates(sql: Sql, ids: string[]): Promise<Standing[]> {
  if (ids.length === 0) return [];
  const standings = await readStandings(sql, ids);
  const whereNewerIs = (...sides: Standing['newer'][]) => [
    JSON.stringify(standings.filter(({ newer }) => sides.includes(newer)).map(({ id }) => id)),
  ];

  await sql.run(
    `UPDATE documents SET backup_state = 'local', queued_at = NULL, losing_version = updated_at
     WHERE id IN ${JSON_LIST}`,
    whereNewerIs('drive'),
  );
  await sql.run(
    `UPDATE documents SET losing_version = NULL WHERE id IN ${JSON_LIST} AND losing_version IS NOT NULL`,
    whereNewerIs('phone', 'neither'),
  );
  await sql.run(
    `UPDATE documents SET backup_state = 'local' WHERE id IN ${JSON_LIST} AND backup_state = 'backed_up'`,
    whereNewerIs('phone'),
  );
  await sql.run(
    `UPDATE erased_documents SET is_sent = EXISTS (
       SELECT 1 FROM manifest_records WHERE kind = 'documents' AND id = erased_documents.id)
     WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return standings;
}
