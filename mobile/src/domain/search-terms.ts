import { CURRENCIES } from '@/constants/currencies';
import { inBothLanguages } from '@/i18n';
import { type Amount, parseAmount } from './amount';
import { DOCUMENT_TYPES, type DocumentType, TYPE_LABELS } from './document-types';
import { UNFILED } from './folder';
import { type DayPattern, listMonthNames, readDayPattern } from './search-dates';
import { foldForSearch, isNumber, withoutSpaces } from './search-text';

/** One typed word, with all that it can mean. A document that has any of these matches it. */
export interface SearchTerm {
  /** To be found anywhere in the spaced text. */
  spellings: string[];
  unspaced: string;
  /** IDs are copied with their spaces and typed without: MH-12 AB 1234, 1234 5678 9012. */
  isId: boolean;
  types: DocumentType[];
  isUnfiled: boolean;
  amounts: AmountRange | null;
  days: DayPattern | null;
}

interface AmountRange {
  min: Amount;
  max: Amount;
  currencies: string[];
}

const FEWEST_DIGITS_IN_AN_ID = 6;

const wordsOf = (label: () => string) => foldForSearch(inBothLanguages(label).join(' ')).split(' ');

/** 2340 is also 2,340.50, and $20 is never twenty rupees. */
function readAmounts(typed: string): AmountRange | null {
  if (!/\d/.test(typed)) return null;
  const readings = CURRENCIES.flatMap(({ code }) => {
    const { amount = null } = parseAmount(typed, code);
    return amount === null ? [] : [{ code, amount }];
  });
  const min = readings[0]?.amount;
  if (min === undefined) return null;
  return {
    min,
    max: /\d\.\d/.test(typed) || min % 100 > 0 ? min : min + 99,
    currencies: readings.map(({ code }) => code),
  };
}

function readSpellings(typed: string, folded: string): string[] {
  // mh-12 finds MH12, but 1/4 must not find 14.
  const unbroken = isNumber(folded)
    ? foldForSearch(typed.replaceAll(',', ''))
    : withoutSpaces(folded);
  // ₹500 is not the middle of an order number.
  const start = /^\p{Sc}/u.test(typed) ? ' ' : '';
  return [...new Set([start + folded, start + unbroken])];
}

export function readSearchTerms(text: string): SearchTerm[] {
  const typedWords = text.split(/\s+/).filter((typed) => foldForSearch(typed) !== '');
  if (typedWords.length === 0) return [];
  const months = listMonthNames();

  return typedWords.map((typed, index) => {
    const [before = '', after = ''] = [typedWords[index - 1], typedWords[index + 1]];
    const folded = foldForSearch(typed);
    return {
      spellings: readSpellings(typed, folded),
      unspaced: withoutSpaces(folded),
      isId: folded.replace(/\D/g, '').length >= FEWEST_DIGITS_IN_AN_ID,
      types: DOCUMENT_TYPES.filter((type) => wordsOf(TYPE_LABELS[type]).includes(folded)),
      isUnfiled: wordsOf(() => UNFILED.name).includes(folded),
      // The "Rs" of "Rs 500" stands for that amount too.
      amounts:
        readAmounts(typed) ?? readAmounts(`${typed} ${after}`) ?? readAmounts(`${before} ${typed}`),
      days: readDayPattern(folded, [after, before].map(foldForSearch), months),
    };
  });
}

/** Terms that find these folded words, and not the longer ones that they are part of. */
export function toWholeWordTerms(words: string[]): SearchTerm[] {
  return readSearchTerms(words.join(' ')).map((term) => ({
    ...term,
    spellings: [` ${term.unspaced} `],
  }));
}

/** The words that find documents without being in their text. */
export function listKeywords(): string[] {
  const labels = [...DOCUMENT_TYPES.map((type) => TYPE_LABELS[type]), () => UNFILED.name];
  return [...new Set([...labels.flatMap(wordsOf), ...listMonthNames().keys()])];
}
