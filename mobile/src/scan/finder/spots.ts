import type { Point } from '@/domain/adjustment';
import type { Bitmap } from '@/services/imaging';
import type { Tone } from './colour';
import { distanceToRight, type Line } from './geometry';
import type { Surfaces } from './surfaces';

/** A small square of the photo. */
export interface Spot extends Point {
  tone: Tone;
  pageLikelihood: number;
  hasPrint: boolean;
}

const SPOT_SIZE = 10;
/** Ink is at most this bright, as a share of the paper under it. */
const PALEST_INK = 0.8;

export function surveySpots(photo: Bitmap, surfaces: Surfaces): Spot[] {
  const spots: Spot[] = [];
  const half = SPOT_SIZE / 2;
  for (let y = half; y + half <= photo.height; y += SPOT_SIZE) {
    for (let x = half; x + half <= photo.width; x += SPOT_SIZE) {
      const tone = surfaces.toneAt(x, y);
      let hasPrint = false;
      for (let step = -half; step < half && !hasPrint; step++) {
        hasPrint = isInk(photo, surfaces, x + step, y + step);
      }
      spots.push({ x, y, tone, pageLikelihood: surfaces.pageLikelihood(tone), hasPrint });
    }
  }
  return spots;
}

function isInk({ pixels, width }: Bitmap, surfaces: Surfaces, x: number, y: number): boolean {
  const at = (y * width + x) * 4;
  const light = ((pixels[at] ?? 0) + 2 * (pixels[at + 1] ?? 0) + (pixels[at + 2] ?? 0)) / 4 + 5;
  // Paper on both sides, or the dark side of any edge would pass.
  return (
    light < PALEST_INK * surfaces.toneAt(x - 2, y - 2).light &&
    light < PALEST_INK * surfaces.toneAt(x + 2, y + 2).light
  );
}

export function spotsRightOf(lines: Line[], spots: Spot[]): Spot[] {
  return lines.reduce(
    (kept, line) => kept.filter((spot) => distanceToRight(line, spot) >= 0),
    spots,
  );
}
