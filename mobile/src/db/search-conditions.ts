import { UNFILED } from '@/domain/folder';
import { type DocumentQuery, searchWords } from '@/domain/search';
import type { SqlValue } from '@/services/sql';
import { TAGGED_DOCUMENTS } from './tags';

interface Condition {
  text: string;
  values: SqlValue[];
}

export function condition(text: string, ...values: SqlValue[]): Condition {
  return { text, values };
}

function ifSet(text: string, value: SqlValue): Condition[] {
  return value === null ? [] : [condition(text, value)];
}

export function allOf(conditions: Condition[]): Condition {
  return {
    text: conditions.map(({ text }) => text).join(' AND ') || 'true',
    values: conditions.flatMap(({ values }) => values),
  };
}

/** Everything that a query asks for, other than its ranges. */
export function matchesApartFromRanges({ text, type, folderId, tags }: DocumentQuery): Condition {
  return allOf([
    condition('deleted_at IS NULL'),
    ...ifSet('type = ?', type),
    ...(folderId === UNFILED.id
      ? [condition('folder_id IS NULL')]
      : ifSet('folder_id = ?', folderId)),
    // Unlike LIKE, instr gives no character a meaning, so "100%" and "a_b" are plain text.
    ...searchWords(text).map((word) => condition('instr(search_text, ?) > 0', word)),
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

export function matches(query: DocumentQuery): Condition {
  const ranges = withinRanges(query);
  const wanted = query.leftOut ? { ...ranges, text: `(${ranges.text}) IS NULL` } : ranges;
  return allOf([wanted, matchesApartFromRanges(query)]);
}
