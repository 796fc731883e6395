import type { Database } from '@/db/database';
import { readDocuments } from '@/db/documents';
import { listFolders } from '@/db/folders';
import { searchIds } from '@/db/search';
import type { Day } from '@/domain/day';
import type { DocumentQuery } from '@/domain/search';
import { inSlices } from '@/domain/slices';
import type { SharedFile } from '@/services/sharing';
import { toCsv } from './csv';
import { type ExportedDocument, toExported } from './records';

const DOCUMENTS_PER_SLICE = 100;

/** The items of an array, without the bracket that closes it. */
function toJsonItems(documents: ExportedDocument[], isFirstSlice: boolean): string {
  const items = JSON.stringify(documents, null, 2).slice('['.length, -'\n]'.length);
  return (isFirstSlice ? '[' : ',') + items;
}

const FORMATS = {
  csv: { mimeType: 'text/csv', write: toCsv, end: '', empty: '\uFEFF\r\n' },
  json: { mimeType: 'application/json', write: toJsonItems, end: '\n]', empty: '[]' },
} as const;

export type ExportFormat = keyof typeof FORMATS;

/** A file of exactly the documents that the query finds, in the order of the list. */
export async function exportResults(
  db: Database,
  query: DocumentQuery,
  format: ExportFormat,
  today: Day,
): Promise<SharedFile> {
  const { mimeType, write, end, empty } = FORMATS[format];
  const ids = await db.read((sql) => searchIds(sql, query));
  const folders = await db.read(listFolders);
  const folderNames = new Map<string | null, string>(folders.map(({ id, name }) => [id, name]));

  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  await inSlices(ids, DOCUMENTS_PER_SLICE, async (slice) => {
    const records = await db.read((sql) => readDocuments(sql, slice));
    const documents = records.map((record) =>
      toExported(record, folderNames.get(record.folderId) ?? null),
    );
    if (documents.length > 0) chunks.push(encoder.encode(write(documents, chunks.length === 0)));
  });
  chunks.push(encoder.encode(chunks.length > 0 ? end : empty));

  return { name: `Paperpeti ${today}.${format}`, mimeType, bytes: concatenate(chunks) };
}

function concatenate(chunks: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}
