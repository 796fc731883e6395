import type { Sql } from '@/services/sql';
import { selectNumber } from '../select';

const PAGE_BYTES = "SELECT total(page.value ->> 'bytes') FROM json_each(body, '$.pages') AS page";

/** The documents that a restore may change. Where times tie, the merge rule decides later. */
export const WANTED_DOCUMENTS = `
  SELECT id, body ->> 'createdAt', (${PAGE_BYTES} WHERE NOT EXISTS (
      SELECT 1 FROM pages
      WHERE document_id = winner.id AND sha256 = page.value ->> 'sha256' AND file_name IS NOT NULL
    )) AS bytes
  FROM manifest_records AS winner LEFT JOIN documents USING (id)
  WHERE kind = 'documents' AND wins AND CASE
    WHEN documents.id IS NULL THEN NOT is_deletion
    WHEN winner.updated_at > documents.updated_at THEN true
    WHEN winner.updated_at = documents.updated_at AND backup_state <> 'backed_up' THEN true
    ELSE deleted_at IS NULL AND id IN (SELECT document_id FROM pages WHERE file_name IS NULL)
  END
  GROUP BY id`;

const LIVE_DOCUMENTS = `SELECT body FROM manifest_records
  WHERE kind = 'documents' AND wins AND NOT is_deletion GROUP BY id`;

/** What the indexed manifests hold, and how much of it this phone lacks. */
export async function summariseBackup(sql: Sql) {
  const figure = (query: string) => selectNumber(sql, `SELECT (${query}) AS value`);
  const localRecords = await figure(
    'EXISTS (SELECT 1 FROM documents) OR EXISTS (SELECT 1 FROM folders WHERE deleted_at IS NULL)',
  );
  return {
    documents: await figure(`SELECT count(*) FROM (${LIVE_DOCUMENTS})`),
    bytes: await figure(`SELECT total((${PAGE_BYTES})) FROM (${LIVE_DOCUMENTS})`),
    backedUpAt: await figure('SELECT max(exported_at) FROM manifest_files'),
    bytesToDownload: await figure(`SELECT total(bytes) FROM (${WANTED_DOCUMENTS})`),
    hasLocalData: localRecords === 1,
  };
}
