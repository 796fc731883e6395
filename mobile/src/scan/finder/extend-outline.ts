import type { Point } from '@/domain/adjustment';
import { contrast, usualTone } from './colour';
import { distance, lineThrough, pointOn } from './geometry';
import { neighbours, stretch, type Side } from './sides';
import { best, evenSteps } from './statistics';
import type { Surfaces } from './surfaces';

/** The cosine of the angle by which a band's far edge may differ from its near one. */
const PARALLEL = 0.98;
/** In pixels. */
const NARROWEST_BAND = 8;
/** As a share of the rest of the page. */
const WIDEST_BAND = 0.4;
const LEAST_SUPPORT = 0.12;
const LEAST_CONTRAST = 0.25;
/** In pixels past each end of a band: where it is compared with the ground. */
const GROUND_PROBES = [4, 7, 10, 14, 18];

/**
 * The edge of a coloured heading can be clearer than the paper's own. Where the two sides next to
 * it carry on to a further edge, around a band that stands out from the ground, the page ends there.
 */
export function extendOverBands(outline: Side[], allSides: Side[], surfaces: Surfaces): Side[] {
  return neighbours(outline).map(({ before, side, after, opposite }) => {
    if (before.isFrame && after.isFrame) return side;
    const widest = stretch(opposite, before, side).length * WIDEST_BAND;

    function endsBand(far: Side): boolean {
      if (side.line.dx * far.line.dx + side.line.dy * far.line.dy < PARALLEL) return false;
      const [start, end] = [stretch(side, before, far), stretch(far, after, side)];
      return (
        [start, end].every(({ length }) => length >= NARROWEST_BAND && length <= widest) &&
        [start, end, stretch(before, far, after)].every(
          ({ support }) => support >= LEAST_SUPPORT,
        ) &&
        (before.isFrame || standsOut(start.middle, end.middle, surfaces)) &&
        (after.isFrame || standsOut(end.middle, start.middle, surfaces))
      );
    }

    return best(allSides.filter(endsBand), (far) => stretch(side, before, far).length) ?? side;
  });
}

/** Whether the band between two points differs from the ground behind the first. */
function standsOut(start: Point, end: Point, surfaces: Surfaces): boolean {
  const line = lineThrough(start, end);
  const length = distance(start, end);
  const toneAlong = (distances: number[]) =>
    usualTone(
      distances.map((along) => pointOn(line, along)).map(({ x, y }) => surfaces.toneAt(x, y)),
    );
  const band = toneAlong(evenSteps(9).map((share) => share * length));
  const ground = toneAlong(GROUND_PROBES.map((past) => -past));
  return contrast(band, ground) >= LEAST_CONTRAST;
}
