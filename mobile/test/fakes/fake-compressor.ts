import { shrinkToFit, type Size } from '@/domain/image';
import { rowsOf } from '@/domain/long-image';
import type { ImageCompressor } from '@/services/photos';
import type { FakeDisk } from './fake-disk';

/** Stands for an image where pixels do not matter: a size, and a word by which a test knows it. */
export interface FakeImage extends Size {
  shows: string;
}

export function fakeImage(shows: string, size: Size = { width: 3000, height: 4000 }): Uint8Array {
  return new TextEncoder().encode(JSON.stringify({ shows, ...size }));
}

/** Throws on any other bytes, as a decoder does. */
export function readFakeImage(bytes: Uint8Array): FakeImage {
  return JSON.parse(new TextDecoder().decode(bytes)) as FakeImage;
}

export function createFakeCompressor(disk: FakeDisk): ImageCompressor {
  return {
    async toJpeg(uri, { longestEdge }, band) {
      const image = readFakeImage(disk.readUri(uri));
      const size = shrinkToFit({ ...image, ...(band && rowsOf(band, image)) }, longestEdge);
      return { ...size, bytes: fakeImage(image.shows, size) };
    },
  };
}
