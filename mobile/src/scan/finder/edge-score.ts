import { contrast, type Tone } from './colour';
import type { Line } from './geometry';
import type { Surfaces } from './surfaces';

/** From 0 to 1: how much an edge looks like the border of a page on this or that side of it. */
export interface Score {
  pageOnLeft: number;
  pageOnRight: number;
}

/** In pixels: how far to each side of an edge its two surfaces are compared. */
const REACH = 3;
/** The score of an edge with the same surface on both sides: print, or a white page on white. */
const HAIRLINE_SCORE = 0.2;
/** The contrast that earns half of the remaining score. */
const FAIR_CONTRAST = 0.12;
/** How much of an edge's score rests on the page's side being the whiter, and the likelier. */
const WHITER_SHARE = 0.3;
const LIKELIER_SHARE = 0.4;

export function scoreEdge({ x, y, dx, dy }: Line, surfaces: Surfaces): Score {
  const right = surfaces.toneAt(x - dy * REACH, y + dx * REACH);
  const left = surfaces.toneAt(x + dy * REACH, y - dx * REACH);
  const step = contrast(left, right);
  const clarity = HAIRLINE_SCORE + ((1 - HAIRLINE_SCORE) * step) / (step + FAIR_CONTRAST);
  const whiter = whiteness(right) - whiteness(left);
  const likelier = surfaces.pageLikelihood(right) - surfaces.pageLikelihood(left);
  return {
    pageOnLeft: clarity * pageSideShare(-whiter, -likelier),
    pageOnRight: clarity * pageSideShare(whiter, likelier),
  };
}

/** Paper tends to be both lighter and less colourful than what it lies on. */
function whiteness({ light, warmth, greenness }: Tone): number {
  return light - (Math.abs(warmth) + Math.abs(greenness)) / 2;
}

function pageSideShare(whiter: number, likelier: number): number {
  const forWhiteness = whiter > 0 ? 1 : 1 - WHITER_SHARE;
  return forWhiteness * (1 - LIKELIER_SHARE + LIKELIER_SHARE * Math.max(0, likelier));
}
