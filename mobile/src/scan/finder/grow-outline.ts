import type { Point } from '@/domain/adjustment';
import {
  crossingAlong,
  distance,
  lineThrough,
  pairsAround,
  partWay,
  pointOn,
  slant,
  type Line,
  type Polygon,
} from './geometry';
import { best, evenSteps, share } from './statistics';
import type { Surfaces } from './surfaces';
import type { RegionMap } from './watershed';

/** What the crop gains by taking in a pixel. Undefined outside the photo. */
type GainMap = (point: Point) => number | undefined;

/** Runs outwards from a side. */
interface Ray {
  line: Line;
  /** What the crop gains by taking in the first so many pixels of the ray. */
  gains: number[];
  /** Where that gain is greatest. */
  end: Point;
}

const RAYS_PER_SIDE = 20;
/** Cutting off some of the page is far worse than keeping as much of the table. */
const GAIN = { page: 12, pageColoured: 2, enclosed: 0.4, background: -1 };
/** An enclosed area beside the page is a flap or a heading, unless this much all round is enclosed. */
const PATTERNED_SHARE = 0.1;
/** In pixels outside a side. */
const PATTERN_DEPTHS = [4, 10];
/** In pixels: how much background a ray crosses in search of more of the page. */
const LOOK_AHEAD = 24;
/** For each ray. Less is only the blur of the paper's edge. */
const LEAST_GAIN = 1;
/** The sine of the largest angle by which a side turns in one move. */
const SHARPEST_TURN = 0.5;

/** Folded or curled paper has no straight sides, so each side moves out until it clears the page. */
export function growOutline(outline: Polygon, regionAt: RegionMap, surfaces: Surfaces): Polygon {
  let corners = outline;
  // Twice around, since each move lengthens the two sides next to it.
  for (let move = 0; move < 2 * outline.length; move++) {
    const plainness = 1 - enclosedElsewhere(corners, regionAt) / PATTERNED_SHARE;
    corners = moveFirstSide(corners, (point) => {
      const region = regionAt(point);
      if (region !== 'enclosed') return region && GAIN[region];
      const likelihood = surfaces.pageLikelihood(surfaces.toneAt(point.x, point.y));
      return Math.max(GAIN.background, GAIN.enclosed * plainness + GAIN.pageColoured * likelihood);
    });
  }
  return corners;
}

/** The corners come back starting from the next side. */
function moveFirstSide(corners: Polygon, gainAt: GainMap): Polygon {
  const [start, end, behindEnd, behindStart] = corners;
  if (!start || !end || !behindEnd || !behindStart) return corners;
  const side = lineThrough(start, end);
  const rays = evenSteps(RAYS_PER_SIDE).map((step) => {
    const origin = partWay(start, end, step);
    const line = { ...lineThrough(partWay(behindStart, behindEnd, step), origin), ...origin };
    return castRay(line, gainAt);
  });

  const moved = bestLine(side, rays);
  const meet = (line: Line) => pointOn(line, crossingAlong(line, moved));
  return [
    meet(lineThrough(behindEnd, end)),
    behindEnd,
    behindStart,
    meet(lineThrough(behindStart, start)),
  ];
}

/** The share of what lies just beyond the other three sides that is enclosed, as on a checked cloth. */
function enclosedElsewhere(corners: Polygon, regionAt: RegionMap): number {
  const regions = pairsAround(corners)
    .slice(1)
    .flatMap(([from, to]) => {
      const [side, length] = [lineThrough(from, to), distance(from, to)];
      return evenSteps(RAYS_PER_SIDE).flatMap((step) =>
        PATTERN_DEPTHS.map((depth) => regionAt(pointOn(side, step * length, -depth))),
      );
    })
    .filter((region) => region === 'background' || region === 'enclosed');
  return share(regions, (region) => region === 'enclosed');
}

function castRay(line: Line, gainAt: GainMap): Ray {
  const gains = [0];
  let [gain, bestGain, bestLength] = [0, 0, 0];
  for (let length = 1; gain >= bestGain - LOOK_AHEAD; length++) {
    const pixelGain = gainAt(pointOn(line, length + 0.5));
    if (pixelGain === undefined) break;
    gain += pixelGain;
    gains.push(gain);
    if (gain > bestGain) [bestGain, bestLength] = [gain, length];
  }
  return { line, gains, end: pointOn(line, bestLength) };
}

/** The side itself, unless a line through the ends of two rays is clearly better. */
function bestLine(side: Line, rays: Ray[]): Line {
  const atMost = rays.reduce((sum, { gains }) => sum + Math.max(...gains), 0) / rays.length;
  if (atMost < LEAST_GAIN) return side;
  const candidates = rays
    .flatMap((ray, index) => rays.slice(index + 1).map((later) => lineThrough(ray.end, later.end)))
    .filter((line) => slant(line, side) < SHARPEST_TURN);
  const line = best(candidates, (candidate) => meanGain(candidate, rays)) ?? side;
  return meanGain(line, rays) < LEAST_GAIN ? side : line;
}

/** A side never moves inwards. */
function meanGain(side: Line, rays: Ray[]): number {
  let total = 0;
  for (const { line, gains } of rays) {
    const length = Math.round(crossingAlong(line, side));
    if (length < 0) return -Infinity;
    total += gains[Math.min(length, gains.length - 1)] ?? 0;
  }
  return total / rays.length;
}
