import { shrinkToFit } from '@/domain/image';
import type { Imaging, Shape } from '@/services/imaging';
import { fakeImage, readFakeImage } from './fake-compressor';

function describe(shape: Shape): string {
  if (shape.kind === 'image') return readFakeImage(shape.jpeg).shows;
  return shape.kind === 'text' ? shape.text : 'a box';
}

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
    async draw({ width, height, shapes }) {
      const shows = shapes.map(describe).join(', ');
      return { width, height, bytes: fakeImage(shows, { width, height }) };
    },
    measure: async (paragraphs) => paragraphs.map(({ fontSize }) => fontSize),
  };
}
