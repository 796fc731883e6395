import type { Adjustment } from '@/domain/adjustment';
import type { Jpeg, JpegFormat, Size } from '@/domain/image';

export interface Bitmap extends Size {
  /** Row by row from the top left, four bytes a pixel: red, green, blue and alpha. */
  pixels: Uint8Array;
}

/** Calls wait their turn, so that only one image is ever decoded. A damaged one is a `UserError`. */
export interface Imaging {
  /** A small copy of an image, for code that looks at its pixels. */
  sample(jpeg: Uint8Array, longestEdge: number): Promise<Bitmap>;
  /** Makes a page from a photo. The result carries none of the photo's metadata. */
  render(jpeg: Uint8Array, adjustment: Adjustment, format: JpegFormat): Promise<Jpeg>;
}
