export const pinsAndCovers = `
  ALTER TABLE documents ADD COLUMN pinned_at INTEGER;
  CREATE INDEX documents_pinned ON documents (pinned_at) WHERE pinned_at IS NOT NULL;

  ALTER TABLE documents ADD COLUMN needs_details_since INTEGER;
  CREATE INDEX documents_needing_details ON documents (created_at)
    WHERE needs_details_since IS NOT NULL;

  ALTER TABLE pages ADD COLUMN covers TEXT;
  ALTER TABLE pages ADD COLUMN cut_from TEXT
`;
