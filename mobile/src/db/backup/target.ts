// The one account and drive that the index and every backup state refer to, and what is under way there.
import type { RestoreProgress } from '@/domain/backup-status';
import type { ErrorCode } from '@/domain/errors/user-error';
import type { Sql } from '@/services/sql';
import { markNothingBackedUp } from './states';
import { clearLocations } from './uploads';

export interface Target {
  remoteFolderId: string;
  cloudAccountEmailHash: string;
}

export async function readTarget(sql: Sql): Promise<Target | null> {
  const [target] = await sql.all<Target>(
    `SELECT remote_folder_id AS remoteFolderId, cloud_account_email_hash AS cloudAccountEmailHash
     FROM backup_target`,
  );
  return target ?? null;
}

/** Deletes all that was learnt from the drive before, and all that the user agreed to for it. */
export async function replaceTarget(sql: Sql, target: Target | null): Promise<void> {
  await sql.exec(`
    DELETE FROM backup_target;
    DELETE FROM drive_pause;
    DELETE FROM restore_job;
    DELETE FROM manifest_files;
    DELETE FROM damaged_manifests;
    DELETE FROM incoming_documents;
    DELETE FROM allowed_on_mobile_data`);
  await markNothingBackedUp(sql);
  await clearLocations(sql);
  if (!target) return;
  await sql.run(
    'INSERT INTO backup_target (remote_folder_id, cloud_account_email_hash) VALUES (?, ?)',
    [target.remoteFolderId, target.cloudAccountEmailHash],
  );
}

/** From now on, other phones' changes arrive by themselves. */
export function acceptBackup(sql: Sql): Promise<void> {
  return sql.exec('UPDATE backup_target SET is_accepted = 1');
}

export interface Pause {
  code: ErrorCode;
  pausedAt: number;
  /** Null when it lasts until the user acts. */
  waitMs: number | null;
}

export async function readPause(sql: Sql): Promise<Pause | null> {
  const query = 'SELECT code, paused_at AS pausedAt, wait_ms AS waitMs FROM drive_pause';
  return (await sql.all<Pause>(query))[0] ?? null;
}

export async function writePause(sql: Sql, { code, pausedAt, waitMs }: Pause): Promise<void> {
  await sql.exec('DELETE FROM drive_pause');
  await sql.run('INSERT INTO drive_pause VALUES (?, ?, ?)', [code, pausedAt, waitMs]);
}

/** A wait that the drive itself asked for can only run out. */
export function endPause(sql: Sql): Promise<void> {
  return sql.exec("DELETE FROM drive_pause WHERE code <> 'rate_limited'");
}

/** Null unless a restore from the drive is unfinished. */
export async function readRestoreJob(sql: Sql) {
  const [job] = await sql.all<{ isPaused: number; progress: string | null }>(
    'SELECT is_paused AS isPaused, progress FROM restore_job',
  );
  if (!job) return null;
  const progress = JSON.parse(job.progress ?? 'null') as RestoreProgress | null;
  return { isPaused: job.isPaused === 1, progress };
}

export function beginOrResumeRestore(sql: Sql): Promise<void> {
  return sql.exec(`
    INSERT INTO restore_job (is_paused) SELECT 0 WHERE NOT EXISTS (SELECT 1 FROM restore_job);
    UPDATE restore_job SET is_paused = 0`);
}

export async function recordRestoreProgress(sql: Sql, progress: RestoreProgress): Promise<void> {
  await sql.run('UPDATE restore_job SET progress = ?', [JSON.stringify(progress)]);
}

export function pauseRestore(sql: Sql): Promise<void> {
  return sql.exec('UPDATE restore_job SET is_paused = 1');
}

export function endRestore(sql: Sql): Promise<void> {
  return sql.exec('DELETE FROM restore_job');
}
