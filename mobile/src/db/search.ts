import type { DocumentSummary } from '@/domain/document';
import type { DocumentType } from '@/domain/document-types';
import type { DocumentQuery, ResultTally } from '@/domain/search';
import type { Sql } from '@/services/sql';
import {
  allOf,
  condition,
  matches,
  matchesApartFromRanges,
  withinRanges,
} from './search-conditions';
import { selectValues } from './select';

export const ROWS_PER_FETCH = 40;

export const SUMMARY_COLUMNS = `
  id, name, type, amount, currency, party, primary_date AS primaryDate, created_at AS createdAt,
  (SELECT file_name FROM pages WHERE document_id = documents.id ORDER BY position LIMIT 1) AS coverFileName`;

const NEWEST_FIRST = 'ORDER BY created_at DESC, id DESC';

/** The next rows after the last one seen, newest first. Deep rows cost no more than the first. */
export function searchDocuments(
  sql: Sql,
  query: DocumentQuery,
  after: DocumentSummary | null = null,
): Promise<DocumentSummary[]> {
  const older = after ? [condition('(created_at, id) < (?, ?)', after.createdAt, after.id)] : [];
  const where = allOf([...older, matches(query)]);
  return sql.all(
    `SELECT ${SUMMARY_COLUMNS} FROM documents
     WHERE rowid IN (SELECT rowid FROM documents WHERE ${where.text} ${NEWEST_FIRST} LIMIT ${ROWS_PER_FETCH})
     ${NEWEST_FIRST}`,
    where.values,
  );
}

/** Every match, in the order of the list. */
export function searchIds(sql: Sql, query: DocumentQuery): Promise<string[]> {
  const where = matches(query);
  return selectValues(
    sql,
    `SELECT id AS value FROM documents WHERE ${where.text} ${NEWEST_FIRST}`,
    where.values,
  );
}

interface TallyRow {
  leftOut: number;
  currency: string;
  count: number;
  amount: number | null;
}

export async function tallyResults(sql: Sql, query: DocumentQuery): Promise<ResultTally> {
  const ranges = withinRanges(query);
  const others = matchesApartFromRanges(query);
  const rows = await sql.all<TallyRow>(
    `SELECT currency, count(in_range) AS count, count(*) - count(in_range) AS leftOut,
       sum(amount) FILTER (WHERE in_range) AS amount
     FROM (SELECT currency, amount, ${ranges.text} AS in_range FROM documents WHERE ${others.text})
     WHERE in_range IS NOT false GROUP BY currency ORDER BY count DESC`,
    [...ranges.values, ...others.values],
  );
  return {
    count: rows.reduce((sum, row) => sum + row.count, 0),
    leftOut: rows.reduce((sum, row) => sum + row.leftOut, 0),
    totals: rows.flatMap(({ currency, amount }) => (amount === null ? [] : [{ currency, amount }])),
  };
}

/** The merchants, couriers, venues or providers used before with this type, the latest first. */
export function listParties(sql: Sql, type: DocumentType): Promise<string[]> {
  return selectValues(
    sql,
    `SELECT party AS value FROM documents WHERE deleted_at IS NULL AND party IS NOT NULL AND type = ?
     GROUP BY party ORDER BY max(created_at) DESC LIMIT 300`,
    [type],
  );
}
