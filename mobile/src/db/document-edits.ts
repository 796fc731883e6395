import { changedKeys, coverKey, DELETED, fieldKey, SAVED, tagKey } from '@/backup/format/fields';
import type { Area, DocumentRecord, Page } from '@/domain/document';
import type { DocumentType } from '@/domain/document-types';
import { keysOnlyIn, type TypeDependentKey } from '@/domain/type-change';
import type { Sql } from '@/services/sql';
import { markChanged } from './backup/states';
import { COLUMNS } from './documents';
import { refreshSearchText } from './search-text';
import { JSON_LIST, selectValues } from './select';
import type { TypeGroup } from './type-groups';

type FilingKey = 'folderId' | 'pinnedAt' | 'contactId' | 'contactName' | 'deletedAt';
type Changes = Partial<Pick<DocumentRecord, FilingKey | 'type' | TypeDependentKey>>;

function keyOf(type: DocumentType, [field, value]: [string, unknown]): string {
  if (field === 'deletedAt') return value === null ? SAVED : DELETED;
  return fieldKey(type, field);
}

/** Changes these fields of many documents as a user's edit, which another phone's edit of others leaves alone. */
export async function editDocuments(
  sql: Sql,
  ids: string[],
  now: number,
  changes: Changes,
): Promise<void> {
  const list = JSON.stringify(ids);
  const assignments = Object.keys(changes).map((field) => `${COLUMNS[field as keyof Changes]} = ?`);
  await sql.run(`UPDATE documents SET ${assignments.join(', ')} WHERE id IN ${JSON_LIST}`, [
    ...Object.values(changes),
    list,
  ]);

  const types = await selectValues<DocumentType>(
    sql,
    `SELECT DISTINCT type AS value FROM documents WHERE id IN ${JSON_LIST}`,
    [list],
  );
  const keys = types.flatMap((type) =>
    Object.entries(changes).map((change) => keyOf(type, change)),
  );
  await markChanged(sql, ids, keys, now);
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

/** A field's time goes by what it means, so the old type's values are cleared before the type changes. */
export async function retypeDocuments(
  sql: Sql,
  { ids, example }: TypeGroup,
  type: DocumentType,
  now: number,
): Promise<void> {
  const blank = (keys: TypeDependentKey[]) => Object.fromEntries(keys.map((key) => [key, null]));
  const lost = keysOnlyIn(example.type, type).filter((key) => example[key] !== null);
  if (lost.length > 0) await editDocuments(sql, ids, now, blank(lost));
  await editDocuments(sql, ids, now, { ...blank(keysOnlyIn(type, example.type)), type });
  await refreshSearchText(sql, ids);
}

/** Call it with the names of the tags that were put on these documents or taken off them. */
export async function markRetagged(
  sql: Sql,
  ids: string[],
  tags: string[],
  now: number,
): Promise<void> {
  await markChanged(sql, ids, tags.map(tagKey), now);
  await refreshSearchText(sql, ids);
}

export function markSettled(sql: Sql, id: string, settled: boolean, now: number): Promise<void> {
  return editDocuments(sql, [id], now, { settledAt: settled ? now : null });
}

export async function setCovers(
  sql: Sql,
  { documentId, page }: { documentId: string; page: Pick<Page, 'id' | 'covers'> },
  covers: Area[],
  now: number,
): Promise<void> {
  const asFields = (all: Area[] = []) =>
    new Map(all.map((each) => [coverKey(page.id, each), each]));
  await sql.run('UPDATE pages SET covers = ? WHERE id = ?', [JSON.stringify(covers), page.id]);
  await markChanged(sql, [documentId], changedKeys(asFields(page.covers), asFields(covers)), now);
}
