// expo-image and expo-image-manipulator on real pixels, behaving as they do on Android.
import type { SkImage } from '@shopify/react-native-skia';
import type { SkiaApi } from '@/device/imaging/skia-api';
import type { Size } from '@/domain/image';
import { loadNodeSkia } from '../../support/node-skia';
import { encodeAs, paint } from '../pictures';
import { disk, File } from './expo-file-system';

export const images = {
  inMemory: new Set<NativeImage>(),
  mostPixelsAtOnce: 0,
  diskCache: new Set<string>(),
  memoryCache: new Set<string>(),
};

let loadingSkia: Promise<SkiaApi> | undefined;
export const sharedSkia = () => (loadingSkia ??= loadNodeSkia());

class NativeImage {
  readonly width: number;
  readonly height: number;

  constructor(
    readonly pixels: SkImage,
    readonly isAnimated = false,
  ) {
    this.width = pixels.width();
    this.height = pixels.height();
    images.inMemory.add(this);
    const bitmaps = new Set([...images.inMemory].map((image) => image.pixels));
    const total = [...bitmaps].reduce((sum, bitmap) => sum + bitmap.width() * bitmap.height(), 0);
    images.mostPixelsAtOnce = Math.max(images.mostPixelsAtOnce, total);
  }

  async saveAsync({ format, compress }: { format: 'jpeg' | 'png'; compress: number }) {
    const bytes = encodeAs(format, this.pixels, compress);
    const uri = disk.put(`/cache/ImageManipulator/${crypto.randomUUID()}.${format}`, bytes);
    return { uri, width: this.width, height: this.height };
  }

  release() {
    images.inMemory.delete(this);
  }
}

/** Skia applies the EXIF rotation, as both phones' decoders do. */
async function decode(uri: string): Promise<SkImage> {
  const skia = await sharedSkia();
  const pixels = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(new File(uri).bytesSync()));
  if (!pixels) throw new Error('Loading bitmap failed');
  return pixels;
}

async function stretch(pixels: SkImage, size: Size): Promise<SkImage> {
  return paint(await sharedSkia(), size, (canvas) => {
    canvas.scale(size.width / pixels.width(), size.height / pixels.height());
    canvas.drawImage(pixels, 0, 0);
  });
}

export const Image = {
  async loadAsync(uri: string, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
    const whole = await decode(uri);
    images.diskCache.add(uri);
    images.memoryCache.add(uri);
    const scale = Math.min(1, maxWidth / whole.width(), maxHeight / whole.height());
    const width = Math.round(whole.width() * scale);
    const height = Math.round(whole.height() * scale);
    const isGif = Buffer.from(new File(uri).open().readBytes(3)).toString() === 'GIF';
    return new NativeImage(await stretch(whole, { width, height }), isGif);
  },
  clearDiskCache: async () => images.diskCache.clear(),
  clearMemoryCache: async () => images.memoryCache.clear(),
};

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(source: string | NativeImage) {
    if (typeof source !== 'string' && source.isAnimated) {
      throw new Error('The drawable cannot be converted to a bitmap');
    }
    let result = typeof source === 'string' ? decode(source) : Promise.resolve(source.pixels);
    return {
      resize(size: Size) {
        result = result.then((pixels) => stretch(pixels, size));
        return this;
      },
      crop({ originX, originY, ...size }: Size & { originX: number; originY: number }) {
        result = result.then(async (pixels) => {
          if (originY + size.height > pixels.height())
            throw new Error('y + height must be <= bitmap.height()');
          return paint(await sharedSkia(), size, (canvas) =>
            canvas.drawImage(pixels, -originX, -originY),
          );
        });
        return this;
      },
      renderAsync: async () => new NativeImage(await result),
      release() {},
    };
  },
};
