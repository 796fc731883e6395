import { LIMITS } from '@/constants/limits';

interface LeftOut {
  failed: number;
  total: number;
}

export const CAPTURE_MESSAGES = {
  camera_closed: () => 'The camera closed before it took the photo. Try again.',
  image_not_opened: () => 'This image could not be opened. Choose another, or take a photo.',
  image_unreadable: () =>
    'That image could not be read. Try another one, or take a photo of the page.',
  photo_unreadable: () => 'This photo could not be read. Take it again, or choose another.',
  some_images_unreadable: ({ failed, total }: LeftOut) =>
    `${failed} of ${total} images could not be read. Try others, or take a photo of the page.`,
  no_room_for_images: ({ failed, total }: LeftOut) =>
    `${failed} of ${total} images could not be added. This phone's storage is full. Free some space and try again.`,
  no_pages_left_for_images: ({ failed, total }: LeftOut) =>
    `${failed} of ${total} images could not be added. A document can have at most ${LIMITS.pagesPerDocument} pages, and a long image takes several.`,
  too_many_photos: () => `Up to ${LIMITS.photosPerPile} photos can be added at a time.`,
  gallery_stuck: () =>
    'The gallery has not answered your last choice. Close Paperpeti from your recent apps and open it again. Your pages are kept.',
  tangled_corners: () => 'These corners do not outline a page. Drag each to a corner of the page.',
  cannot_adjust: () => 'This page is missing, so it cannot be adjusted.',
  too_many_pages: () => `A document can have at most ${LIMITS.pagesPerDocument} pages.`,
  page_left_out: () => 'A photo could not be added. Check the pages, and then save again.',
  no_pages: () => 'Add at least one page before saving.',
  document_deleted: () => 'This document has been deleted.',
  draft_gone: () => 'This draft has been saved or discarded.',
};
