import { layOutSheets } from '@/export/pdf/sheets';

const jpeg = (width: number, height: number) => ({ width, height, bytes: new Uint8Array() });

test.each([
  [1414, 2000],
  [300, 2000],
  [2000, 200],
  [50, 50],
])('a %i by %i page keeps its shape and stays on the sheet', (width, height) => {
  const [sheet] = layOutSheets([jpeg(width, height)], false);

  expect(sheet?.images.map((image) => image.width / image.height)).toEqual([
    expect.closeTo(width / height),
  ]);
  expect(sheet?.images.every(({ x, y }) => x > 0 && y > 0)).toBe(true);
});

test('the front of a card goes above its back', () => {
  const [front, back] = [jpeg(860, 540), jpeg(850, 530)];

  const [sheet] = layOutSheets([front, back], true);

  const topDown = sheet?.images.sort((a, b) => a.y - b.y).map((image) => image.jpeg);
  expect(topDown).toEqual([front, back]);
});

test('a page left over after the pairs gets a sheet of its own', () => {
  const sheets = layOutSheets([jpeg(860, 540), jpeg(860, 540), jpeg(1414, 2000)], true);

  expect(sheets.map((sheet) => sheet.images.length)).toEqual([2, 1]);
});
