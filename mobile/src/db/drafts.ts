import type { Draft } from '@/domain/draft';
import type { Sql } from '@/services/sql';
import { findDeleted } from './deleted-documents';
import { JSON_LIST, selectValues } from './select';

const parseDraft = (json: string) => JSON.parse(json) as Draft;

export async function readDraft(sql: Sql, id: string): Promise<Draft | null> {
  const [json] = await selectValues(sql, 'SELECT json AS value FROM drafts WHERE id = ?', [id]);
  return json ? parseDraft(json) : null;
}

/** The one worked on last comes first. */
export async function listDrafts(sql: Sql): Promise<Draft[]> {
  const rows = await selectValues(
    sql,
    'SELECT json AS value FROM drafts ORDER BY updated_at DESC, rowid DESC',
  );
  return rows.map(parseDraft);
}

/** The drafts worth offering again. An edit of a deleted document waits until that is recovered. */
export async function listUnfinishedDrafts(sql: Sql): Promise<Draft[]> {
  const drafts = await listDrafts(sql);
  const deleted = await findDeleted(
    sql,
    drafts.map(({ id }) => id),
  );
  return drafts.filter(({ id, changed }) => changed && !deleted.includes(id));
}

export async function touchDraft(sql: Sql, id: string, now: number): Promise<void> {
  const draft = await readDraft(sql, id);
  if (draft) await writeDraft(sql, draft, now);
}

export async function writeDraft(sql: Sql, draft: Draft, now: number): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO drafts (id, json, updated_at) VALUES (?, ?, ?)', [
    draft.id,
    JSON.stringify(draft),
    now,
  ]);
}

/** Returns the drafts that there were. */
export async function deleteDrafts(sql: Sql, ids: string[]): Promise<Draft[]> {
  const rows = await selectValues(
    sql,
    `DELETE FROM drafts WHERE id IN ${JSON_LIST} RETURNING json AS value`,
    [JSON.stringify(ids)],
  );
  return rows.map(parseDraft);
}

export async function deleteUnchangedDrafts(sql: Sql, openedBefore: number): Promise<void> {
  await sql.run("DELETE FROM drafts WHERE NOT json ->> 'changed' AND updated_at < ?", [
    openedBefore,
  ]);
}
