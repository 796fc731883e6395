import type { BackupState } from '@/domain/document';
import { type DocumentVersion, isRecordable } from '@/domain/manifest';
import type { Sql } from '@/services/sql';
import { selectNumber, selectValues } from '../select';
import { readFolderStandings } from './folder-versions';
import { reviseStates } from './standings';

const DOCUMENTS_PER_BATCH = 200;

/** A condition on `documents`, worded so that SQLite reads only the queue's own index. */
export function inQueueAs(...states: BackupState[]): string {
  return `queued_at IS NOT NULL AND backup_state IN ('${states.join("', '")}')`;
}

/** Queues every document that was saved since it was last backed up. */
export async function queueEdits(sql: Sql, now: number): Promise<void> {
  await sql.run(
    `UPDATE documents SET backup_state = 'queued', queued_at = coalesce(queued_at, ?)
     WHERE backup_state = 'local' AND losing_version IS NOT updated_at`,
    [now],
  );
}

export async function requeue(sql: Sql, state: 'uploading' | 'failed'): Promise<void> {
  await sql.run(`UPDATE documents SET backup_state = 'queued' WHERE ${inQueueAs(state)}`);
}

export async function emptyQueue(sql: Sql): Promise<void> {
  await sql.run(
    "UPDATE documents SET backup_state = 'local', queued_at = NULL WHERE queued_at IS NOT NULL",
  );
}

export async function hasWorkWaiting(sql: Sql): Promise<boolean> {
  const hasDocuments = await selectNumber(
    sql,
    `SELECT EXISTS (SELECT 1 FROM documents WHERE ${inQueueAs('queued')})
       OR EXISTS (SELECT 1 FROM erased_documents WHERE is_sent = 0) AS value`,
  );
  return hasDocuments === 1 || (await readFolderStandings(sql)).newerOnPhone.length > 0;
}

/** A version that loses to the drive's, or that no manifest can hold, leaves the queue here. */
async function takeVersions(sql: Sql, query: string): Promise<DocumentVersion[]> {
  const ids = await selectValues(sql, `${query} LIMIT ${DOCUMENTS_PER_BATCH}`);
  const standings = await reviseStates(sql, ids);
  const versions = standings.flatMap(({ local, newer }) =>
    local && newer !== 'drive' ? [local] : [],
  );
  const unfit = versions.filter((version) => !isRecordable(version));
  await markVersions(sql, unfit, 'failed');
  return versions.filter((version) => !unfit.includes(version));
}

const WAITING_DELETIONS = `
  SELECT id AS value FROM documents WHERE ${inQueueAs('queued')} AND deleted_at IS NOT NULL
  UNION ALL SELECT id FROM erased_documents WHERE is_sent = 0`;

export async function hasDeletionsWaiting(sql: Sql): Promise<boolean> {
  return (await selectNumber(sql, `SELECT EXISTS (${WAITING_DELETIONS}) AS value`)) === 1;
}

export function takeDeletions(sql: Sql): Promise<DocumentVersion[]> {
  return takeVersions(sql, WAITING_DELETIONS);
}

/** The newest documents go first. */
export function takeBatch(sql: Sql): Promise<DocumentVersion[]> {
  return takeVersions(
    sql,
    `SELECT id AS value FROM documents WHERE ${inQueueAs('queued')} AND deleted_at IS NULL
     ORDER BY created_at DESC`,
  );
}

/** Passes over a document that has failed, or been edited, since it was taken from the queue. */
export async function markVersions(
  sql: Sql,
  versions: DocumentVersion[],
  state: 'uploading' | 'backed_up' | 'failed',
): Promise<void> {
  await sql.run(
    `UPDATE documents SET backup_state = ?1, queued_at = iif(?1 = 'backed_up', NULL, queued_at)
     FROM json_each(?2) AS taken WHERE documents.id = taken.key AND updated_at = taken.value
       AND backup_state <> 'failed'`,
    [state, JSON.stringify(Object.fromEntries(versions.map((each) => [each.id, each.updatedAt])))],
  );
}
