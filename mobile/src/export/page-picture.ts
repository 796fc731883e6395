import { visiblePart } from '@/domain/covers';
import type { Area } from '@/domain/document';
import type { Box, Jpeg, Size } from '@/domain/image';
import type { Picture, Shape } from '@/services/imaging';

/** Between two sides, as a share of their longest edge. */
const GAP = 0.03;
/** Half clear, so that the print can be read through it. */
const STAMP_COLOUR = 'rgba(200, 30, 40, 0.5)';
const STAMP_DEGREES = -12;

/** Each side below the one before. They get one longest edge, since they are sides of one card. */
export function stack<Side extends Size>(sides: Side[]) {
  const longestOf = ({ width, height }: Size) => Math.max(width, height);
  const longest = Math.max(...sides.map(longestOf));
  const scaled = (side: Side, length: number) => Math.round((length * longest) / longestOf(side));
  const fullWidth = Math.max(...sides.map((side) => scaled(side, side.width)));
  const gap = Math.round(longest * GAP);

  let y = 0;
  const placed = sides.map((side) => {
    const [width, height] = [scaled(side, side.width), scaled(side, side.height)];
    const box = { x: Math.round((fullWidth - width) / 2), y, width, height };
    y += height + gap;
    return { side, box };
  });
  return { width: fullWidth, height: y - gap, placed };
}

/** Covers go on last, so that nothing but black is left where they are. */
export function pagePicture(sides: (Jpeg & { covers: Area[] })[], stamp: string): Picture {
  const { placed, ...size } = stack(sides);
  const shapes = placed.flatMap(({ side, box }): Shape[] => [
    { kind: 'image', jpeg: side.bytes, ...box },
    ...(stamp ? stampShapes(stamp, box) : []),
    ...side.covers.flatMap((cover) => visiblePart(cover) ?? []).map((area) => blackBox(area, box)),
  ]);
  return { ...size, shapes };
}

/** Rounded outwards, since a pixel that is only partly covered still shows some of its print. */
function blackBox(area: Area, page: Box): Shape {
  const x = Math.floor(area.x * page.width);
  const y = Math.floor(area.y * page.height);
  return {
    kind: 'box',
    colour: '#000000',
    x: page.x + x,
    y: page.y + y,
    width: Math.ceil((area.x + area.width) * page.width) - x,
    height: Math.ceil((area.y + area.height) * page.height) - y,
  };
}

/** Repeated down the page, so that no useful part can be cut out without it. */
function stampShapes(text: string, page: Box): Shape[] {
  const width = 0.94 * Math.min(page.width, page.height * 1.5);
  const count = Math.round(page.height / (width * 0.42));
  const height = page.height / count;
  return Array.from({ length: count }, (_, row) => ({
    kind: 'text',
    text,
    x: page.x + (page.width - width) / 2,
    y: page.y + row * height,
    width,
    height,
    degrees: STAMP_DEGREES,
    fontSize: width / 20,
    colour: STAMP_COLOUR,
    align: 'centre',
    bold: true,
  }));
}
