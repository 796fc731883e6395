import type { Point } from '@/domain/adjustment';
import { type CoverEdit, endDrag, resizeSelected } from '@/domain/cover-editing';

const NONE: CoverEdit = { covers: [], selected: null };
const BOX = { x: 0.25, y: 0.25, width: 0.5, height: 0.25 };

const drag = (edit: CoverEdit, dragFrom: Point, dragTo: Point) =>
  endDrag({ ...edit, dragFrom, dragTo });

test('a box can be drawn from any corner', () => {
  expect(drag(NONE, { x: 0.75, y: 0.25 }, { x: 0.25, y: 0.5 }).covers).toEqual([BOX]);
});

test('a swipe straight along a line still makes a box that can be seen', () => {
  const [box] = drag(NONE, { x: 0.25, y: 0.5 }, { x: 0.75, y: 0.5 }).covers;

  expect(box?.height).toBeGreaterThan(0.01);
});

test('a box dragged past the edge stops there, whole', () => {
  const { covers } = drag({ ...NONE, covers: [BOX] }, { x: 0.5, y: 0.3 }, { x: 2, y: 0.3 });

  expect(covers).toEqual([{ ...BOX, x: 0.5 }]);
});

test('a box cannot be resized away to nothing', () => {
  const { covers } = resizeSelected({ covers: [BOX], selected: 0 }, 'bottomRight', {
    x: -0.5,
    y: 0,
  });

  expect(covers[0]?.width).toBeGreaterThan(0.01);
});

test('drawing leaves a cover that is cropped out of view as it was', () => {
  const outOfView = { ...BOX, y: 1.5 };

  const { covers } = drag({ ...NONE, covers: [outOfView] }, BOX, { x: 0.75, y: 0.5 });

  expect(covers).toEqual([outOfView, BOX]);
});

describe('the part of a box that a crop has cut off', () => {
  const halfInView: CoverEdit = { covers: [{ ...BOX, x: -0.25 }], selected: 0 };
  const cutOff = { ...BOX, x: -0.25, width: 0.25 };

  test('stays covered when the box is resized', () => {
    const { covers } = resizeSelected(halfInView, 'bottomRight', { x: 0.25, y: 0 });

    expect(covers).toEqual([{ ...BOX, x: 0 }, cutOff]);
  });

  test('stays covered when the box is moved', () => {
    const { covers } = drag(halfInView, { x: 0.125, y: 0.3 }, { x: 0.25, y: 0.3 });

    expect(covers).toEqual([{ ...cutOff, x: 0.125 }, cutOff]);
  });
});
