export const backup = `
  -- One row: the drive and the account that every backup state and the index below refer to.
  CREATE TABLE backup_target (
    remote_folder_id TEXT NOT NULL,
    cloud_account_email_hash TEXT NOT NULL
  ) STRICT;

  -- One row while backup is paused, so that the pause outlives the app.
  CREATE TABLE backup_pause (
    reason TEXT NOT NULL,
    message TEXT NOT NULL,
    paused_at INTEGER NOT NULL
  ) STRICT;

  ALTER TABLE documents ADD COLUMN queued_at INTEGER;
  -- The updated_at that lost to another phone's version, so the next edit lifts the mark.
  ALTER TABLE documents ADD COLUMN losing_version INTEGER;
  CREATE INDEX documents_to_queue ON documents (backup_state)
    WHERE backup_state = 'local' AND losing_version IS NOT updated_at;
  CREATE INDEX documents_losing ON documents (losing_version) WHERE losing_version IS NOT NULL;
  CREATE INDEX documents_in_queue ON documents (backup_state, deleted_at, created_at, id, queued_at)
    WHERE queued_at IS NOT NULL;

  ALTER TABLE pages ADD COLUMN is_damaged_on_drive INTEGER NOT NULL DEFAULT 0;
  -- Counts up as pages are confirmed on the drive. A time would go wrong with the clock.
  ALTER TABLE pages ADD COLUMN check_order INTEGER;
  CREATE INDEX pages_by_check ON pages (check_order) WHERE check_order IS NOT NULL;

  ALTER TABLE erased_documents ADD COLUMN is_sent INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX erased_documents_unsent ON erased_documents (is_sent) WHERE is_sent = 0;

  -- The index of the drive's manifests: the files, each distinct record, and which file holds which.
  CREATE TABLE manifest_files (
    file_key INTEGER PRIMARY KEY,
    file_id TEXT NOT NULL UNIQUE,
    size INTEGER NOT NULL,
    exported_at INTEGER NOT NULL,
    holds_erased INTEGER NOT NULL,
    is_replaced INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE manifest_records (
    record_key INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    is_deletion INTEGER NOT NULL,
    wins INTEGER NOT NULL DEFAULT 1,
    body TEXT NOT NULL
  ) STRICT;
  CREATE INDEX manifest_records_by_id ON manifest_records (kind, id);
  CREATE INDEX manifest_records_losing ON manifest_records (wins) WHERE wins = 0;

  CREATE TABLE manifest_contents (
    file_key INTEGER NOT NULL REFERENCES manifest_files ON DELETE CASCADE,
    record_key INTEGER NOT NULL REFERENCES manifest_records ON DELETE CASCADE,
    PRIMARY KEY (file_key, record_key)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX manifest_contents_by_record ON manifest_contents (record_key);

  CREATE TABLE damaged_manifests (
    file_id TEXT NOT NULL,
    size INTEGER NOT NULL,
    first_failed_at INTEGER NOT NULL,
    PRIMARY KEY (file_id, size)
  ) STRICT;

  -- Erasing a document takes its details out of the index at once, even while backup is off.
  CREATE TRIGGER erase_from_index AFTER INSERT ON erased_documents BEGIN
    UPDATE manifest_files SET holds_erased = 1 WHERE file_key IN (
      SELECT file_key FROM manifest_records JOIN manifest_contents USING (record_key)
      WHERE kind = 'documents' AND id = NEW.id AND updated_at < NEW.updated_at);
    DELETE FROM manifest_records
      WHERE kind = 'documents' AND id = NEW.id AND updated_at < NEW.updated_at;
    UPDATE erased_documents
      SET is_sent = EXISTS (SELECT 1 FROM manifest_records WHERE kind = 'documents' AND id = NEW.id)
      WHERE id = NEW.id;
  END;

  -- Folders on the drive that a merge joined to one of the same name on this phone.
  CREATE TABLE joined_folders (
    id TEXT PRIMARY KEY,
    into_id TEXT NOT NULL,
    name TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  -- The user sees one folder, so renaming or deleting it does the same to those joined to it.
  CREATE TRIGGER edit_joined_folders AFTER UPDATE OF updated_at ON folders BEGIN
    UPDATE joined_folders SET name = NEW.name, updated_at = max(NEW.updated_at, updated_at + 1)
      WHERE into_id = NEW.id;
  END;

  -- One row while a restore is unfinished.
  CREATE TABLE restore_job (is_paused INTEGER NOT NULL) STRICT;

  CREATE TABLE restore_queue (
    id TEXT PRIMARY KEY,
    created_at INTEGER,
    bytes INTEGER NOT NULL,
    -- The updated_at of the version that was found to have a page missing.
    incomplete_version INTEGER,
    is_done INTEGER NOT NULL DEFAULT 0,
    was_restored INTEGER NOT NULL DEFAULT 0,
    was_set_aside INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX restore_queue_in_order ON restore_queue (is_done, created_at)
`;
