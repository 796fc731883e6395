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

/** At this share of the way along a side, the paper ends so many pixels outside it. */
interface PaperEnd {
  share: number;
  outside: number;
}

/** How far each end of a side moves out. */
interface Move {
  start: number;
  end: number;
}

const PROBES_PER_SIDE = 16;
/** In pixels: where a probe starts inside the side, and how far outside it gives up. */
const PROBE_START = 2;
const PROBE_END = 20;
/** The distances by which either end of a side may move out. */
const SHIFTS = [0, 1, 2, 3, 5, 7, 10, 14, 19];
/** Cutting off a strip of paper is this many times worse than keeping a strip of table. */
const CUT_COST = 6;
const STEEPEST_BEND = 0.4;
/** In pixels, for what so small a copy cannot show. */
const MARGIN = 0.3;

/** Paper curls and creases, so each side moves out until little of the paper lies beyond it. */
export function leanOutward(corners: Polygon, photo: Bitmap, surfaces: Surfaces): Polygon {
  return cornersOf(pairsAround(corners).map(([from, to]) => leanSide(from, to, photo, surfaces)));
}

function leanSide(from: Point, to: Point, photo: Bitmap, surfaces: Surfaces): Line {
  const side = lineThrough(from, to);
  const length = distance(from, to);
  const { start, end } = cheapestMove(smoothed(probeSide(side, length, photo, surfaces), length));
  return lineThrough(pointOn(side, 0, -start - MARGIN), pointOn(side, length, -end - MARGIN));
}

/** Walks out from the side in several places, until the colour stops being the paper's. */
function probeSide(side: Line, length: number, photo: Bitmap, surfaces: Surfaces): PaperEnd[] {
  const surfaceAt = ({ x, y }: Point) => surfaces.toneAt(x, y);
  const probes = evenSteps(PROBES_PER_SIDE).map((share) => {
    const at = (outside: number) => pointOn(side, share * length, -outside);
    return { share, at, paper: surfaceAt(at(-PROBE_START - 1)) };
  });
  const usualStep = median(probes.map(({ at, paper }) => contrast(paper, surfaceAt(at(5)))));

  return probes.flatMap(({ share, at, paper }) => {
    for (let outside = -PROBE_START; outside <= PROBE_END; outside++) {
      const tone = toneOfPixel(photo, at(outside + 0.5));
      if (contrast(paper, tone) > usualStep / 2) return [{ share, outside }];
    }
    return [];
  });
}

/** Paper bends gently. A probe that ran much further than its neighbours left it for a pale stripe. */
function smoothed(ends: PaperEnd[], length: number): PaperEnd[] {
  return ends.map(({ share }) => {
    const reaches = ends.map(
      (end) => Math.max(0, end.outside) + Math.abs(end.share - share) * length * STEEPEST_BEND,
    );
    return { share, outside: Math.min(...reaches) };
  });
}

function cheapestMove(ends: PaperEnd[]): Move {
  const bulges = ends.filter(({ outside }) => outside > 0);
  function cost({ start, end }: Move): number {
    const cutOff = bulges.reduce(
      (sum, { share, outside }) => sum + Math.max(0, outside - start - (end - start) * share),
      0,
    );
    return (CUT_COST * cutOff) / PROBES_PER_SIDE + (start + end) / 2;
  }
  const moves = SHIFTS.flatMap((start) => SHIFTS.map((end) => ({ start, end })));
  return best(moves, (move) => -cost(move)) ?? { start: 0, end: 0 };
}
