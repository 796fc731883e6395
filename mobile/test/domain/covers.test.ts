import fc from 'fast-check';
import { type Adjustment, NO_ADJUSTMENT } from '@/domain/adjustment';
import { carryCovers, coversLackedBy, passOn, visiblePart } from '@/domain/covers';
import type { Area } from '@/domain/document';
import { outlinesPage } from '@/domain/perspective';

const NUMBER: Area = { x: 0.1, y: 0.7, width: 0.3, height: 0.1 };

const TOP_HALF: Adjustment = {
  ...NO_ADJUSTMENT,
  corners: [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 1, y: 0.5 },
    { x: 0, y: 0.5 },
  ],
};

const about = (area: Area) =>
  Object.fromEntries(Object.entries({ ...area }).map(([key, at]) => [key, expect.closeTo(at)]));

test('a cover turns with its page', () => {
  const carried = carryCovers([NUMBER], NO_ADJUSTMENT, { ...NO_ADJUSTMENT, quarterTurns: 1 });

  expect(carried).toEqual([about({ x: 0.2, y: 0.1, width: 0.1, height: 0.3 })]);
});

test('a cover that was cropped out of view comes back with a wider crop', () => {
  const outOfView = carryCovers([NUMBER], NO_ADJUSTMENT, TOP_HALF);

  expect(carryCovers(outOfView, TOP_HALF, NO_ADJUSTMENT)).toEqual([about(NUMBER)]);
});

const near = (edge: number) => fc.nat(45).map((inset) => Math.abs(edge - inset / 100));
const corner = (x: number, y: number) => fc.record({ x: near(x), y: near(y) });
const anyAdjustment = fc.record({
  corners: fc.tuple(corner(0, 0), corner(1, 0), corner(1, 1), corner(0, 1)).filter(outlinesPage),
  quarterTurns: fc.nat(3),
  filter: fc.constant(NO_ADJUSTMENT.filter),
});

test('no run of crops and turns uncovers any of what was covered', () => {
  const rounding = 1e-6;

  fc.assert(
    fc.property(fc.array(anyAdjustment, { maxLength: 4 }), (steps) => {
      const [cover] = [...steps, NO_ADJUSTMENT].reduce<Area[]>(
        (covers, to, index) => carryCovers(covers, steps[index - 1] ?? NO_ADJUSTMENT, to),
        [NUMBER],
      );

      return (
        cover !== undefined &&
        cover.x <= NUMBER.x + rounding &&
        cover.y <= NUMBER.y + rounding &&
        cover.x + cover.width >= NUMBER.x + NUMBER.width - rounding &&
        cover.y + cover.height >= NUMBER.y + NUMBER.height - rounding
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('a cover that arrives after two crops lands where it would have been carried', () => {
  const first = { id: 'first' };

  fc.assert(
    fc.property(anyAdjustment, anyAdjustment, (between, last) => {
      const second = { id: 'second', ...passOn(first, TOP_HALF, between) };
      const third = { id: 'third', ...passOn(second, between, last) };

      const late = coversLackedBy(third, { ...first, covers: [NUMBER] });

      const inView = (covers: Area[]) => covers.flatMap((cover) => visiblePart(cover) ?? []);
      expect(inView(late)).toEqual(inView(carryCovers([NUMBER], TOP_HALF, last)).map(about));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a cover is not carried to a page of another photo', () => {
  expect(coversLackedBy({ id: 'back' }, { id: 'front', covers: [NUMBER] })).toEqual([]);
});
