import type { Amount } from './amount';
import type { Day } from './day';
import type { DocumentType } from './document-types';
import { toAsciiDigits } from './text';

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

export function isEverything({ text, tags, ...others }: DocumentQuery): boolean {
  return text === '' && tags.length === 0 && Object.values(others).every((value) => value === null);
}

export interface ResultTally {
  count: number;
  totals: { currency: string; amount: Amount }[];
  /** Documents that a range could not judge, because they have no date or no amount. */
  leftOut: number;
}

// Latin accents, the nuktas (ज़ and ज are typed alike) and invisible characters. Other marks stay:
// they are the vowels of Indian scripts, and without them बिल and बाल would be one word.
const IGNORED_MARKS = /[\u0300-\u036f]|\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\p{Cf}/gu;
// Numbers are copied with their breaks and typed without: MH-12 AB 1234, 1234 5678 9012, #tax.
const IGNORED_BREAKS = /[-/#]| (?=\d)|(?<=\d) /g;

// जाँच and जांच are both everyday spellings.
const CHANDRABINDU = '\u0901';
const ANUSVARA = '\u0902';

/** Text as search compares it. SQLite cannot do this: it knows the case of ASCII letters only. */
export function foldForSearch(text: string): string {
  return toAsciiDigits(text.normalize('NFKD').toLowerCase())
    .replace(IGNORED_MARKS, '')
    .replace(IGNORED_BREAKS, '')
    .replaceAll(CHANDRABINDU, ANUSVARA)
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function searchWords(text: string): string[] {
  return text
    .split(/\s+/)
    .map(foldForSearch)
    .filter((word) => word !== '');
}

/** The first few choices that contain what has been typed so far. */
export function suggest(choices: string[], typed: string, limit = 8): string[] {
  const wanted = foldForSearch(typed.trim());
  return choices.filter((choice) => foldForSearch(choice).includes(wanted)).slice(0, limit);
}
