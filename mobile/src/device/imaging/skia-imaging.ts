import pLimit from 'p-limit';
import { shrinkToFit } from '@/domain/image';
import { UserError } from '@/domain/errors/user-error';
import type { Imaging } from '@/services/imaging';
import { openSkiaScope, resized, sizeOf, type SkiaScope } from './skia-scope';
import { applyFilter } from './filters';
import { outlinesPage, turnClockwise } from '@/domain/perspective';
import { drawShapes, layOut } from './shapes';
import type { SkiaApi } from './skia-api';
import { straighten } from './straighten';

/** Every Skia call holds the JavaScript thread, so the screen gets a turn between them. */
const letScreenUpdate = () => new Promise((resolve) => setTimeout(resolve, 0));

export function createSkiaImaging(skia: SkiaApi): Imaging {
  const oneAtATime = pLimit(1);

  const inScope = <Result>(job: (scope: SkiaScope) => Promise<Result>) =>
    oneAtATime(async () => {
      await letScreenUpdate();
      const scope = openSkiaScope(skia);
      try {
        return await job(scope);
      } finally {
        scope.close();
      }
    });

  return {
    sample: (jpeg, longestEdge) =>
      inScope(async (scope) => {
        const photo = scope.decode(jpeg);
        const size = shrinkToFit(sizeOf(photo), longestEdge);
        return scope.drawBitmap(size, resized(photo, size));
      }),

    render: (jpeg, { corners, quarterTurns, filter }, { longestEdge, quality }) =>
      inScope(async (scope) => {
        if (!outlinesPage(corners)) throw new UserError('tangled_corners');
        const turned = turnClockwise(corners, quarterTurns);
        const flat = straighten(scope, scope.decode(jpeg), turned, longestEdge);
        await letScreenUpdate();
        const page = applyFilter(scope, flat, filter);
        await letScreenUpdate();
        return scope.encode(page, quality);
      }),

    draw: (picture, quality) =>
      inScope(async (scope) => {
        const image = drawShapes(scope, picture);
        await letScreenUpdate();
        return scope.encode(image, quality);
      }),

    measure: (paragraphs) =>
      inScope(async (scope) => paragraphs.map((each) => layOut(scope, each).getHeight())),
  };
}
