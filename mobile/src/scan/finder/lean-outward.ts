import type { Point } from '@/domain/adjustment';
import type { Bitmap } from '@/services/imaging';
import { contrast, toneOfPixel } from './colour';
import {
  cornersOf,
  distance,
  lineThrough,
  pairsAround,
  pointOn,
  type Line,
  type Polygon,
} from './geometry';
import { best, evenSteps, median } from './statistics';
import type { Surfaces } from './surfaces';

const PROBES_PER_SIDE = 16;
/** In pixels: where a probe starts inside the side, and how far outside it gives up. */
const PROBE_START = 2;
const PROBE_END = 20;
/** The distances by which either end of a side may move out. */
const SHIFTS = [0, 1, 2, 3, 5, 7, 10, 14, 19];
/** Cutting off a strip of paper is this many times worse than keeping a strip of table. */
const CUT_COST = 4;
const MARGIN = 0.3;

/** Paper curls and creases, so each side moves out until little of the paper lies beyond it. */
export function leanOutward(corners: Polygon, photo: Bitmap, surfaces: Surfaces): Polygon {
  return cornersOf(pairsAround(corners).map(([from, to]) => leanSide(from, to, photo, surfaces)));
}

function leanSide(from: Point, to: Point, photo: Bitmap, surfaces: Surfaces): Line {
  const side = lineThrough(from, to);
  const length = distance(from, to);
  const surfaceAt = ({ x, y }: Point) => surfaces.toneAt(x, y);
  const probes = evenSteps(PROBES_PER_SIDE).map((share) => {
    const at = (outside: number) => pointOn(side, share * length, -outside);
    return { share, at, paper: surfaceAt(at(-PROBE_START - 1)) };
  });
  const usualStep = median(probes.map(({ at, paper }) => contrast(paper, surfaceAt(at(5)))));

  const bulges = probes.flatMap(({ share, at, paper }) => {
    for (let outside = -PROBE_START; outside <= PROBE_END; outside++) {
      const tone = toneOfPixel(photo, at(outside + 0.5));
      if (contrast(paper, tone) > usualStep * 0.5) return [{ share, outside }];
    }
    return [];
  });

  const cost = ({ start, end }: { start: number; end: number }) =>
    bulges.reduce(
      (sum, { share, outside }) => {
        const spare = start + (end - start) * share - outside;
        return sum + Math.max(0, -spare) * CUT_COST;
      },
      (PROBES_PER_SIDE * (start + end)) / 2,
    );
  const moves = SHIFTS.flatMap((start) => SHIFTS.map((end) => ({ start, end })));
  const { start, end } = best(moves, (move) => -cost(move)) ?? { start: 0, end: 0 };
  return lineThrough(pointOn(side, 0, -start - MARGIN), pointOn(side, length, -end - MARGIN));
}
