import type { Point } from '@/domain/adjustment';
import type { Size } from '@/domain/image';
import { crossingAlong, pointOn, type Polygon } from './geometry';
import type { Side } from './sides';

/** Four sides that close around something. Each corner is the start of the side with its index. */
export interface Outline {
  corners: Polygon;
  sides: Side[];
  /** Up to 1: how well edges bear the sides out. */
  support: number;
}

interface Corner {
  point: Point;
  leaving: Side;
  /** Distances along the side that arrives here and the one that leaves. */
  arrivesAt: number;
  leavesAt: number;
  /** How strongly the two sides carry on past the corner, which a page's sides do not. */
  overrun: number;
  onward: Leg[];
}

/** The walk along one side to the next corner. */
interface Leg {
  corner: Corner;
  support: number;
  /** Grows with length too, since a short segment is easily well supported by chance. */
  evidence: number;
}

/** The sine of the sharpest corner that tilt makes of a right angle. */
const SHARPEST_CORNER = 0.7;
/** As a share of the photo's size: how far outside it a corner may lie. */
const OVERHANG = 0.2;
/** In pixels. */
const SHORTEST_SIDE = 24;
const OVERRUN = { from: 3, to: 15 };
const OVERRUN_COST = 0.9;
const WEAKEST_SIDE = 0.06;
const BEAM_WIDTH = 5;

/** Every way to walk clockwise around four sides, the best supported first. */
export function findOutlines(sides: Side[], size: Size): Outline[] {
  const cornersAhead = new Map(sides.map((side) => [side, rightTurns(side, sides, size)]));
  const corners = [...cornersAhead.values()].flat();
  for (const corner of corners)
    corner.onward = legsFrom(corner, cornersAhead.get(corner.leaving) ?? []);
  pruneLegs(corners);
  return corners
    .filter(({ leaving }) => leaving.line.dx > 0.5)
    .flatMap(outlinesFrom)
    .sort((a, b) => b.support - a.support);
}

function rightTurns(arriving: Side, sides: Side[], { width, height }: Size): Corner[] {
  const corners: Corner[] = [];
  const { line } = arriving;
  for (const leaving of sides) {
    if (line.dx * leaving.line.dy - line.dy * leaving.line.dx < SHARPEST_CORNER) continue;
    const arrivesAt = crossingAlong(line, leaving.line);
    const point = pointOn(line, arrivesAt);
    const offCentre = Math.max(Math.abs(point.x / width - 0.5), Math.abs(point.y / height - 0.5));
    if (offCentre > 0.5 + OVERHANG) continue;

    const leavesAt = crossingAlong(leaving.line, line);
    const overrun =
      (arriving.isFrame ? 0 : arriving.support(arrivesAt + OVERRUN.from, arrivesAt + OVERRUN.to)) +
      (leaving.isFrame ? 0 : leaving.support(leavesAt - OVERRUN.to, leavesAt - OVERRUN.from));
    corners.push({ point, leaving, arrivesAt, leavesAt, overrun, onward: [] });
  }
  return corners;
}

function legsFrom({ leaving, leavesAt }: Corner, ahead: Corner[]): Leg[] {
  const legs: Leg[] = [];
  for (const corner of ahead) {
    const length = corner.arrivesAt - leavesAt;
    if (length < SHORTEST_SIDE) continue;
    const support =
      leaving.support(leavesAt, corner.arrivesAt) * (1 - OVERRUN_COST * corner.overrun);
    if (support >= WEAKEST_SIDE)
      legs.push({ corner, support, evidence: support * Math.sqrt(length) });
  }
  return legs;
}

/** A beam search, since a checked cloth has too many walks to try. It looks one leg ahead. */
function pruneLegs(corners: Corner[]) {
  const bestEvidence = new Map(
    corners.map((corner) => [corner, Math.max(0, ...corner.onward.map((leg) => leg.evidence))]),
  );
  const score = (leg: Leg) => leg.evidence * (bestEvidence.get(leg.corner) ?? 0);
  for (const { onward } of corners) {
    if (onward.length > BEAM_WIDTH) onward.sort((a, b) => score(b) - score(a)).splice(BEAM_WIDTH);
  }
}

/** The outlines whose top left corner this is. */
function outlinesFrom(start: Corner): Outline[] {
  const outlines: Outline[] = [];
  for (const top of start.onward) {
    for (const right of top.corner.onward) {
      for (const bottom of right.corner.onward) {
        const left = bottom.corner.onward.find(({ corner }) => corner === start);
        if (!left) continue;
        const corners = [start, top.corner, right.corner, bottom.corner];
        if (corners.some(({ leaving }) => leaving.line.dx > start.leaving.line.dx)) continue;
        outlines.push({
          corners: corners.map(({ point }) => point),
          sides: corners.map(({ leaving }) => leaving),
          // A geometric mean, so that three good sides cannot make up for a missing one.
          support: (top.support * right.support * bottom.support * left.support) ** (1 / 4),
        });
      }
    }
  }
  return outlines;
}
