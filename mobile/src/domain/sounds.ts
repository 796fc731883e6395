import anyAscii from 'any-ascii';

// A sound is written in small Latin letters, with `c` for "ch", and capitals for letters that
// are heard in more than one way:
//   A  a vowel that may go unspoken: the one inherent in an Indian consonant, or English's silent e
//   M  the anusvara, which is n or m by what follows it
//   D  the retroflex ड, which is heard as d or r
//   Y  the য of Bengali and Odia, which is heard as y or j
//   K, C, T, P  the stops of Tamil and Malayalam, which are also g, s or j, d, and b or f
//   U  the short u of the southern scripts, which they add to the end of a borrowed word

// The nine scripts from Devanagari to Malayalam each take 128 code points, in the same order.
const INDIC_LETTER = /[\u0900-\u0d7f]/g;
const placeOf = (letter: string) => letter.charCodeAt(0) % 128;
const isConsonant = (letter: string) => placeOf(letter) >= 0x15 && placeOf(letter) <= 0x39;
/** A vowel sign, or the virama that says there is no vowel. */
const isVowelSign = (letter: string) => placeOf(letter) >= 0x3e && placeOf(letter) <= 0x4d;

/** Where any-ascii follows scholars and not speech. Each stands for its place in every script. */
const SPOKEN_AS = new Map(
  Object.entries({ 'ँ': 'M', 'ं': 'M', ऋ: 'ri', 'ृ': 'ri', ड: 'D', ढ: 'D' }).map(([letter, sound]) => [
    placeOf(letter),
    sound,
  ]),
);

const AMBIGUOUS_LETTERS = 'যଯகசடதபകചടതപ\u0bc1\u0c41\u0cc1\u0d41';

type Rule = [RegExp, string];

/** Clusters that are not spoken as their parts. */
const CLUSTERS: Rule[] = [
  [/ज्ञ/g, 'ग्य'],
  [/റ്റ/g, 'ട'],
  [/ന്റ/g, 'ന്ട'],
  [/ങ്ങ/g, 'ങ്ഗ'],
  [/ற்ற/g, 'ட்ர'],
  [/ன்ற/g, 'ன்ட்ர'],
  [/ஃ/g, ''],
  [/ৰ/g, 'র'],
];

const ENGLISH_SPELLINGS: Rule[] = [
  [/[ts]ion/g, 'shan'],
  [/ture/g, 'char'],
  [/igh/g, 'ai'],
  [/dge?/g, 'j'],
  [/ge$/g, 'je'],
  [/c(?=[eiy])/g, 's'],
  [/sch/g, 'sk'],
  [/[tc]ch/g, 'ch'],
  [/c(?!h)/g, 'k'],
  [/que$/g, 'k'],
  [/ee|ea|ey(?![aeiou])/g, 'i'],
  [/oo/g, 'u'],
  [/zh/g, 'l'],
  [/(?<=[^aeiou])e(?=s?$)/g, 'A'],
  [/y(?![aeiou])/g, 'i'],
];

const SAME_SOUNDS: Rule[] = [
  [/[^a-zA-Z]/g, ''],
  [/x/g, 'ks'],
  [/q/g, 'k'],
  [/w/g, 'v'],
  [/ph/g, 'f'],
  [/(?<=[bcdgjkst])h+/g, ''],
  [/(.)\1+/g, '$1'],
];

const respell = (text: string, rules: Rule[]) =>
  rules.reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text);

function romanise(letter: string, index: number, word: string): string {
  const latin = anyAscii(letter).toLowerCase();
  const sound = AMBIGUOUS_LETTERS.includes(letter)
    ? latin.toUpperCase()
    : (SPOKEN_AS.get(placeOf(letter)) ?? latin);
  return isConsonant(letter) && !isVowelSign(word.charAt(index + 1)) ? `${sound}A` : sound;
}

/** 0 for Latin, and another number for each Indian script. */
export function scriptOf(word: string): number {
  return Math.floor(word.charCodeAt(0) / 128);
}

/** Roughly how a folded word is spoken, whatever its script. It is stored. */
export function soundOf(word: string): string {
  const indic = respell(word.normalize('NFC'), CLUSTERS);
  const romanised = indic.replace(INDIC_LETTER, romanise);
  const letters =
    romanised === indic ? respell(anyAscii(word).toLowerCase(), ENGLISH_SPELLINGS) : romanised;
  return respell(letters, SAME_SOUNDS);
}

const CONSONANT_FAMILIES: Rule[] = [
  [/[aeiouAUhyY]/g, ''],
  [/[gK]/g, 'k'],
  [/[dDT]/g, 't'],
  [/[bfvP]/g, 'p'],
  [/[cjzC]/g, 's'],
  [/[mM]/g, 'n'],
  [/(.)\1+/g, '$1'],
];

/** A coarse phonetic key, which spellings of one word share or nearly share. */
export function consonantsOf(sound: string): string {
  return respell(sound, CONSONANT_FAMILIES);
}
