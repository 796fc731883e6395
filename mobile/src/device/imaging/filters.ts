import type { SkColorFilter, SkImage, SkImageFilter, SkShader } from '@shopify/react-native-skia';
import type { PageFilter } from '@/domain/adjustment';
import { shrinkToFit } from '@/domain/image';
import type { Bitmap } from '@/services/imaging';
import { blankPaper, findBarePaper } from './blank-paper';
import { resized, sizeOf, type SkiaScope } from './skia-scope';
import { BLEND_PIXELS, CLAMP, COLOUR_DODGE, NEAREST_PIXEL, NO_MIPMAP } from './skia-api';

/** Light changes slowly across a page, so it is measured on a copy this small. */
const LIGHT_MAP_EDGE = 128;
/** In that copy's pixels. Marks up to twice as wide count as print. */
const PRINT_RADIUS = 2;

/** As shares of the bare paper's brightness. */
const BLACK_POINT = 0.2;
const FAINT_MARK = 0.78;
const WHITE_POINT = 0.95;

const LUMINANCE = [0.3, 0.59, 0.11];

/** `faintShare` is the part of the way from white to black that faded print and pencil are given. */
const FILTERS = {
  clean: {
    lampTint: 0.25,
    faintShare: 0.25,
    channels: [
      [1, 0, 0],
      [0, 1, 0],
      [0, 0, 1],
    ],
  },
  black_and_white: { lampTint: 1, faintShare: 0.45, channels: [LUMINANCE, LUMINANCE, LUMINANCE] },
};

export function applyFilter(scope: SkiaScope, page: SkImage, filter: PageFilter): SkImage {
  if (filter === 'original') return page;
  const { skia, own } = scope;
  const { lampTint, faintShare, channels } = FILTERS[filter];
  const { withoutDarkPrint: small, withoutAnyPrint } = smallCopies(scope, page);
  const isBare = findBarePaper(small, withoutAnyPrint);

  function levels(black: number, white: number): SkColorFilter {
    const gain = 1 / (white - black);
    const rows = channels.flatMap((mix) => [...mix.map((share) => share * gain), 0, -black * gain]);
    return own(skia.ColorFilter.MakeMatrix([...rows, 0, 0, 0, 1, 0]));
  }
  // Steep just below white and gentle after. A threshold would erase the faintest marks.
  const curve = own(
    skia.ColorFilter.MakeLerp(
      faintShare,
      levels(BLACK_POINT, WHITE_POINT),
      levels(FAINT_MARK, WHITE_POINT),
    ),
  );

  return scope.drawImage(sizeOf(page), (canvas, paint) => {
    paint.setShader(dividedByLight(scope, page, blankPaper(small, isBare, lampTint)));
    paint.setColorFilter(curve);
    canvas.drawPaint(paint);

    // The curve would change a portrait's colours, so pictures are drawn again without it.
    paint.setColorFilter(levels(0, WHITE_POINT));
    const [across, down] = [page.width() / small.width, page.height() / small.height];
    for (const { row, start, end } of gapsIn(isBare, small.width)) {
      canvas.drawRect(
        { x: start * across, y: row * down, width: (end - start) * across, height: down },
        paint,
      );
    }
  });
}

function dividedByLight(scope: SkiaScope, page: SkImage, light: Bitmap): SkShader {
  const { skia, own } = scope;
  // Colour dodge divides by the negative of what is laid on top.
  const shade = scope.fromBitmap(negative(light));
  const stretch = own(skia.Matrix());
  stretch.scale(page.width() / shade.width(), page.height() / shade.height());
  return own(
    skia.Shader.MakeBlend(
      COLOUR_DODGE,
      own(page.makeShaderOptions(CLAMP, CLAMP, NEAREST_PIXEL, NO_MIPMAP)),
      own(shade.makeShaderOptions(CLAMP, CLAMP, BLEND_PIXELS, NO_MIPMAP, stretch)),
    ),
  );
}

/** A closing swallows dark print and an opening light print, and neither moves a shadow's edge. */
function smallCopies(scope: SkiaScope, page: SkImage) {
  const { skia, own } = scope;
  function shrunk(image: SkImage, longestEdge: number): SkImage {
    const size = shrinkToFit(sizeOf(image), longestEdge);
    return scope.drawImage(size, resized(image, size));
  }
  const filtered = (image: SkImage, filter: SkImageFilter) =>
    scope.drawImage(sizeOf(image), (canvas, paint) => {
      // Clamping carries the page past its borders, which the filter would otherwise eat into.
      paint.setShader(own(image.makeShaderOptions(CLAMP, CLAMP, NEAREST_PIXEL, NO_MIPMAP)));
      paint.setImageFilter(filter);
      canvas.drawPaint(paint);
    });
  function smallCopy(image: SkImage, ...filters: SkImageFilter[]): Bitmap {
    const small = filters.reduce(filtered, shrunk(image, LIGHT_MAP_EDGE));
    return scope.drawBitmap(sizeOf(small), (canvas, paint) => canvas.drawImage(small, 0, 0, paint));
  }
  const dilate = (radius: number) => own(skia.ImageFilter.MakeDilate(radius, radius));
  const erode = (radius: number) => own(skia.ImageFilter.MakeErode(radius, radius));
  const closing = own(skia.ImageFilter.MakeErode(PRINT_RADIUS, PRINT_RADIUS, dilate(PRINT_RADIUS)));
  const opening = own(skia.ImageFilter.MakeDilate(PRINT_RADIUS, PRINT_RADIUS, erode(PRINT_RADIUS)));

  const larger = shrunk(page, 3 * LIGHT_MAP_EDGE);
  return {
    // Dense writing would blur to grey and pass for a shadow, so it is thinned first.
    withoutDarkPrint: smallCopy(filtered(larger, dilate(1)), closing),
    withoutAnyPrint: smallCopy(larger, opening, closing),
  };
}

function negative(bitmap: Bitmap): Bitmap {
  // On a little-endian processor, as every phone has, alpha is a pixel's top byte.
  const words = new Uint32Array(bitmap.pixels.buffer).map((pixel) => pixel ^ 0xffffff);
  return { ...bitmap, pixels: new Uint8Array(words.buffer) };
}

/** Each run of zeros in each row of a mask. */
function* gapsIn(mask: Uint8Array, width: number) {
  for (let row = 0; row * width < mask.length; row++) {
    const line = mask.subarray(row * width, (row + 1) * width);
    let start = line.indexOf(0);
    while (start >= 0) {
      const end = line.includes(1, start) ? line.indexOf(1, start) : width;
      yield { row, start, end };
      start = line.indexOf(0, end);
    }
  }
}
