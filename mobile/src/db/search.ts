import { explainMatch, wordsOutOfSight } from '@/domain/match-reasons';
import type { DocumentQuery, ResultTally, SearchResult } from '@/domain/search';
import { readSearchTerms, type SearchTerm } from '@/domain/search-terms';
import type { Sort } from '@/domain/sort';
import type { Sql } from '@/services/sql';
import {
  allOf,
  condition,
  matches,
  matchesApartFromRanges,
  withinRanges,
} from './search-conditions';
import { readSearchedFields } from './search-text';
import { selectValues } from './select';

export const ROWS_PER_FETCH = 40;

export const SUMMARY_COLUMNS = `
  id, name, type, amount, currency, party, contact_name AS contactName,
  primary_date AS primaryDate, created_at AS createdAt,
  (SELECT file_name FROM pages WHERE document_id = documents.id ORDER BY position LIMIT 1) AS coverFileName`;

/** Each has an index, which goes on with the time added and the id. */
const SORT_COLUMNS: Record<Sort, string> = {
  added: 'created_at',
  date: 'sort_date',
  amount: 'sort_amount',
  name: 'sort_name',
};

function orderOf({ sort = 'added' }: DocumentQuery) {
  const key = SORT_COLUMNS[sort];
  const columns = sort === 'added' ? [key, 'id'] : [key, 'created_at', 'id'];
  const [direction, beyond] = sort === 'name' ? ['ASC', '>'] : ['DESC', '<'];
  return {
    key,
    text: `ORDER BY ${columns.map((column) => `${column} ${direction}`).join(', ')}`,
    after({ sortKey, createdAt, id }: SearchResult) {
      const values = sort === 'added' ? [createdAt, id] : [sortKey, createdAt, id];
      return condition(
        `(${columns.join()}) ${beyond} (${values.map(() => '?').join()})`,
        ...values,
      );
    },
  };
}

export async function addReasons(
  sql: Sql,
  rows: SearchResult[],
  termsByWord: SearchTerm[][],
): Promise<SearchResult[]> {
  const unexplained = rows
    .map((row) => ({ row, words: wordsOutOfSight(termsByWord, row) }))
    .filter(({ words }) => words.length > 0);
  if (unexplained.length === 0) return rows;

  const fields = await readSearchedFields(
    sql,
    unexplained.map(({ row }) => row.id),
  );
  const reasons = new Map(
    unexplained.map(({ row, words }, index) => [
      row,
      fields[index] && explainMatch(words, { ...row, ...fields[index] }),
    ]),
  );
  return rows.map((row) => ({ ...row, reasons: reasons.get(row) }));
}

/** The next rows after the last one seen. Deep rows cost no more than the first. */
export async function searchDocuments(
  sql: Sql,
  query: DocumentQuery,
  after: SearchResult | null = null,
): Promise<SearchResult[]> {
  const terms = readSearchTerms(query.text);
  const order = orderOf(query);
  const where = allOf([...(after ? [order.after(after)] : []), matches(query, terms)]);
  const rows = await sql.all<SearchResult>(
    `SELECT ${SUMMARY_COLUMNS}, ${order.key} AS sortKey FROM documents
     WHERE rowid IN (SELECT rowid FROM documents WHERE ${where.text} ${order.text} LIMIT ${ROWS_PER_FETCH})
     ${order.text}`,
    where.values,
  );
  return addReasons(
    sql,
    rows,
    terms.map((term) => [term]),
  );
}

/** Every match, in the order of the list. */
export function searchIds(sql: Sql, query: DocumentQuery): Promise<string[]> {
  const where = matches(query);
  return selectValues(
    sql,
    `SELECT id AS value FROM documents WHERE ${where.text} ${orderOf(query).text}`,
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
