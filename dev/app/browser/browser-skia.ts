import { withFonts } from '@paperpeti/mobile/test/support/skia-fonts';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import type { CanvasKit } from 'canvaskit-wasm';
import type { SkiaApi } from '@/device/imaging/skia-api';

declare const CanvasKitInit: () => Promise<CanvasKit>;

/** CanvasKit comes by a script tag, because importing it would break the phone's bundle. */
export async function loadBrowserSkia(): Promise<SkiaApi> {
  await new Promise((onload, onerror) => {
    document.head.append(
      Object.assign(document.createElement('script'), { src: '/canvaskit.js', onload, onerror }),
    );
  });
  return withFonts(JsiSkApi(await CanvasKitInit()), await fetchFonts());
}

async function fetchFonts(): Promise<Uint8Array[]> {
  const names = (await (await fetch('/fonts.json')).json()) as string[];
  return Promise.all(
    names.map(async (name) => new Uint8Array(await (await fetch(`/${name}`)).arrayBuffer())),
  );
}
