import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { listPictures } from '@/export/pdf/list-pictures';
import type { Picture } from '@/services/imaging';
import { loadNodeSkia } from '../../support/node-skia';
import { linesOf } from '../../support/picture-lines';
import { createTestLibrary } from '../../support/test-library';

let sheets: Picture[];

beforeAll(async () => {
  const papers = createTestLibrary();
  const record = await papers.read(
    await papers.save({ name: 'Medicines '.repeat(12), amount: '0.10' }),
  );
  const entries = Array.from({ length: 30 }, (_, index) => ({
    record,
    firstSheet: index + 1,
    lastSheet: index + 1,
  }));
  sheets = await listPictures(createSkiaImaging(await loadNodeSkia()), 'Claim', entries);
});

test('a long list runs over several sheets, and off none of them', () => {
  const overflowing = sheets.flatMap((sheet) =>
    sheet.shapes.filter(({ y, height }) => y + height > sheet.height),
  );

  expect(sheets.length).toBeGreaterThan(1);
  expect(overflowing).toEqual([]);
});

test("page numbers allow for the list's own sheets", () => {
  const documents = sheets.flatMap(linesOf).filter((line) => line.includes('₹0.10'));

  expect(documents.map((line) => Number(line.at(-1)))).toEqual(
    Array.from({ length: 30 }, (_, index) => sheets.length + index + 1),
  );
});

test('the total is exact, and comes last', () => {
  expect(sheets.flatMap(linesOf).at(-1)).toEqual(['Total in INR', '₹3']);
});
