import { LIMITS } from '@/constants/limits';
import { type Adjustment, NO_ADJUSTMENT } from '@/domain/adjustment';
import { type DraftPage, fileNamesOf } from '@/domain/draft';
import { DRAFT_PHOTO_FORMAT, type Jpeg, PAGE_FORMAT } from '@/domain/image';
import { isStorageFull, UserError } from '@/domain/errors/user-error';
import { changeDraft } from './change-draft';
import type { LibraryDependencies } from './dependencies';

export function createDraftPages(dependencies: LibraryDependencies) {
  const { compressor, files, temporaryFiles, pageStore } = dependencies;

  /** Afterwards, whichever files of the pages before or of `incoming` are no longer needed are deleted. */
  async function changePages(
    draftId: string,
    change: (pages: DraftPage[]) => DraftPage[],
    incoming: DraftPage[] = [],
  ) {
    const involved = [...incoming];
    try {
      await changeDraft(dependencies, draftId, ({ pages }) => {
        involved.push(...pages);
        return { pages: change(pages) };
      });
    } finally {
      await pageStore.release(fileNamesOf(involved));
    }
  }

  async function readPhoto(uri: string): Promise<Jpeg> {
    try {
      return await compressor.toJpeg(uri, DRAFT_PHOTO_FORMAT);
    } catch (error) {
      if (isStorageFull(error)) throw error;
      throw new UserError('image_unreadable');
    } finally {
      await temporaryFiles.discard(uri);
    }
  }

  async function storeAsPage({ bytes, width, height }: Jpeg): Promise<DraftPage> {
    const fileName = await pageStore.storePhoto(bytes);
    try {
      const page = await pageStore.storePage(
        await compressor.toJpeg(files.uri(fileName), PAGE_FORMAT),
      );
      return { page, photo: { fileName, width, height }, adjustment: NO_ADJUSTMENT };
    } catch (error) {
      await pageStore.release([fileName]);
      throw error;
    }
  }

  return {
    /** Adds a camera or gallery image as the last page, uncropped, and deletes the temporary copy. */
    async add(draftId: string, uri: string): Promise<DraftPage> {
      const added = await storeAsPage(await readPhoto(uri));
      const append = (pages: DraftPage[]) => {
        if (pages.length >= LIMITS.pagesPerDocument) throw new UserError('too_many_pages');
        return [...pages, added];
      };
      await changePages(draftId, append, [added]);
      return added;
    },

    /** Puts another image made from the same photo in a page's place. */
    async replace(
      draftId: string,
      old: DraftPage,
      image: Jpeg,
      adjustment: Adjustment,
    ): Promise<void> {
      const replacement = { page: await pageStore.storePage(image), photo: old.photo, adjustment };
      const swap = (pages: DraftPage[]) =>
        pages.map((each) => (each.page.id === old.page.id ? replacement : each));
      await changePages(draftId, swap, [replacement]);
    },

    remove: (draftId: string, pageId: string) =>
      changePages(draftId, (pages) => pages.filter(({ page }) => page.id !== pageId)),

    move: (draftId: string, pageId: string, toIndex: number) =>
      changePages(draftId, (pages) => {
        const moved = pages.filter(({ page }) => page.id === pageId);
        const others = pages.filter(({ page }) => page.id !== pageId);
        return [...others.slice(0, toIndex), ...moved, ...others.slice(toIndex)];
      }),
  };
}
