import { changedKeys, fieldKey, pageKey, SAVED, toFields } from '@/backup/format/fields';
import { entryOf } from '@/backup/format/records';
import type { DocumentRecord } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { markChanged } from './backup/states';
import { unconfirmPagesOf } from './backup/uploads';
import { PAGES_AS_JSON, writePages } from './pages';
import { refreshSearchText } from './search-text';
import { selectValues } from './select';
import { replaceTags, TAGS_AS_JSON } from './tags';

type OwnField = Exclude<keyof DocumentRecord, 'tags' | 'pages'>;

export const COLUMNS: Record<OwnField, string> = {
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
  pinnedAt: 'pinned_at',
  needsDetailsSince: 'needs_details_since',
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

// One JSON value a row crosses from SQLite to JavaScript faster than its columns would.
const SELECT_RECORDS = `
  SELECT json_object(${FIELDS.map((field) => `'${field}', documents.${COLUMNS[field]}`).join(', ')},
    'tags', json(${TAGS_AS_JSON}), 'pages', json(${PAGES_AS_JSON})) AS value
  FROM json_each(?) AS wanted CROSS JOIN documents ON documents.id = wanted.value`;

const SET_ONCE = [COLUMNS.id, COLUMNS.backupState];
const UPSERT = `
  INSERT INTO documents (${COLUMN_NAMES.join(', ')}) VALUES (${COLUMN_NAMES.map(() => '?').join(', ')})
  ON CONFLICT (id) DO UPDATE SET ${COLUMN_NAMES.filter((column) => !SET_ONCE.includes(column))
    .map((column) => `${column} = excluded.${column}`)
    .join(', ')}`;

/** In the order of `ids`, those in Recently deleted included. An unknown id is left out. */
export async function readDocuments(sql: Sql, ids: string[]): Promise<DocumentRecord[]> {
  const rows = await selectValues(sql, SELECT_RECORDS, [JSON.stringify(ids)]);
  return rows.map((json) => JSON.parse(json) as DocumentRecord);
}

export async function readDocument(sql: Sql, id: string): Promise<DocumentRecord | null> {
  const [record] = await readDocuments(sql, [id]);
  return record ?? null;
}

/** Stores the record as given, without counting that as an edit. A page that stays keeps its upload progress. */
export async function storeDocument(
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

/** Positions that a merge left apart from the order on screen. A new order must replace them all. */
function listCarriedPositions(sql: Sql, id: string): Promise<string[]> {
  return selectValues(
    sql,
    'SELECT key AS value FROM documents, json_each(carried_fields) WHERE documents.id = ? AND key LIKE ?',
    [id, pageKey('%', 'position')],
  );
}

/** Stores what the user has saved. Only the fields that differ from the stored ones count as changed. */
export async function writeDocument(
  sql: Sql,
  record: DocumentRecord,
  randomId: () => string,
): Promise<void> {
  const { id } = record;
  const previous = await readDocument(sql, id);
  if (!previous) return storeDocument(sql, record, randomId);

  const keys = changedKeys(toFields(entryOf(previous)), toFields(entryOf(record)));
  const orderOf = ({ pages }: DocumentRecord) => pages.map((page) => page.id).join();
  if (orderOf(previous) !== orderOf(record)) keys.push(...(await listCarriedPositions(sql, id)));
  // "Paid" belongs to one date, so a new date decides it afresh.
  if (previous.secondaryDate !== record.secondaryDate)
    keys.push(fieldKey(record.type, 'settledAt'));

  await storeDocument(sql, { ...record, updatedAt: previous.updatedAt }, randomId);
  await markChanged(sql, [id], [SAVED, ...keys], record.updatedAt);
  await unconfirmPagesOf(sql, [id]);
}
