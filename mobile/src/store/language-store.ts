import { createStore } from 'zustand/vanilla';
import { activateLanguage } from '@/i18n';
import { bestLanguage, type Language } from '@/i18n/languages';
import type { Localization } from '@/services/localization';
import type { SettingsStore } from './settings-store';

export type LanguageStore = ReturnType<typeof createLanguageStore>;

/** The language that the app speaks: the user's choice, or else the phone's. Null until settings load. */
export function createLanguageStore(settings: SettingsStore, localization: Localization) {
  const { setState, ...store } = createStore<Language | null>(() => null);
  const ofPhone = () => bestLanguage(localization.phoneLanguages());

  function refresh(): void {
    const choice = settings.getState().language;
    const language = choice === 'system' ? ofPhone() : choice;
    if (language === store.getState()) return;
    activateLanguage(language, localization.loadCatalogue(language));
    setState(language);
  }

  settings.subscribe(refresh);
  return { ...store, ofPhone, refresh };
}
