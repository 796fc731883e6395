import type { DocumentSummary } from '@/domain/document';
import type { Sql } from '@/services/sql';
import { SUMMARY_COLUMNS } from './search';

/** The earliest first, so that a new pin moves none of the others. */
export function listPinned(sql: Sql): Promise<DocumentSummary[]> {
  return sql.all(
    `SELECT ${SUMMARY_COLUMNS} FROM documents
     WHERE pinned_at IS NOT NULL AND deleted_at IS NULL ORDER BY pinned_at`,
  );
}
