import { File, FileMode } from 'expo-file-system';
import type { Jpeg } from '@/domain/image';
import { openSkiaScope, sizeOf } from './imaging/skia-scope';
import type { SkiaApi } from './imaging/skia-api';

/** How PNG, WebP and GIF files begin. The extension that the gallery gives cannot be trusted. */
const SIGNATURES = ['\x89PNG', 'RIFF', 'GIF8'];

export function mayBeTransparent(uri: string): boolean {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    return SIGNATURES.includes(String.fromCharCode(...handle.readBytes(4)));
  } finally {
    handle.close();
  }
}

/** Android's JPEG encoder turns a clear background black, which would hide black print. */
export function layOnWhite(skia: SkiaApi, png: Uint8Array, quality: number): Jpeg {
  const scope = openSkiaScope(skia);
  try {
    const image = scope.decode(png);
    const onWhite = scope.drawImage(sizeOf(image), (canvas) => {
      canvas.drawColor(skia.Color('white'));
      canvas.drawImage(image, 0, 0);
    });
    return scope.encode(onWhite, quality);
  } finally {
    scope.close();
  }
}
