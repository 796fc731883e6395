import { UNFILED } from '@/domain/folder';
import type { DocumentQuery } from '@/domain/search';
import { readSearchTerms, type SearchTerm } from '@/domain/search-terms';
import type { SqlValue } from '@/services/sql';
import { TAGGED_DOCUMENTS } from './tags';

export interface Condition {
  text: string;
  values: SqlValue[];
}

export function condition(text: string, ...values: SqlValue[]): Condition {
  return { text, values };
}

function ifSet(text: string, value: SqlValue): Condition[] {
  return value === null ? [] : [condition(text, value)];
}

/** Joins pieces of SQL, and keeps their values in step. */
export function joinSql(pieces: Condition[], separator: string): Condition {
  return {
    text: pieces.map(({ text }) => text).join(separator),
    values: pieces.flatMap(({ values }) => values),
  };
}

export function allOf(conditions: Condition[]): Condition {
  const { text, values } = joinSql(conditions, ' AND ');
  return { text: text || 'true', values };
}

export function anyOf(conditions: Condition[]): Condition {
  const { text, values } = joinSql(conditions, ' OR ');
  return { text: `(${text || 'false'})`, values };
}

function isOneOf(column: string, values: string[]): Condition {
  return condition(`${column} IN (${values.map(() => '?').join()})`, ...values);
}

/** For a column that the search indexes lack: naming it directly would slow the whole scan. */
export function fromTable(column: string): string {
  return `(SELECT ${column} FROM documents AS own WHERE own.rowid = documents.rowid)`;
}

// Unlike LIKE, instr gives no character a meaning, so "100%" and "a_b" are plain text.
function inText({ spellings, unspaced, isId }: SearchTerm): Condition {
  const ignoringSpaces = condition('instr(unspaced_text, ?)', unspaced);
  if (isId) return ignoringSpaces;
  // Most documents fail the first test, so they cost one comparison.
  return allOf([
    ignoringSpaces,
    anyOf([
      ...spellings.map((spelling) => condition('instr(search_text, ?)', spelling)),
      condition(`instr(${fromTable('joined_words')}, ?)`, ` ${unspaced} `),
    ]),
  ]);
}

const DATE_COLUMNS = ['primary_date', 'secondary_date'];

export function hasTerm(term: SearchTerm, dateColumns = DATE_COLUMNS): Condition {
  const { types, isUnfiled, amounts, days } = term;
  const meanings = dateColumns.flatMap((column) => ifSet(`${column} GLOB ?`, days));
  if (types.length > 0) meanings.push(isOneOf('type', types));
  if (isUnfiled) meanings.push(condition('folder_id IS NULL'));
  if (amounts) {
    const inRange = condition('amount BETWEEN ? AND ?', amounts.min, amounts.max);
    meanings.push(allOf([inRange, isOneOf('currency', amounts.currencies)]));
  }
  return anyOf([...meanings, inText(term)]);
}

/** "march 2026" is one date, and not a purchase in March whose warranty ends in 2026. */
function hasEveryTerm(terms: SearchTerm[]): Condition {
  const onDates = (columns: string[]) => allOf(terms.map((term) => hasTerm(term, columns)));
  return terms.filter(({ days }) => days !== null).length > 1
    ? anyOf(DATE_COLUMNS.map((column) => onDates([column])))
    : onDates(DATE_COLUMNS);
}

/** Everything that a query asks for, other than its ranges. */
export function matchesApartFromRanges(
  { text, type, person, folderId, tags }: DocumentQuery,
  terms = readSearchTerms(text),
): Condition {
  return allOf([
    condition('deleted_at IS NULL'),
    ...ifSet('type = ?', type),
    ...ifSet('contact_name = ? COLLATE NOCASE', person ?? null),
    ...(folderId === UNFILED.id
      ? [condition('folder_id IS NULL')]
      : ifSet('folder_id = ?', folderId)),
    hasEveryTerm(terms),
    ...tags.map((tag) => condition(`id IN (${TAGGED_DOCUMENTS})`, tag)),
  ]);
}

/** NULL, rather than false, for a document whose only fault is a missing amount or date. */
export function withinRanges({ minAmount, maxAmount, from, to }: DocumentQuery): Condition {
  return allOf([
    ...ifSet('amount >= ?', minAmount),
    ...ifSet('amount <= ?', maxAmount),
    ...ifSet('primary_date >= ?', from),
    ...ifSet('primary_date <= ?', to),
  ]);
}

export function matches(query: DocumentQuery, terms = readSearchTerms(query.text)): Condition {
  const ranges = withinRanges(query);
  const wanted = query.leftOut ? { ...ranges, text: `(${ranges.text}) IS NULL` } : ranges;
  return allOf([wanted, matchesApartFromRanges(query, terms)]);
}
