import pLimit from 'p-limit';
import { shrinkToFit } from '@/domain/image';
import { Problem } from '@/domain/problem';
import type { Imaging } from '@/services/imaging';
import { openDarkroom, resized, sizeOf, type Darkroom } from './darkroom';
import { applyLook } from './looks';
import { outlinesPage, turnClockwise } from './perspective';
import type { SkiaApi } from './skia-api';
import { straighten } from './straighten';

const TANGLED_CORNERS = 'These corners do not outline a page. Drag each to a corner of the page.';

/** Every Skia call holds the JavaScript thread, so the screen gets a turn between them. */
const letScreenUpdate = () => new Promise((resolve) => setTimeout(resolve, 0));

export function createSkiaImaging(skia: SkiaApi): Imaging {
  const oneAtATime = pLimit(1);

  const inDarkroom = <Result>(job: (darkroom: Darkroom) => Promise<Result>) =>
    oneAtATime(async () => {
      await letScreenUpdate();
      const darkroom = openDarkroom(skia);
      try {
        return await job(darkroom);
      } finally {
        darkroom.close();
      }
    });

  return {
    sample: (jpeg, longestEdge) =>
      inDarkroom(async (darkroom) => {
        const photo = darkroom.decode(jpeg);
        const size = shrinkToFit(sizeOf(photo), longestEdge);
        return darkroom.drawBitmap(size, resized(photo, size));
      }),

    render: (jpeg, { corners, quarterTurns, look }, { longestEdge, quality }) =>
      inDarkroom(async (darkroom) => {
        if (!outlinesPage(corners)) throw new Problem(TANGLED_CORNERS);
        const turned = turnClockwise(corners, quarterTurns);
        const flat = straighten(darkroom, darkroom.decode(jpeg), turned, longestEdge);
        await letScreenUpdate();
        const page = applyLook(darkroom, flat, look);
        await letScreenUpdate();
        return darkroom.encode(page, quality);
      }),
  };
}
