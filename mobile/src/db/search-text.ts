import { foldForSearch } from '@/domain/search';
import type { Sql } from '@/services/sql';
import { JSON_LIST } from './select';

/** Call it after any change to a document's text, its tags, its folder or its folder's name. */
export async function refreshSearchText(sql: Sql, ids: string[]): Promise<void> {
  const rows = await sql.all<{ row: number; text: string }>(
    `SELECT rowid AS row, concat_ws(char(10), name, party, order_id, reference_no, contact_name,
       (SELECT name FROM folders WHERE id = folder_id),
       (SELECT group_concat(name, char(10)) FROM document_tags JOIN tags ON tags.id = tag_id
        WHERE document_id = documents.id),
       note) AS text
     FROM documents WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  const textByRow = Object.fromEntries(rows.map(({ row, text }) => [row, foldForSearch(text)]));
  await sql.run(
    `UPDATE documents SET search_text = folded.value
     FROM json_each(?) AS folded WHERE documents.rowid = CAST(folded.key AS INTEGER)`,
    [JSON.stringify(textByRow)],
  );
}
