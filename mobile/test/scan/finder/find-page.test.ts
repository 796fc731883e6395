import type { SkiaApi } from '@/device/imaging/skia-api';
import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { flatSize, outlinesPage } from '@/domain/perspective';
import { WHOLE_PHOTO } from '@/domain/adjustment';
import type { Jpeg } from '@/domain/image';
import { findPage, SAMPLE_EDGE } from '@/scan/finder/find-page';
import { loadNodeSkia } from '../../support/node-skia';
import { grey, hsl, paintJpeg, type Brush } from '../../support/scenes/brush';
import { scoreCrop } from '../../support/scenes/crop-score';
import { drawFlatScan, drawScreenshot } from '../../support/scenes/flat-images';
import { PAPERS, print } from '../../support/scenes/papers';
import { drawScene, type Setting } from '../../support/scenes/scene';
import { seededRandom } from '../../support/seeded-random';

const NAVY = hsl(240, 0.8, 0.35);

let skia: SkiaApi;

beforeAll(async () => {
  skia = await loadNodeSkia();
});

async function find({ bytes }: Jpeg) {
  return findPage(await createSkiaImaging(skia).sample(bytes, SAMPLE_EDGE));
}

function onDarkDesk(draw: (brush: Brush) => void): Jpeg {
  return paintJpeg(skia, { width: 600, height: 800 }, (brush) => {
    brush.fill(grey(0.2));
    draw(brush);
    brush.glow(0, 0, 1000, grey(0, 0.3));
  });
}

/** From pixels of the dark desk to fractions of it. */
function cornersOfBox(left: number, top: number, right: number, bottom: number) {
  return WHOLE_PHOTO.map(({ x, y }) => ({
    x: (x ? right : left) / 600,
    y: (y ? bottom : top) / 800,
  }));
}

test.each<Setting>([
  { paper: 'letter', background: 'wood', hazards: [] },
  { paper: 'letter', background: 'a pale desk', hazards: [] },
  { paper: 'letter', background: 'stone tiles', hazards: ['a clipboard'] },
  { paper: 'bill', background: 'a flowered bedsheet', hazards: ['a shadow'] },
  { paper: 'receipt', background: 'a checked cloth', hazards: [] },
  { paper: 'card', background: 'planks', hazards: [] },
  { paper: 'ticket', background: 'the edge of a table', hazards: ['a thumb', 'clutter'] },
  { paper: 'passbook', background: 'a striped sheet', hazards: [] },
])('a $paper on $background is found, and next to none of it is lost $hazards', async (setting) => {
  const { photo, corners } = drawScene(skia, setting, 1);

  const { overlap, pageLoss } = scoreCrop(await find(photo), corners);

  expect(overlap).toBeGreaterThan(0.9);
  expect(pageLoss).toBeLessThan(0.03);
});

test('corners come clockwise from the top left, as fractions of the photo', async () => {
  const photo = onDarkDesk((brush) => brush.box([120, 80, 360, 560], grey(0.9)));

  const corners = await find(photo);

  expect(corners?.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`)).toEqual([
    '0.2 0.1',
    '0.8 0.1',
    '0.8 0.8',
    '0.2 0.8',
  ]);
});

test.each([-30, -5, 5, 30])(
  'a page turned by %i degrees is not laid on its side',
  async (degrees) => {
    const photo = onDarkDesk((brush) =>
      brush.placed(300, 400, (degrees * Math.PI) / 180, () =>
        brush.box([-150, -210, 300, 420], grey(0.9)),
      ),
    );

    const { width, height } = flatSize((await find(photo)) ?? WHOLE_PHOTO, photo);

    expect(height / width).toBeCloseTo(420 / 300, 1);
  },
);

test('when glare hides one side of a card, the crop is loose rather than cut', async () => {
  const { photo, corners } = drawScene(
    skia,
    { paper: 'card', background: 'planks', hazards: ['glare'] },
    1,
  );

  expect(scoreCrop(await find(photo), corners).pageLoss).toBeLessThan(0.03);
});

test('a receipt that runs off the photo is kept to the bottom, total and all', async () => {
  const photo = onDarkDesk((brush) =>
    brush.placed(160, 60, 0.04, () =>
      brush.zoomed(4, () => PAPERS.receipt.draw(brush, seededRandom(1))),
    ),
  );

  const corners = await find(photo);

  expect(corners?.slice(2).map(({ y }) => y)).toEqual([1, 1]);
});

test('the portrait stays on a card that runs off the photo', async () => {
  const photo = onDarkDesk((brush) => {
    brush.box([0, 200, 540, 400], grey(0.9));
    brush.box([0, 250, 170, 300], grey(0.2));
  });

  const corners = await find(photo);

  expect(corners?.[0].x).toBe(0);
});

test('a dark heading that reaches the edges of the paper stays on the page', async () => {
  const photo = onDarkDesk((brush) => {
    brush.box([120, 80, 360, 560], grey(0.9));
    brush.box([120, 80, 360, 100], grey(0.4));
  });

  const corners = await find(photo);

  expect(corners?.[0].y).toBeCloseTo(0.1, 1);
});

test('a coloured heading a third as tall as the page stays on it', async () => {
  const photo = onDarkDesk((brush) => {
    brush.box([120, 80, 360, 560], grey(0.9));
    brush.box([120, 80, 360, 200], NAVY);
  });

  const corners = await find(photo);

  expect(corners?.[0].y).toBeCloseTo(0.1, 1);
});

test('a coloured heading stays on a turned page whose corners are off the photo', async () => {
  const photo = onDarkDesk((brush) =>
    brush.placed(300, 400, 0.25, () => {
      brush.box([-290, -370, 580, 700], grey(0.9));
      brush.box([-290, -370, 580, 90], NAVY);
    }),
  );

  const [, topRight] = (await find(photo)) ?? WHOLE_PHOTO;

  expect(topRight.y).toBeLessThan(0.13);
});

test('a tinted box of totals that runs off the photo is not taken for the desk', async () => {
  const photo = onDarkDesk((brush) => {
    brush.box([0, 100, 600, 700], grey(0.9));
    brush.box([0, 660, 600, 140], hsl(130, 0.5, 0.5));
  });

  const corners = (await find(photo)) ?? WHOLE_PHOTO;

  expect(corners.slice(2).map(({ y }) => y)).toEqual([1, 1]);
});

test('an open passbook keeps the half that lies in shadow', async () => {
  const { photo, corners } = drawScene(
    skia,
    { paper: 'passbook', background: 'wood', hazards: ['a shadow', 'a thumb', 'no room'] },
    100_041,
  );

  expect(scoreCrop(await find(photo), corners).pageLoss).toBeLessThan(0.03);
});

test.each([
  ['lit like the rest', grey(0.88)],
  ['in deep shade', grey(0.5)],
])('a sheet keeps a flap that bends away at a fold, %s', async (_, flapColour) => {
  const photo = onDarkDesk((brush) => {
    brush.box([150, 80, 320, 440], grey(0.9));
    print(brush, seededRandom(1), [180, 110, 260, 400], 12);
    brush.transformed([1, -0.3, 150, 0, 1, 520, 0, 0, 1], () =>
      brush.box([0, 0, 320, 180], flapColour),
    );
  });

  const { pageLoss } = scoreCrop(await find(photo), cornersOfBox(110, 660, 410, 690));

  expect(pageLoss).toBeLessThan(0.01);
});

test('a curled sheet keeps the side that bulges', async () => {
  const photo = onDarkDesk((brush) => {
    brush.box([120, 80, 340, 600], grey(0.9));
    brush.oval([380, 260, 160, 300], grey(0.9));
  });

  const { pageLoss } = scoreCrop(await find(photo), cornersOfBox(460, 380, 530, 440));

  expect(pageLoss).toBeLessThan(0.01);
});

test('an orange heading stays on a card that lies on orange wood', async () => {
  const photo = onDarkDesk((brush) => {
    brush.fill(hsl(22, 0.52, 0.42));
    brush.box([70, 250, 460, 290], grey(0.9));
    brush.box([70, 250, 460, 32], hsl(30, 0.8, 0.58));
    brush.text('SPECIMEN IDENTITY CARD FOR TESTS', 150, 272, 16, grey(0));
  });

  const { overlap, pageLoss } = scoreCrop(await find(photo), cornersOfBox(70, 250, 530, 540));

  expect(overlap).toBeGreaterThan(0.9);
  expect(pageLoss).toBeLessThan(0.03);
});

test('the desk is cropped off above and below a page that is wider than the photo', async () => {
  const photo = onDarkDesk((brush) => brush.box([0, 160, 600, 480], grey(0.9)));

  const corners = await find(photo);

  expect(corners?.map(({ y }) => y.toFixed(1))).toEqual(['0.2', '0.2', '0.8', '0.8']);
});

test('a book that lies against the page is not taken for its heading', async () => {
  const photo = onDarkDesk((brush) => {
    brush.box([40, 0, 520, 240], NAVY);
    brush.box([120, 240, 360, 480], grey(0.9));
  });

  const corners = await find(photo);

  expect(corners?.[0].y).toBeCloseTo(0.3, 1);
});

test.each([1, 2, 3, 4])('screenshot %i stays whole', async (seed) => {
  expect(await find(drawScreenshot(skia, seed))).toBeNull();
});

test.each(Object.entries(PAPERS))('a flat scan of a %s stays whole', async (_, paper) => {
  expect(await find(drawFlatScan(skia, paper, 1))).toBeNull();
});

test('a picture in a close-up of a page is not taken for the page', async () => {
  const photo = onDarkDesk((brush) => {
    brush.fill(grey(0.9));
    brush.placed(20, 0, 0.05, () => {
      print(brush, seededRandom(1), [20, 20, 550, 740], 14);
      brush.box([150, 250, 300, 280], grey(0.3));
    });
  });

  expect(await find(photo)).toBeNull();
});

test.each([
  [192, 256],
  [256, 3],
  [1, 256],
  [1, 1],
])('a blank %i by %i image stays whole', (width, height) => {
  const pixels = new Uint8Array(width * height * 4);

  expect(findPage({ width, height, pixels })).toBeNull();
});

test('pure noise stays whole', () => {
  const pixels = seededRandom(1).bytes(192 * 256 * 4);

  expect(findPage({ width: 192, height: 256, pixels })).toBeNull();
});

test('a page with a corner off the photo gets corners that can be dragged and straightened', async () => {
  const photo = onDarkDesk((brush) =>
    brush.placed(80, 100, 0.25, () => brush.box([0, 0, 400, 560], grey(0.9))),
  );

  const corners = await find(photo);

  expect(corners?.every(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1)).toBe(true);
  expect(corners && outlinesPage(corners)).toBe(true);
});
