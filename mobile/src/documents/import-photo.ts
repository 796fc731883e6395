import { NO_ADJUSTMENT } from '@/domain/adjustment';
import type { DraftPage, Photo } from '@/domain/draft';
import { isStorageFull, UserError } from '@/domain/errors/user-error';
import { DRAFT_PHOTO_FORMAT, type Jpeg, PAGE_FORMAT } from '@/domain/image';
import { planBands } from '@/domain/long-image';
import type { LibraryDependencies } from './dependencies';

/** Stores an image as an uncropped page, or a very long one as several. A failure leaves no file. */
export async function importPhoto(
  { compressor, files, pageStore }: LibraryDependencies,
  uri: string,
): Promise<DraftPage[]> {
  const written: string[] = [];

  async function storeAsPage(image: Jpeg, finer?: Photo): Promise<DraftPage> {
    const page = await pageStore.storePage(image);
    const { fileName, width, height, bytes } = page;
    written.push(fileName);
    const keptPhoto = { fileName, width, height, bytes, isWhole: true };
    return { page, photo: finer ?? keptPhoto, keptPhoto, adjustment: NO_ADJUSTMENT };
  }

  async function storeWhole({ bytes, width, height }: Jpeg): Promise<DraftPage> {
    const fileName = await pageStore.storePhoto(bytes);
    written.push(fileName);
    const image = await compressor.toJpeg(files.uri(fileName), PAGE_FORMAT);
    return storeAsPage(image, { fileName, width, height });
  }

  try {
    const whole = await compressor.toJpeg(uri, DRAFT_PHOTO_FORMAT);
    const bands = planBands(whole);
    if (bands.length === 0) return [await storeWhole(whole)];

    const pages: DraftPage[] = [];
    for (const band of bands) {
      const page = await storeAsPage(await compressor.toJpeg(uri, PAGE_FORMAT, band));
      pages.push({ ...page, joinsPrevious: pages.length > 0 });
    }
    return pages;
  } catch (error) {
    await pageStore.release(written);
    throw isStorageFull(error) ? error : new UserError('image_unreadable');
  }
}
