import type { Bitmap } from '@/services/imaging';
import { contrast, whiteness } from './colour';
import type { Line } from './geometry';
import type { Surfaces } from './surfaces';

/** A place where the colour changes, and the direction in which that change runs. */
export interface Edge extends Line {
  /** From 0 to 1: how much this looks like the border of a page that lies on its right. */
  pageOnRight: number;
  pageOnLeft: number;
  /** Whether it was met along a row, and not down a column. */
  isOnRow: boolean;
}

/** A page's side is long, so looking along every third row and column is enough to meet it. */
export const SCAN_SPACING = 3;
/** A row keeps the edges that cross it at this sine or more, and leaves the rest to the columns. */
const STEEP_CROSSING = 0.6;
/** Summed over red, green and blue. Anything fainter is noise. */
const FAINTEST_CHANGE = 10;
/** In pixels: how far to each side of an edge its two surfaces are compared. */
const REACH = 3;
/** The worth of an edge with the same surface on both sides: print, or a white page on white. */
const HAIRLINE_WORTH = 0.2;
/** The contrast that earns half of the remaining worth. */
const FAIR_CONTRAST = 0.12;
/** How much of an edge's worth rests on the page's side being the whiter, and the likelier. */
const WHITER_SHARE = 0.3;
const LIKELIER_SHARE = 0.4;

export function findEdges(photo: Bitmap, surfaces: Surfaces): Edge[] {
  const { width, height } = photo;
  const edges: Edge[] = [];
  for (let y = 1; y < height - 1; y += SCAN_SPACING) {
    for (const x of sharpestChanges(photo, y * width, 1, width)) {
      const line = edgeDirection(photo, x, y);
      if (Math.abs(line.dy) > STEEP_CROSSING) edges.push(weigh(line, surfaces, true));
    }
  }
  for (let x = 1; x < width - 1; x += SCAN_SPACING) {
    for (const y of sharpestChanges(photo, x, width, height)) {
      const line = edgeDirection(photo, x, y);
      if (Math.abs(line.dx) > STEEP_CROSSING) edges.push(weigh(line, surfaces, false));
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

/** Sobel's measure of slope, in whichever of red, green and blue changes most. */
function edgeDirection({ pixels, width }: Bitmap, x: number, y: number): Line {
  const row = width * 4;
  const red = y * row + x * 4;
  const line = { x: x + 0.5, y: y + 0.5, dx: 0, dy: 0 };
  let steepest = 0;
  for (let at = red; at < red + 3; at++) {
    const falling = (pixels[at + row + 4] ?? 0) - (pixels[at - row - 4] ?? 0);
    const rising = (pixels[at - row + 4] ?? 0) - (pixels[at + row - 4] ?? 0);
    const across = 2 * ((pixels[at + 4] ?? 0) - (pixels[at - 4] ?? 0)) + falling + rising;
    const down = 2 * ((pixels[at + row] ?? 0) - (pixels[at - row] ?? 0)) + falling - rising;
    const slope = Math.sqrt(across * across + down * down);
    if (slope <= steepest) continue;
    steepest = slope;
    line.dx = down / slope;
    line.dy = -across / slope;
  }
  return line;
}

function weigh({ x, y, dx, dy }: Line, surfaces: Surfaces, isOnRow: boolean): Edge {
  const right = surfaces.toneAt(x - dy * REACH, y + dx * REACH);
  const left = surfaces.toneAt(x + dy * REACH, y - dx * REACH);
  const step = contrast(left, right);
  const worth = HAIRLINE_WORTH + ((1 - HAIRLINE_WORTH) * step) / (step + FAIR_CONTRAST);
  const likelier = surfaces.pageLikelihood(right) - surfaces.pageLikelihood(left);
  const whiter = whiteness(right) - whiteness(left);
  const pageOnRight = worth * pageSideShare(whiter, likelier);
  const pageOnLeft = worth * pageSideShare(-whiter, -likelier);
  return { x, y, dx, dy, pageOnRight, pageOnLeft, isOnRow };
}

function pageSideShare(whiter: number, likelier: number): number {
  return (
    (whiter > 0 ? 1 : 1 - WHITER_SHARE) *
    (1 - LIKELIER_SHARE + LIKELIER_SHARE * Math.max(0, likelier))
  );
}
