export const LANGUAGE_NAMES = {
  en: { own: 'English', english: 'English' },
  hi: { own: 'हिंदी', english: 'Hindi' },
  bn: { own: 'বাংলা', english: 'Bengali' },
  mr: { own: 'मराठी', english: 'Marathi' },
  te: { own: 'తెలుగు', english: 'Telugu' },
  ta: { own: 'தமிழ்', english: 'Tamil' },
};

export type Language = keyof typeof LANGUAGE_NAMES;
export type LanguageChoice = Language | 'system';

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

/** From each English message to its translation. */
export type Catalogue = Record<string, string>;

// Required when asked for, so that only the chosen language takes time and memory.
const CATALOGUES: Record<Language, () => unknown> = {
  en: () => ({}),
  hi: (): unknown => require('./catalogues/hi.json'),
  bn: (): unknown => require('./catalogues/bn.json'),
  mr: (): unknown => require('./catalogues/mr.json'),
  te: (): unknown => require('./catalogues/te.json'),
  ta: (): unknown => require('./catalogues/ta.json'),
};

export const loadCatalogue = (language: Language) => CATALOGUES[language]() as Catalogue;

/** The first of the phone's languages that the app speaks. */
export function bestLanguage(phoneLanguages: string[]): Language {
  return phoneLanguages.find((code): code is Language => code in LANGUAGE_NAMES) ?? 'en';
}
