export const finding = `
  DROP INDEX documents_for_totals;
  DROP INDEX documents_for_search;

  ALTER TABLE documents ADD COLUMN unspaced_text TEXT NOT NULL DEFAULT '';
  -- NULL until the document is indexed, which happens once every migration has run.
  ALTER TABLE documents ADD COLUMN sort_name TEXT;
  ALTER TABLE documents ADD COLUMN joined_words TEXT NOT NULL DEFAULT '';
  UPDATE documents SET search_text = '';

  -- A list is paged by comparing with its last row, and NULL compares with nothing.
  ALTER TABLE documents ADD COLUMN sort_date TEXT AS (coalesce(primary_date, ''));
  ALTER TABLE documents ADD COLUMN sort_amount INTEGER AS (coalesce(amount, -1));

  -- These two hold the columns that a search tests on every document, so it scans no table.
  CREATE INDEX documents_for_totals ON documents
    (currency, unspaced_text, type, amount, primary_date, secondary_date, search_text, deleted_at)
    WHERE deleted_at IS NULL;
  CREATE INDEX documents_for_search ON documents
    (created_at, id, unspaced_text, type, amount, primary_date, secondary_date, search_text,
     currency, folder_id, deleted_at)
    WHERE deleted_at IS NULL;

  CREATE INDEX documents_by_date ON documents (sort_date, created_at, id) WHERE deleted_at IS NULL;
  CREATE INDEX documents_by_amount ON documents (sort_amount, created_at, id)
    WHERE deleted_at IS NULL;
  CREATE INDEX documents_by_sort_name ON documents (sort_name, created_at, id)
    WHERE deleted_at IS NULL;
  CREATE INDEX documents_by_person ON documents
    (contact_name COLLATE NOCASE, created_at, id, deleted_at)
    WHERE deleted_at IS NULL AND contact_name IS NOT NULL;

  -- Each word that close matches can find, with the number of documents that have it.
  CREATE TABLE vocabulary (
    word TEXT PRIMARY KEY,
    sound TEXT NOT NULL,
    consonants TEXT NOT NULL,
    uses INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER delete_unused_word AFTER UPDATE OF uses ON vocabulary WHEN NEW.uses = 0 BEGIN
    DELETE FROM vocabulary WHERE word = NEW.word;
  END;

  -- SQL cannot split text, so the words are made into a JSON array.
  CREATE TRIGGER release_erased_words AFTER DELETE ON documents BEGIN
    UPDATE vocabulary SET uses = uses - 1 WHERE word IN (
      SELECT value FROM json_each('[' || replace(json_quote(OLD.search_text), ' ', '","') || ']'));
  END
`;
