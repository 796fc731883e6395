import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import pLimit from 'p-limit';
import { shrinkToFit, type JpegFormat } from '@/domain/image';
import { UserError } from '@/domain/errors/user-error';
import { rowsOf, type Band } from '@/domain/long-image';
import type { ImageCompressor } from '@/services/photos';
import { deleteIfPresent } from './file-access';
import type { SkiaApi } from './imaging/skia-api';
import { layOnWhite, mayBeTransparent } from './transparency';

const LAST_BYTES = {
  [SaveFormat.JPEG]: [0xff, 0xd9],
  [SaveFormat.PNG]: [0xae, 0x42, 0x60, 0x82],
};

/** Notes a native image, to be freed as soon as the job is over. */
type Own = <Native extends { release(): void }>(native: Native) => Native;

export function createImageCompressor(loadSkia: () => SkiaApi): ImageCompressor {
  // Each job has a native thread to itself, and holds tens of megabytes.
  const threeAtATime = pLimit(3);
  let running = 0;
  let clearing: Promise<unknown> = Promise.resolve();

  return {
    toJpeg: (uri, format, band) =>
      threeAtATime(async () => {
        running += 1;
        try {
          await Promise.allSettled([clearing]);
          return await compress(loadSkia, uri, format, band);
        } finally {
          running -= 1;
          // Loading always leaves a copy there. Clearing it under another load could fail that load.
          if (running === 0) {
            clearing = Image.clearDiskCache();
            await clearing;
          }
        }
      }),
  };
}

async function compress(
  loadSkia: () => SkiaApi,
  uri: string,
  { longestEdge, quality }: JpegFormat,
  band?: Band,
) {
  const owned: { release(): void }[] = [];
  const own: Own = (native) => {
    owned.push(native);
    return native;
  };

  try {
    const image = await loadUpright(uri, longestEdge, own, band);
    if (!mayBeTransparent(uri)) return await encode(image, SaveFormat.JPEG, quality);
    const png = await encode(image, SaveFormat.PNG, 1);
    return layOnWhite(loadSkia(), png.bytes, quality);
  } finally {
    owned.forEach((native) => native.release());
  }
}

async function loadUpright(
  uri: string,
  longestEdge: number,
  own: Own,
  band?: Band,
): Promise<ImageRef> {
  const maxHeight = Math.round(longestEdge / (band?.height ?? 1));
  try {
    // This shrinks as it decodes. The manipulator would decode all 200 MB of a 50 MP photo.
    const loaded = own(await Image.loadAsync(uri, { maxWidth: longestEdge, maxHeight }));
    // The manipulator refuses a loaded animation, but reads its first frame from the file.
    const context = own(ImageManipulator.manipulate(loaded.isAnimated ? uri : loaded));
    let image = own(await context.renderAsync());
    if (band) {
      const { top, height } = rowsOf(band, image);
      image = own(
        await context.crop({ originX: 0, originY: top, width: image.width, height }).renderAsync(),
      );
    }
    if (Math.max(image.width, image.height) <= longestEdge) return image;
    return own(await context.resize(shrinkToFit(image, longestEdge)).renderAsync());
  } catch {
    throw new UserError('image_not_opened');
  }
}

/** Only the pixels are encoded, so no EXIF data comes along. */
async function encode(image: ImageRef, format: keyof typeof LAST_BYTES, quality: number) {
  const { uri, width, height } = await image.saveAsync({ format, compress: quality });
  const copy = new File(uri);
  const bytes = await copy.bytes().finally(() => deleteIfPresent(copy));
  // When the disk fills up, Android hands back half an image and reports no error.
  if (!endsWith(bytes, LAST_BYTES[format])) throw new UserError('storage_full');
  return { bytes, width, height };
}

function endsWith(bytes: Uint8Array, ending: number[]): boolean {
  const start = bytes.length - ending.length;
  return ending.every((byte, index) => bytes[start + index] === byte);
}
