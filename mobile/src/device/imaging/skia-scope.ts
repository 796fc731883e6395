import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';
import type { Jpeg, Size } from '@/domain/image';
import { UserError } from '@/domain/errors/user-error';
import type { Bitmap } from '@/services/imaging';
import { BLEND_PIXELS, JPEG, NEAREST_MIPMAP, REPLACE, RGBA, type SkiaApi } from './skia-api';

type Drawing = (canvas: SkCanvas, paint: SkPaint) => void;

export type SkiaScope = ReturnType<typeof openSkiaScope>;

export function sizeOf(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** Fills `size` with the image. The mipmap averages pixels, so thin print is not skipped over. */
export function resized(image: SkImage, size: Size): Drawing {
  return (canvas, paint) => {
    // Drawing from one rectangle to another would silently turn the mipmap off.
    canvas.scale(size.width / image.width(), size.height / image.height());
    canvas.drawImageOptions(image, 0, 0, BLEND_PIXELS, NEAREST_MIPMAP, paint);
  };
}

/** The Skia objects of one job. They hold tens of megabytes, so `close` frees them all at once. */
export function openSkiaScope(skia: SkiaApi) {
  const owned: { dispose(): void }[] = [];

  function own<Native extends { dispose(): void }>(native: Native): Native {
    owned.push(native);
    return native;
  }

  function drawSurface({ width, height }: Size, drawing: Drawing) {
    const surface = skia.Surface.Make(width, height);
    if (!surface) throw new UserError('out_of_memory');
    own(surface);
    const paint = own(skia.Paint());
    paint.setAntiAlias(false);
    paint.setBlendMode(REPLACE);
    drawing(surface.getCanvas(), paint);
    return surface;
  }

  // On a phone, Skia reads the whole buffer behind a view, so it gets an exact copy.
  const toData = (bytes: Uint8Array) => own(skia.Data.fromBytes(new Uint8Array(bytes)));

  return {
    skia,
    own,

    decode(jpeg: Uint8Array): SkImage {
      const image = skia.Image.MakeImageFromEncoded(toData(jpeg));
      if (!image) throw new UserError('photo_unreadable');
      return own(image);
    },

    encode(image: SkImage, quality: number): Jpeg {
      const bytes: Uint8Array | null = image.encodeToBytes(JPEG, Math.round(quality * 100));
      if (!bytes) throw new UserError('out_of_memory');
      return { bytes, ...sizeOf(image) };
    },

    fromBitmap({ width, height, pixels }: Bitmap): SkImage {
      const image = skia.Image.MakeImage({ width, height, ...RGBA }, toData(pixels), width * 4);
      if (!image) throw new UserError('out_of_memory');
      return own(image);
    },

    drawImage(size: Size, drawing: Drawing): SkImage {
      return own(drawSurface(size, drawing).makeImageSnapshot());
    },

    drawBitmap(size: Size, drawing: Drawing): Bitmap {
      // Reading from an image would start the phone's GPU. Reading from a canvas does not.
      const canvas = drawSurface(size, drawing).getCanvas();
      const pixels = canvas.readPixels(0, 0, { ...size, ...RGBA });
      if (!pixels) throw new UserError('out_of_memory');
      return { ...size, pixels: new Uint8Array(pixels) };
    },

    close() {
      for (const native of owned.splice(0).reverse()) native.dispose();
    },
  };
}
