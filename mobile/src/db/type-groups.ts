import type { DocumentRecord } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { readDocuments } from './documents';
import { JSON_LIST, selectValues } from './select';

/** Documents of one type with the same details filled in. A change of type does the same to each. */
export interface TypeGroup {
  ids: string[];
  example: DocumentRecord;
}

/** Those in Recently deleted are left out. */
export async function readTypeGroups(sql: Sql, documentIds: string[]): Promise<TypeGroup[]> {
  const rows = await selectValues(
    sql,
    `SELECT json_group_array(id) AS value FROM documents
     WHERE id IN ${JSON_LIST} AND deleted_at IS NULL
     GROUP BY type, amount IS NULL, primary_date IS NULL, secondary_date IS NULL, order_id IS NULL,
       reference_no IS NULL, party IS NULL, deadline_set_on IS NULL, settled_at IS NULL`,
    [JSON.stringify(documentIds)],
  );
  const groups: TypeGroup[] = [];
  for (const ids of rows.map((json) => JSON.parse(json) as string[])) {
    const [example] = await readDocuments(sql, ids.slice(0, 1));
    if (example) groups.push({ ids, example });
  }
  return groups;
}
