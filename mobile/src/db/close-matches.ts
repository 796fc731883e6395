import { findCloseWords, type KnownWord, toKnownWord } from '@/domain/close-words';
import type { DocumentQuery, SearchResult } from '@/domain/search';
import {
  listKeywords,
  readSearchTerms,
  type SearchTerm,
  toWholeWordTerms,
} from '@/domain/search-terms';
import { vocabularyOf } from '@/domain/search-text';
import type { Sql } from '@/services/sql';
import { addReasons, ROWS_PER_FETCH, SUMMARY_COLUMNS } from './search';
import {
  allOf,
  anyOf,
  type Condition,
  condition,
  fromTable,
  hasTerm,
  joinSql,
  matches,
} from './search-conditions';
import { listWordsNear } from './vocabulary';

/** A typed word or one that can stand in for it, and how far the two are apart. */
interface Reading {
  term: SearchTerm;
  distance: number;
}

/** More is a pasted sentence, and each word costs a pass over the vocabulary. */
const MOST_TYPED_WORDS = 6;
/** Added for each word that is somewhere other than the document's name. */
const OUTSIDE_THE_NAME = 0.2;

/** The word as typed comes first, and then the nearest. */
async function listReadings(sql: Sql, term: SearchTerm, keywords: KnownWord[]): Promise<Reading[]> {
  const asTyped = { term, distance: 0 };
  const [typed] = vocabularyOf(term.unspaced).map(toKnownWord);
  if (!typed) return [asTyped];

  const known = [...(await listWordsNear(sql, typed)), ...keywords];
  const distances = findCloseWords(typed, known);
  const close = toWholeWordTerms([...distances.keys()]).map((each) => ({
    term: each,
    distance: distances.get(each.unspaced) ?? 0,
  }));
  return [asTyped, ...close];
}

/** NULL for a document that has none of the readings. */
function nearestOf(readings: Reading[]): Condition {
  const cases = readings.map(({ term, distance }) => {
    const { text, values } = hasTerm(term);
    return condition(
      `WHEN ${text} THEN ? + iif(instr(${fromTable('sort_name')}, ?), 0, ${OUTSIDE_THE_NAME})`,
      ...values,
      distance,
      term.unspaced,
    );
  });
  return joinSql([condition('CASE'), ...cases, condition('END')], ' ');
}

/** Documents that the query does not find, but would with a word or two respelt. The nearest first. */
export async function findCloseMatches(sql: Sql, query: DocumentQuery): Promise<SearchResult[]> {
  const terms = readSearchTerms(query.text);
  if (terms.length === 0 || terms.length > MOST_TYPED_WORDS) return [];
  const keywords = listKeywords().map(toKnownWord);
  const readingsByWord: Reading[][] = [];
  for (const term of terms) readingsByWord.push(await listReadings(sql, term, keywords));
  if (readingsByWord.every((readings) => readings.length === 1)) return [];

  const termsByWord = readingsByWord.map((readings) => readings.map(({ term }) => term));
  const hasEachWord = termsByWord.map((any) => anyOf(any.map((term) => hasTerm(term))));
  const close = allOf([matches(query, []), ...hasEachWord]);
  const exact = matches(query, terms);
  const distance = joinSql(readingsByWord.map(nearestOf), ' + ');
  const rows = await sql.all<SearchResult>(
    `SELECT ${SUMMARY_COLUMNS}, distance AS sortKey FROM (
       SELECT rowid AS row, ${distance.text} AS distance
       FROM documents INDEXED BY documents_for_search
       WHERE ${close.text} AND (${exact.text}) IS NOT TRUE
       ORDER BY distance, created_at DESC LIMIT ${ROWS_PER_FETCH}
     ) JOIN documents ON documents.rowid = row ORDER BY distance, created_at DESC`,
    [...distance.values, ...close.values, ...exact.values],
  );
  return addReasons(sql, rows, termsByWord);
}
