import { inBothLanguages, t } from '@/i18n';
import { foldForSearch } from './search-text';

// The English word always works, since a phone may have no keyboard for the app's language.
const wipeWords = () => inBothLanguages(() => t('DELETE'));

/** What the user is asked to type before everything is deleted. */
export function describeWipeWord(): string {
  const [word, englishWord] = wipeWords();
  return word === englishWord ? word : t('{word} or {englishWord}', { word, englishWord });
}

export function isWipeWord(typed: string): boolean {
  return wipeWords().map(foldForSearch).includes(foldForSearch(typed));
}
