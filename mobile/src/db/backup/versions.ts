// This phone's documents as the merge sees them, and the way back from a merged version to rows.
import { compareValues, DELETED, fromFields, toFields, withTime } from '@/backup/format/fields';
import {
  deletionOf,
  type DocumentEntry,
  type DocumentVersion,
  entryOf,
  type PageEntry,
  type PageLocation,
} from '@/backup/format/records';
import type { IncompleteDocument } from '@/domain/backup-status';
import type { DocumentRecord } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { readDocuments, storeDocument } from '../documents';
import { liveFolderId } from '../folders';
import { refreshSearchText } from '../search-text';
import { JSON_LIST, selectNumber, selectValues } from '../select';
import { discardPagesOf, resendFoundPages } from './uploads';

interface SyncColumns {
  id: string;
  fieldTimes: DocumentEntry['fieldTimes'] | null;
  carried: object | null;
  locations: Record<string, PageLocation>;
}

async function readSyncColumns(sql: Sql, ids: string[]): Promise<Map<string, SyncColumns>> {
  const rows = await selectValues(
    sql,
    `SELECT json_object('id', id, 'fieldTimes', json(field_times), 'carried', json(carried_fields),
       'locations', json((SELECT json_group_object(id, json_object('remoteFileId', remote_file_id, 'resends', resends))
         FROM pages WHERE document_id = documents.id))) AS value
     FROM documents WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((json) => JSON.parse(json) as SyncColumns).map((row) => [row.id, row]));
}

function versionOf(record: DocumentRecord, columns?: SyncColumns): DocumentEntry {
  const stored = { ...entryOf(record), fieldTimes: columns?.fieldTimes ?? undefined };
  const entry = columns?.carried
    ? fromFields(new Map([...toFields(stored), ...Object.entries(columns.carried)]), stored)
    : stored;
  return {
    ...entry,
    pages: entry.pages.map((page) => ({ ...page, ...columns?.locations[page.id] })),
  };
}

/** By id. An erased document is a deletion, and one in Recently deleted still has its fields. */
export async function readLocalVersions(sql: Sql, ids: string[]) {
  const columns = await readSyncColumns(sql, ids);
  const erased = await sql.all<{ id: string; updatedAt: number }>(
    `SELECT id, updated_at AS updatedAt FROM erased_documents WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  const versions: DocumentVersion[] = [
    ...erased.map(deletionOf),
    ...(await readDocuments(sql, ids)).map((record) => versionOf(record, columns.get(record.id))),
  ];
  return new Map(versions.map((version) => [version.id, version]));
}

/**
 * Stores a version with the times that it came with, so a merge is never an edit. What the rows
 * cannot hold, such as a later app's field, is carried beside them.
 */
export async function writeMergedVersion(
  sql: Sql,
  entry: DocumentEntry,
  fileNameOf: (page: PageEntry) => string | null,
  randomId: () => string,
): Promise<void> {
  const pages = entry.pages.map((page) => ({ ...page, fileName: fileNameOf(page) }));
  const folderId = await liveFolderId(sql, entry.folderId);
  const record: DocumentRecord = {
    ...entry,
    folderId,
    pages,
    deletedAt: null,
    backupState: 'local',
  };
  await storeDocument(sql, record, randomId);
  await sql.run('DELETE FROM erased_documents WHERE id = ?', [entry.id]);
  await resendFoundPages(sql, entry.id);

  const [stored] = (await readDocuments(sql, [entry.id])).map(entryOf).map(toFields);
  const carried = [...toFields(entry)].filter(
    ([key, value]) => compareValues(value, stored?.get(key)) !== 0,
  );
  await sql.run(
    "UPDATE documents SET field_times = nullif(?, 'null'), carried_fields = nullif(?, '{}') WHERE id = ?",
    [
      JSON.stringify(entry.fieldTimes ?? null),
      JSON.stringify(Object.fromEntries(carried)),
      entry.id,
    ],
  );
}

/** The days in Recently deleted count from now, however long ago the other phone deleted it. */
export async function writeDeletion(sql: Sql, local: DocumentEntry, time: number, now: number) {
  const { id, updatedAt, fieldTimes } = withTime(local, DELETED, time);
  await discardPagesOf(sql, [id]);
  await sql.run(
    'UPDATE documents SET deleted_at = coalesce(deleted_at, ?), updated_at = ?, field_times = ? WHERE id = ?',
    [now, updatedAt, JSON.stringify(fieldTimes), id],
  );
  await refreshSearchText(sql, [id]);
}

export async function claimsPageOfAnother(sql: Sql, { id, pages }: DocumentEntry) {
  const query = `SELECT count(*) AS value FROM pages WHERE id IN ${JSON_LIST} AND document_id <> ?`;
  return (await selectNumber(sql, query, [JSON.stringify(pages.map((page) => page.id)), id])) > 0;
}

export interface LocalPage {
  id: string;
  documentId: string;
  sha256: string;
  fileName: string | null;
  isLost: 0 | 1;
}

export function listLocalPages(sql: Sql, documentIds: string[]): Promise<LocalPage[]> {
  return sql.all(
    `SELECT id, document_id AS documentId, sha256, file_name AS fileName, is_lost AS isLost
     FROM pages WHERE document_id IN ${JSON_LIST}`,
    [JSON.stringify(documentIds)],
  );
}

/** A page whose file has gone from the phone becomes a missing one, which a restore fills. */
export async function markPagesMissingUnlessIn(sql: Sql, fileNames: string[]): Promise<void> {
  const list = JSON.stringify(fileNames);
  await sql.run(`UPDATE pages SET file_name = NULL WHERE file_name NOT IN ${JSON_LIST}`, [list]);
  await sql.run(`DELETE FROM page_photos WHERE file_name NOT IN ${JSON_LIST}`, [list]);
}

export async function listIncompleteDocuments(sql: Sql): Promise<IncompleteDocument[]> {
  const rows = await sql.all<{ id: string; name: string; numbers: string }>(
    `SELECT documents.id, name, json_group_array(position + 1 ORDER BY position) AS numbers
     FROM pages CROSS JOIN documents ON documents.id = document_id
     WHERE file_name IS NULL AND deleted_at IS NULL GROUP BY documents.id ORDER BY created_at DESC`,
  );
  return rows.map(({ numbers, ...row }) => ({
    ...row,
    missingPages: JSON.parse(numbers) as number[],
  }));
}

export async function hasLocalData(sql: Sql): Promise<boolean> {
  const query = 'SELECT 1 FROM documents UNION ALL SELECT 1 FROM folders WHERE deleted_at IS NULL';
  return (await sql.all(`${query} LIMIT 1`)).length > 0;
}
