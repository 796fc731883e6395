import { flatSize } from '@/domain/perspective';
import type { SkiaApi } from '@/device/imaging/skia-api';
import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { NO_ADJUSTMENT, WHOLE_PHOTO, type Corners } from '@/domain/adjustment';
import { PAGE_FORMAT, type Jpeg } from '@/domain/image';
import type { Imaging } from '@/services/imaging';
import { loadNodeSkia } from '../../support/node-skia';
import { grey, paintJpeg } from '../../support/scenes/brush';
import { colourReader } from './colour-reader';

let skia: SkiaApi;
let imaging: Imaging;
let markedTopLeft: Jpeg;

beforeAll(async () => {
  skia = await loadNodeSkia();
  imaging = createSkiaImaging(skia);
  markedTopLeft = paintJpeg(skia, { width: 300, height: 400 }, (brush) => {
    brush.fill(grey(1));
    brush.box([0, 0, 100, 100], grey(0));
  });
});

test('a tilted page fills the result, with its middle in the middle', async () => {
  const photo = paintJpeg(skia, { width: 400, height: 400 }, (brush) => {
    brush.fill(grey(0));
    brush.transformed([2, -1, 100, 0, 0.5, 100, 0, -0.005, 1], () => {
      brush.box([0, 0, 100, 100], grey(1));
      brush.box([47, 47, 6, 6], grey(0));
    });
  });
  const corners: Corners = [
    { x: 0.25, y: 0.25 },
    { x: 0.75, y: 0.25 },
    { x: 1, y: 0.75 },
    { x: 0, y: 0.75 },
  ];

  const page = await imaging.render(photo.bytes, { ...NO_ADJUSTMENT, corners }, PAGE_FORMAT);

  const at = await colourReader(imaging, page);
  const nearCorners = [at(0.03, 0.03), at(0.97, 0.03), at(0.97, 0.97), at(0.03, 0.97)];
  expect(Math.min(...nearCorners.map(({ green }) => green))).toBeGreaterThan(230);
  expect(at(0.5, 0.5).green).toBeLessThan(30);
});

test.each([0, 20, 40])('A4 leaning back by %i degrees comes out in the shape of A4', (degrees) => {
  const lean = (degrees * Math.PI) / 180;
  const seen = (across: number, down: number) => {
    const zoom = 3000 / (450 - down * Math.sin(lean));
    return { x: 0.5 + (across * zoom) / 3000, y: 0.5 + (down * Math.cos(lean) * zoom) / 4000 };
  };
  const corners: Corners = [
    seen(-105, -148.5),
    seen(105, -148.5),
    seen(105, 148.5),
    seen(-105, 148.5),
  ];

  const { width, height } = flatSize(corners, { width: 3000, height: 4000 });

  expect(height / width).toBeCloseTo(297 / 210, 1);
});

test.each([
  { quarterTurns: 0, width: 300, x: 0.1, y: 0.1 },
  { quarterTurns: 1, width: 400, x: 0.9, y: 0.1 },
  { quarterTurns: 2, width: 300, x: 0.9, y: 0.9 },
  { quarterTurns: 3, width: 400, x: 0.1, y: 0.9 },
])(
  '$quarterTurns quarter turns take the top left to ($x, $y)',
  async ({ quarterTurns, width, x, y }) => {
    const page = await imaging.render(
      markedTopLeft.bytes,
      { ...NO_ADJUSTMENT, quarterTurns },
      PAGE_FORMAT,
    );

    const at = await colourReader(imaging, page);
    expect(page.width).toBe(width);
    expect(at(x, y).green).toBeLessThan(30);
  },
);

test.each([
  { longestEdge: 2000, width: 300, height: 400 },
  { longestEdge: 240, width: 180, height: 240 },
  { longestEdge: 120, width: 90, height: 120 },
  { longestEdge: 40, width: 30, height: 40 },
])(
  'a 300 by 400 photo held to $longestEdge becomes $width by $height',
  async ({ longestEdge, ...size }) => {
    const page = await imaging.render(markedTopLeft.bytes, NO_ADJUSTMENT, {
      longestEdge,
      quality: 0.8,
    });

    expect(page).toMatchObject(size);
  },
);

test.each([230, 70])(
  'fine lines shrunk to %i pixels blend to an even grey',
  async (longestEdge) => {
    const photo = paintJpeg(skia, { width: 800, height: 800 }, (brush) => {
      brush.fill(grey(1));
      for (let x = 0; x < 800; x += 2) brush.box([x, 0, 1, 800], grey(0));
    });

    const page = await imaging.render(photo.bytes, NO_ADJUSTMENT, { longestEdge, quality: 1 });

    const at = await colourReader(imaging, page);
    const row = Array.from({ length: 50 }, (_, step) => at(0.1 + step / 64, 0.5).green);
    expect(Math.max(...row) - Math.min(...row)).toBeLessThan(100);
  },
);

test('a small sample averages thin lines, and does not skip over them', async () => {
  const photo = paintJpeg(skia, { width: 800, height: 800 }, (brush) => {
    brush.fill(grey(1));
    for (let x = 0; x < 800; x += 8) brush.box([x, 0, 2, 800], grey(0));
  });

  const { pixels } = await imaging.sample(photo.bytes, 70);

  const greens = pixels.filter((_, index) => index % 4 === 1);
  expect(Math.max(...greens) - Math.min(...greens)).toBeLessThan(10);
});

test('crossed corners are refused in words', async () => {
  const [a, b, c, d] = WHOLE_PHOTO;

  const rendering = imaging.render(
    markedTopLeft.bytes,
    { ...NO_ADJUSTMENT, corners: [a, c, b, d] },
    PAGE_FORMAT,
  );

  await expect(rendering).rejects.toThrow('do not outline a page');
});

test('a damaged photo is refused in words, and the next one still works', async () => {
  const damaged = imaging.sample(Uint8Array.of(1, 2, 3), 100);
  const next = imaging.sample(markedTopLeft.bytes, 100);

  await expect(damaged).rejects.toThrow('could not be read');
  await expect(next).resolves.toMatchObject({ width: 75, height: 100 });
});
