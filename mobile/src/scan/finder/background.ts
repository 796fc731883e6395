import type { Point } from '@/domain/adjustment';
import { isSameTone, shareLike, type Tone } from './colour';
import { crossingAlong, movedLeft, pointOn, type Line } from './geometry';
import type { SideInOutline } from './sides';
import { evenSteps, share } from './statistics';
import type { Surfaces } from './surfaces';

const PROBES_PER_LINE = 12;
/** In pixels outside a side. */
const BACKGROUND_DEPTHS = [3, 8, 16];
/** A tone that makes up less of the background than this is there by chance. */
const RARE_SHARE = 0.06;

/** What the page lies on, as seen beyond its other three sides. */
export function backgroundElsewhere(
  { before, side, after, opposite }: SideInOutline,
  surfaces: Surfaces,
): Tone[] {
  return BACKGROUND_DEPTHS.flatMap((depth) => [
    ...tonesAlong(opposite.line, movedLeft(before.line, depth), side.line, surfaces),
    ...tonesAlong(side.line, movedLeft(after.line, depth), opposite.line, surfaces),
    ...tonesAlong(after.line, movedLeft(opposite.line, depth), before.line, surfaces),
  ]);
}

/** Whether next to none of the background has this tone, even allowing for shadows. */
export function isRareIn(background: Tone[], tone: Tone): boolean {
  return shareLike(tone, background) < RARE_SHARE;
}

/** Whether the background has this very tone, with no allowance for shadows. */
export function repeatsIn(background: Tone[], tone: Tone): boolean {
  return share(background, (other) => isSameTone(tone, other)) >= RARE_SHARE;
}

/** The tones on the part of a line between two others, as far as the photo shows it. */
export function tonesAlong(from: Line, line: Line, to: Line, surfaces: Surfaces): Tone[] {
  const [start, end] = [crossingAlong(line, from), crossingAlong(line, to)];
  const probes = evenSteps(PROBES_PER_LINE).map((share) =>
    pointOn(line, start + (end - start) * share),
  );
  return tonesInView(probes, surfaces);
}

export function tonesInView(points: Point[], surfaces: Surfaces): Tone[] {
  return points
    .filter(({ x, y }) => x > 0 && y > 0 && x < surfaces.width && y < surfaces.height)
    .map(({ x, y }) => surfaces.toneAt(x, y));
}
