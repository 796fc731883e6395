import type { Corners } from '@/domain/adjustment';
import { scoreCrop } from '../../support/scenes/crop-score';

const band = (top: number, bottom: number): Corners => [
  { x: 0, y: top },
  { x: 1, y: top },
  { x: 1, y: bottom },
  { x: 0, y: bottom },
];

test.each([
  { kind: 'an exact crop', crop: band(0, 0.5), page: band(0, 0.5), overlap: 1, pageLoss: 0 },
  { kind: 'no crop', crop: null, page: band(0, 0.5), overlap: 0.5, pageLoss: 0 },
  { kind: 'a slipped crop', crop: band(0.25, 1), page: band(0, 0.5), overlap: 0.25, pageLoss: 0.5 },
  {
    kind: 'all that is in view',
    crop: band(0.5, 1),
    page: band(0.5, 1.5),
    overlap: 1,
    pageLoss: 0,
  },
])('$kind overlaps by $overlap and loses $pageLoss', ({ crop, page, overlap, pageLoss }) => {
  expect(scoreCrop(crop, page)).toEqual({ overlap, pageLoss });
});
