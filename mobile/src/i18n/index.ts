import 'intl-pluralrules';
import { setupI18n } from '@lingui/core';
import { type CompiledMessage, compileMessage } from '@lingui/message-utils/compileMessage';
import { groupInLakhs } from './digits';
import type { Catalogue, Language } from './languages';
import type { ValuesFor } from './placeholders';

const compiled = new Map<string, CompiledMessage>();

function compile(message: string): CompiledMessage {
  // Lingui would print a plural's # through Intl, in whatever digits the phone's locale data holds.
  const tokens =
    compiled.get(message) ?? compileMessage(message.replace(/#|\{count\}/g, '{countInLakhs}'));
  compiled.set(message, tokens);
  return tokens;
}

function createTranslator(language: Language, catalogue: Catalogue) {
  const messages = { [language]: catalogue };
  return setupI18n({ locale: language, messages }).setMessagesCompiler(compile);
}

const english = createTranslator('en', {});
let active = english;

export function activateLanguage(language: Language, catalogue: Catalogue): void {
  active = createTranslator(language, catalogue);
}

export const currentLanguage = () => active.locale as Language;

/**
 * An ICU message in the app's language. Its English is its key in the catalogues, so it must be a
 * literal. Numbers are printed in lakhs, and a plural is always of `count`.
 */
export function t<Message extends string>(message: Message, ...values: ValuesFor<Message>): string;
export function t(message: string, values: Record<string, string | number> = {}): string {
  const printed = { ...values };
  for (const [name, value] of Object.entries(values)) {
    if (typeof value === 'number')
      printed[name === 'count' ? 'countInLakhs' : name] = groupInLakhs(value);
  }
  return active.t(message, printed);
}

/** For text that must not change with the language. It covers only what `word` does before it returns. */
export function inEnglish<Text>(word: () => Text): Text {
  const chosen = active;
  active = english;
  try {
    return word();
  } finally {
    active = chosen;
  }
}

/** For words that the user may type in the app's language or in English, in that order. */
export function inBothLanguages<Text>(word: () => Text): [Text, Text] {
  return [word(), inEnglish(word)];
}

/** "Amount, Due date and Merchant" */
export function formatList(items: string[]): string {
  const others = items.slice(0, -1).join(', ');
  const last = items.at(-1) ?? '';
  return others ? t('{others} and {last}', { others, last }) : last;
}
