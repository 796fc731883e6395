import type { Sql } from '@/services/sql';
import { selectNumber, selectValues } from './select';

const NEEDING_DETAILS =
  'FROM documents WHERE needs_details_since IS NOT NULL AND deleted_at IS NULL';

export function countNeedingDetails(sql: Sql): Promise<number> {
  return selectNumber(sql, `SELECT count(*) AS value ${NEEDING_DETAILS}`);
}

/** In the order that they were added. After the last come those that were skipped. */
export async function findNextNeedingDetails(
  sql: Sql,
  afterId: string | null = null,
): Promise<string | null> {
  const [id] = await selectValues(
    sql,
    `SELECT id AS value ${NEEDING_DETAILS} AND id IS NOT ?
     ORDER BY (created_at, id) < (SELECT created_at, id FROM documents WHERE id = ?), created_at, id
     LIMIT 1`,
    [afterId, afterId],
  );
  return id ?? null;
}
