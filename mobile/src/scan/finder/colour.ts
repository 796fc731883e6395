import { clamp, median, share } from './statistics';

/** One number, with brightness in its top byte, so that `Math.max` picks the brighter colour. */
type Colour = number;

/** A change of tint marks a new surface more surely than a change of light does. */
const TINT_WEIGHT = 1.5;
const DEEPEST_SHADOW = 0.6;
const SAME_SURFACE_CONTRAST = 0.15;
/** Added to the light wherever it divides, or noise in the dark would look like contrast. */
export const NOISE_FLOOR = 40;

export function colourOf(red: number, green: number, blue: number): Colour {
  return (((red + 2 * green + blue) >> 3) << 24) | (red << 16) | (green << 8) | blue;
}

export interface Tone {
  light: number;
  /** Red against blue. */
  warmth: number;
  /** Green against both. */
  greenness: number;
}

export function toneOf(colour: Colour): Tone {
  const red = (colour >> 16) & 255;
  const green = (colour >> 8) & 255;
  const blue = colour & 255;
  return {
    light: (red + 2 * green + blue) >> 2,
    warmth: red - blue,
    greenness: green - ((red + blue) >> 1),
  };
}

export function medianTone(tones: Tone[]): Tone {
  return {
    light: median(tones.map((tone) => tone.light)),
    warmth: median(tones.map((tone) => tone.warmth)),
    greenness: median(tones.map((tone) => tone.greenness)),
  };
}

/** As a share of the light, so that it is the same in a dim room and a bright one. */
export function contrast(a: Tone, b: Tone): number {
  const tint = Math.abs(a.warmth - b.warmth) + Math.abs(a.greenness - b.greenness);
  return (
    (Math.abs(a.light - b.light) + TINT_WEIGHT * tint) / (Math.max(a.light, b.light) + NOISE_FLOOR)
  );
}

export function isSameTone(a: Tone, b: Tone): boolean {
  return contrast(a, b) < SAME_SURFACE_CONTRAST;
}

/** Whether `tone` could be the same surface as `lit`, in the same light or in a shadow. */
function isShadeOf(lit: Tone, tone: Tone): boolean {
  const shade = clamp(tone.light / (lit.light + 1), DEEPEST_SHADOW, 1);
  const shaded = {
    light: lit.light * shade,
    warmth: lit.warmth * shade,
    greenness: lit.greenness * shade,
  };
  return isSameTone(shaded, tone);
}

/** The share of the others that could be the same surface as this tone, lit or shaded. */
export function shareLike(tone: Tone, others: Tone[]): number {
  return share(others, (other) =>
    tone.light > other.light ? isShadeOf(tone, other) : isShadeOf(other, tone),
  );
}
