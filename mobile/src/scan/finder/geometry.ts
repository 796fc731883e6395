import { WHOLE_PHOTO, type Point } from '@/domain/adjustment';
import type { Size } from '@/domain/image';

/** An endless line through (x, y), heading along the unit vector (dx, dy). */
export interface Line extends Point {
  dx: number;
  dy: number;
}

/** Convex, and clockwise as seen on screen, so its inside is on the right of every side. */
export type Polygon = readonly Point[];

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function partWay(from: Point, to: Point, share: number): Point {
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export function lineThrough(from: Point, to: Point): Line {
  const length = distance(from, to);
  return { x: from.x, y: from.y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length };
}

/** The point reached by going `along` the line and then stepping to its `right`. */
export function pointOn({ x, y, dx, dy }: Line, along: number, right = 0): Point {
  return { x: x + dx * along - dy * right, y: y + dy * along + dx * right };
}

export function reversed({ x, y, dx, dy }: Line): Line {
  return { x, y, dx: -dx, dy: -dy };
}

/** For a side of a polygon, left is outwards. */
export function movedLeft({ x, y, dx, dy }: Line, by: number): Line {
  return { x: x + dy * by, y: y - dx * by, dx, dy };
}

/** Negative for a point on the left. */
export function distanceToRight(line: Line, { x, y }: Point): number {
  return (y - line.y) * line.dx - (x - line.x) * line.dy;
}

export function pointsRightOf<Item extends Point>(lines: Line[], points: Item[]): Item[] {
  let kept = points;
  for (const { x, y, dx, dy } of lines) {
    kept = kept.filter((point) => (point.y - y) * dx >= (point.x - x) * dy);
  }
  return kept;
}

/** The sine of the angle between two lines. */
export function slant(a: Line, b: Line): number {
  return Math.abs(a.dx * b.dy - a.dy * b.dx);
}

/** How far along `line` the other one crosses it. */
export function crossingAlong(line: Line, other: Line): number {
  return distanceToRight(other, line) / (line.dx * other.dy - line.dy * other.dx);
}

/** Each item with the one after it, and the last with the first. */
export function pairsAround<Item>(items: readonly Item[]): [Item, Item][] {
  return items.map((item, index) => [item, items[(index + 1) % items.length] ?? item]);
}

export function frameOf({ width, height }: Size): Polygon {
  return WHOLE_PHOTO.map(({ x, y }) => ({ x: x * width, y: y * height }));
}

export function isInFrame({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && y >= 0 && x < width && y < height;
}

export function sidesOf(polygon: Polygon): Line[] {
  return pairsAround(polygon).map(([from, to]) => lineThrough(from, to));
}

export function cornersOf(sides: readonly Line[]): Polygon {
  return pairsAround(sides).map(([side, next]) => pointOn(side, crossingAlong(side, next)));
}

export function area(polygon: Polygon): number {
  return pairsAround(polygon).reduce((sum, [a, b]) => sum + (a.x * b.y - b.x * a.y) / 2, 0);
}

/** The part of a polygon that is inside another. */
export function clip(polygon: Polygon, bounds: Polygon): Polygon {
  return sidesOf(bounds).reduce(keepRightOf, polygon);
}

function keepRightOf(polygon: Polygon, cut: Line): Polygon {
  return pairsAround(polygon).flatMap(([from, to]) => {
    const [start, end] = [distanceToRight(cut, from), distanceToRight(cut, to)];
    const kept = start >= 0 ? [from] : [];
    if (start * end >= 0) return kept;
    return [...kept, partWay(from, to, start / (start - end))];
  });
}
