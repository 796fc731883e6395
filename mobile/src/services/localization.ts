import type { Catalogue, Language } from '@/i18n/languages';

export interface Localization {
  /** Codes such as `hi`, in the order that the user prefers them. */
  phoneLanguages(): string[];
  loadCatalogue(language: Language): Catalogue;
}
