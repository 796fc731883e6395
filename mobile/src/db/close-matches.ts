import { findCloseWords, toKnownWord } from '@/domain/close-words';
import type { DocumentQuery, SearchResult } from '@/domain/search';
import { getKeywords } from '@/domain/search-keywords';
import { readSearchTerms, type SearchTerm, toWholeWordTerms } from '@/domain/search-terms';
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

/** For each typed word: itself, and then the words close to it, the nearest first. */
async function listReadings(sql: Sql, terms: SearchTerm[]): Promise<Reading[][]> {
  async function closeTo(word: string, options?: { byStem: boolean }): Promise<Reading[]> {
    const [typed] = vocabularyOf(word).map(toKnownWord);
    if (!typed) return [];
    const distances = findCloseWords(
      typed,
      [...(await listWordsNear(sql, typed)), ...getKeywords().all],
      options,
    );
    return toWholeWordTerms([...distances.keys()]).map((term) => ({
      term,
      distance: distances.get(term.unspaced) ?? 0,
    }));
  }

  // "janam patri" is stored as one word, जन्मपत्री. Its stem would be only the first of the two.
  const joined = terms.map(({ unspaced }) => unspaced).join('');
  const asOne = terms.length === 2 ? await closeTo(joined, { byStem: false }) : [];
  const readingsByWord: Reading[][] = [];
  for (const term of terms) {
    // A lone word found as typed is a match, and not a close one.
    const asTyped = terms.length > 1 ? [{ term, distance: 0 }] : [];
    const readings = [...asTyped, ...(await closeTo(term.unspaced)), ...asOne];
    readingsByWord.push(readings.sort((a, b) => a.distance - b.distance));
  }
  return readingsByWord;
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
  const readingsByWord = await listReadings(sql, terms);
  if (readingsByWord.flat().every(({ term }) => terms.includes(term))) return [];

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
