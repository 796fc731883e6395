import type { BackupStats, FailedDocument } from '@/domain/backup-status';
import type { Sql } from '@/services/sql';
import { JSON_LIST, selectNumber, selectValues } from '../select';
import { listUnsentFolders } from './manifest-index';
import { inQueueAs, PAGES_CONFIRMED } from './states';

const DOCUMENTS_PER_BATCH = 100;

// A sync leaves a restore's documents to that restore, so one that the user has paused stays paused.
const IS_PULLING =
  '(SELECT is_accepted FROM backup_target) AND NOT EXISTS (SELECT 1 FROM restore_job)';

/** Each kind of work that waits for a sync, as a query of ids. */
const WAITING = {
  saved: `SELECT id FROM documents WHERE ${inQueueAs('queued')} AND deleted_at IS NULL
    ORDER BY created_at DESC`,
  deleted: `SELECT id FROM documents WHERE ${inQueueAs('queued')} AND deleted_at IS NOT NULL
    UNION ALL SELECT id FROM erased_documents WHERE is_sent = 0`,
  incoming: `SELECT id FROM incoming_documents WHERE ${IS_PULLING}`,
};

export interface Scope {
  /** On mobile data under Wi-Fi only, a sync takes only what the user allowed. */
  isLimited: boolean;
}

export async function isPulling(sql: Sql): Promise<boolean> {
  return (await selectNumber(sql, `SELECT ${IS_PULLING} AS value`)) === 1;
}

export function listWaiting(
  sql: Sql,
  kind: keyof typeof WAITING,
  { isLimited }: Scope,
  limit = kind === 'incoming' ? -1 : DOCUMENTS_PER_BATCH,
): Promise<string[]> {
  const allowed = isLimited ? 'WHERE id IN allowed_on_mobile_data' : '';
  return selectValues(sql, `SELECT id AS value FROM (${WAITING[kind]}) ${allowed} LIMIT ${limit}`);
}

export async function isWaiting(sql: Sql, kind: keyof typeof WAITING, scope: Scope) {
  return (await listWaiting(sql, kind, scope, 1)).length > 0;
}

export async function hasChangesToPush(sql: Sql, scope: Scope): Promise<boolean> {
  return (
    (await isWaiting(sql, 'saved', scope)) ||
    (await isWaiting(sql, 'deleted', scope)) ||
    (await listUnsentFolders(sql)).length > 0
  );
}

/** Those of the documents whose record may be written, since it would name no unsent page. */
export function findReady(sql: Sql, ids: string[]): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT value FROM ${JSON_LIST} LEFT JOIN documents ON id = value
     WHERE deleted_at IS NOT NULL OR ${PAGES_CONFIRMED}`,
    [JSON.stringify(ids)],
  );
}

export async function allowMobileData(sql: Sql): Promise<void> {
  const folderIds = (await listUnsentFolders(sql)).map(({ id }) => id);
  const allow = 'INSERT OR IGNORE INTO allowed_on_mobile_data';
  await sql.run(`${allow} SELECT value FROM json_each(?)`, [JSON.stringify(folderIds)]);
  for (const query of Object.values(WAITING)) await sql.exec(`${allow} ${query}`);
}

export async function isMobileDataAllowed(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM allowed_on_mobile_data LIMIT 1')).length > 0;
}

export function disallowMobileData(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM allowed_on_mobile_data');
}

const PENDING = `${inQueueAs('queued', 'uploading')} AND deleted_at IS NULL`;
const FAILING = 'queued_at IS NOT NULL AND backup_failure IS NOT NULL AND deleted_at IS NULL';

/** The unfinished pages of pending documents: how much of them is on the drive, and how much is left. */
export async function readPendingBytes(sql: Sql): Promise<{ sent: number; left: number }> {
  const [bytes = { sent: 0, left: 0 }] = await sql.all<{ sent: number; left: number }>(
    `SELECT total(uploaded_bytes) AS sent, total(bytes - uploaded_bytes) AS "left"
     FROM documents CROSS JOIN pages ON document_id = documents.id
     WHERE ${PENDING} AND file_name IS NOT NULL AND remote_file_id IS NULL`,
  );
  return bytes;
}

export async function readBackupStats(sql: Sql): Promise<BackupStats> {
  const count = (rows: string) => selectNumber(sql, `SELECT count(*) AS value FROM ${rows}`);
  const [waitingSince = null] = await selectValues<number | null>(
    sql,
    `SELECT min(queued_at) AS value FROM documents WHERE ${PENDING}`,
  );
  return {
    pending: await count(`documents WHERE ${PENDING}`),
    pendingBytes: (await readPendingBytes(sql)).left,
    failed: await count(`documents WHERE ${inQueueAs('failed')}`),
    incoming: await count('incoming_documents'),
    isAccepted: (await count('backup_target WHERE is_accepted')) > 0,
    lostPages: await count(
      'pages CROSS JOIN documents ON documents.id = document_id WHERE is_lost AND deleted_at IS NULL',
    ),
    waitingSince,
  };
}

export function listFailedDocuments(sql: Sql, limit: number): Promise<FailedDocument[]> {
  return sql.all(
    `SELECT id, name, backup_failure AS code FROM documents INDEXED BY documents_in_queue
     WHERE ${FAILING} ORDER BY created_at DESC LIMIT ?`,
    [limit],
  );
}

export async function readFailureCode(sql: Sql, id: string) {
  const query = 'SELECT backup_failure AS value FROM documents WHERE id = ?';
  return (await selectValues<FailedDocument['code'] | null>(sql, query, [id]))[0] ?? null;
}
