import type { Size } from '@/domain/image';
import { NOISE_FLOOR, type Tone } from './colour';
import { clamp, evenSteps, median } from './statistics';

/** Tones are sorted into a cube of bins, this many to a side. */
const BINS = 16;
/** Wide for light and narrow for tint, since a shadow changes mostly the light. */
const LIGHT_STEP = 24;
const TINT_STEP = 0.04;
const NEIGHBOURS = [1, -1, BINS, -BINS, BINS * BINS, -BINS * BINS];
const NEIGHBOUR_WEIGHT = 0.3;
/** Keeps a tone that is rare everywhere from counting as the page's. */
const RARE = 0.03;

/**
 * People point the camera at the page. So a tone that is common in the middle of the photo is
 * probably the page's (near 1), and one that is common around the rim is probably not (near 0).
 */
export function learnPageTones(toneAt: (x: number, y: number) => Tone, { width, height }: Size) {
  const at = (x: number, y: number) => toneAt(x * width, y * height);
  // An arc sine crowds the steps towards the middle.
  const central = evenSteps(24).map((step) => 0.5 + Math.asin(2 * step - 1) / 4);
  const middleTones = central.flatMap((y) => central.map((x) => at(x, y)));
  const medianLight = 1 + median(middleTones.map((tone) => tone.light));
  const middle = shareOfEachBin(middleTones);
  const rim = shareOfEachBin(
    evenSteps(80).flatMap((step) => [at(step, 0), at(step, 1), at(0, step), at(1, step)]),
  );
  const likelihoods = middle.map((share, bin) => share / (share + (rim[bin] ?? 0) + RARE));
  // A clipboard or a mat is in the middle too, but it is darker than the paper on it.
  return (tone: Tone) => (likelihoods[binOf(tone)] ?? 0) * Math.min(1, tone.light / medianLight);
}

function shareOfEachBin(tones: Tone[]): Float32Array {
  const shares = new Float32Array(BINS ** 3);
  const add = (bin: number, weight: number) => {
    shares[bin] = (shares[bin] ?? 0) + weight / tones.length;
  };
  for (const bin of tones.map(binOf)) {
    add(bin, 1);
    for (const offset of NEIGHBOURS) add(bin + offset, NEIGHBOUR_WEIGHT);
  }
  return shares;
}

function binOf({ light, warmth, greenness }: Tone): number {
  const step = TINT_STEP * (light + NOISE_FLOOR + Math.abs(warmth) + Math.abs(greenness));
  const warmthBin = clamp(Math.round(warmth / step) + BINS / 2, 0, BINS - 1);
  const greenBin = clamp(Math.round(greenness / step) + BINS / 2, 0, BINS - 1);
  return (((light / LIGHT_STEP) | 0) * BINS + warmthBin) * BINS + greenBin;
}
