import type { Point } from '@/domain/adjustment';
import {
  area,
  distanceToRight,
  movedLeft,
  pointsRightOf,
  reversed,
  sidesOf,
  type Polygon,
} from './geometry';
import type { Outline } from './outlines';
import { linesOf, neighbours, segment } from './sides';
import type { Patch } from './patches';
import { median, share } from './statistics';

/** The sine of half a degree. Nobody holds a phone straighter than this. */
const AXIS_ALIGNED = 0.01;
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

/** Beyond a side as clear as this, print may be on a book or a keyboard, so its colour counts too. */
const SURE_SUPPORT = 0.5;
const PAGE_COLOURED = 0.3;
/** In pixels from a side. */
const NEARBY = 40;
/** As a share of the patches: how much more print than beyond the barest side is not just grain. */
const EXTRA_PRINT = 0.3;

/** Whether printed paper carries on beyond a side, which is then a rule or a fold in the page. */
export function leavesPrintOut({ sides }: Outline, patches: Patch[]): boolean {
  const surroundings = neighbours(sides).map(({ before, side, after }) => ({
    isSure: segment(before, side, after).support >= SURE_SUPPORT,
    beyond: pointsRightOf(
      [reversed(side.line), movedLeft(side.line, NEARBY), before.line, after.line],
      patches,
    ),
  }));
  const grain = Math.min(...surroundings.map(({ beyond }) => printedShare(beyond)));
  return surroundings.some(({ isSure, beyond }) => {
    const print = beyond.filter(
      (patch) => patch.hasPrint && (!isSure || patch.pageLikelihood > PAGE_COLOURED),
    );
    return print.length > (grain + EXTRA_PRINT) * beyond.length;
  });
}

function printedShare(patches: Patch[]): number {
  return share(patches, (patch) => patch.hasPrint);
}

/** A screenshot or a scan: whatever was outlined is a panel or a table, and the rest matters too. */
export function isAlreadyFlat({ sides }: Outline, patches: Patch[]): boolean {
  const straight = share(sides, ({ line }) => Math.abs(line.dx * line.dy) < AXIS_ALIGNED);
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
    ({ before, side, after }) => !isInView(segment(before, side, after).middle),
  );
  const needed =
    LEAST_SUPPORT + SUPPORT_PER_UNSEEN_SIDE * unseenSides.length + SUPPORT_TO_FILL_FRAME * size;
  return size < SMALLEST_PAGE || support < needed;
}

/** A dark shape with lighter, printed paper all around it: a portrait, a QR code or an X-ray. */
export function isPictureOnPage({ sides }: Outline, patches: Patch[]): boolean {
  const inside = pointsRightOf(linesOf(sides), patches);
  const isInside = new Set(inside);
  const outside = patches.filter((patch) => !isInside.has(patch));
  const light = (some: Patch[]) => median(some.map((patch) => patch.tone.light));
  return (
    light(outside) > light(inside) &&
    printedShare(outside) > Math.max(PRINTED_SHARE, printedShare(inside))
  );
}
