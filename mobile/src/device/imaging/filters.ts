import type { SkImage, SkShader } from '@shopify/react-native-skia';
import type { PageFilter } from '@/domain/adjustment';
import { shrinkToFit } from '@/domain/image';
import type { Bitmap } from '@/services/imaging';
import { blankPaper } from './blank-paper';
import { resized, sizeOf, type SkiaScope } from './skia-scope';
import { BLEND_PIXELS, CLAMP, COLOUR_DODGE, NEAREST_PIXEL, NO_MIPMAP } from './skia-api';

/** Light changes slowly across a page, so it is measured on a copy this small. */
const LIGHT_MAP_EDGE = 128;
/** In that copy's pixels. Marks up to twice as wide count as print. */
const PRINT_RADIUS = 4;

const LUMINANCE = [0.3, 0.59, 0.11];

/** Tones at `black` and below turn black, and from `white` up, white. Bare paper is at 1. */
const TONES = {
  clean: {
    lampTint: 0.25,
    black: 0.2,
    white: 0.93,
    channels: [
      [1, 0, 0],
      [0, 1, 0],
      [0, 0, 1],
    ],
  },
  // Steep rather than a threshold, which would erase faded print and pencil.
  black_and_white: {
    lampTint: 1,
    black: 0.42,
    white: 0.9,
    channels: [LUMINANCE, LUMINANCE, LUMINANCE],
  },
};

export function applyFilter(scope: SkiaScope, page: SkImage, filter: PageFilter): SkImage {
  if (filter === 'original') return page;
  const { skia, own } = scope;
  const { lampTint, black, white, channels } = TONES[filter];
  const gain = 1 / (white - black);
  const rows = channels.flatMap((mix) => [...mix.map((share) => share * gain), 0, -black * gain]);

  return scope.drawImage(sizeOf(page), (canvas, paint) => {
    paint.setShader(evenlyLit(scope, page, lampTint));
    paint.setColorFilter(own(skia.ColorFilter.MakeMatrix([...rows, 0, 0, 0, 1, 0])));
    canvas.drawPaint(paint);
  });
}

/** The page divided by the light that fell on it. */
function evenlyLit(scope: SkiaScope, page: SkImage, lampTint: number): SkShader {
  const { skia, own } = scope;
  // Colour dodge divides by the negative of what is laid on top.
  const shade = scope.fromBitmap(negative(blankPaper(withoutPrint(scope, page), lampTint)));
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

/** Growing the light parts swallows the print, and shrinking them puts shadows' edges back. */
function withoutPrint(scope: SkiaScope, page: SkImage): Bitmap {
  const { skia, own } = scope;
  const size = shrinkToFit(sizeOf(page), LIGHT_MAP_EDGE);
  const small = scope.drawImage(size, resized(page, size));
  const grow = own(skia.ImageFilter.MakeDilate(PRINT_RADIUS, PRINT_RADIUS));

  return scope.drawBitmap(size, (canvas, paint) => {
    // Clamping carries the page past its borders, which the filters would otherwise eat into.
    paint.setShader(own(small.makeShaderOptions(CLAMP, CLAMP, NEAREST_PIXEL, NO_MIPMAP)));
    paint.setImageFilter(own(skia.ImageFilter.MakeErode(PRINT_RADIUS, PRINT_RADIUS, grow)));
    canvas.drawPaint(paint);
  });
}

function negative(bitmap: Bitmap): Bitmap {
  const isAlpha = (index: number) => index % 4 === 3;
  const pixels = bitmap.pixels.map((value, index) => (isAlpha(index) ? value : 255 - value));
  return { ...bitmap, pixels };
}
