import { isShadeOf, usualTone, whiteness } from './colour';
import { area, distanceToRight, reversed, type Polygon } from './geometry';
import type { Outline } from './outlines';
import { linesOf, neighbours, stretch } from './sides';
import { spotsRightOf, type Spot } from './spots';
import { share } from './statistics';

/** The sine of half a degree. Nobody holds a phone straighter than this. */
const DEAD_STRAIGHT = 0.01;
/** Real light never leaves this share of a photo exactly one colour. */
const EVEN_SHARE = 0.15;

/** As a share of the photo. */
const SMALLEST_PAGE = 0.04;
const LEAST_SUPPORT = 0.11;
/** A side that is only the photo's border proves nothing, so the others must be that much clearer. */
const SUPPORT_PER_FRAME_SIDE = 0.045;
/** An outline that nearly fills the photo gains little, and may be a border printed on the page. */
const SUPPORT_TO_FILL_FRAME = 0.13;

/** A side as clear as this is believed even when other papers lie beyond it. */
const SURE_SUPPORT = 0.4;
/** In pixels from a side. */
const NEARBY = 40;
const STRAY_MARKS = 3;
/** Of the print just within a side: how much there must be beyond it. */
const CARRIES_ON_SHARE = 0.4;
/** Less than this is the grain of a table, not a page of text. */
const PRINTED_SHARE = 0.15;

/** A screenshot or a scan: whatever was outlined is a panel or a table, and the rest matters too. */
export function isAlreadyFlat({ sides }: Outline, spots: Spot[]): boolean {
  const straight = share(sides, ({ line }) => Math.abs(line.dx * line.dy) < DEAD_STRAIGHT);
  const counts = new Map<string, number>();
  for (const { tone } of spots) {
    const key = `${tone.light} ${tone.warmth} ${tone.greenness}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }
  return straight >= 3 / 4 && Math.max(...counts.values()) >= spots.length * EVEN_SHARE;
}

export function isUnconvincing({ corners, sides, support }: Outline, frame: Polygon): boolean {
  const size = area(corners) / area(frame);
  const frameSideCount = sides.filter((side) => side.isFrame).length;
  const needed =
    LEAST_SUPPORT + SUPPORT_PER_FRAME_SIDE * frameSideCount + SUPPORT_TO_FILL_FRAME * size;
  return size < SMALLEST_PAGE || support < needed;
}

/** A dark shape with whiter, printed paper all around it: a portrait, a QR code or an X-ray. */
export function isPictureOnPage({ sides }: Outline, spots: Spot[]): boolean {
  const inside = spotsRightOf(linesOf(sides), spots);
  const isInside = new Set(inside);
  const outside = spots.filter((spot) => !isInside.has(spot));
  const printed = (some: Spot[]) => share(some, (spot) => spot.hasPrint);
  return (
    whiteness(toneOfSpots(outside)) > whiteness(toneOfSpots(inside)) &&
    printed(outside) > Math.max(PRINTED_SHARE, printed(inside))
  );
}

/** Whether printed paper carries on beyond a side, which is then a rule or a fold in the page. */
export function leavesPrintOut({ sides }: Outline, spots: Spot[]): boolean {
  return neighbours(sides).some(({ before, side, after }) => {
    if (stretch(before, side, after).support >= SURE_SUPPORT) return false;
    const nearby = spotsRightOf([before.line, after.line], spots).filter(
      (spot) => Math.abs(distanceToRight(side.line, spot)) < NEARBY,
    );
    const within = spotsRightOf([side.line], nearby);
    const paper = toneOfSpots(within);
    const beyond = spotsRightOf([reversed(side.line)], nearby);
    const print = beyond.filter((spot) => spot.hasPrint && isShadeOf(paper, spot.tone));
    const expected = share(within, (spot) => spot.hasPrint) * beyond.length;
    return print.length > Math.max(STRAY_MARKS, expected * CARRIES_ON_SHARE);
  });
}

const toneOfSpots = (spots: Spot[]) => usualTone(spots.map((spot) => spot.tone));
