import type { Jpeg, Size } from '@/domain/image';

/** In points, from the sheet's top left corner. */
interface Box extends Size {
  x: number;
  y: number;
}

export interface Sheet extends Size {
  images: (Box & { jpeg: Jpeg })[];
}

const A4: Size = { width: 595.28, height: 841.89 };
const A4_LANDSCAPE: Size = { width: A4.height, height: A4.width };
/** Printers cannot reach the very edge. */
const PAGE_MARGIN = 14;
/** Leaves room to sign beside a card, as offices ask. */
const CARD_MARGIN = 72;

export function layOutSheets(jpegs: Jpeg[], bothSidesOnOneSheet: boolean): Sheet[] {
  const [front, back] = jpegs;
  if (!front) return [];
  if (!back || !bothSidesOnOneSheet) return jpegs.map(wholeSheet);
  return [sharedSheet(front, back), ...layOutSheets(jpegs.slice(2), true)];
}

function wholeSheet(jpeg: Jpeg): Sheet {
  const paper = jpeg.width > jpeg.height ? A4_LANDSCAPE : A4;
  return { ...paper, images: [centre(jpeg, { x: 0, y: 0, ...paper }, PAGE_MARGIN)] };
}

function sharedSheet(front: Jpeg, back: Jpeg): Sheet {
  const top = { x: 0, y: 0, width: A4.width, height: A4.height / 2 };
  const bottom = { ...top, y: top.height };
  return { ...A4, images: [centre(front, top, CARD_MARGIN), centre(back, bottom, CARD_MARGIN)] };
}

function centre(jpeg: Jpeg, space: Box, margin: number) {
  const scale = Math.min(
    (space.width - 2 * margin) / jpeg.width,
    (space.height - 2 * margin) / jpeg.height,
  );
  const width = jpeg.width * scale;
  const height = jpeg.height * scale;
  const x = space.x + (space.width - width) / 2;
  const y = space.y + (space.height - height) / 2;
  return { jpeg, x, y, width, height };
}
