import type { SkiaApi } from '@/device/imaging/skia-api';
import { openSkiaScope, resized, sizeOf } from '@/device/imaging/skia-scope';
import { type Jpeg, type JpegFormat, shrinkToFit } from '@/domain/image';

/** Does to real pixels what the phone's image manipulator does. */
export function compressWithSkia(skia: SkiaApi, jpeg: Uint8Array, format: JpegFormat): Jpeg {
  const scope = openSkiaScope(skia);
  try {
    const image = scope.decode(jpeg);
    const size = shrinkToFit(sizeOf(image), format.longestEdge);
    return scope.encode(scope.drawImage(size, resized(image, size)), format.quality);
  } finally {
    scope.close();
  }
}
