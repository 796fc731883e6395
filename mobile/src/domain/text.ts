import { z } from 'zod';

// Devanagari to Malayalam: in each of these scripts the digits sit at …6 to …F of their block.
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
const CONTROLS_EXCEPT_SPACING = /[^\P{Cc}\n\t]/gu;

export function toAsciiDigits(text: string): string {
  return text.replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - 6));
}

export function normaliseParagraphs(text: string): string {
  return text.replace(CONTROLS_EXCEPT_SPACING, '').trim();
}

export function normaliseLine(text: string): string {
  return normaliseParagraphs(text).replace(/\s+/g, ' ');
}

/** The form in which two names that differ only in case are equal. */
export function caseless(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

export function countCharacters(text: string): number {
  return [...text].length;
}

export function textUpTo(limit: number, normalise = normaliseLine) {
  return z
    .string()
    .transform(normalise)
    .refine((text) => countCharacters(text) <= limit, `Use at most ${limit} characters.`);
}
