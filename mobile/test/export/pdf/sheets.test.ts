import { groupIntoSheets, layOutSheet } from '@/export/pdf/sheets';

const jpeg = (width: number, height: number) => ({ width, height, bytes: new Uint8Array() });

test.each([
  [1414, 2000],
  [300, 2000],
  [2000, 200],
  [50, 50],
])('a %i by %i page keeps its shape and stays on the sheet', (width, height) => {
  const { images } = layOutSheet([jpeg(width, height)], false);

  expect(images.map((image) => image.width / image.height)).toEqual([
    expect.closeTo(width / height),
  ]);
  expect(images.every(({ x, y }) => x > 0 && y > 0)).toBe(true);
});

test('the front of a card goes above its back', () => {
  const [front, back] = [jpeg(860, 540), jpeg(850, 530)];

  const { images } = layOutSheet([front, back], false);

  expect(images.sort((a, b) => a.y - b.y).map((image) => image.jpeg)).toEqual([front, back]);
});

test("a page left over is not paired with another document's front", () => {
  const sheets = groupIntoSheets([['PAN'], ['licence front', 'licence back']], true);

  expect(sheets).toEqual([['PAN'], ['licence front', 'licence back']]);
});

test('a front and a back that were saved as two documents share a sheet', () => {
  expect(groupIntoSheets([['front'], ['back']], true)).toEqual([['front', 'back']]);
});
