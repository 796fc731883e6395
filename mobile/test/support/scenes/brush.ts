import { readFileSync } from 'node:fs';
import type { SkCanvas, SkPaint } from '@shopify/react-native-skia';
import { openSkiaScope, type SkiaScope } from '@/device/imaging/skia-scope';
import { CLAMP, type SkiaApi } from '@/device/imaging/skia-api';
import type { Jpeg, Size } from '@/domain/image';

const FONT_FILE = require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
const BLUR_BOTH_WAYS = 0;

type Box = [x: number, y: number, width: number, height: number];

export type Brush = ReturnType<typeof createBrush>;

/** Hue in degrees; the rest from 0 to 1. */
export function hsl(hue: number, saturation: number, lightness: number, alpha = 1) {
  const reach = saturation * Math.min(lightness, 1 - lightness);
  const channel = (phase: number) => {
    const turn = (phase + hue / 30) % 12;
    return lightness - reach * Math.max(-1, Math.min(turn - 3, 9 - turn, 1));
  };
  return Float32Array.of(channel(0), channel(8), channel(4), alpha);
}

export const grey = (lightness: number, alpha = 1) => hsl(0, 0, lightness, alpha);

export function paintJpeg(skia: SkiaApi, size: Size, draw: (brush: Brush) => void): Jpeg {
  const scope = openSkiaScope(skia);
  try {
    const image = scope.drawImage(size, (canvas) => draw(createBrush(scope, canvas)));
    return scope.encode(image, 0.8);
  } finally {
    scope.close();
  }
}

function createBrush({ skia, own }: SkiaScope, canvas: SkCanvas) {
  const fontData = own(skia.Data.fromBytes(readFileSync(FONT_FILE)));
  const typeface = skia.Typeface.MakeFreeTypeFaceFromData(fontData);
  if (!typeface) throw new Error(`Could not load ${FONT_FILE}.`);
  const font = own(skia.Font(own(typeface)));
  // Text is set in millimetres, where hinting would round each letter's width to a whole one.
  font.setLinearMetrics(true);
  font.setSubpixel(true);

  function paint(colour: Float32Array, blur = 0): SkPaint {
    const made = own(skia.Paint());
    made.setColor(colour);
    if (blur > 0) made.setMaskFilter(own(skia.MaskFilter.MakeBlur(BLUR_BOTH_WAYS, blur, true)));
    return made;
  }

  function transformed(matrix: number[], draw: () => void) {
    canvas.save();
    canvas.concat(matrix);
    draw();
    canvas.restore();
  }

  return {
    transformed,
    zoomed: (zoom: number, draw: () => void) =>
      transformed([zoom, 0, 0, 0, zoom, 0, 0, 0, 1], draw),
    /** Draws with the origin moved to (x, y) and turned by `angle` radians. */
    placed(x: number, y: number, angle: number, draw: () => void) {
      const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
      transformed([cos, -sin, x, sin, cos, y, 0, 0, 1], draw);
    },
    fill: (colour: Float32Array) => canvas.drawPaint(paint(colour)),
    box: (box: Box, colour: Float32Array, { radius = 0, blur = 0 } = {}) =>
      canvas.drawRRect(skia.RRectXY(skia.XYWHRect(...box), radius, radius), paint(colour, blur)),
    oval: (box: Box, colour: Float32Array) => canvas.drawOval(skia.XYWHRect(...box), paint(colour)),
    text(words: string, x: number, y: number, size: number, colour: Float32Array) {
      font.setSize(size);
      canvas.drawText(words, x, y, paint(colour), font);
    },
    /** A colour that fades to nothing at `radius` from (x, y). */
    glow(x: number, y: number, radius: number, colour: Float32Array) {
      const fade = [colour, Float32Array.of(...colour.slice(0, 3), 0)];
      const glowing = paint(grey(0));
      glowing.setShader(
        own(skia.Shader.MakeRadialGradient(skia.Point(x, y), radius, fade, null, CLAMP)),
      );
      canvas.drawPaint(glowing);
    },
  };
}
