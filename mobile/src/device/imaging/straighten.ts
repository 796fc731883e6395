import type { SkImage } from '@shopify/react-native-skia';
import type { Corners } from '@/domain/adjustment';
import { shrinkToFit, type Size } from '@/domain/image';
import { resized, sizeOf, type Darkroom } from './darkroom';
import { flatSize, flatteningMatrix } from './perspective';
import { BLEND_PIXELS, CLAMP, NO_MIPMAP } from './skia-api';

/** Cuts the page out of the photo and lays it flat. */
export function straighten(
  darkroom: Darkroom,
  photo: SkImage,
  corners: Corners,
  longestEdge: number,
): SkImage {
  const fullSize = flatSize(corners, sizeOf(photo));
  const size = shrinkToFit(fullSize, longestEdge);
  const reduction = Math.max(fullSize.width, fullSize.height) / longestEdge;

  // A warp blends only neighbouring pixels, so past a half it would drop thin strokes.
  if (reduction <= 2) return warp(darkroom, photo, corners, size);
  const source = reduction <= 4 ? photo : shrink(darkroom, photo, 2 / reduction);
  return shrink(darkroom, warp(darkroom, source, corners, scaled(size, 2)), 1 / 2);
}

function warp(darkroom: Darkroom, photo: SkImage, corners: Corners, size: Size): SkImage {
  return darkroom.drawImage(size, (canvas, paint) => {
    paint.setShader(darkroom.own(photo.makeShaderOptions(CLAMP, CLAMP, BLEND_PIXELS, NO_MIPMAP)));
    canvas.concat(flatteningMatrix(corners, sizeOf(photo), size));
    canvas.drawPaint(paint);
  });
}

function shrink(darkroom: Darkroom, image: SkImage, scale: number): SkImage {
  const size = scaled(sizeOf(image), scale);
  return darkroom.drawImage(size, resized(image, size));
}

function scaled({ width, height }: Size, scale: number): Size {
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
