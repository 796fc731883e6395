import type { SkiaApi } from '@/device/imaging/skia-api';
import { type Jpeg, PAGE_FORMAT } from '@/domain/image';
import { limitAbove } from '@/export/fit/size-limit';
import type { ShareOptions } from '@/export/page-sharing';
import { pdfOverhead } from '@/export/pdf/write-pdf';
import { loadNodeSkia } from '../support/node-skia';
import { drawFlatScan } from '../support/scenes/flat-images';
import { PAPERS } from '../support/scenes/papers';
import { present } from '../support/test-library';
import { readPdf } from './read-pdf';
import { createTestSharing } from './test-sharing';

let skia: SkiaApi;
let sharing: ReturnType<typeof createTestSharing>;
let bill: Jpeg;
let letter: Jpeg;
let card: Jpeg;

beforeAll(async () => {
  skia = await loadNodeSkia();
  bill = drawFlatScan(skia, PAPERS.bill, 1, PAGE_FORMAT.longestEdge);
  letter = drawFlatScan(skia, PAPERS.letter, 1, 1200);
  card = drawFlatScan(skia, PAPERS.card, 1, 600);
});

beforeEach(() => {
  sharing = createTestSharing(skia);
});

const copies = (jpeg: Jpeg, count: number) => Array<Jpeg>(count).fill(jpeg);

const pdfOf = async (pages: Jpeg[], options?: ShareOptions) =>
  sharing.preparePdf({ ids: [await sharing.save(pages)] }, options);

const imageOf = async (pages: Jpeg[], options?: ShareOptions) =>
  sharing.prepareImage({ id: await sharing.save(pages), pageIndex: 0 }, options);

describe('a size limit', () => {
  test.each([
    { pageCount: 1, maxBytes: 20_000 },
    { pageCount: 1, maxBytes: 200_000 },
    { pageCount: 3, maxBytes: 200_000 },
  ])(
    'of $maxBytes bytes on $pageCount pages is nearly filled, never passed',
    async ({ pageCount, maxBytes }) => {
      const { file } = await pdfOf(copies(bill, pageCount), { maxBytes });

      expect(file.bytes.length).toBeLessThanOrEqual(maxBytes);
      expect(file.bytes.length).toBeGreaterThanOrEqual(maxBytes * 0.8);
    },
  );

  test.each([0.999, 0.5])('of %d times an image is nearly filled, never passed', async (share) => {
    const maxBytes = Math.floor(letter.bytes.length * share);

    const { file } = await imageOf([letter], { maxBytes });

    expect(file.bytes.length).toBeLessThanOrEqual(maxBytes);
    expect(file.bytes.length).toBeGreaterThanOrEqual(maxBytes * 0.8);
  });

  test('is kept by pages that are nothing like their sample', async () => {
    const { file } = await pdfOf([card, card, card, letter], { maxBytes: 70_000 });

    expect(file.bytes.length).toBeLessThanOrEqual(70_000);
  });

  test('is not judged by the lightest pages, however many there are', async () => {
    const scrap = drawFlatScan(skia, PAPERS.card, 1, 20);

    const { readableBytes } = await pdfOf([scrap, scrap, bill], { maxBytes: 100_000 });

    expect(readableBytes).toBeNull();
  });

  test('is kept by a page that its stamp makes heavier', async () => {
    const maxBytes = card.bytes.length;

    const { file } = await imageOf([card], { maxBytes, stamp: 'For bank KYC only. '.repeat(4) });

    expect(file.bytes.length).toBeLessThanOrEqual(maxBytes);
  });

  test('that an image meets exactly leaves it as it is stored', async () => {
    const { file } = await imageOf([letter], { maxBytes: letter.bytes.length });

    expect(file.bytes).toBe(letter.bytes);
  });

  test('is met with most pages encoded only once', async () => {
    await pdfOf(copies(card, 24), { maxBytes: card.bytes.length * 18 });

    expect(sharing.work.encodes).toBeLessThan(1.5 * 24);
  });

  test('too low to read comes with a larger one, at which the pages can be read', async () => {
    const { readableBytes } = await pdfOf([letter, card], { maxBytes: 20_000 });

    const larger = await pdfOf([letter, card], { maxBytes: limitAbove(present(readableBytes)) });

    expect(larger.readableBytes).toBeNull();
  });

  test('too low for 100 pages to be read is known from four of them', async () => {
    const stop = new AbortController();
    const options = { maxBytes: 1_000_000, signal: stop.signal, onUnreadable: () => stop.abort() };

    await expect(pdfOf(copies(letter, 100), options)).rejects.toThrow('cancelled');

    expect(sharing.work.encodes).toBe(4);
  });

  test('that 100 pages cannot meet at any size is refused after a sample', async () => {
    const making = pdfOf(copies(letter, 100), { maxBytes: 20_000 });

    await expect(making).rejects.toThrow('cannot be made that small');
    expect(sharing.work.encodes).toBeLessThan(10);
  });

  test('leaves no working copy of a stamped page behind', async () => {
    await imageOf([letter], { maxBytes: 50_000, stamp: 'For bank KYC only' });

    expect(sharing.disk.listCache()).toEqual([]);
  });
});

describe('a PDF', () => {
  test('takes a page that is small enough untouched', async () => {
    const { file } = await pdfOf([card], { maxBytes: 2_000_000 });

    expect(await readPdf(file.bytes)).toMatchObject([{ jpegs: [card.bytes] }]);
  });

  test('holds the very images that its preview shows', async () => {
    const { file, sheets } = await pdfOf([card], { maxBytes: card.bytes.length });

    expect(await readPdf(file.bytes)).toMatchObject([
      { jpegs: [sheets[0]?.images[0]?.jpeg.bytes] },
    ]);
  });

  test('gives each page an A4 sheet, turned to suit it', async () => {
    const { file } = await pdfOf([letter, card]);

    expect(await readPdf(file.bytes)).toMatchObject([{ size: [595, 842] }, { size: [842, 595] }]);
  });

  test('can have both sides of a card on one sheet', async () => {
    const { file } = await pdfOf([card, card], { bothSides: true });

    expect(await readPdf(file.bytes)).toMatchObject([{ jpegs: [card.bytes, card.bytes] }]);
  });

  test('names no date, author or program', async () => {
    const { file } = await pdfOf([card]);

    expect(Buffer.from(file.bytes).toString('latin1')).not.toMatch(
      /\/(Info|Metadata|Producer|CreationDate)/,
    );
  });

  test.each([1, 100])(
    'of %i numbered pages stays within the room kept for its structure',
    async (count) => {
      const ids = [await sharing.save(copies(bill, count))];

      const { file } = await sharing.preparePdf({ ids, title: 'Claim' });

      expect(file.bytes.length - count * bill.bytes.length).toBeLessThanOrEqual(pdfOverhead(count));
    },
  );

  test('of more than 100 pages is refused', async () => {
    await expect(pdfOf(copies(card, 101))).rejects.toThrow(
      'up to 100 pages, and these come to 101',
    );
  });

  test('of nothing is refused', async () => {
    await expect(sharing.preparePdf({ ids: [] })).rejects.toThrow('no pages to share');
  });

  test('reports progress that only goes forward', async () => {
    const reports: number[] = [];

    await pdfOf(copies(card, 3), {
      maxBytes: card.bytes.length * 2,
      onProgress: (fraction) => reports.push(fraction),
    });

    expect(reports).toEqual([...reports].sort((a, b) => a - b));
    expect(reports.at(-1)).toBeGreaterThan(0.8);
  });
});
