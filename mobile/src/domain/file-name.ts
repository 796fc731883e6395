import { normaliseLine } from './text';

// What Android, iOS or Windows forbid in a name, what a file address would misread, and the
// invisible marks that can make a name read backwards.
const UNSAFE = /[/\\:*?"<>|#%\u202a-\u202e\u2066-\u2069]/g;
// File systems allow 255 bytes, and one character can take four.
const MAX_CHARACTERS = 60;

/** A long title is cut short before the page number is added, so the number is always there. */
export function safeFileName(title: string, extension: string, pageNumber?: number): string {
  const characters = [...normaliseLine(title).replace(UNSAFE, '-')].slice(0, MAX_CHARACTERS);
  const stem = characters.join('').replace(/^[.\s-]+|[.\s]+$/g, '');
  const suffix = pageNumber === undefined ? '' : ` (${pageNumber})`;
  return `${stem || 'Document'}${suffix}.${extension}`;
}
