import { CURRENCIES } from '@/constants/currencies';
import { type Amount, parseAmount } from './amount';
import type { DocumentType } from './document-types';
import { type DayPattern, readDayPattern } from './search-dates';
import { getKeywords } from './search-keywords';
import { foldForSearch, foldWithHyphens, isNumber, withoutSpaces } from './search-text';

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

/** The fewest. With punctuation, fewer are an amount, a date or a range of years. */
const DIGITS_IN_AN_ID = { plain: 6, punctuated: 10 };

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

const countDigits = (folded: string) => folded.replace(/\D/g, '').length;

function readSpellings(typed: string, folded: string): string[] {
  // ₹500 is not a part of a PIN code, or of ₹5,000.
  if (/^\p{Sc}/u.test(typed) && isNumber(folded) && !folded.includes(' '))
    return [' ', ' rs'].flatMap((start) => [`${start}${folded} `, `${start}${folded}.`]);
  if (!folded.includes(' ')) return [folded];

  // With punctuation inside, it is a part only of what has some too. Otherwise it is whole words.
  const spellings = [foldWithHyphens(typed), ` ${folded} `];
  const unspaced = withoutSpaces(folded);
  if (!isNumber(folded)) {
    // mh-12 is also the start of MH12AB1234.
    return [...spellings, countDigits(folded) > 0 ? ` ${unspaced}` : ` ${unspaced} `];
  }
  // 25,0 is 25,000 half typed, and 560-001 is 560001, but 1/4 is not 14.
  if (typed.includes(',')) return [...spellings, foldWithHyphens(typed.replaceAll(',', ''))];
  return countDigits(folded) < DIGITS_IN_AN_ID.plain ? spellings : [...spellings, ` ${unspaced} `];
}

export function readSearchTerms(text: string): SearchTerm[] {
  const typedWords = text.split(/\s+/).filter((typed) => foldForSearch(typed) !== '');
  const keywords = getKeywords();

  return typedWords.map((typed, index) => {
    const [before = '', after = ''] = [typedWords[index - 1], typedWords[index + 1]];
    const folded = foldForSearch(typed);
    return {
      spellings: readSpellings(typed, folded),
      unspaced: withoutSpaces(folded),
      isId:
        countDigits(folded) >=
        DIGITS_IN_AN_ID[/[\p{P}\p{Sc}]/u.test(typed) ? 'punctuated' : 'plain'],
      types: keywords.types.get(folded) ?? [],
      isUnfiled: [typed, `${typed} ${after}`, `${before} ${typed}`].some((words) =>
        keywords.unfiled.includes(foldForSearch(words)),
      ),
      // The "Rs" of "Rs 500" stands for that amount too.
      amounts:
        readAmounts(typed) ?? readAmounts(`${typed} ${after}`) ?? readAmounts(`${before} ${typed}`),
      days: readDayPattern(folded, [after, before].map(foldForSearch), keywords.months),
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
