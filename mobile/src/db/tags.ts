import { sortByName } from '@/domain/search-text';
import type { Sql } from '@/services/sql';
import { JSON_LIST, selectNumber, selectValues } from './select';

export interface CountedTag {
  name: string;
  count: number;
}

/** What a tag needs if it turns out to be a new one. */
interface TagStamp {
  now: number;
  randomId: () => string;
}

/** A subquery for a statement over `documents`. */
export const TAGS_AS_JSON = `(
  SELECT json_group_array(tags.name ORDER BY tags.name)
  FROM document_tags JOIN tags ON tags.id = tag_id WHERE document_id = documents.id)`;

/** A subquery that takes a tag's name. */
export const TAGGED_DOCUMENTS = `
  SELECT document_id AS value FROM document_tags WHERE tag_id = (SELECT id FROM tags WHERE name = ?)`;

export async function attachTags(
  sql: Sql,
  documentIds: string[],
  names: string[],
  { now, randomId }: TagStamp,
): Promise<void> {
  for (const name of names) {
    await sql.run(
      `INSERT INTO tags (id, name, last_used_at) VALUES (?, ?, ?)
       ON CONFLICT (name) DO UPDATE SET last_used_at = max(last_used_at, excluded.last_used_at)`,
      [randomId(), name, now],
    );
    await sql.run(
      `INSERT OR IGNORE INTO document_tags (document_id, tag_id)
       SELECT id, (SELECT id FROM tags WHERE name = ?) FROM documents WHERE id IN ${JSON_LIST}`,
      [name, JSON.stringify(documentIds)],
    );
  }
}

/** Returns the ids of the documents that had any of the tags. */
export async function detachTags(
  sql: Sql,
  documentIds: string[],
  names: string[],
): Promise<string[]> {
  const changed = await selectValues(
    sql,
    `DELETE FROM document_tags
     WHERE document_id IN ${JSON_LIST} AND tag_id IN (SELECT id FROM tags WHERE name IN ${JSON_LIST})
     RETURNING document_id AS value`,
    [JSON.stringify(documentIds), JSON.stringify(names)],
  );
  await deleteUnusedTags(sql);
  return [...new Set(changed)];
}

export async function replaceTags(
  sql: Sql,
  documentId: string,
  names: string[],
  stamp: TagStamp,
): Promise<void> {
  const { changes } = await sql.run('DELETE FROM document_tags WHERE document_id = ?', [
    documentId,
  ]);
  await attachTags(sql, [documentId], names, stamp);
  if (changes > 0) await deleteUnusedTags(sql);
}

/** A tag lasts only as long as some document has it. */
export async function deleteUnusedTags(sql: Sql): Promise<void> {
  await sql.run(
    'DELETE FROM tags WHERE NOT EXISTS (SELECT 1 FROM document_tags WHERE tag_id = tags.id)',
  );
}

export function listTaggedDocuments(sql: Sql, name: string): Promise<string[]> {
  return selectValues(sql, TAGGED_DOCUMENTS, [name]);
}

export function countDocumentsWithMoreTagsThan(
  sql: Sql,
  documentIds: string[],
  limit: number,
): Promise<number> {
  return selectNumber(
    sql,
    `SELECT count(*) AS value FROM (
       SELECT 1 FROM document_tags WHERE document_id IN ${JSON_LIST} GROUP BY document_id HAVING count(*) > ?)`,
    [JSON.stringify(documentIds), limit],
  );
}

const NOT_DELETED = 'document_id NOT IN (SELECT id FROM documents WHERE deleted_at IS NOT NULL)';

/** By name. Documents in Recently deleted do not count. */
export async function listCountedTags(sql: Sql): Promise<CountedTag[]> {
  const tags = await sql.all<CountedTag>(
    `SELECT name, count FROM tags JOIN (
       SELECT tag_id, count(*) AS count FROM document_tags WHERE ${NOT_DELETED} GROUP BY tag_id
     ) ON tag_id = id`,
  );
  return sortByName(tags);
}

export function listTagsByLastUse(sql: Sql): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT name AS value FROM tags
     WHERE EXISTS (SELECT 1 FROM document_tags WHERE tag_id = tags.id AND ${NOT_DELETED})
     ORDER BY last_used_at DESC, name`,
  );
}

export async function listTagsOf(sql: Sql, documentIds: string[]): Promise<string[]> {
  const names = await selectValues(
    sql,
    `SELECT name AS value FROM tags
     WHERE id IN (SELECT tag_id FROM document_tags WHERE document_id IN ${JSON_LIST})`,
    [JSON.stringify(documentIds)],
  );
  return sortByName(names);
}
