import { screen } from '@testing-library/react-native';
import { type Catalogue, loadCatalogue } from '@/i18n/languages';

const FULL_WIDTH_OFFSET = 0xfee0;
const SYNTAX_OR_LETTER = /\{\w+\}|\{count, plural,|(?<=[,}] )(?:one|other) \{|([a-z])/gi;

/** "Save" becomes "Ｓａｖｅ", so any Latin letter that is left did not come from the catalogue. */
export function pseudo(message: string): string {
  return message.replace(SYNTAX_OR_LETTER, (syntax, letter?: string) =>
    letter ? String.fromCharCode(letter.charCodeAt(0) + FULL_WIDTH_OFFSET) : syntax,
  );
}

export function loadPseudoCatalogue(): Catalogue {
  const messages = Object.keys(loadCatalogue('hi'));
  return Object.fromEntries(messages.map((message) => [message, pseudo(message)]));
}

const WORDED_PROPS = [
  'aria-label',
  'accessibilityLabel',
  'accessibilityHint',
  'alt',
  'placeholder',
];

/** The words in Latin letters that can be seen or heard, on every mounted screen. */
export function listLatinWords(): string[] {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .flatMap(({ children, props }): unknown[] => [
      ...children,
      ...WORDED_PROPS.map((name): unknown => props[name]),
    ])
    .flatMap((text) => (typeof text === 'string' ? (text.match(/[a-z]+/gi) ?? []) : []));
}
