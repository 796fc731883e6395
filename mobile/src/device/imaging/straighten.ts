import type { SkImage } from '@shopify/react-native-skia';
import type { Corners } from '@/domain/adjustment';
import { shrinkToFit, type Size } from '@/domain/image';
import { resized, sizeOf, type SkiaScope } from './skia-scope';
import { flatSize, flatteningMatrix } from '@/domain/perspective';
import { BLEND_PIXELS, CLAMP, NO_MIPMAP } from './skia-api';

/** A warp blends only neighbouring pixels, so shrinking by more would drop thin strokes. */
const MOST_WARP_REDUCTION = 2.2;

/** Cuts the page out of the photo and lays it flat. */
export function straighten(
  scope: SkiaScope,
  photo: SkImage,
  corners: Corners,
  longestEdge: number,
): SkImage {
  const fullSize = flatSize(corners, sizeOf(photo));
  const size = shrinkToFit(fullSize, longestEdge);
  const reduction = Math.max(fullSize.width, fullSize.height) / longestEdge;
  const halvings = Math.ceil(Math.log2(reduction / MOST_WARP_REDUCTION));
  const source = halvings > 0 ? shrink(scope, photo, 2 ** halvings) : photo;
  return warp(scope, source, corners, size);
}

function warp(scope: SkiaScope, photo: SkImage, corners: Corners, size: Size): SkImage {
  return scope.drawImage(size, (canvas, paint) => {
    paint.setShader(scope.own(photo.makeShaderOptions(CLAMP, CLAMP, BLEND_PIXELS, NO_MIPMAP)));
    canvas.concat(flatteningMatrix(corners, sizeOf(photo), size));
    canvas.drawPaint(paint);
  });
}

function shrink(scope: SkiaScope, image: SkImage, times: number): SkImage {
  const size = {
    width: Math.ceil(image.width() / times),
    height: Math.ceil(image.height() / times),
  };
  return scope.drawImage(size, resized(image, size));
}
