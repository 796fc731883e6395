import { PDFDocument } from '@cantoo/pdf-lib';
import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import { PAGE_FORMAT, type Jpeg } from '@/domain/image';
import { makePdf } from '@/export/pdf/make-pdf';
import { pdfOverhead } from '@/export/pdf/write-pdf';
import type { Imaging } from '@/services/imaging';
import { loadNodeSkia } from '../../support/node-skia';
import { drawFlatScan } from '../../support/scenes/flat-images';
import { PAPERS } from '../../support/scenes/papers';
import { storedPage, storedPages } from './stored-pages';

let imaging: Imaging;
let bill: Jpeg;
let card: Jpeg;

beforeAll(async () => {
  const skia = await loadNodeSkia();
  imaging = createSkiaImaging(skia);
  bill = drawFlatScan(skia, PAPERS.bill, 1, PAGE_FORMAT.longestEdge);
  card = drawFlatScan(skia, PAPERS.card, 1, 600);
});

async function sheetSizes(bytes: Uint8Array) {
  const sheets = (await PDFDocument.load(bytes)).getPages();
  return sheets.map((sheet) => [sheet.getWidth(), sheet.getHeight()].map(Math.round));
}

test.each([
  { pageCount: 1, maxBytes: 100_000 },
  { pageCount: 1, maxBytes: 200_000 },
  { pageCount: 3, maxBytes: 200_000 },
])(
  '$pageCount full pages shrink to between 80% and all of $maxBytes bytes',
  async ({ pageCount, maxBytes }) => {
    const pdf = await makePdf(imaging, storedPages(bill, pageCount), { maxBytes });

    expect(pdf.bytes.length).toBeLessThanOrEqual(maxBytes);
    expect(pdf.bytes.length).toBeGreaterThanOrEqual(maxBytes * 0.8);
    expect(pdf.fits).toBe(true);
  },
);

test('a long document is fitted with most of its pages encoded only once', async () => {
  let encodes = 0;
  const counting: Imaging = {
    ...imaging,
    render(...request) {
      encodes += 1;
      return imaging.render(...request);
    },
  };

  const pdf = await makePdf(counting, storedPages(card, 24), { maxBytes: card.bytes.length * 18 });

  expect(pdf.fits).toBe(true);
  expect(encodes).toBeLessThan(2 * 24);
});

test('a page that is already small enough goes in untouched', async () => {
  const pdf = await makePdf(imaging, [storedPage(bill)], { maxBytes: 2_000_000 });

  expect(Buffer.from(pdf.bytes).includes(Buffer.from(bill.bytes))).toBe(true);
});

test('a limit too small to read gives the smallest readable PDF, and says so', async () => {
  const pdf = await makePdf(imaging, storedPages(bill, 3), { maxBytes: 100_000 });

  expect(pdf.fits).toBe(false);
  expect(pdf.firstSheet.images[0]?.jpeg.height).toBeGreaterThan(900);
});

test('the preview shows the very image that is in the file', async () => {
  const { bytes, firstSheet } = await makePdf(imaging, [storedPage(card)], {
    maxBytes: card.bytes.length,
  });

  const inFile = firstSheet.images.map(({ jpeg }) =>
    Buffer.from(bytes).includes(Buffer.from(jpeg.bytes)),
  );
  expect(inFile).toEqual([true]);
});

test('each page gets an A4 sheet, turned to suit it', async () => {
  const pdf = await makePdf(imaging, [storedPage(bill), storedPage(card)]);

  expect(await sheetSizes(pdf.bytes)).toEqual([
    [595, 842],
    [842, 595],
  ]);
});

test('both sides of a card can share one sheet', async () => {
  const pdf = await makePdf(imaging, storedPages(card, 2), { bothSidesOnOneSheet: true });

  expect(await sheetSizes(pdf.bytes)).toEqual([[595, 842]]);
});

test('the file names no date, author or program', async () => {
  const pdf = await makePdf(imaging, [storedPage(card)]);

  expect(Buffer.from(pdf.bytes).toString('latin1')).not.toMatch(
    /\/(Info|Metadata|Producer|CreationDate)/,
  );
});

test.each([1, 100])('the room kept for the structure of a %i-page PDF is enough', async (count) => {
  const pdf = await makePdf(imaging, storedPages(bill, count));

  expect(pdf.bytes.length - count * bill.bytes.length).toBeLessThanOrEqual(pdfOverhead(count));
});

test('more than 100 pages are refused before any is read', async () => {
  const unreadable = {
    ...storedPage(card),
    read: () => Promise.reject(new Error('Read too soon')),
  };

  const making = makePdf(
    imaging,
    Array.from({ length: 101 }, () => unreadable),
  );

  await expect(making).rejects.toThrow('up to 100 pages, and these come to 101');
});

test('no pages at all are refused', async () => {
  await expect(makePdf(imaging, [])).rejects.toThrow('no pages to share');
});

test('progress only goes forward, and ends at 1', async () => {
  const reports: number[] = [];

  await makePdf(imaging, storedPages(card, 3), {
    maxBytes: card.bytes.length * 2,
    onProgress: (fraction) => reports.push(fraction),
  });

  expect(reports).toEqual([...reports].sort((a, b) => a - b));
  expect(reports.at(-1)).toBe(1);
});

test('cancelling part way stops the work', async () => {
  const cancel = new AbortController();

  const making = makePdf(imaging, storedPages(card, 3), {
    signal: cancel.signal,
    onProgress: () => cancel.abort(),
  });

  await expect(making).rejects.toThrow('cancelled');
});
