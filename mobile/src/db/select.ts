import type { Sql, SqlValue } from '@/services/sql';

/**
 * Stands after `IN`, and takes its list as one JSON value. A list of any length then fits in one
 * statement, which separate placeholders would not.
 */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/** For a query with one column, named `value`. */
export async function selectValues<Value = string>(
  sql: Sql,
  query: string,
  values?: SqlValue[],
): Promise<Value[]> {
  const rows = await sql.all<{ value: Value }>(query, values);
  return rows.map((row) => row.value);
}

/** For a query with one number, named `value`. */
export async function selectNumber(sql: Sql, query: string, values?: SqlValue[]): Promise<number> {
  const [value] = await selectValues<number | null>(sql, query, values);
  return value ?? 0;
}
