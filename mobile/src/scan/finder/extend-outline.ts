import type { Point } from '@/domain/adjustment';
import { contrast, usualTone } from './colour';
import { lineThrough, pointOn } from './geometry';
import { backgroundElsewhere, isRareIn, repeatsIn, tonesAlong, tonesInView } from './background';
import { neighbours, stretch, type Side } from './sides';
import { best } from './statistics';
import type { Surfaces } from './surfaces';

/** The cosine of the angle by which a band's far edge may differ from its near one. */
const PARALLEL = 0.98;
/** In pixels. */
const NARROWEST_BAND = 5;
/** As a share of the rest of the page. */
const WIDEST_BAND = 0.4;
/** Low enough to pass an edge that is off the photo, which cannot be seen to be missing. */
const LEAST_SUPPORT = 0.09;
const LEAST_CONTRAST = 0.25;
/** In pixels past each end of a band: where it is compared with the background. */
const BACKGROUND_PROBES = [4, 7, 10, 14, 18];

/**
 * The edge of a coloured heading can be clearer than the paper's own. Where the two sides next to
 * it carry on to a further edge, around a band that stands out from the background, the page ends there.
 */
export function extendOverBands(outline: Side[], allSides: Side[], surfaces: Surfaces): Side[] {
  return neighbours(outline).map((place) => {
    const { before, side, after, opposite } = place;
    if (before.isFrame && after.isFrame) return side;
    const widest = stretch(opposite, before, side).length * WIDEST_BAND;
    const background = backgroundElsewhere(place, surfaces);

    function endsBand(far: Side): boolean {
      if (side.line.dx * far.line.dx + side.line.dy * far.line.dy < PARALLEL) return false;
      const [start, end] = [stretch(side, before, far), stretch(far, after, side)];
      const isOutlined =
        [start, end].every(({ length }) => length >= NARROWEST_BAND && length <= widest) &&
        [start, end, stretch(before, far, after)].every(({ support }) => support >= LEAST_SUPPORT);
      return (
        isOutlined && standsOut(start.middle, end.middle) && standsOut(end.middle, start.middle)
      );
    }

    /** A stripe of the cloth would run on past this end, and a check would repeat around the page. */
    function standsOut(end: Point, otherEnd: Point): boolean {
      const line = lineThrough(end, otherEnd);
      const band = usualTone(tonesAlong(before.line, line, after.line, surfaces));
      const probes = BACKGROUND_PROBES.map((past) => pointOn(line, -past));
      const pastEnd = tonesInView(probes, surfaces);
      if (pastEnd.length === 0) return isRareIn(background, band);
      return contrast(band, usualTone(pastEnd)) >= LEAST_CONTRAST && !repeatsIn(background, band);
    }

    return best(allSides.filter(endsBand), (far) => stretch(side, before, far).length) ?? side;
  });
}
