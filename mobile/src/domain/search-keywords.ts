import { currentLanguage, inBothLanguages } from '@/i18n';
import { type KnownWord, toKnownWord } from './close-words';
import { DOCUMENT_TYPES, type DocumentType, TYPE_LABELS } from './document-types';
import { UNFILED } from './folder';
import { listMonthNames } from './search-dates';
import { foldForSearch } from './search-text';

/** The folded words that find documents without being in their text. */
interface Keywords {
  types: Map<string, DocumentType[]>;
  unfiled: string[];
  months: Map<string, string>;
  all: KnownWord[];
}

const wordsOf = (label: () => string) => [
  ...new Set(foldForSearch(inBothLanguages(label).join(' ')).split(' ')),
];

function listKeywords(): Keywords {
  const types = new Map<string, DocumentType[]>();
  for (const type of DOCUMENT_TYPES) {
    for (const word of wordsOf(TYPE_LABELS[type]))
      types.set(word, [...(types.get(word) ?? []), type]);
  }
  // Whole, since some languages say it in two everyday words.
  const unfiled = inBothLanguages(() => UNFILED.name).map(foldForSearch);
  const months = listMonthNames();
  const words = new Set([...types.keys(), ...unfiled, ...months.keys()]);
  const all = [...words].filter((word) => !word.includes(' ')).map(toKnownWord);
  return { types, unfiled, months, all };
}

const byLanguage = new Map<string, Keywords>();

/** In English and in the app's language. They are cached, since every keystroke needs them. */
export function getKeywords(): Keywords {
  const keywords = byLanguage.get(currentLanguage()) ?? listKeywords();
  byLanguage.set(currentLanguage(), keywords);
  return keywords;
}
