import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { NO_ADJUSTMENT, type PageFilter } from '@/domain/adjustment';
import { PAGE_FORMAT, type Jpeg } from '@/domain/image';
import type { Imaging } from '@/services/imaging';
import { loadNodeSkia } from '../../support/node-skia';
import { grey, hsl, paintJpeg } from '../../support/scenes/brush';
import { colourReader } from './colour-reader';

let imaging: Imaging;
let halfInShadow: Jpeg;
let identityCard: Jpeg;
let pencilNotes: Jpeg;
let letterhead: Jpeg;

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
  identityCard = paintJpeg(skia, { width: 400, height: 250 }, (brush) => {
    brush.fill(grey(0.88));
    brush.box([0, 0, 400, 60], hsl(30, 0.85, 0.58));
    brush.box([20, 80, 100, 140], hsl(210, 0.5, 0.72));
    brush.oval([40, 95, 60, 60], hsl(25, 0.4, 0.48));
    brush.box([270, 90, 100, 120], grey(0.55));
  });
  pencilNotes = paintJpeg(skia, { width: 800, height: 200 }, (brush) => {
    brush.fill(grey(0.75));
    for (let x = 7; x < 800; x += 8) brush.box([x, 0, 3, 200], grey(0.66));
  });
  letterhead = paintJpeg(skia, { width: 800, height: 400 }, (brush) => {
    brush.fill(grey(0.9));
    brush.box([40, 40, 720, 120], hsl(170, 0.6, 0.3));
    for (let x = 64; x < 400; x += 20) brush.box([x, 60, 8, 80], grey(0.9));
  });
});

async function filtered({ bytes }: Jpeg, filter: PageFilter) {
  const page = await imaging.render(bytes, { ...NO_ADJUSTMENT, filter }, PAGE_FORMAT);
  return colourReader(imaging, page);
}

async function withFilter(filter: PageFilter) {
  const at = await filtered(halfInShadow, filter);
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

  test('makes close pencil strokes clearer than they were', async () => {
    const before = await filtered(pencilNotes, 'original');
    const after = await filtered(pencilNotes, filter);
    const contrast = (at: typeof before) => at(0.505, 0.5).green - at(0.5, 0.5).green;

    expect(contrast(after)).toBeGreaterThan(1.5 * contrast(before));
  });

  test('keeps a heading one shade, also between its white letters', async () => {
    const at = await filtered(letterhead, filter);

    expect(Math.abs(at(198 / 800, 0.25).green - at(0.8, 0.25).green)).toBeLessThan(12);
  });

  test('does not take a grey portrait for a shadow', async () => {
    const at = await filtered(identityCard, filter);

    expect(at(0.8, 0.6).green).toBeLessThan(180);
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

test.each([
  ['face', 0.175, 0.5],
  ['backdrop beside the face', 0.175, 0.78],
  ['heading', 0.5, 0.1],
])('Clean keeps the colour of the %s on a card', async (_, x, y) => {
  const before = (await filtered(identityCard, 'original'))(x, y);

  const after = (await filtered(identityCard, 'clean'))(x, y);

  expect(after.blue / after.green).toBeCloseTo(before.blue / before.green, 1);
});

test('Black and white takes the colour out of a stamp', async () => {
  const { stamp } = await withFilter('black_and_white');

  expect(stamp.blue).toBe(stamp.red);
});
