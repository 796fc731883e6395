import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { NO_ADJUSTMENT, type PageFilter } from '@/domain/adjustment';
import { PAGE_FORMAT, type Jpeg } from '@/domain/image';
import type { Imaging } from '@/services/imaging';
import { loadNodeSkia } from '../../support/node-skia';
import { grey, hsl, paintJpeg } from '../../support/scenes/brush';
import { colourReader } from './colour-reader';

let imaging: Imaging;
let halfInShadow: Jpeg;

beforeAll(async () => {
  const skia = await loadNodeSkia();
  imaging = createSkiaImaging(skia);
  halfInShadow = paintJpeg(skia, { width: 400, height: 400 }, (brush) => {
    brush.fill(hsl(40, 0.3, 0.8));
    brush.box([40, 40, 120, 120], hsl(25, 0.4, 0.45));
    brush.box([240, 98, 120, 5], grey(0.55));
    brush.oval([60, 260, 80, 80], hsl(240, 0.6, 0.5));
    brush.box([240, 298, 120, 5], grey(0.15));
    brush.box([0, 200, 400, 200], grey(0, 0.45));
  });
});

async function withFilter(filter: PageFilter) {
  const page = await imaging.render(halfInShadow.bytes, { ...NO_ADJUSTMENT, filter }, PAGE_FORMAT);
  const at = await colourReader(imaging, page);
  return {
    shadedPaper: at(0.5, 0.9),
    shadedCorner: at(0.999, 0.999),
    portrait: at(0.25, 0.25),
    fadedPrint: at(0.75, 0.25),
    stamp: at(0.25, 0.75),
    print: at(0.75, 0.75),
  };
}

test('Original leaves a shadow as it is', async () => {
  const { shadedPaper } = await withFilter('original');

  expect(shadedPaper.green).toBeLessThan(130);
});

describe.each<PageFilter>(['clean', 'black_and_white'])('the %s filter', (filter) => {
  test('turns shaded paper white, right into the corners', async () => {
    const { shadedPaper, shadedCorner } = await withFilter(filter);

    expect(Math.min(shadedPaper.blue, shadedCorner.blue)).toBeGreaterThan(245);
  });

  test('keeps print dark', async () => {
    const { print } = await withFilter(filter);

    expect(print.green).toBeLessThan(40);
  });

  test('keeps faded print visible', async () => {
    const { fadedPrint } = await withFilter(filter);

    expect(fadedPrint.green).toBeLessThan(190);
  });
});

test('Clean keeps a blue stamp blue', async () => {
  const { stamp } = await withFilter('clean');

  expect(stamp.blue - stamp.red).toBeGreaterThan(120);
});

test('Clean does not bleach a portrait', async () => {
  const { portrait } = await withFilter('clean');

  expect(portrait.green).toBeLessThan(150);
});

test('Black and white takes the colour out of a stamp', async () => {
  const { stamp } = await withFilter('black_and_white');

  expect(stamp.blue).toBe(stamp.red);
});
