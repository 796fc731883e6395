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

/** True when it is another account or drive than before, where nothing counts as backed up. */
export async function adoptTarget(sql: Sql, target: Target): Promise<boolean> {
  const values = [target.remoteFolderId, target.cloudAccountEmailHash];
  const [previous] = await sql.all<{ isSame: number }>(
    'SELECT remote_folder_id = ? AND cloud_account_email_hash = ? AS isSame FROM backup_target',
    values,
  );
  if (previous?.isSame) return false;

  // The user agreed to restore the other drive's backup, not this one's.
  if (previous) await endRestore(sql);
  await sql.exec(START_AFRESH);
  await sql.run('INSERT INTO backup_target VALUES (?, ?)', values);
  return true;
}

export async function forgetTarget(sql: Sql): Promise<void> {
  await endRestore(sql);
  await sql.exec(START_AFRESH);
}
