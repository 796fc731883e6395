export const sync = `
  DROP TRIGGER erase_from_index;
  DROP TRIGGER edit_joined_folders;

  -- Whether other phones' changes may arrive unasked. It starts true where none is waiting.
  ALTER TABLE backup_target ADD COLUMN is_accepted INTEGER NOT NULL DEFAULT 0;
  UPDATE backup_target SET is_accepted = NOT EXISTS (
    SELECT 1 FROM manifest_records AS record LEFT JOIN documents USING (id)
    WHERE kind = 'documents' AND wins
      AND iif(documents.id IS NULL, NOT is_deletion, record.updated_at > documents.updated_at));

  -- One row while the drive is to be left alone. With no wait, that lasts until the user acts.
  CREATE TABLE drive_pause (code TEXT NOT NULL, paused_at INTEGER NOT NULL, wait_ms INTEGER) STRICT;
  INSERT INTO drive_pause
    SELECT reason, paused_at, iif(reason = 'full', 6 * 60 * 60 * 1000, NULL) FROM backup_pause;
  DROP TABLE backup_pause;

  -- JSON, by field key: when each was changed, and the merged values that no column holds.
  ALTER TABLE documents ADD COLUMN field_times TEXT;
  ALTER TABLE documents ADD COLUMN carried_fields TEXT;
  UPDATE documents SET field_times = json_object('others', updated_at - 1, 'deleted', updated_at)
    WHERE deleted_at IS NOT NULL;
  -- The code of the error that last kept the document from the drive.
  ALTER TABLE documents ADD COLUMN backup_failure TEXT;
  -- The updated_at of the latest version that reached a drive or a saved file.
  ALTER TABLE documents ADD COLUMN copied_version INTEGER;
  UPDATE documents SET copied_version = (
    SELECT max(updated_at) FROM manifest_records WHERE kind = 'documents' AND id = documents.id);
  CREATE INDEX documents_never_copied ON documents (copied_version, deleted_at)
    WHERE copied_version IS NULL AND deleted_at IS NULL;
  DROP INDEX documents_to_queue;
  DROP INDEX documents_losing;
  ALTER TABLE documents DROP COLUMN losing_version;
  CREATE INDEX documents_to_queue ON documents (backup_state) WHERE backup_state = 'local';

  -- Where the upload under way is going. It becomes remote_file_id once the page is whole.
  ALTER TABLE pages ADD COLUMN upload_file_id TEXT;
  ALTER TABLE pages ADD COLUMN resends INTEGER NOT NULL DEFAULT 0;
  -- A full read has shown the drive's copy to be gone or damaged, and this phone has none.
  ALTER TABLE pages ADD COLUMN is_lost INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX pages_lost ON pages (document_id) WHERE is_lost;

  -- Copies of pages that are to leave the drive, once no record names them.
  CREATE TABLE obsolete_files (file_id TEXT PRIMARY KEY, document_id TEXT NOT NULL)
    STRICT, WITHOUT ROWID;
  INSERT INTO obsolete_files
    SELECT 'pages/' || document_id || '-' || page_id, document_id FROM removed_pages
    UNION SELECT 'pages/' || document_id || '-' || id, document_id FROM pages WHERE is_damaged_on_drive;
  DROP TABLE removed_pages;

  UPDATE pages SET remote_file_id = NULL, upload_session_url = NULL, uploaded_bytes = 0, resends = 1
    WHERE file_name IS NOT NULL AND (is_damaged_on_drive
      OR document_id IN (SELECT id FROM documents WHERE deleted_at IS NOT NULL));
  UPDATE pages SET check_order = NULL WHERE remote_file_id IS NULL;
  UPDATE pages SET upload_session_url = NULL WHERE remote_file_id IS NOT NULL OR file_name IS NULL;
  UPDATE pages SET upload_file_id = 'pages/' || document_id || '-' || id
    WHERE upload_session_url IS NOT NULL;
  ALTER TABLE pages DROP COLUMN is_damaged_on_drive;

  CREATE TABLE indexed_records (
    file_key INTEGER NOT NULL REFERENCES manifest_files ON DELETE CASCADE,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    -- Set once the record is out of date: when its file must have been rewritten without it.
    expires_at INTEGER,
    body TEXT NOT NULL
  ) STRICT;
  INSERT INTO indexed_records (file_key, kind, id, body)
    SELECT file_key, kind, id, body FROM manifest_contents JOIN manifest_records USING (record_key);
  DROP TABLE manifest_contents;
  DROP TABLE manifest_records;
  ALTER TABLE indexed_records RENAME TO manifest_records;
  CREATE INDEX manifest_records_by_id ON manifest_records (kind, id);
  CREATE INDEX manifest_records_by_file ON manifest_records (file_key);
  CREATE INDEX manifest_records_expiring ON manifest_records (expires_at) WHERE expires_at IS NOT NULL;
  -- No listed file has this size, so the next sync reads each again by the new merge rule.
  UPDATE manifest_files SET size = -1, is_replaced = 0;

  -- Documents of which the drive has something that this phone has not yet pulled.
  CREATE TABLE incoming_documents (id TEXT PRIMARY KEY, is_deletion INTEGER NOT NULL)
    STRICT, WITHOUT ROWID;

  -- What was waiting when the user allowed mobile data for once.
  CREATE TABLE allowed_on_mobile_data (id TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;

  ALTER TABLE restore_job ADD COLUMN progress TEXT;
  UPDATE restore_job SET progress = (
    SELECT json_object('documentsDone', total(is_done), 'documentsTotal', count(*),
      'bytesDone', total(bytes * is_done), 'bytesTotal', total(bytes),
      'restored', total(was_restored), 'movedToRecentlyDeleted', total(was_set_aside))
    FROM restore_queue);
  DROP TABLE restore_queue;

  -- The files of a set that are still to be restored, once a restore from one of them has begun.
  CREATE TABLE awaited_files (
    set_id TEXT NOT NULL,
    number INTEGER NOT NULL,
    total INTEGER NOT NULL,
    saved_at INTEGER NOT NULL,
    is_restored INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (set_id, number)
  ) STRICT, WITHOUT ROWID
`;
