import type { Jpeg } from '@/domain/image';
import type { Imaging } from '@/services/imaging';
import { fitPages, type FitOptions, type SourcePage } from './fit-pages';

interface FittedImage extends Jpeg {
  /** False when the limit would make it unreadable: this is then the smallest readable image. */
  fits: boolean;
}

export async function fitImage(
  imaging: Imaging,
  page: SourcePage,
  options: FitOptions = {},
): Promise<FittedImage> {
  const [jpeg] = await fitPages(imaging, [page], options);
  if (!jpeg) throw new Error('Fitting a page gave no image.');
  options.onProgress?.(1);
  return { ...jpeg, fits: jpeg.bytes.length <= (options.maxBytes ?? Infinity) };
}
