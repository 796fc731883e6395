import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import type { Jpeg } from '@/domain/image';
import { fitImage } from '@/export/pdf/fit-image';
import type { Imaging } from '@/services/imaging';
import { loadNodeSkia } from '../../support/node-skia';
import { drawFlatScan } from '../../support/scenes/flat-images';
import { PAPERS } from '../../support/scenes/papers';
import { storedPage } from './stored-pages';

let imaging: Imaging;
let letter: Jpeg;

beforeAll(async () => {
  const skia = await loadNodeSkia();
  imaging = createSkiaImaging(skia);
  letter = drawFlatScan(skia, PAPERS.letter, 1, 1200);
});

test('an image exactly at the limit is shared as it is stored', async () => {
  const image = await fitImage(imaging, storedPage(letter), { maxBytes: letter.bytes.length });

  expect(image.bytes).toBe(letter.bytes);
  expect(image.fits).toBe(true);
});

test.each([0.999, 0.75, 0.5])(
  'a limit of %d times its size is nearly filled, never passed',
  async (share) => {
    const maxBytes = Math.floor(letter.bytes.length * share);

    const image = await fitImage(imaging, storedPage(letter), { maxBytes });

    expect(image.bytes.length).toBeLessThanOrEqual(maxBytes);
    expect(image.bytes.length).toBeGreaterThanOrEqual(maxBytes * 0.8);
  },
);

test('an image is not shrunk past reading to meet a limit', async () => {
  const image = await fitImage(imaging, storedPage(letter), { maxBytes: 5_000 });

  expect(image.fits).toBe(false);
  expect(image.height).toBeGreaterThan(900);
});
