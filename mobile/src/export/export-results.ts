import type { Database } from '@/db/database';
import { readDocuments } from '@/db/documents';
import { listFolders } from '@/db/folders';
import { searchIds } from '@/db/search';
import type { Day } from '@/domain/day';
import type { DocumentQuery } from '@/domain/search';
import type { SharedFile } from '@/services/sharing';
import { toCsv } from './csv';
import { type ExportedDocument, toExported } from './records';

const FORMATS = {
  csv: { mimeType: 'text/csv', write: toCsv },
  json: {
    mimeType: 'application/json',
    write: (documents: ExportedDocument[]) => JSON.stringify(documents, null, 2),
  },
} as const;

export type ExportFormat = keyof typeof FORMATS;

/** A file of exactly the documents that the query finds, in the order of the list. */
export async function exportResults(
  db: Database,
  query: DocumentQuery,
  format: ExportFormat,
  today: Day,
): Promise<SharedFile> {
  const { records, folders } = await db.read(async (sql) => ({
    records: await readDocuments(sql, await searchIds(sql, query)),
    folders: await listFolders(sql),
  }));
  const folderNames = new Map<string | null, string>(folders.map(({ id, name }) => [id, name]));
  const documents = records.map((record) =>
    toExported(record, folderNames.get(record.folderId) ?? null),
  );

  const { mimeType, write } = FORMATS[format];
  return {
    name: `Paperpeti ${today}.${format}`,
    mimeType,
    bytes: new TextEncoder().encode(write(documents)),
  };
}
