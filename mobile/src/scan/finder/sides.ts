import type { Trace } from './edge-map';
import { scoreEdge } from './edge-score';
import { crossingAlong, pointOn, sidesOf, type Line, type Polygon } from './geometry';
import type { Surfaces } from './surfaces';

/** A line that might be a side of the page, which would then lie on its right. */
export interface Side {
  line: Line;
  isFrame: boolean;
  /** Up to 1: how well the line is borne out between two distances along it. */
  support: (from: number, to: number) => number;
}

/** A page may run off the photo, so its border is a side too, though a weaker one than a clear edge. */
const FRAME_SUPPORT = 0.17;

/** For the part of a side that is outside the photo. */
const UNSEEN_SUPPORT = 0.1;

export function frameSides(frame: Polygon): Side[] {
  return sidesOf(frame).map((line) => ({ line, isFrame: true, support: () => FRAME_SUPPORT }));
}

/** The page could be on either side of a line, so each line is taken in both directions. */
export function bothWays({ line, spacing, samples }: Trace, surfaces: Surfaces): Side[] {
  const back = { ...pointOn(line, (samples.length - 1) * spacing), dx: -line.dx, dy: -line.dy };
  const scores = samples.map(
    (edge) => edge && scoreEdge({ ...line, x: edge.x, y: edge.y }, surfaces),
  );
  const forwards = scores.map((score) => score?.pageOnRight ?? 0);
  const backwards = scores.map((score) => score?.pageOnLeft ?? 0).reverse();
  return [sideAlong(line, spacing, forwards), sideAlong(back, spacing, backwards)];
}

export function linesOf(sides: Side[]): Line[] {
  return sides.map((side) => side.line);
}

/** The part of a side between two others that cross it. */
export function segment(from: Side, side: Side, to: Side) {
  const start = crossingAlong(side.line, from.line);
  const end = crossingAlong(side.line, to.line);
  const middle = pointOn(side.line, (start + end) / 2);
  return { middle, support: side.support(start, end) };
}

export type SideInOutline = Record<'before' | 'side' | 'after' | 'opposite', Side>;

/** Each of an outline's four sides, with the other three. */
export function neighbours(outline: Side[]): SideInOutline[] {
  return outline.map((side, index) => {
    const [after = side, opposite = side, before = side] = [...outline, ...outline].slice(
      index + 1,
    );
    return { before, side, after, opposite };
  });
}

function sideAlong(line: Line, spacing: number, scores: number[]): Side {
  let total = 0;
  const totalBefore = [0, ...scores.map((score) => (total += score))];
  const count = scores.length;
  const totalAt = (sample: number) =>
    sample < 0
      ? sample * UNSEEN_SUPPORT
      : (totalBefore[sample] ?? total + (sample - count) * UNSEEN_SUPPORT);

  return {
    line,
    isFrame: false,
    support(from, to) {
      const first = Math.ceil(from / spacing);
      const last = Math.ceil(to / spacing);
      return (totalAt(last) - totalAt(first)) / (last - first);
    },
  };
}
