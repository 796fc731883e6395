import { getLocales } from 'expo-localization';
import { loadCatalogue } from '@/i18n/languages';
import type { Localization } from '@/services/localization';

export function createLocalization(): Localization {
  return {
    phoneLanguages: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    loadCatalogue,
  };
}
