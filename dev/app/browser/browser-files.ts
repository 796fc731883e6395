import { shrinkToFit } from '@/domain/image';
import { rowsOf } from '@/domain/long-image';
import type { ImageCompressor } from '@/services/photos';
import type { Sharing } from '@/services/sharing';
import type { PageFiles, TemporaryFiles } from '@/services/storage';

const toBlob = (bytes: Uint8Array, type: string) => new Blob([new Uint8Array(bytes)], { type });
const toBytes = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());
const fetchBlob = async (uri: string) => (await fetch(uri)).blob();

/** Pages are kept in the browser's cache storage, so that they outlive a reload as the database does. */
export async function openBrowserFiles(): Promise<PageFiles> {
  const storage = await caches.open('pages');
  const uris = new Map<string, string>();
  for (const request of await storage.keys()) {
    const blob = await (await storage.match(request))?.blob();
    if (blob) uris.set(new URL(request.url).pathname.slice(1), URL.createObjectURL(blob));
  }
  const uri = (name: string) => uris.get(name) ?? 'data:,';

  async function store(name: string, blob: Blob): Promise<void> {
    await storage.put(`/${name}`, new Response(blob));
    uris.set(name, URL.createObjectURL(blob));
  }

  return {
    uri,
    read: async (name) => toBytes(await fetchBlob(uri(name))),
    list: async () => [...uris.keys()],
    freeBytes: async () => (await navigator.storage.estimate()).quota ?? 0,
    write: (name, bytes) => store(name, toBlob(bytes, 'image/jpeg')),
    async moveIn(from, name) {
      await store(name, await fetchBlob(from));
      URL.revokeObjectURL(from);
    },
    async delete(name) {
      await storage.delete(`/${name}`);
      uris.delete(name);
    },
  };
}

/** A reload drops them all, so there is nothing to sweep. */
export const browserTemporaryFiles: TemporaryFiles = {
  writeJpeg: async (bytes) => URL.createObjectURL(toBlob(bytes, 'image/jpeg')),
  discard: async (uri) => URL.revokeObjectURL(uri),
  sweep: async () => undefined,
  clear: async () => undefined,
};

export const browserCompressor: ImageCompressor = {
  async toJpeg(uri, { longestEdge, quality }, band = { top: 0, height: 1 }) {
    const whole = await createImageBitmap(await fetchBlob(uri));
    const rows = rowsOf(band, whole);
    const image = await createImageBitmap(whole, 0, rows.top, whole.width, rows.height);
    const { width, height } = shrinkToFit(image, longestEdge);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(
      await createImageBitmap(image, {
        resizeWidth: width,
        resizeHeight: height,
        resizeQuality: 'high',
      }),
    );
    return {
      width,
      height,
      bytes: await toBytes(await canvas.convertToBlob({ type: 'image/jpeg', quality })),
    };
  },
};

export const downloadInsteadOfSharing: Sharing = {
  async share({ name, bytes, mimeType }) {
    Object.assign(document.createElement('a'), {
      download: name,
      href: URL.createObjectURL(toBlob(bytes, mimeType)),
    }).click();
  },
  shareArchive: async () => undefined,
  withdraw: () => undefined,
};
