import type { PageStore } from '@/documents/page-store';
import { type Adjustment, NO_ADJUSTMENT } from '@/domain/adjustment';
import type { DraftPage, Photo } from '@/domain/draft';
import { UserError } from '@/domain/errors/user-error';
import { type JpegFormat, PAGE_FORMAT } from '@/domain/image';
import type { Imaging } from '@/services/imaging';
import type { ImageCompressor } from '@/services/photos';
import type { PageFiles } from '@/services/storage';
import { findPage, SAMPLE_EDGE } from './finder/find-page';

/** The compressor shrinks a photo off the JavaScript thread, which leaves little for Skia to decode on it. */
const FINDER_FORMAT: JpegFormat = { longestEdge: 2 * SAMPLE_EDGE, quality: 0.95 };

export interface RendererServices {
  imaging: Imaging;
  compressor: ImageCompressor;
  files: PageFiles;
}

function photoOf({ photo }: DraftPage): Photo {
  if (!photo) throw new UserError('cannot_adjust');
  return photo;
}

/** Makes a page afresh from its photo. */
export function createPageRenderer(
  { imaging, compressor, files }: RendererServices,
  pageStore: PageStore,
) {
  const render = async (page: DraftPage, adjustment: Adjustment) =>
    imaging.render(await files.read(photoOf(page).fileName), adjustment, PAGE_FORMAT);

  async function remake(page: DraftPage, adjustment: Adjustment): Promise<DraftPage> {
    return { ...page, page: await pageStore.storePage(await render(page, adjustment)), adjustment };
  }

  /** Where no page is found, or anything fails, the plain photo stays the page. */
  async function crop(page: DraftPage): Promise<DraftPage> {
    try {
      const small = await compressor.toJpeg(files.uri(photoOf(page).fileName), FINDER_FORMAT);
      const corners = findPage(await imaging.sample(small.bytes, SAMPLE_EDGE));
      return corners ? await remake(page, { ...NO_ADJUSTMENT, corners }) : page;
    } catch {
      return page;
    }
  }

  return { render, remake, crop };
}
