import type { Size } from '@/domain/image';
import { area, clip, cornersOf, frameOf, sidesOf, type Line, type Polygon } from './geometry';
import { best, clamp } from './statistics';

/** The share of the page that may be given up to bring a corner into the photo. */
const SLIVER = 0.015;

/**
 * Corners must be in the photo to be dragged. Pulling one straight in would cut across the page,
 * so the sides that leave the photo give way to its borders instead.
 */
export function keepWithinFrame(corners: Polygon, size: Size): Polygon {
  const frame = frameOf(size);
  const page = clip(corners, frame);
  const borderBeside = (side: Line) =>
    best(sidesOf(frame), ({ dx, dy }) => dx * side.dx + dy * side.dy) ?? side;

  let choices: Line[][] = [[]];
  for (const side of sidesOf(corners)) {
    choices = choices.flatMap((chosen) =>
      [side, borderBeside(side)].map((line) => [...chosen, line]),
    );
  }
  const crops = choices
    .map((sides) => pullInside(cornersOf(sides), size))
    .filter((crop) => area(clip(page, crop)) >= area(page) * (1 - SLIVER));
  return best(crops, (crop) => -area(crop)) ?? frame;
}

function pullInside(corners: Polygon, { width, height }: Size): Polygon {
  return corners.map(({ x, y }) => ({
    x: clamp(x, 0, width),
    y: clamp(y, 0, height),
  }));
}
