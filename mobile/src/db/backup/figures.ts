import type { Sql } from '@/services/sql';
import { selectNumber, selectValues } from '../select';
import { inQueueAs } from './queue';

export interface BackupFigures {
  /** Documents that are queued or uploading. */
  pending: number;
  /** What is left to send of their pages. */
  pendingBytes: number;
  failed: number;
  /** Documents whose version has lost to another phone's, and so is not backed up. */
  changedElsewhere: number;
  /** When the pending document that has waited longest was queued. */
  waitingSince: number | null;
}

const PENDING = `${inQueueAs('queued', 'uploading')} AND deleted_at IS NULL`;

/** The pages of pending documents: how much of them is on the drive, and how much is left. */
export async function readPendingBytes(sql: Sql): Promise<{ sent: number; left: number }> {
  const [bytes = { sent: 0, left: 0 }] = await sql.all<{ sent: number; left: number }>(
    `SELECT total(uploaded_bytes) AS sent, total(bytes - uploaded_bytes) AS "left"
     FROM documents CROSS JOIN pages ON document_id = documents.id
     WHERE ${PENDING} AND file_name IS NOT NULL`,
  );
  return bytes;
}

export function countFailed(sql: Sql): Promise<number> {
  return selectNumber(sql, `SELECT count(*) AS value FROM documents WHERE ${inQueueAs('failed')}`);
}

export async function readBackupFigures(sql: Sql): Promise<BackupFigures> {
  const [waitingSince = null] = await selectValues<number | null>(
    sql,
    `SELECT min(queued_at) AS value FROM documents WHERE ${PENDING}`,
  );
  return {
    pending: await selectNumber(sql, `SELECT count(*) AS value FROM documents WHERE ${PENDING}`),
    pendingBytes: (await readPendingBytes(sql)).left,
    failed: await countFailed(sql),
    changedElsewhere: await selectNumber(
      sql,
      `SELECT count(*) AS value FROM documents INDEXED BY documents_losing
       WHERE losing_version = updated_at AND deleted_at IS NULL`,
    ),
    waitingSince,
  };
}

/** Whether the drive holds a newer version of the document, which a merge would bring. */
export async function hasLostToAnotherPhone(sql: Sql, id: string): Promise<boolean> {
  const query = 'SELECT losing_version IS updated_at AS value FROM documents WHERE id = ?';
  return (await selectNumber(sql, query, [id])) === 1;
}
