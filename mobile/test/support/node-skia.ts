import { readFileSync } from 'node:fs';
import { TextDecoder } from 'node:util';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/full';
import type { SkiaApi } from '@/device/imaging/skia-api';
import { FONT_FILES } from './font-files';
import { withFonts } from './skia-fonts';

/** Real Skia, compiled to WebAssembly, behind the same calls as on a phone. */
export async function loadNodeSkia(): Promise<SkiaApi> {
  // CanvasKit reads UTF-16, and jest-expo replaces Node's decoder with one that knows only UTF-8.
  Object.assign(globalThis, { TextDecoder });
  const fonts = FONT_FILES.map((file) => new Uint8Array(readFileSync(file)));
  return withFonts(JsiSkApi(await loadCanvasKit()), fonts);
}
