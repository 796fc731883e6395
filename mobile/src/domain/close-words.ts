import { distance as editDistance } from 'fastest-levenshtein';
import { soundDistance } from './sound-distance';
import { consonantsOf, scriptOf, soundOf } from './sounds';

export interface KnownWord {
  word: string;
  sound: string;
  consonants: string;
}

/** Each costs a comparison with every document. */
const MOST_CLOSE_WORDS = 6;

const MOST_SLIPS = 2;
const LETTERS_PER_SLIP = 3.6;
/** People seldom get the first letter wrong, so that counts as more than one slip. */
const WRONG_FIRST_LETTER = 0.5;

export const SHORTEST_STEM = { sounds: 5, consonants: 3 };

// Distances are in the units of `soundDistance`.
const PLURAL_DISTANCE = 0.2;
const SLIP_DISTANCE = 0.6;
const STEM_DISTANCE = 0.9;
const ALLOWED_IN_A_STEM = 0.35;
const ALLOWED_PER_SOUND = { sameScript: 0.09, otherScript: 0.15 };
/** Once a near word is known, those this much further off are noise. */
const FURTHEST_BEHIND = 0.65;

export function toKnownWord(word: string): KnownWord {
  const sound = soundOf(word);
  return { word, sound, consonants: consonantsOf(sound) };
}

/** The word, and what its singular could be. */
function singularsOf(word: string): string[] {
  return [word, word.replace(/s$/, ''), word.replace(/es$/, ''), word.replace(/ies$/, 'y')];
}

/** Letters added, missed or changed. Two neighbours typed the wrong way round are one slip. */
function countSlips(typed: string, word: string): number {
  let slips = editDistance(typed, word);
  for (let at = 0; at + 1 < typed.length; at++) {
    const turned = typed.charAt(at + 1) + typed.charAt(at);
    if (!word.includes(turned)) continue;
    const mended = typed.slice(0, at) + turned + typed.slice(at + 2);
    slips = Math.min(slips, 1 + editDistance(mended, word));
  }
  return slips;
}

function spellingDistance(typed: string, word: string): number {
  if (editDistance(typed, word) > MOST_SLIPS + 1) return Infinity;
  if (singularsOf(typed).includes(word) || singularsOf(word).includes(typed))
    return PLURAL_DISTANCE;
  const slips = countSlips(typed, word) + (typed[0] === word[0] ? 0 : WRONG_FIRST_LETTER);
  const allowed = Math.min(MOST_SLIPS, Math.max(typed.length, word.length) / LETTERS_PER_SLIP);
  return slips <= allowed ? slips * SLIP_DISTANCE : Infinity;
}

function spokenDistance(typed: KnownWord, known: KnownWord): number {
  if (typed.sound === '' || editDistance(typed.consonants, known.consonants) > 1) return Infinity;
  const { sameScript, otherScript } = ALLOWED_PER_SOUND;
  const allowed = scriptOf(typed.word) === scriptOf(known.word) ? sameScript : otherScript;
  return soundDistance(typed.sound, known.sound, allowed * typed.sound.length);
}

/** One word sounds like the start of the other, as when an ending or a second word is joined on. */
function stemDistance(typed: KnownWord, known: KnownWord): number {
  const [stem, whole] = typed.sound.length < known.sound.length ? [typed, known] : [known, typed];
  const isLongEnough =
    stem.sound.length >= SHORTEST_STEM.sounds && stem.consonants.length >= SHORTEST_STEM.consonants;
  if (!isLongEnough || !whole.consonants.startsWith(stem.consonants)) return Infinity;
  const starts = [-2, -1, 0, 1, 2].map((extra) => whole.sound.slice(0, stem.sound.length + extra));
  return (
    STEM_DISTANCE +
    Math.min(...starts.map((start) => soundDistance(stem.sound, start, ALLOWED_IN_A_STEM)))
  );
}

/**
 * The known words that a typed one may have been meant for, the nearest first, each with its
 * distance: those a slip or two away, its singular or plural, and those that sound the same or
 * have the same stem.
 */
export function findCloseWords(
  typed: KnownWord,
  known: KnownWord[],
  { byStem } = { byStem: true },
): Map<string, number> {
  const close = known
    // A word that holds the typed one is a match already.
    .filter(({ word }) => !word.includes(typed.word))
    .map((each): [string, number] => [
      each.word,
      Math.min(
        spellingDistance(typed.word, each.word),
        spokenDistance(typed, each),
        byStem ? stemDistance(typed, each) : Infinity,
      ),
    ])
    .filter(([, distance]) => distance < Infinity)
    .sort(([, a], [, b]) => a - b)
    .slice(0, MOST_CLOSE_WORDS);
  const nearest = close[0]?.[1] ?? 0;
  return new Map(close.filter(([, distance]) => distance <= nearest + FURTHEST_BEHIND));
}
