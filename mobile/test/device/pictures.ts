import type { ImageFormat, SkCanvas, SkImage } from '@shopify/react-native-skia';
import { JPEG, RGBA, type SkiaApi } from '@/device/imaging/skia-api';
import type { Size } from '@/domain/image';

const PNG: ImageFormat.PNG = 4;

/** 28° 36' 46", as EXIF writes a latitude: three fractions. */
export const LATITUDE = Buffer.from(
  '0000001c00000001' + '0000002400000001' + '0000002e00000001',
  'hex',
);

export function paint(skia: SkiaApi, size: Size, draw: (canvas: SkCanvas) => void): SkImage {
  const surface = skia.Surface.Make(size.width, size.height);
  if (!surface) throw new Error('Skia could not make a surface.');
  surface.getCanvas().clear(skia.Color('transparent'));
  draw(surface.getCanvas());
  return surface.makeImageSnapshot();
}

export function encodeAs(format: 'jpeg' | 'png', image: SkImage, quality = 0.9): Uint8Array {
  return image.encodeToBytes(format === 'png' ? PNG : JPEG, Math.round(quality * 100));
}

/** A red square in the top left corner shows which way up the picture is. */
export function markedPicture(skia: SkiaApi, size: Size, background = 'white'): SkImage {
  return paint(skia, size, (canvas) => {
    const red = skia.Paint();
    red.setColor(skia.Color('red'));
    canvas.drawColor(skia.Color(background));
    canvas.drawRect({ x: 0, y: 0, width: size.width / 4, height: size.width / 4 }, red);
  });
}

/** Adds what a phone held upright adds: rotation 6, a quarter turn clockwise, and a position. */
export function withCameraExif(jpeg: Uint8Array): Uint8Array {
  const tables = [
    '4d4d 002a 00000008', // Big-endian TIFF, whose first table is at byte 8.
    '0002', // Two entries:
    '0112 0003 00000001 00060000', // the orientation is 6,
    '8825 0004 00000001 00000026', // and the GPS table is at byte 38.
    '00000000',
    '0001', // One entry:
    '0002 0005 00000003 00000038', // the latitude is at byte 56.
    '00000000',
  ];
  const exif = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(tables.join('').replaceAll(' ', ''), 'hex'),
    LATITUDE,
  ]);
  const marker = Uint8Array.of(0xff, 0xe1, 0, exif.length + 2);
  return Buffer.concat([jpeg.subarray(0, 2), marker, exif, jpeg.subarray(2)]);
}

/** Such as `#f00`. Each channel is rounded to none or full, since JPEG shifts colours a little. */
export function colourAt(skia: SkiaApi, bytes: Uint8Array, x: number, y: number): string {
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(bytes));
  const pixel = image?.readPixels(x, y, { width: 1, height: 1, ...RGBA }) ?? [];
  const digits = [...pixel].slice(0, 3).map((channel) => (channel > 127 ? 'f' : '0'));
  return `#${digits.join('')}`;
}
