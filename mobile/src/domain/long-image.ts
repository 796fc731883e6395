import { LIMITS } from '@/constants/limits';
import type { Size } from './image';

/** A part of an image from side to side, as fractions of its height. */
export interface Band {
  top: number;
  height: number;
}

/** Longer than any phone's screen, and so tall that a page would have to shrink it a good deal. */
const LONG = { aspect: 3, height: 2500 };
/** With its overlap, a band of a screenshot 1080 wide then just fits a page without shrinking. */
const BAND_ASPECT = 1.75;
/** Of the width. A line of print that one band cuts through is whole in the next. */
const OVERLAP = 0.1;

/** How to cut a scrolling screenshot into pages that can be read. None for any other image. */
export function planBands({ width, height }: Size): Band[] {
  const aspect = height / width;
  if (aspect <= LONG.aspect || height <= LONG.height) return [];

  const count = Math.min(LIMITS.pagesPerDocument, Math.ceil(aspect / BAND_ASPECT));
  const overlap = OVERLAP / aspect;
  const step = (1 - overlap) / count;
  return Array.from({ length: count }, (_, index) => ({
    top: index * step,
    height: step + overlap,
  }));
}

/** The band in whole pixels, never past the image's last row. */
export function rowsOf(band: Band, image: Size): { top: number; height: number } {
  const top = Math.round(band.top * image.height);
  return { top, height: Math.round((band.top + band.height) * image.height) - top };
}
