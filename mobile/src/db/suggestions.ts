import type { DocumentRecord } from '@/domain/document';
import { carriesOver, DOCUMENT_TYPES, type DocumentType } from '@/domain/document-types';
import { countCharacters, normaliseLine } from '@/domain/text';
import type { Sql } from '@/services/sql';
import { readDocuments } from './documents';
import { JSON_LIST, selectValues } from './select';

const MOST_SUGGESTIONS = 6;
const LETTERS_BEFORE_NAMES = 2;

/** For each value with a word that starts as typed, the latest document that has it. */
async function findLatest(
  sql: Sql,
  column: 'name' | 'party',
  typed: string,
  among: { text: string; values: string[] },
): Promise<DocumentRecord[]> {
  // Beside max(), SQLite takes a bare column from the row that has the maximum.
  const ids = await selectValues(
    sql,
    `SELECT (SELECT id FROM documents WHERE rowid = latest.row) AS value FROM (
       SELECT rowid AS row, max(created_at) AS added FROM documents
       WHERE deleted_at IS NULL AND ${among.text} AND instr(lower(' ' || ${column}), lower(?))
       GROUP BY ${column} ORDER BY added DESC LIMIT ${MOST_SUGGESTIONS}
     ) AS latest ORDER BY added DESC`,
    [...among.values, ` ${normaliseLine(typed)}`],
  );
  return readDocuments(sql, ids);
}

export async function suggestByName(sql: Sql, typed: string): Promise<DocumentRecord[]> {
  if (countCharacters(typed.trim()) < LETTERS_BEFORE_NAMES) return [];
  return findLatest(sql, 'name', typed, { text: 'needs_details_since IS NULL', values: [] });
}

/** Merchants for a merchant, couriers for a courier, and so on. With nothing typed, the latest. */
export function suggestByParty(
  sql: Sql,
  type: DocumentType,
  typed: string,
): Promise<DocumentRecord[]> {
  const types = DOCUMENT_TYPES.filter((other) => carriesOver('party', other, type));
  return findLatest(sql, 'party', typed, {
    text: `party IS NOT NULL AND type IN ${JSON_LIST}`,
    values: [JSON.stringify(types)],
  });
}
