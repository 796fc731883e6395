import { WHOLE_PHOTO, type Corners, type Point } from '@/domain/adjustment';
import { area, clip } from '@/scan/finder/geometry';

/**
 * How a crop matches the part of a page that is in the photo: their intersection over their union,
 * and the share of the page cut off. No crop counts as keeping the whole photo.
 */
export function scoreCrop(found: Corners | null, trueCorners: readonly Point[]) {
  const crop = found ?? WHOLE_PHOTO;
  const page = clip(trueCorners, WHOLE_PHOTO);
  const shared = area(clip(page, crop));
  return {
    overlap: shared / (area(page) + area(crop) - shared),
    pageLoss: Math.max(0, 1 - shared / area(page)),
  };
}
