import { LIMITS } from '@/constants/limits';
import { t } from '@/i18n';

interface LeftOut {
  failed: number;
  total: number;
}

export const CAPTURE_MESSAGES = {
  camera_closed: () => t('The camera closed before it took the photo. Try again.'),
  image_not_opened: () => t('This image could not be opened. Choose another, or take a photo.'),
  image_unreadable: () =>
    t('That image could not be read. Try another one, or take a photo of the page.'),
  photo_unreadable: () => t('This photo could not be read. Take it again, or choose another.'),
  some_images_unreadable: ({ failed, total }: LeftOut) =>
    t('{failed} of {total} images could not be read. Try others, or take a photo of the page.', {
      failed,
      total,
    }),
  no_room_for_images: ({ failed, total }: LeftOut) =>
    t(
      "{failed} of {total} images could not be added. This phone's storage is full. Free some space and try again.",
      { failed, total },
    ),
  no_pages_left_for_images: ({ failed, total }: LeftOut) =>
    t(
      '{failed} of {total} images could not be added. A document can have at most {limit} pages, and a long image takes several.',
      { failed, total, limit: LIMITS.pagesPerDocument },
    ),
  pile_needs_room: () =>
    t("This phone's storage is full. Free some space, and the rest of your photos will be saved."),
  too_many_photos: () =>
    t('Up to {limit} photos can be added at a time.', { limit: LIMITS.photosPerPile }),
  gallery_stuck: () =>
    t(
      'The gallery has not answered your last choice. Close Paperpeti from your recent apps and open it again. Your pages are kept.',
    ),
  tangled_corners: () =>
    t('These corners do not outline a page. Drag each to a corner of the page.'),
  cannot_adjust: () => t('This page is missing, so it cannot be adjusted.'),
  too_many_pages: () =>
    t('A document can have at most {limit} pages.', { limit: LIMITS.pagesPerDocument }),
  page_left_out: () => t('A photo could not be added. Check the pages, and then save again.'),
  no_pages: () => t('Add at least one page before saving.'),
  document_deleted: () => t('This document has been deleted.'),
  draft_gone: () => t('This draft has been saved or discarded.'),
};
