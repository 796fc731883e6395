import type { JpegFormat, Size } from '@/domain/image';

export const LOWEST_QUALITY = 0.25;
/** Print gains more from pixels than from finer JPEG, so a page is at its largest by here. */
const FULL_SIZE_QUALITY = 0.65;
/** At exactly its old size a JPEG's blocks line up again, and its byte count moves in jumps. */
const LARGEST_SCALE = 0.95;

/** 85 dots an inch on A4, where 8-point print can still be read. An area suits long bills too. */
const READABLE_PAGE_PIXELS = 700_000;
/** Over 200 dots an inch on an ID card. */
const READABLE_CARD_PIXELS = 350_000;

/** Size falls together with quality, down to the smallest readable page at the lowest quality. */
export function shrunkFormat(page: Size, quality: number): JpegFormat {
  const readablePixels = isCardShaped(page) ? READABLE_CARD_PIXELS : READABLE_PAGE_PIXELS;
  const smallest = Math.min(LARGEST_SCALE, Math.sqrt(readablePixels / (page.width * page.height)));
  const rise = Math.min(1, (quality - LOWEST_QUALITY) / (FULL_SIZE_QUALITY - LOWEST_QUALITY));
  const scale = smallest + (LARGEST_SCALE - smallest) * rise;
  return { longestEdge: Math.round(Math.max(page.width, page.height) * scale), quality };
}

function isCardShaped({ width, height }: Size): boolean {
  return width / height > 1.52 && width / height < 1.64;
}
