import { cutBetweenLetters } from '@/i18n/letters';
import { normaliseLine } from './text';

// What Android, iOS or Windows forbid in a name, what a file address would misread, and the
// invisible marks that can make a name read backwards.
const UNSAFE = /[/\\:*?"<>|#%\u202a-\u202e\u2066-\u2069]/g;
// File systems allow 255 bytes, and one character can take four.
const MAX_CHARACTERS = 60;
// Not translated, since a saved file is the same in every language.
const NAMELESS = 'Document' as const;

// Windows keeps these for its devices, whatever extension follows.
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?=\s*(\.|$))/i;

/** A name for a file or a folder that every system accepts. */
export function safeName(title: string): string {
  const short = cutBetweenLetters(normaliseLine(title).replace(UNSAFE, '-'), MAX_CHARACTERS);
  return short.replace(/^[.\s-]+|[.\s]+$/g, '').replace(DEVICE_NAME, '$1_') || NAMELESS;
}

/** A long title is cut short before the page number is added, so the number is always there. */
export function safeFileName(title: string, extension: string, pageNumber?: number): string {
  const suffix = pageNumber === undefined ? '' : ` (${pageNumber})`;
  return `${safeName(title)}${suffix}.${extension}`;
}
