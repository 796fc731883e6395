import {
  type Adjustment,
  type Corners,
  NO_ADJUSTMENT,
  type Point,
  WHOLE_PHOTO,
} from './adjustment';
import type { Area, Page } from './document';
import { pageToPhoto, photoToPage, seenAt, turnClockwise } from './perspective';

/** Covers all of the photo, under this crop and any later one. */
const EVERYWHERE: Area = { x: -1e6, y: -1e6, width: 2e6, height: 2e6 };
/** Far less than a pixel, and far more than arithmetic is ever out by. */
const ROUNDING = 1e-6;

function boundingBox(points: Point[]): Area {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/**
 * Takes covers drawn on the page that `from` makes of a photo to the page that `to` makes of it.
 * One that is cropped out of view is kept, beyond 0 to 1, so that a wider crop brings it back. One
 * that comes out slanted grows to its bounding box, so carry in one step wherever possible.
 */
export function carryCovers(covers: Area[], from: Adjustment, to: Adjustment): Area[] {
  const before = turnClockwise(from.corners, from.quarterTurns);
  const after = turnClockwise(to.corners, to.quarterTurns);

  return covers.map(({ x, y, width, height }) => {
    const corners = WHOLE_PHOTO.map((unit) =>
      photoToPage(after, pageToPhoto(before, { x: x + unit.x * width, y: y + unit.y * height })),
    );
    // A box across the horizon of a very steep crop has no bounds. Too much black leaks nothing.
    if (new Set(corners.map(({ depth }) => Math.sign(depth))).size > 1) return EVERYWHERE;
    return boundingBox(corners.map(seenAt));
  });
}

export const clamp = (fraction: number, most = 1) => Math.max(0, Math.min(most, fraction));

/** The box between two opposite corners, stopped at the edges of the page. */
export function boxBetween(a: Point, b: Point): Area {
  return boundingBox([a, b].map(({ x, y }) => ({ x: clamp(x), y: clamp(y) })));
}

export const farCorner = ({ x, y, width, height }: Area): Point => ({
  x: x + width,
  y: y + height,
});

const hasSize = ({ width, height }: Area) => width > ROUNDING && height > ROUNDING;

/** Null for a cover that is cropped out of view. */
export function visiblePart(cover: Area): Area | null {
  const part = boxBetween(cover, farCorner(cover));
  return hasSize(part) ? part : null;
}

/** For a cover that is partly in view, its strips that lie past each edge of the page. */
export function partsOutOfView(cover: Area): Area[] {
  const far = farCorner(cover);
  return [
    { ...cover, width: -cover.x },
    { ...cover, height: -cover.y },
    { ...cover, x: 1, width: far.x - 1 },
    { ...cover, y: 1, height: far.y - 1 },
  ].filter(hasSize);
}

export function isInside(inner: Area, outer: Area): boolean {
  const both = boundingBox([inner, farCorner(inner), outer, farCorner(outer)]);
  return both.width < outer.width + ROUNDING && both.height < outer.height + ROUNDING;
}

type Crop = Pick<Page, 'id' | 'covers' | 'cutFrom'>;

const cutOf = ({ id, cutFrom }: Crop) => cutFrom ?? { pageId: id, corners: WHOLE_PHOTO };

/** What a page that `from` made of a photo passes on to the page that `to` makes of it. */
export function passOn(page: Crop, from: Adjustment, to: Adjustment): Omit<Crop, 'id'> {
  const { pageId, corners } = cutOf(page);
  const before = turnClockwise(from.corners, from.quarterTurns);
  const place = (inPhoto: Point) => {
    const onPage = seenAt(photoToPage(before, { ...inPhoto, depth: 1 }));
    return seenAt(pageToPhoto(corners, onPage));
  };
  const [a, b, c, d] = turnClockwise(to.corners, to.quarterTurns);
  const placed: Corners = [place(a), place(b), place(c), place(d)];
  // A corner right on the horizon of a steep crop is at infinity, which JSON cannot hold.
  const canBeStored = placed.every(({ x, y }) => Number.isFinite(x + y));
  return {
    covers: page.covers && carryCovers(page.covers, from, to),
    cutFrom: canBeStored ? { pageId, corners: placed } : undefined,
  };
}

/** The covers that `page` needs in order to hide all that `other` does, if both are crops of one page. */
export function coversLackedBy(page: Crop, other: Crop): Area[] {
  if (cutOf(page).pageId !== cutOf(other).pageId) return [];
  const cropOf = (each: Crop) => ({ ...NO_ADJUSTMENT, corners: cutOf(each).corners });
  return carryCovers(other.covers ?? [], cropOf(other), cropOf(page)).filter(
    (cover) => !page.covers?.some((own) => isInside(cover, own)),
  );
}
