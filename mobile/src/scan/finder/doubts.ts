import type { Point } from '@/domain/adjustment';
import { whiteness } from './colour';
import { area, distanceToRight, sidesOf, type Polygon } from './geometry';
import type { Outline } from './outlines';
import { linesOf, neighbours, stretch } from './sides';
import { patchesRightOf, toneOfPatches, type Patch } from './patches';
import { share } from './statistics';

/** The sine of half a degree. Nobody holds a phone straighter than this. */
const DEAD_STRAIGHT = 0.01;
/** Real light never leaves this share of a photo exactly one colour. */
const EVEN_SHARE = 0.15;

/** As a share of the photo. */
const SMALLEST_PAGE = 0.04;
const LEAST_SUPPORT = 0.11;
/** A side on or past the photo's border proves nothing, so the others must be that much clearer. */
const SUPPORT_PER_UNSEEN_SIDE = 0.045;
/** An outline that nearly fills the photo gains little, and may be a border printed on the page. */
const SUPPORT_TO_FILL_FRAME = 0.13;

/** Less than this is the grain of a table, not a page of text. */
const PRINTED_SHARE = 0.15;

/** A screenshot or a scan: whatever was outlined is a panel or a table, and the rest matters too. */
export function isAlreadyFlat({ sides }: Outline, patches: Patch[]): boolean {
  const straight = share(sides, ({ line }) => Math.abs(line.dx * line.dy) < DEAD_STRAIGHT);
  const counts = new Map<string, number>();
  for (const { tone } of patches) {
    const key = `${tone.light} ${tone.warmth} ${tone.greenness}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return straight >= 3 / 4 && Math.max(...counts.values()) >= patches.length * EVEN_SHARE;
}

export function isUnconvincing({ corners, sides, support }: Outline, frame: Polygon): boolean {
  const size = area(corners) / area(frame);
  const isInView = (point: Point) =>
    sidesOf(frame).every((border) => distanceToRight(border, point) > 1);
  const unseenSides = neighbours(sides).filter(
    ({ before, side, after }) => !isInView(stretch(before, side, after).middle),
  );
  const needed =
    LEAST_SUPPORT + SUPPORT_PER_UNSEEN_SIDE * unseenSides.length + SUPPORT_TO_FILL_FRAME * size;
  return size < SMALLEST_PAGE || support < needed;
}

/** A dark shape with whiter, printed paper all around it: a portrait, a QR code or an X-ray. */
export function isPictureOnPage({ sides }: Outline, patches: Patch[]): boolean {
  const inside = patchesRightOf(linesOf(sides), patches);
  const isInside = new Set(inside);
  const outside = patches.filter((patch) => !isInside.has(patch));
  const printed = (some: Patch[]) => share(some, (patch) => patch.hasPrint);
  return (
    whiteness(toneOfPatches(outside)) > whiteness(toneOfPatches(inside)) &&
    printed(outside) > Math.max(PRINTED_SHARE, printed(inside))
  );
}
