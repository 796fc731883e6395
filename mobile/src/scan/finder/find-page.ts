import type { Corners } from '@/domain/adjustment';
import type { Size } from '@/domain/image';
import type { Bitmap } from '@/services/imaging';
import { extendOverBands } from './bands';
import { chooseOutline } from './choose-outline';
import { findEdges } from './edges';
import { area, cornersOf, frameOf, sidesOf, type Polygon } from './geometry';
import { growOutline } from './grow-outline';
import { findLines } from './lines';
import { isAlreadyFlat, isPictureOnPage, isUnconvincing } from './outline-checks';
import { findOutlines } from './outlines';
import { bothWays, frameSides } from './sides';
import { surveyPatches } from './patches';
import { findSurfaces } from './surfaces';
import { findRegions } from './watershed';
import { keepWithinFrame } from './within-frame';

/** The longer side of the copy that the finder looks at. Its distances in pixels assume this size. */
export const SAMPLE_EDGE = 256;

/** A crop that keeps more of the photo than this is not worth making. */
const NEARLY_WHOLE = 0.97;

/** The corners of the page in a photo, or null when the whole photo should be kept. */
export function findPage(photo: Bitmap): Corners | null {
  const frame = frameOf(photo);
  const surfaces = findSurfaces(photo);
  const lines = findLines(findEdges(photo), surfaces, photo);
  const sides = [...lines.flatMap((line) => bothWays(line, surfaces)), ...frameSides(frame)];
  const outlines = findOutlines(sides, photo);

  const patches = surveyPatches(photo, surfaces);
  const outline = chooseOutline(outlines, patches);
  if (!outline || isUnconvincing(outline, frame)) return null;
  if (isAlreadyFlat(outline, patches) || isPictureOnPage(outline, patches)) return null;

  const withBands = cornersOf(extendOverBands(outline.sides, surfaces));
  const page = growOutline(withBands, findRegions(withBands, patches, surfaces), surfaces);
  const crop = keepWithinFrame(page, photo);
  return area(crop) > area(frame) * NEARLY_WHOLE ? null : fromTopLeft(crop, photo);
}

/** The side that runs most nearly left to right is taken as the top. */
function fromTopLeft(crop: Polygon, { width, height }: Size): Corners | null {
  const rightwards = sidesOf(crop).map((side) => side.dx);
  const [topLeft, topRight, bottomRight, bottomLeft] = [...crop, ...crop]
    .slice(rightwards.indexOf(Math.max(...rightwards)))
    .map(({ x, y }) => ({ x: x / width, y: y / height }));
  if (!topLeft || !topRight || !bottomRight || !bottomLeft) return null;
  return [topLeft, topRight, bottomRight, bottomLeft];
}
