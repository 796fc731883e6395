/** A place in a photo, as fractions of its width and height: (0, 0) is the top left. */
export interface Point {
  x: number;
  y: number;
}

export type Corners = readonly [
  topLeft: Point,
  topRight: Point,
  bottomRight: Point,
  bottomLeft: Point,
];

export type PageFilter = 'original' | 'clean' | 'black_and_white';

/** How a photo becomes a page: cut out along the corners, then turned, then given a filter. */
export interface Adjustment {
  corners: Corners;
  /** Clockwise, from 0 to 3. */
  quarterTurns: number;
  filter: PageFilter;
}

export const WHOLE_PHOTO: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export const NO_ADJUSTMENT: Adjustment = {
  corners: WHOLE_PHOTO,
  quarterTurns: 0,
  filter: 'original',
};

/** Moves one corner, and stops it at the edge of the photo. */
export function moveCorner(adjustment: Adjustment, index: number, by: Point): Adjustment {
  const inside = (fraction: number) => Math.max(0, Math.min(1, fraction));
  const corners: [...Corners] = [...adjustment.corners];
  const corner = corners[index];
  if (corner) corners[index] = { x: inside(corner.x + by.x), y: inside(corner.y + by.y) };
  return { ...adjustment, corners };
}

export function turnedClockwise(adjustment: Adjustment): Adjustment {
  return { ...adjustment, quarterTurns: (adjustment.quarterTurns + 1) % 4 };
}

export function isSameAdjustment(one: Adjustment, other: Adjustment): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}
