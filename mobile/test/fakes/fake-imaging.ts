import { shrinkToFit } from '@/domain/image';
import type { Imaging } from '@/services/imaging';
import { fakeImage, readFakeImage } from './fake-compressor';

/** Imaging for fake images. They have no pixels, so no page is ever found in one. */
export function createFakeImaging(): Imaging {
  return {
    async sample() {
      throw new Error('A fake image has no pixels.');
    },
    async render(jpeg, { quarterTurns, filter }, { longestEdge }) {
      const { shows, width, height } = readFakeImage(jpeg);
      const size = shrinkToFit(
        quarterTurns % 2 ? { width: height, height: width } : { width, height },
        longestEdge,
      );
      return {
        ...size,
        bytes: fakeImage(filter === 'original' ? shows : `${shows}, ${filter}`, size),
      };
    },
  };
}
