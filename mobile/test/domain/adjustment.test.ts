import { moveCorner, NO_ADJUSTMENT, WHOLE_PHOTO } from '@/domain/adjustment';

test('dragging a corner moves that corner alone', () => {
  const { corners } = moveCorner(NO_ADJUSTMENT, 0, { x: 0.25, y: 0.5 });

  expect(corners).toEqual([{ x: 0.25, y: 0.5 }, ...WHOLE_PHOTO.slice(1)]);
});

test('a corner stops at the edge of the photo', () => {
  const { corners } = moveCorner(NO_ADJUSTMENT, 1, { x: 0.25, y: -0.25 });

  expect(corners).toEqual(WHOLE_PHOTO);
});
