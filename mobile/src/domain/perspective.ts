import type { Corners, Point } from './adjustment';
import type { Size } from './image';

/** A phone's main camera, in lengths of the photo's longer side. */
const FOCAL_LENGTH = 0.8;

/** Positive where the path from `a` through `b` to `c` bends clockwise. */
function bend(a: Point, b: Point, c: Point): number {
  return (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
}

/** False for corners that cross over, fold inwards or lie on one line. */
export function outlinesPage([a, b, c, d]: Corners): boolean {
  return [bend(a, b, c), bend(b, c, d), bend(c, d, a), bend(d, a, b)].every((turn) => turn > 0);
}

export function turnClockwise(corners: Corners, quarterTurns: number): Corners {
  if (quarterTurns <= 0) return corners;
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  return turnClockwise([bottomLeft, topLeft, topRight, bottomRight], quarterTurns - 1);
}

/**
 * The projection of a unit square onto the corners: (u, v) lands on
 * `origin + u * across + v * down`, divided by that sum's depth.
 */
function project([topLeft, topRight, bottomRight, bottomLeft]: Corners) {
  const farTriangle = bend(topRight, bottomRight, bottomLeft);
  const towards = (corner: Point, depth: number) => ({
    x: corner.x * depth - topLeft.x,
    y: corner.y * depth - topLeft.y,
    depth: depth - 1,
  });
  return {
    origin: { ...topLeft, depth: 1 },
    across: towards(topRight, bend(bottomRight, bottomLeft, topLeft) / farTriangle),
    down: towards(bottomLeft, bend(topLeft, topRight, bottomRight) / farTriangle),
  };
}

/** A point in homogeneous coordinates: it is seen at `x / depth` and `y / depth`. */
type Vector = Point & { depth: number };

export const seenAt = ({ x, y, depth }: Vector): Point => ({ x: x / depth, y: y / depth });

const dot = (a: Vector, b: Vector) => a.x * b.x + a.y * b.y + a.depth * b.depth;

const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.depth - a.depth * b.y,
  y: a.depth * b.x - a.x * b.depth,
  depth: a.x * b.y - a.y * b.x,
});

/** Each row of a matrix's inverse is the cross product of its other two columns. */
function inverseRows(corners: Corners) {
  const { origin, across, down } = project(corners);
  return { x: cross(down, origin), y: cross(origin, across), depth: cross(across, down) };
}

/** Where a place on the page lies in the photo. Both are in fractions. */
export function pageToPhoto(corners: Corners, { x, y }: Point): Vector {
  const { origin, across, down } = project(corners);
  const along = (axis: keyof Vector) => origin[axis] + x * across[axis] + y * down[axis];
  return { x: along('x'), y: along('y'), depth: along('depth') };
}

export function photoToPage(corners: Corners, place: Vector): Vector {
  const rows = inverseRows(corners);
  return { x: dot(rows.x, place), y: dot(rows.y, place), depth: dot(rows.depth, place) };
}

/** The 3 by 3 matrix, row by row, that takes the photo's pixels to the page's. */
export function flatteningMatrix(corners: Corners, photo: Size, page: Size): number[] {
  const rows = inverseRows(corners);
  const inPixels = ({ x, y, depth }: Vector, scale: number) => [
    (x * scale) / photo.width,
    (y * scale) / photo.height,
    depth * scale,
  ];
  return [
    ...inPixels(rows.x, page.width),
    ...inPixels(rows.y, page.height),
    ...inPixels(rows.depth, 1),
  ];
}

/** The page in its true proportions, no longer than its longest side is in the photo. */
export function flatSize(corners: Corners, photo: Size): Size {
  const focalLength = FOCAL_LENGTH * Math.max(photo.width, photo.height);
  // A side that leans away from the camera is longer than it looks.
  const trueLength = ({ x, y, depth }: Vector) =>
    Math.hypot((x - depth / 2) * photo.width, (y - depth / 2) * photo.height, depth * focalLength);
  const seenLength = (from: Point, to: Point) =>
    Math.hypot((to.x - from.x) * photo.width, (to.y - from.y) * photo.height);

  const [a, b, c, d] = corners;
  const longest = Math.max(seenLength(a, b), seenLength(b, c), seenLength(c, d), seenLength(d, a));
  const { across, down } = project(corners);
  const scale = longest / Math.max(trueLength(across), trueLength(down));
  return { width: trueLength(across) * scale, height: trueLength(down) * scale };
}
