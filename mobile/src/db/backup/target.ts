import type { Sql } from '@/services/sql';
import { endRestore } from './restore-job';

interface Target {
  remoteFolderId: string;
  cloudAccountEmailHash: string;
}

// Session URLs stay, so that a drive that has only moved is asked what it holds, not sent it all again.
const START_AFRESH = `
  DELETE FROM backup_target;
  DELETE FROM manifest_files;
  DELETE FROM manifest_records;
  DELETE FROM damaged_manifests;
  UPDATE erased_documents SET is_sent = 0;
  UPDATE documents SET backup_state = 'local', queued_at = NULL, losing_version = NULL
    WHERE backup_state <> 'local' OR losing_version IS NOT NULL;
  UPDATE pages SET remote_file_id = NULL, uploaded_bytes = 0, check_order = NULL
    WHERE upload_session_url IS NOT NULL`;

export async function hasTarget(sql: Sql): Promise<boolean> {
  return (await sql.all('SELECT 1 FROM backup_target')).length > 0;
}

export async function isCurrentTarget(sql: Sql, target: Target): Promise<boolean> {
  const rows = await sql.all(
    'SELECT 1 FROM backup_target WHERE remote_folder_id = ? AND cloud_account_email_hash = ?',
    [target.remoteFolderId, target.cloudAccountEmailHash],
  );
  return rows.length > 0;
}

/** Nothing counts as backed up to another account or drive. */
export async function adoptTarget(sql: Sql, target: Target): Promise<void> {
  // The user agreed to restore the other drive's backup, not this one's.
  if (await hasTarget(sql)) await endRestore(sql);
  await sql.exec(START_AFRESH);
  await sql.run('INSERT INTO backup_target VALUES (?, ?)', [
    target.remoteFolderId,
    target.cloudAccountEmailHash,
  ]);
}

export async function forgetTarget(sql: Sql): Promise<void> {
  await endRestore(sql);
  await sql.exec(START_AFRESH);
}
