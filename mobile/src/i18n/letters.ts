import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** Letters as a reader counts them: क्षि is one, though it takes four characters. */
export function splitLetters(text: string): string[] {
  return [...splitGraphemes(text)];
}

export function firstLetter(text: string): string {
  return splitLetters(text)[0] ?? '';
}

/** The start of the text, within so many characters and never ending inside a letter. */
export function cutBetweenLetters(text: string, mostCharacters: number): string {
  const kept: string[] = [];
  for (const letter of splitGraphemes(text)) {
    const characters = [...letter];
    if (kept.length + characters.length > mostCharacters) break;
    kept.push(...characters);
  }
  return kept.join('');
}
