import type { Bitmap } from '@/services/imaging';
import type { Line } from './geometry';

/** A place where the colour changes, and the direction in which that change runs. */
export interface Edge extends Line {
  /** Whether it was met along a row, and not down a column. */
  isOnRow: boolean;
}

/** A page's side is long, so looking along every third row and column is enough to meet it. */
export const SCAN_SPACING = 3;
/** A row keeps the edges that cross it at this sine or more, and leaves the rest to the columns. */
const STEEP_CROSSING = 0.6;
/** Summed over red, green and blue. Anything fainter is noise. */
const FAINTEST_CHANGE = 9;

export function findEdges(photo: Bitmap): Edge[] {
  const { width, height } = photo;
  const edges: Edge[] = [];
  for (let y = 1; y < height - 1; y += SCAN_SPACING) {
    for (const x of sharpestChanges(photo, y * width, 1, width)) {
      const edge = edgeAt(photo, x, y, true);
      if (Math.abs(edge.dy) > STEEP_CROSSING) edges.push(edge);
    }
  }
  for (let x = 1; x < width - 1; x += SCAN_SPACING) {
    for (const y of sharpestChanges(photo, x, width, height)) {
      const edge = edgeAt(photo, x, y, false);
      if (Math.abs(edge.dx) > STEEP_CROSSING) edges.push(edge);
    }
  }
  return edges;
}

/** The places along a row or column where the colour changes faster than just before and after. */
function sharpestChanges({ pixels }: Bitmap, first: number, stride: number, length: number) {
  const { abs } = Math;
  const places: number[] = [];
  let earlier = 0;
  let last = 0;
  for (let place = 1; place < length - 1; place++) {
    const from = (first + (place - 1) * stride) * 4;
    const to = from + stride * 8;
    const change =
      abs((pixels[to] ?? 0) - (pixels[from] ?? 0)) +
      abs((pixels[to + 1] ?? 0) - (pixels[from + 1] ?? 0)) +
      abs((pixels[to + 2] ?? 0) - (pixels[from + 2] ?? 0));
    if (last >= FAINTEST_CHANGE && last >= earlier && last > change) places.push(place - 1);
    earlier = last;
    last = change;
  }
  return places;
}

/** The direction comes from Sobel's slope, in whichever of red, green and blue changes most. */
function edgeAt({ pixels, width }: Bitmap, x: number, y: number, isOnRow: boolean): Edge {
  const row = width * 4;
  const red = y * row + x * 4;
  let dx = 0;
  let dy = 0;
  for (let at = red; at < red + 3; at++) {
    const falling = (pixels[at + row + 4] ?? 0) - (pixels[at - row - 4] ?? 0);
    const rising = (pixels[at - row + 4] ?? 0) - (pixels[at + row - 4] ?? 0);
    const across = 2 * ((pixels[at + 4] ?? 0) - (pixels[at - 4] ?? 0)) + falling + rising;
    const down = 2 * ((pixels[at + row] ?? 0) - (pixels[at - row] ?? 0)) + falling - rising;
    if (across * across + down * down > dx * dx + dy * dy) {
      dx = down;
      dy = -across;
    }
  }
  const slope = Math.sqrt(dx * dx + dy * dy) || 1;
  return { x: x + 0.5, y: y + 0.5, dx: dx / slope, dy: dy / slope, isOnRow };
}
