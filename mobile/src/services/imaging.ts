import type { Adjustment } from '@/domain/adjustment';
import type { Box, Jpeg, JpegFormat, Size } from '@/domain/image';

export interface Bitmap extends Size {
  /** Row by row from the top left, four bytes a pixel: red, green, blue and alpha. */
  pixels: Uint8Array;
}

/** Set in the phone's own fonts, and wrapped at `width`. */
export interface Paragraph {
  text: string;
  width: number;
  fontSize: number;
  colour: string;
  align: 'left' | 'centre' | 'right';
  bold: boolean;
}

export type Shape = Box &
  (
    | { kind: 'image'; jpeg: Uint8Array }
    | { kind: 'box'; colour: string }
    /** Halfway down its box, and turned clockwise about the middle of it. */
    | ({ kind: 'text'; degrees?: number } & Paragraph)
  );

/** In pixels, on white. Later shapes lie over earlier ones. */
export interface Picture extends Size {
  shapes: Shape[];
}

/** Calls wait their turn, so that only one image is ever decoded. A damaged one is a `UserError`. */
export interface Imaging {
  /** A small copy of an image, for code that looks at its pixels. */
  sample(jpeg: Uint8Array, longestEdge: number): Promise<Bitmap>;
  /** Makes a page from a photo. The result carries none of the photo's metadata. */
  render(jpeg: Uint8Array, adjustment: Adjustment, format: JpegFormat): Promise<Jpeg>;
  draw(picture: Picture, quality: number): Promise<Jpeg>;
  /** The height of each paragraph, in pixels. */
  measure(paragraphs: Paragraph[]): Promise<number[]>;
}
