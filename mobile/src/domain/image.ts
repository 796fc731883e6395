export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` give its top left corner. */
export interface Box extends Size {
  x: number;
  y: number;
}

export interface Jpeg extends Size {
  bytes: Uint8Array;
}

export interface JpegFormat {
  /** In pixels. A smaller image is never enlarged. */
  longestEdge: number;
  /** From 0 to 1. */
  quality: number;
}

export const PAGE_FORMAT: JpegFormat = { longestEdge: 2000, quality: 0.8 };
export const THUMBNAIL_FORMAT: JpegFormat = { longestEdge: 240, quality: 0.7 };
/** Finer than a page, so that a page cut out of it is still sharp. */
export const DRAFT_PHOTO_FORMAT: JpegFormat = { longestEdge: 3000, quality: 0.92 };

/** The largest box of this shape that fits the space, in the middle of it. */
export function centreIn(space: Box, shape: Size): Box {
  const scale = Math.min(space.width / shape.width, space.height / shape.height);
  const [width, height] = [shape.width * scale, shape.height * scale];
  const x = space.x + (space.width - width) / 2;
  const y = space.y + (space.height - height) / 2;
  return { x, y, width, height };
}

export function shrinkToFit({ width, height }: Size, longestEdge: number): Size {
  const scale = Math.min(1, longestEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
