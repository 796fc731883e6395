import { type Box, centreIn, type Jpeg, type Size } from '@/domain/image';

/** In points. */
export interface Sheet extends Size {
  images: (Box & { jpeg: Jpeg })[];
}

const A4: Size = { width: 595.28, height: 841.89 };
const A4_LANDSCAPE: Size = { width: A4.height, height: A4.width };
/** Printers cannot reach the very edge. */
export const PAGE_MARGIN = 14;
/** Leaves room to sign beside a card, as offices ask. */
const CARD_MARGIN = 72;
const ROOM_FOR_NUMBER = 18;

/**
 * Which pages share a sheet. A document's pages pair only with each other, unless every document
 * has one page: then front and back were saved apart.
 */
export function groupIntoSheets<Page>(documents: Page[][], bothSides: boolean): Page[][] {
  const pages = documents.flat();
  if (!bothSides) return pages.map((page) => [page]);
  const inTwos = (run: Page[]) => run.flatMap((_, at) => (at % 2 ? [] : [run.slice(at, at + 2)]));
  return pages.length === documents.length ? inTwos(pages) : documents.flatMap(inTwos);
}

/** One image fills its sheet. Two go one above the other. */
export function layOutSheet(jpegs: Jpeg[], numbered: boolean): Sheet {
  const alone = jpegs.length === 1;
  const paper = alone && jpegs.some(({ width, height }) => width > height) ? A4_LANDSCAPE : A4;
  const margin = alone ? PAGE_MARGIN : CARD_MARGIN;
  const heightEach = (paper.height - (numbered ? ROOM_FOR_NUMBER : 0)) / jpegs.length;
  const room = { x: margin, width: paper.width - 2 * margin, height: heightEach - 2 * margin };

  const images = jpegs.map((jpeg, row) => ({
    jpeg,
    ...centreIn({ ...room, y: row * heightEach + margin }, jpeg),
  }));
  return { ...paper, images };
}
