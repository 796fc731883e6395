export const library = `
  -- A deleted folder keeps its id and times, for backup, and loses both forms of its name.
  CREATE TABLE folders (
    id TEXT PRIMARY KEY,
    name TEXT,
    caseless_name TEXT UNIQUE,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER
  ) STRICT;

  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    folder_id TEXT REFERENCES folders,
    amount INTEGER,
    currency TEXT NOT NULL,
    primary_date TEXT,
    secondary_date TEXT,
    deadline_set_on TEXT,
    settled_at INTEGER,
    order_id TEXT,
    reference_no TEXT,
    party TEXT,
    contact_id TEXT,
    contact_name TEXT,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    deleted_at INTEGER,
    backup_state TEXT NOT NULL,
    note TEXT NOT NULL,
    search_text TEXT NOT NULL DEFAULT '',
    upcoming_on TEXT GENERATED ALWAYS AS (
      CASE
        WHEN type = 'ticket' THEN primary_date
        WHEN secondary_date >= deadline_set_on THEN secondary_date
      END
    ) STORED
  ) STRICT;

  -- These two hold every column that a search tests, in the order that its list and its totals
  -- need, so a search reads no table and sorts nothing.
  CREATE INDEX documents_for_totals ON documents
    (currency, amount, primary_date, type, search_text, deleted_at)
    WHERE deleted_at IS NULL;
  CREATE INDEX documents_for_search ON documents
    (created_at, id, search_text, type, amount, currency, primary_date, folder_id, deleted_at)
    WHERE deleted_at IS NULL;
  CREATE INDEX documents_by_folder ON documents (folder_id, deleted_at, created_at, id);
  CREATE INDEX documents_by_party ON documents (type, party, created_at, deleted_at)
    WHERE deleted_at IS NULL AND party IS NOT NULL;
  CREATE INDEX documents_upcoming ON documents (type, settled_at, upcoming_on)
    WHERE deleted_at IS NULL AND upcoming_on IS NOT NULL;
  CREATE INDEX documents_deleted ON documents (deleted_at, id) WHERE deleted_at IS NOT NULL;

  CREATE TABLE pages (
    id TEXT PRIMARY KEY,
    document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    position INTEGER NOT NULL,
    file_name TEXT,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    bytes INTEGER NOT NULL,
    sha256 TEXT NOT NULL,
    remote_file_id TEXT,
    upload_session_url TEXT,
    uploaded_bytes INTEGER NOT NULL DEFAULT 0
  ) STRICT;
  CREATE INDEX pages_by_document ON pages (document_id, position);
  CREATE INDEX pages_by_file ON pages (file_name);

  CREATE TABLE tags (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    last_used_at INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE document_tags (
    document_id TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
    tag_id TEXT NOT NULL REFERENCES tags ON DELETE CASCADE,
    PRIMARY KEY (document_id, tag_id)
  ) STRICT, WITHOUT ROWID;
  CREATE INDEX document_tags_by_tag ON document_tags (tag_id);

  CREATE TABLE drafts (
    id TEXT PRIMARY KEY,
    json TEXT NOT NULL,
    updated_at INTEGER NOT NULL
  ) STRICT;

  -- All that is left of a document after Recently deleted, so that backup can pass the deletion on.
  CREATE TABLE erased_documents (
    id TEXT PRIMARY KEY,
    updated_at INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- Pages that reached the drive, whole or in part, and that this phone has since removed.
  CREATE TABLE removed_pages (
    page_id TEXT PRIMARY KEY,
    document_id TEXT NOT NULL
  ) STRICT, WITHOUT ROWID
`;
