import type { SkiaApi } from '@/device/imaging/skia-api';
import type { Jpeg } from '@/domain/image';
import { seededRandom } from '../seeded-random';
import { grey, paintJpeg } from './brush';
import { anyColour } from './backgrounds';
import { print, type Paper } from './papers';

/** A paper from edge to edge, as a scanner gives it or the app stores it. */
export function drawFlatScan(skia: SkiaApi, paper: Paper, seed: number, longestEdge = 800): Jpeg {
  const zoom = longestEdge / Math.max(paper.width, paper.height);
  const size = { width: Math.floor(paper.width * zoom), height: Math.floor(paper.height * zoom) };
  return paintJpeg(skia, size, (brush) => {
    brush.fill(grey(1));
    brush.zoomed(zoom, () => paper.draw(brush, seededRandom(seed)));
  });
}

/** A payment app's receipt, whose white panel looks much like a page on a desk. */
export function drawScreenshot(skia: SkiaApi, seed: number): Jpeg {
  const random = seededRandom(seed);
  return paintJpeg(skia, { width: 390, height: 844 }, (brush) => {
    brush.fill(random.pick([grey(0.07), grey(0.93), anyColour(random)]));
    brush.glow(195, 0, 900, anyColour(random, random.pick([0, 1])));
    brush.box([0, 0, 390, 100], anyColour(random));
    brush.text('Payment successful', 24, 76, 22, grey(1));
    const height = random.between(250, 560);
    brush.box([20, 130, 350, height], grey(1), { radius: 12 });
    print(brush, random, [40, 150, 310, height - 40], 16);
    brush.box([20, 750, 350, 52], anyColour(random), { radius: 26 });
  });
}
