import type { DocumentRecord, Page } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { PAGES_AS_JSON, writePages } from './pages';
import { refreshSearchText } from './search-text';
import { JSON_LIST } from './select';
import { replaceTags, TAGS_AS_JSON } from './tags';

type OwnField = Exclude<keyof DocumentRecord, 'tags' | 'pages'>;

const COLUMNS: Record<OwnField, string> = {
  id: 'id',
  name: 'name',
  type: 'type',
  folderId: 'folder_id',
  amount: 'amount',
  currency: 'currency',
  primaryDate: 'primary_date',
  secondaryDate: 'secondary_date',
  deadlineSetOn: 'deadline_set_on',
  settledAt: 'settled_at',
  orderId: 'order_id',
  referenceNo: 'reference_no',
  party: 'party',
  note: 'note',
  contactId: 'contact_id',
  contactName: 'contact_name',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  deletedAt: 'deleted_at',
  backupState: 'backup_state',
};
const FIELDS = Object.keys(COLUMNS) as OwnField[];
const COLUMN_NAMES = Object.values(COLUMNS);

const SELECT_RECORDS = `
  SELECT ${FIELDS.map((field) => `documents.${COLUMNS[field]} AS ${field}`).join(', ')},
    ${TAGS_AS_JSON} AS tags, ${PAGES_AS_JSON} AS pages
  FROM json_each(?) AS wanted CROSS JOIN documents ON documents.id = wanted.value`;

const UPSERT = `
  INSERT INTO documents (${COLUMN_NAMES.join(', ')}) VALUES (${COLUMN_NAMES.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET ${COLUMN_NAMES.filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`)
    .join(', ')}`;

type Row = Pick<DocumentRecord, OwnField> & { tags: string; pages: string };

/** In the order of `ids`, those in Recently deleted included. An unknown id is left out. */
export async function readDocuments(sql: Sql, ids: string[]): Promise<DocumentRecord[]> {
  const rows = await sql.all<Row>(SELECT_RECORDS, [JSON.stringify(ids)]);
  return rows.map((row) => ({
    ...row,
    tags: JSON.parse(row.tags) as string[],
    pages: JSON.parse(row.pages) as Page[],
  }));
}

export async function readDocument(sql: Sql, id: string): Promise<DocumentRecord | null> {
  const [record] = await readDocuments(sql, [id]);
  return record ?? null;
}

/** Stores the record exactly as given, new or not. A page that stays keeps its upload progress. */
export async function writeDocument(
  sql: Sql,
  record: DocumentRecord,
  randomId: () => string,
): Promise<void> {
  await sql.run(
    UPSERT,
    FIELDS.map((field) => record[field]),
  );
  await writePages(sql, record.id, record.pages);
  await replaceTags(sql, record.id, record.tags, { now: record.updatedAt, randomId });
  await refreshSearchText(sql, [record.id]);
}
