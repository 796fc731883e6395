import type { Area, DocumentRecord } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { COLUMNS } from './documents';
import { refreshSearchText } from './search-text';
import { JSON_LIST, selectValues } from './select';

type Changes = Partial<
  Pick<
    DocumentRecord,
    'folderId' | 'settledAt' | 'pinnedAt' | 'contactId' | 'contactName' | 'deletedAt'
  >
>;

/** Changes many documents as a user's edit: each gets a later time, and needs backing up again. */
export async function editDocuments(
  sql: Sql,
  ids: string[],
  now: number,
  changes: Changes = {},
): Promise<void> {
  const assignments = Object.keys(changes).map(
    (field) => `${COLUMNS[field as keyof Changes]} = ?, `,
  );
  await sql.run(
    `UPDATE documents SET ${assignments.join('')} updated_at = max(?, updated_at + 1), backup_state = 'local'
     WHERE id IN ${JSON_LIST}`,
    [...Object.values(changes), now, JSON.stringify(ids)],
  );
}

export async function moveDocuments(
  sql: Sql,
  ids: string[],
  folderId: string | null,
  now: number,
): Promise<void> {
  await editDocuments(sql, ids, now, { folderId });
  await refreshSearchText(sql, ids);
}

/** Passes over documents in Recently deleted: the time of their deletion must stand. */
export async function markRetagged(sql: Sql, ids: string[], now: number): Promise<void> {
  const live = await selectValues(
    sql,
    `SELECT id AS value FROM documents WHERE id IN ${JSON_LIST} AND deleted_at IS NULL`,
    [JSON.stringify(ids)],
  );
  await editDocuments(sql, live, now);
  await refreshSearchText(sql, live);
}

export function markSettled(sql: Sql, id: string, settled: boolean, now: number): Promise<void> {
  return editDocuments(sql, [id], now, { settledAt: settled ? now : null });
}

export async function setCovers(
  sql: Sql,
  { documentId, pageId }: { documentId: string; pageId: string },
  covers: Area[],
  now: number,
): Promise<void> {
  await sql.run('UPDATE pages SET covers = ? WHERE id = ?', [JSON.stringify(covers), pageId]);
  await editDocuments(sql, [documentId], now);
}
