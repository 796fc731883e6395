import anyAscii from 'any-ascii';

// A sound is written in small Latin letters, with `c` for "ch", and these four of its own:
//   A  a vowel that may go unspoken: the one inherent in an Indian consonant, or English's silent e
//   M  the anusvara, which is n or m by what follows it
//   D  the retroflex ड, which is heard as d or r
//   Y  the য of Bengali and Odia, which is heard as y or j

// The nine scripts from Devanagari to Malayalam each take 128 code points, in the same order.
const INDIC_LETTER = /[\u0900-\u0d7f]/g;
const placeOf = (letter: string) => letter.charCodeAt(0) % 128;
const isConsonant = (letter: string) => placeOf(letter) >= 0x15 && placeOf(letter) <= 0x39;
/** A vowel sign, or the virama that says there is no vowel. */
const isVowelSign = (letter: string) => placeOf(letter) >= 0x3e && placeOf(letter) <= 0x4d;

/** Where any-ascii follows scholars and not speech. Each stands for its place in every script. */
const SPOKEN_AS = new Map(
  Object.entries({ 'ँ': 'M', 'ं': 'M', 'ੰ': 'M', ऋ: 'ri', 'ृ': 'ri', ड: 'D', ढ: 'D' }).map(
    ([letter, sound]) => [placeOf(letter), sound],
  ),
);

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
  [/[tc]ch/g, 'ch'],
  [/c(?!h)/g, 'k'],
  [/que$/g, 'k'],
  [/ee|ea/g, 'i'],
  [/oo/g, 'u'],
  [/zh/g, 'l'],
  [/(?<=[^aeiou])e(?=s?$)/g, 'A'],
  [/y(?![aeiou])/g, 'i'],
];

const SAME_SOUNDS: Rule[] = [
  [/[^a-zAMDY]/g, ''],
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
  const sound = /[যଯ]/.test(letter)
    ? 'Y'
    : (SPOKEN_AS.get(placeOf(letter)) ?? anyAscii(letter).toLowerCase());
  return isConsonant(letter) && !isVowelSign(word.charAt(index + 1)) ? `${sound}A` : sound;
}

/** 0 for Latin, and another number for each Indian script. */
export function scriptOf(word: string): number {
  return Math.floor(word.charCodeAt(0) / 128);
}

/** Roughly how a folded word is spoken, whatever its script. */
export function soundOf(word: string): string {
  const indic = respell(word.normalize('NFC'), CLUSTERS);
  const romanised = indic.replace(INDIC_LETTER, romanise);
  const letters =
    romanised === indic ? respell(anyAscii(word).toLowerCase(), ENGLISH_SPELLINGS) : romanised;
  return respell(letters, SAME_SOUNDS);
}

const CONSONANT_FAMILIES: Rule[] = [
  [/[aeiouAhyY]/g, ''],
  [/g/g, 'k'],
  [/[dD]/g, 't'],
  [/[bfv]/g, 'p'],
  [/[cjz]/g, 's'],
  [/[mM]/g, 'n'],
  [/(.)\1+/g, '$1'],
];

/** A coarse phonetic key, which spellings of one word share or nearly share. It is stored. */
export function consonantsOf(sound: string): string {
  return respell(sound, CONSONANT_FAMILIES);
}

function costTable(groups: [cost: number, keys: string][]): Map<string, number> {
  return new Map(groups.flatMap(([cost, keys]) => keys.split(' ').map((key) => [key, cost])));
}

/** What it costs to hear one sound as another. Tamil has one letter for k and g, and so on. */
const SWAP_COSTS = costTable([
  [0, 'Aa Mn Mm Dd Yy Yj'],
  [0.1, 'Ao Ae'],
  [0.2, 'Au Dr ie uo iy iY bv fp jz sz kg td tD pb cs'],
  [0.35, 'Ai ae ao au cj gj ck uv ov'],
  [0.5, 'ai eo eu io iu ey mn sj yj'],
]);

/** What it costs for a sound to be in only one of two words. */
const GAP_COSTS = costTable([
  [0.02, 'A'],
  [0.3, 'a h y Y'],
  [0.4, 'e i o u M'],
  [0.6, 'v'],
]);

const swapCost = (a: string, b: string) =>
  a === b ? 0 : (SWAP_COSTS.get(a + b) ?? SWAP_COSTS.get(b + a) ?? 1.5);
const gapCost = (sound: string) => GAP_COSTS.get(sound) ?? 1;

/** An edit distance in which a missing consonant costs 1, and sounds that are alike cost less. */
export function soundDistance(first: string, second: string): number {
  let above = [0];
  for (const b of second) above.push((above.at(-1) ?? 0) + gapCost(b));

  for (const a of first) {
    const row = [(above[0] ?? 0) + gapCost(a)];
    for (const [index, b] of [...second].entries()) {
      row.push(
        Math.min(
          (above[index] ?? 0) + swapCost(a, b),
          (above[index + 1] ?? 0) + gapCost(a),
          (row[index] ?? 0) + gapCost(b),
        ),
      );
    }
    above = row;
  }
  return above.at(-1) ?? 0;
}
