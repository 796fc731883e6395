import type { Point } from '@/domain/adjustment';
import type { Bitmap } from '@/services/imaging';
import type { Tone } from './colour';
import type { Surfaces } from './surfaces';

/** A small square of the photo. */
export interface Patch extends Point {
  tone: Tone;
  pageLikelihood: number;
  hasPrint: boolean;
}

const PATCH_SIZE = 10;
/** Ink is at most this bright, as a share of the paper under it. */
const PALEST_INK = 0.85;
/** And darker by this many levels more, so that the grain of a dark table is not ink. */
const GRAIN = 5;

export function surveyPatches(photo: Bitmap, surfaces: Surfaces): Patch[] {
  const patches: Patch[] = [];
  const half = PATCH_SIZE / 2;
  const diagonal = Array.from({ length: PATCH_SIZE }, (_, index) => index - half);
  for (let y = half; y + half <= photo.height; y += PATCH_SIZE) {
    for (let x = half; x + half <= photo.width; x += PATCH_SIZE) {
      const tone = surfaces.toneAt(x, y);
      const hasPrint = diagonal.some((step) => isInk(photo, surfaces, x + step, y + step));
      patches.push({ x, y, tone, pageLikelihood: surfaces.pageLikelihood(tone), hasPrint });
    }
  }
  return patches;
}

function isInk({ pixels, width }: Bitmap, surfaces: Surfaces, x: number, y: number): boolean {
  const at = (y * width + x) * 4;
  const light =
    (((pixels[at] ?? 0) + 2 * (pixels[at + 1] ?? 0) + (pixels[at + 2] ?? 0)) >> 2) + GRAIN;
  // Paper on both sides, or the dark side of any edge would pass.
  return (
    light < PALEST_INK * surfaces.toneAt(x - 2, y - 2).light &&
    light < PALEST_INK * surfaces.toneAt(x + 2, y + 2).light
  );
}
