import { toAsciiDigits } from './text';

// Latin accents, the nuktas (ज़ and ज are typed alike) and invisible characters. Other marks stay:
// they are the vowels of Indian scripts, and without them बिल and बाल would be one word.
const IGNORED_MARKS = /[\u0300-\u036f]|\u093c|\u09bc|\u0a3c|\u0abc|\u0b3c|\p{Cf}/gu;
const APOSTROPHES = /['‘’ʼ`]/g;
const GROUPING_COMMAS = /(?<=\d),(?=(\d\d,)*\d{3}(?!\d))/g;
// Every full stop but a decimal point. Signs such as % and @ are searched for like letters.
const WORD_BREAKS = /(?:[\s\p{Pd}\p{Ps}\p{Pe}\p{Sc}/\\|#,;:!?।]|\.(?!\d)|(?<!\d)\.)+/gu;

/** Letters that have two everyday spellings: जाँच and जांच, डॉक्टर and डाक्टर, Malayalam's chillus. */
const RESPELLINGS: Record<string, string> = {
  '“': '"',
  '”': '"',
  '\u0901': '\u0902',
  '\u0945\u0902': '\u0902',
  '\u0a70': '\u0a02',
  '\u0d46\u0d57': '\u0d57',
  ৎ: 'ত্',
  ஶ்ரீ: 'ஸ்ரீ',
  '\u0949': '\u093e',
  ς: 'σ',
  ऑ: 'आ',
  ൺ: 'ണ്',
  ൻ്: 'ന്',
  ൻ: 'ന്',
  ർ: 'ര്',
  ൽ: 'ല്',
  ൾ: 'ള്',
  ൿ: 'ക്',
};
const RESPELT_LETTERS = new RegExp(Object.keys(RESPELLINGS).join('|'), 'g');

// हिन्दी is also written हिंदी, and पम्प as पंप.
const HALF_NASALS = /[ङञणन]\u094d(?=[क-घच-झट-ढत-धशस])|म\u094d(?=[प-भ])/g;
const ANUSVARA = '\u0902';

// A number with a slip in it is another number, and anything longer is a link or the like.
const SPELLABLE_WORD = /^\D{2,40}$/;

const MOST_WORDS_JOINED = 4;
const DIGITS_IN_A_SORT_KEY = 12;

/** Stands for punctuation inside a word, so that "e-bill" is not the middle of "phone bill". */
const HYPHEN = ' - ';

function foldLetters(text: string): string {
  return toAsciiDigits(` ${text} `.normalize('NFKD').toLowerCase())
    .replace(IGNORED_MARKS, '')
    .replace(RESPELT_LETTERS, (letter) => RESPELLINGS[letter] ?? letter)
    .replace(APOSTROPHES, '')
    .replace(GROUPING_COMMAS, '')
    .replace(WORD_BREAKS, (breaks) => (/\s/.test(breaks) ? ' ' : HYPHEN))
    .trim();
}

function foldNasals(text: string): string {
  return text.replace(HALF_NASALS, ANUSVARA);
}

/** Text as it is stored for search. SQLite cannot do this: it knows the case of ASCII letters only. */
export function foldWithHyphens(text: string): string {
  return foldNasals(foldLetters(text));
}

/** Only the folded words, with one space between them. */
export function foldForSearch(text: string): string {
  return foldWithHyphens(text).replaceAll(HYPHEN, ' ');
}

export function withoutSpaces(folded: string): string {
  return folded.replace(/[ -]/g, '');
}

export function isNumber(folded: string): boolean {
  return /^[\d. ]+$/.test(folded);
}

/** A document's text as it is stored, with a line for each field so that no match spans two. */
export interface SearchText {
  /** Every word has a space on both sides. */
  spaced: string;
  unspaced: string;
}

export function toSearchText(fields: string[]): SearchText {
  const folded = fields.map(foldLetters).filter((field) => field !== '');
  // The half nasals are kept as well, or हिन्दी would be lost when only हिन has been typed.
  const spellings = [...new Set([...folded, ...folded.map(foldNasals)])];
  const spaced = ` ${spellings.join(' \n ')} `;
  return { spaced, unspaced: withoutSpaces(spaced) };
}

/**
 * Each few neighbouring words written as one, such as "dmart", with a space on both sides. Numbers
 * alone are not joined: "Flat 20 25" has nothing to do with 2025.
 */
export function joinWords(spaced: string): string {
  const runs: string[] = [];
  for (const line of spaced.replaceAll(HYPHEN, ' ').split('\n')) {
    const words = line.trim().split(' ');
    for (let length = 2; length <= MOST_WORDS_JOINED; length++) {
      for (let start = 0; start + length <= words.length; start++)
        runs.push(words.slice(start, start + length).join(''));
    }
  }
  return ` ${runs.filter((run) => !isNumber(run)).join(' ')} `;
}

/** The distinct words that close matches can find. */
export function vocabularyOf(spaced: string): string[] {
  return [...new Set(spaced.split(' '))].filter((word) => SPELLABLE_WORD.test(word));
}

/** Orders names as people do: whatever their case and accents, and "Class 2" before "Class 10". */
export function nameSortKey(name: string): string {
  return foldForSearch(name).replace(/\d+/g, (digits) =>
    digits.padStart(DIGITS_IN_A_SORT_KEY, '0'),
  );
}

export function sortByName<Item extends string | { name: string }>(items: Item[]): Item[] {
  return items
    .map((item) => ({ item, key: nameSortKey(typeof item === 'string' ? item : item.name) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ item }) => item);
}
