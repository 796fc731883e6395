import type { JpegFormat, Size } from '@/domain/image';

// A level sets a page's quality and size together. One level up roughly doubles its bytes.
export const READABLE_LEVEL = 0;
export const LOWEST_LEVEL = -4;

const READABLE_QUALITY = 0.25;
const QUALITY_PER_LEVEL = 0.2;
/** Print gains more from pixels than from finer JPEG, so a page is at its largest by here. */
const FULL_SIZE_LEVEL = 2;
/** At exactly its old size a JPEG's blocks line up again, and its byte count moves in jumps. */
const LARGEST_SCALE = 0.95;

/** 85 dots an inch on A4, where 8-point print can still be read. An area suits long bills too. */
const READABLE_PAGE_PIXELS = 700_000;
/** Over 200 dots an inch on an ID card. */
const READABLE_CARD_PIXELS = 350_000;

export const levelOf = (quality: number) => (quality - READABLE_QUALITY) / QUALITY_PER_LEVEL;

/** Below the readable level only the size falls, since coarser JPEG would save little more. */
export function shrunkFormat(page: Size, level: number): JpegFormat {
  const readablePixels = isCardShaped(page) ? READABLE_CARD_PIXELS : READABLE_PAGE_PIXELS;
  const readable = Math.min(LARGEST_SCALE, Math.sqrt(readablePixels / (page.width * page.height)));
  const scale =
    level < READABLE_LEVEL
      ? readable * Math.SQRT2 ** level
      : readable + (LARGEST_SCALE - readable) * Math.min(1, level / FULL_SIZE_LEVEL);
  return {
    longestEdge: Math.round(Math.max(page.width, page.height) * scale),
    quality: READABLE_QUALITY + QUALITY_PER_LEVEL * Math.max(READABLE_LEVEL, level),
  };
}

function isCardShaped({ width, height }: Size): boolean {
  return width / height > 1.52 && width / height < 1.64;
}
