import type { Amount } from './amount';
import type { Day } from './day';
import type { DocumentSummary } from './document';
import type { DocumentType } from './document-types';
import type { MatchReason } from './match-reasons';
import { foldForSearch, withoutSpaces } from './search-text';
import type { Sort } from './sort';

/** The premium filters. Ranges include both ends; a document must have every tag. */
export interface Filters {
  minAmount: Amount | null;
  maxAmount: Amount | null;
  from: Day | null;
  to: Day | null;
  tags: string[];
  /** A folder's id, Unfiled's id, or null for any. */
  folderId: string | null;
}

export interface DocumentQuery extends Filters {
  text: string;
  type: DocumentType | null;
  person?: string;
  /** By date added, unless given. */
  sort?: Sort;
  /** In place of the matches, finds those that the ranges left out for having no date or amount. */
  leftOut?: true;
}

export const NO_FILTERS: Filters = {
  minAmount: null,
  maxAmount: null,
  from: null,
  to: null,
  tags: [],
  folderId: null,
};
export const EVERYTHING: DocumentQuery = { ...NO_FILTERS, text: '', type: null };

export function hasFilters({ minAmount, maxAmount, from, to, folderId, tags }: Filters): boolean {
  return tags.length > 0 || (minAmount ?? maxAmount ?? from ?? to ?? folderId) !== null;
}

export interface SearchResult extends DocumentSummary {
  /** What the list is ordered by. */
  sortKey: string | number;
  reasons?: MatchReason[];
}

export interface Total {
  currency: string;
  amount: Amount;
}

export interface ResultTally {
  count: number;
  totals: Total[];
  /** Documents that a range could not judge, because they have no date or no amount. */
  leftOut: number;
}

/** The first few choices that contain what has been typed so far. */
export function suggest(choices: string[], typed: string, limit = 8): string[] {
  const fold = (text: string) => withoutSpaces(foldForSearch(text));
  const wanted = fold(typed);
  return choices.filter((choice) => fold(choice).includes(wanted)).slice(0, limit);
}
