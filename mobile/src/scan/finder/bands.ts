import type { Point } from '@/domain/adjustment';
import { isSameTone, medianTone, shareLike, type Tone } from './colour';
import { crossingAlong, isInFrame, movedLeft, pointOn, type Line } from './geometry';
import { neighbours, type Side, type SideInOutline } from './sides';
import { evenSteps, share } from './statistics';
import type { Surfaces } from './surfaces';

/** In pixels. What lies beyond a side is judged in strips this wide. */
const STRIP = 3;
/** In strips: how far a band is followed without a sign of it, as across its own lettering. */
const LOOK_AHEAD = 3;
const SAMPLES_PER_LINE = 12;
/** Not all of a strip, since a thumb or a glint may lie across it. */
const MOSTLY = 0.7;
/** In pixels outside a side. */
const BACKGROUND_DEPTHS = [3, 8, 16];
/** A tone that makes up less of the background than this is there by chance. */
const RARE_SHARE = 0.06;
/** With less support than this past a corner, a side ends there. */
const FAINT_SUPPORT = 0.15;

/**
 * The inner edge of a coloured heading can be clearer than the paper's own. A page lies on the same
 * background all round, so a side moves out over any colour that is beyond none of the others.
 */
export function extendOverBands(outline: Side[], surfaces: Surfaces): Line[] {
  return neighbours(outline).map((place) => movedLeft(place.side.line, bandWidth(place, surfaces)));
}

function bandWidth(place: SideInOutline, surfaces: Surfaces): number {
  const { before, side, after } = place;
  const endsInView = (depth: number) =>
    [before, after]
      .map((end) => ({ ...end, along: crossingAlong(end.line, movedLeft(side.line, depth)) }))
      .filter(({ line, along }) => isInFrame(pointOn(line, along, -STRIP), surfaces));

  const ends = endsInView(2 * STRIP);
  const runsOn =
    ends.length > 0 &&
    ends.every(({ support, along }) => support(along - STRIP, along + STRIP) > FAINT_SUPPORT);
  const background = backgroundElsewhere(place, surfaces);

  function isBand(depth: number): boolean {
    const strip = tonesBetween(before.line, movedLeft(side.line, depth), after.line, surfaces);
    // Unless the page's edges are seen to run on past the corners, only an even colour will do.
    if (!runsOn && shareLike(medianTone(strip), strip) < MOSTLY) return false;
    // A stripe of the cloth, or a book against the page, runs on past the strip's ends.
    const pastEnds = endsInView(depth).map(({ line, along }) => {
      const points = BACKGROUND_DEPTHS.map((past) => pointOn(line, along, -past));
      return medianTone(tonesInView(points, surfaces));
    });
    const standsOut = (tone: Tone) =>
      !pastEnds.some((past) => isSameTone(past, tone)) && shareLike(tone, background) < RARE_SHARE;
    return share(strip, standsOut) >= MOSTLY;
  }

  let strips = 0;
  let width = 0;
  for (let depth = STRIP; depth <= width + LOOK_AHEAD * STRIP; depth += STRIP) {
    if (!isBand(depth)) continue;
    strips++;
    width = depth;
  }
  // One strip alone may be the paper's own shadow, and scattered ones are clutter.
  return strips > Math.max(1, width / STRIP / 2) ? width + STRIP / 2 : 0;
}

/** What the page lies on, as seen beyond its other three sides. */
function backgroundElsewhere({ before, side, after, opposite }: SideInOutline, surfaces: Surfaces) {
  return BACKGROUND_DEPTHS.flatMap((depth) => [
    ...tonesBetween(opposite.line, movedLeft(before.line, depth), side.line, surfaces),
    ...tonesBetween(side.line, movedLeft(after.line, depth), opposite.line, surfaces),
    ...tonesBetween(after.line, movedLeft(opposite.line, depth), before.line, surfaces),
  ]);
}

/** The tones on the part of a line between two others. */
function tonesBetween(from: Line, line: Line, to: Line, surfaces: Surfaces): Tone[] {
  const [start, end] = [crossingAlong(line, from), crossingAlong(line, to)];
  const points = evenSteps(SAMPLES_PER_LINE).map((step) =>
    pointOn(line, start + (end - start) * step),
  );
  return tonesInView(points, surfaces);
}

function tonesInView(points: Point[], surfaces: Surfaces): Tone[] {
  return points
    .filter((point) => isInFrame(point, surfaces))
    .map(({ x, y }) => surfaces.toneAt(x, y));
}
