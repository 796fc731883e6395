import { type Language, loadCatalogue } from '@/i18n/languages';
import type { Localization } from '@/services/localization';

export function createFakeLocalization() {
  let phoneLanguages = ['en'];
  const loaded: Language[] = [];

  const localization: Localization = {
    phoneLanguages: () => phoneLanguages,
    loadCatalogue(language) {
      loaded.push(language);
      return loadCatalogue(language);
    },
  };
  return {
    ...localization,
    loaded,
    setPhoneLanguages: (...codes: string[]) => void (phoneLanguages = codes),
  };
}
