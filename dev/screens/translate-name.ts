import { type Language, loadCatalogue } from '@/i18n/languages';
import { formsOf } from '../messages/forms';

export type Name = string | RegExp;

const PLACEHOLDER = /\{\w+\}/g;

const escape = (text: string) => text.replace(/[.*+?^$()|[\]\\/]/g, '\\$&');
const anyOf = (patterns: string[]) => `(?:${[...new Set(patterns)].join('|')})`;

/**
 * Tours name things in English. This gives a pattern for all the ways in which such a name can read
 * in another language. The name itself is one of them, since it may be a document's.
 */
export function createNameTranslator(language: Language) {
  const messages = Object.entries(loadCatalogue(language)).flatMap(([message, translation]) => {
    const translated = formsOf(translation);
    return formsOf(message).map((english, index) => ({
      english,
      englishPattern: new RegExp(`^${escape(english).replace(PLACEHOLDER, '(.+)')}$`),
      translated: escape(translated[index] ?? ''),
    }));
  });

  /** Through the messages that give exactly this text. Their values can be messages too. */
  function translateText(text: string): string {
    const patterns = messages.flatMap(({ english, englishPattern, translated }) => {
      const values = englishPattern.exec(text)?.slice(1);
      if (!values) return [];
      const placeholders: string[] = english.match(PLACEHOLDER) ?? [];
      return translated.replace(PLACEHOLDER, (placeholder) =>
        translateText(values[placeholders.indexOf(placeholder)] ?? ''),
      );
    });
    return anyOf([escape(text), ...patterns]);
  }

  /** Through the messages that are all of what it matches, or else those that it matches part of. */
  function translatePattern(pattern: RegExp): string {
    const inPart = messages.filter(({ english }) => pattern.test(english));
    const inFull = inPart.filter(({ english }) => pattern.exec(english)?.[0] === english);
    const start = pattern.source.startsWith('^') ? '^' : '';
    const patterns = (inFull.length > 0 ? inFull : inPart).map(
      ({ translated }) => start + translated.replace(PLACEHOLDER, '.+'),
    );
    return anyOf([pattern.source, ...patterns]);
  }

  function whole(name: Name): Name {
    if (language === 'en') return name;
    return RegExp(typeof name === 'string' ? `^${translateText(name)}$` : translatePattern(name));
  }

  function part(name: Name): Name {
    if (language === 'en' || typeof name !== 'string') return whole(name);
    return RegExp(anyOf([translateText(name), translatePattern(RegExp(escape(name)))]));
  }

  return { whole, part };
}
