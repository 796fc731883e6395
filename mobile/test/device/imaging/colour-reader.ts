import type { Jpeg } from '@/domain/image';
import type { Imaging } from '@/services/imaging';

/** Reads red, green and blue at fractions of the image's width and height. */
export async function colourReader(imaging: Imaging, jpeg: Jpeg) {
  const { width, height, pixels } = await imaging.sample(jpeg.bytes, Infinity);
  return (x: number, y: number) => {
    const at = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
    const [red = 0, green = 0, blue = 0] = pixels.subarray(at, at + 3);
    return { red, green, blue };
  };
}
