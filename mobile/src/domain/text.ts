import { z } from 'zod';
import { t } from '@/i18n';

// Devanagari to Malayalam: in each of these scripts the digits sit at …6 to …F of their block.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const CONTROLS_EXCEPT_SPACING = /[^\P{Cc}\n\t]/gu;
// These come along with pasted text. The joiners stay, because they shape Indian letters.
const INVISIBLE_EXCEPT_JOINERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const INVISIBLE = /\p{Cf}|[\ufe00-\ufe0f]/gu;

export function toAsciiDigits(text: string): string {
  return text.replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}

export function normaliseParagraphs(text: string): string {
  return text.replace(CONTROLS_EXCEPT_SPACING, '').trim();
}

export function normaliseLine(text: string): string {
  return normaliseParagraphs(text.replace(INVISIBLE_EXCEPT_JOINERS, '')).replace(/\s+/g, ' ');
}

/** The form in which two names that differ only in case are equal. */
export function caseless(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

/** Whether two names differ only in case, or in ways that cannot be seen. */
export function looksAlike(first: string, second: string): boolean {
  const seen = (name: string) => caseless(normaliseLine(name.replace(INVISIBLE, '')));
  return seen(first) === seen(second);
}

export function countCharacters(text: string): number {
  return [...text].length;
}

export function textUpTo(limit: number, normalise = normaliseLine) {
  return z
    .string()
    .transform(normalise)
    .refine((text) => countCharacters(text) <= limit, {
      error: () => t('Use at most {limit} characters.', { limit }),
    });
}
