import type { DocumentRecord } from '@/domain/document';
import type { HiddenFields } from '@/domain/match-reasons';
import { joinWords, nameSortKey, type SearchText, toSearchText } from '@/domain/search-text';
import type { Sql } from '@/services/sql';
import { selectValues } from './select';
import { TAGS_AS_JSON } from './tags';
import { inTransaction } from './transaction';
import { updateVocabulary } from './vocabulary';

interface SearchedFields
  extends HiddenFields, Pick<DocumentRecord, 'name' | 'party' | 'contactName' | 'deletedAt'> {
  row: number;
  indexedText: string;
}

const DOCUMENTS_PER_BATCH = 500;

/** In the order of `ids`. */
export async function readSearchedFields(sql: Sql, ids: string[]): Promise<SearchedFields[]> {
  const rows = await selectValues(
    sql,
    `SELECT json_object('row', documents.rowid, 'name', name, 'party', party, 'orderId', order_id,
       'referenceNo', reference_no, 'contactName', contact_name, 'note', note,
       'secondaryDate', secondary_date, 'deletedAt', deleted_at, 'indexedText', search_text,
       'folderName', (SELECT name FROM folders WHERE id = folder_id),
       'tags', json(${TAGS_AS_JSON})) AS value
     FROM json_each(?) AS wanted CROSS JOIN documents ON documents.id = wanted.value`,
    [JSON.stringify(ids)],
  );
  return rows.map((json) => JSON.parse(json) as SearchedFields);
}

/** A deleted document has none, so the old name of its tag or folder cannot linger there. */
function searchTextOf(fields: SearchedFields): SearchText {
  const { name, party, orderId, referenceNo, contactName, folderName, tags, note } = fields;
  const texts = [name, party, orderId, referenceNo, contactName, folderName, ...tags, note];
  return toSearchText(fields.deletedAt === null ? texts.filter((text) => text !== null) : []);
}

async function refreshBatch(sql: Sql, ids: string[]): Promise<void> {
  const changes = (await readSearchedFields(sql, ids)).map((fields) => ({
    fields,
    text: searchTextOf(fields),
  }));
  const rows = changes.map(({ fields, text }) => ({
    ...text,
    joined: joinWords(text.spaced),
    row: fields.row,
    sortName: nameSortKey(fields.name),
  }));
  await sql.run(
    `UPDATE documents SET search_text = value ->> 'spaced', unspaced_text = value ->> 'unspaced',
       joined_words = value ->> 'joined', sort_name = value ->> 'sortName'
     FROM json_each(?) WHERE documents.rowid = value ->> 'row'`,
    [JSON.stringify(rows)],
  );
  await updateVocabulary(
    sql,
    changes.map(({ fields, text }) => ({ before: fields.indexedText, after: text.spaced })),
  );
}

/**
 * Call it after any change to a document's text, its tags, its folder or its folder's name, and
 * after deleting or recovering it.
 */
export async function refreshSearchText(sql: Sql, ids: string[]): Promise<void> {
  const distinct = [...new Set(ids)];
  for (let start = 0; start < distinct.length; start += DOCUMENTS_PER_BATCH)
    await refreshBatch(sql, distinct.slice(start, start + DOCUMENTS_PER_BATCH));
}

/** A migration asks for this by clearing `sort_name`. After a kill, the next launch carries on. */
export async function indexNewlyMigrated(sql: Sql): Promise<void> {
  const nextBatch = () =>
    selectValues(
      sql,
      `SELECT id AS value FROM documents WHERE deleted_at IS NULL AND sort_name IS NULL
       LIMIT ${DOCUMENTS_PER_BATCH}`,
    );
  for (let ids = await nextBatch(); ids.length > 0; ids = await nextBatch())
    await inTransaction(sql, () => refreshBatch(sql, ids));
}
