import { TextDecoder } from 'node:util';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/full';
import type { SkiaApi } from '@/device/imaging/skia-api';

/** Real Skia, compiled to WebAssembly, behind the same calls as on a phone. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  // CanvasKit reads UTF-16, and jest-expo replaces Node's decoder with one that knows only UTF-8.
  Object.assign(globalThis, { TextDecoder });
  return JsiSkApi(await loadCanvasKit());
}
