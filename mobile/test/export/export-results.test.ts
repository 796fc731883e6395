import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { searchDocuments, tallyResults } from '@/db/search';
import { type DocumentQuery, EVERYTHING, type SearchResult } from '@/domain/search';
import { toCsv } from '@/export/csv';
import { type ExportFormat, exportResults } from '@/export/export-results';
import { type ExportedDocument, toExported } from '@/export/records';
import { createTestLibrary } from '../support/test-library';

const readCsv = (csv: string) => parse<Record<string, string>>(csv, { bom: true, columns: true });

function createPapers() {
  const papers = createTestLibrary();
  async function exported(format: ExportFormat, query: Partial<DocumentQuery> = {}) {
    const { bytes } = await exportResults(
      papers.db,
      { ...EVERYTHING, ...query },
      format,
      '2026-06-15',
    );
    return Buffer.from(bytes).toString();
  }
  return { ...papers, exported };
}

test('a CSV row has ISO dates, a plain amount, and tags joined by semicolons', async () => {
  const papers = createPapers();
  const folder = await papers.library.filing.createFolder('Home');
  await papers.save({
    name: 'Rent',
    amount: '1,23,456.50',
    primaryDate: '2026-04-01',
    tags: ['tax', 'rent'],
    folderId: folder.id,
  });

  expect(readCsv(await papers.exported('csv'))).toMatchObject([
    {
      name: 'Rent',
      amount: '123456.5',
      currency: 'INR',
      primaryDate: '2026-04-01',
      tags: 'rent;tax',
      folder: 'Home',
    },
  ]);
});

test('Hindi and the rupee sign are readable in Excel: UTF-8 with a BOM, and CRLF', async () => {
  const papers = createPapers();
  await papers.save({ name: 'बिजली ₹500' });

  expect(await papers.exported('csv')).toMatch(/^\uFEFF"name",.+\r\n"बिजली ₹500",.+\r\n$/);
});

test.each(['=1+1', '+91 bill', '-5 off', '@SUM(A1)', '=A1\n+A2', '0012345', '123456789012'])(
  '%j stays text in a spreadsheet',
  async (note) => {
    const papers = createPapers();
    await papers.save({ note });

    expect(readCsv(await papers.exported('csv'))).toMatchObject([{ note: `'${note}` }]);
  },
);

test('any text survives export and an independent CSV reader', async () => {
  const papers = createPapers();
  const record = await papers.read(await papers.save());
  const awkward = fc.constantFrom(...'"\',;=+-@\r\n\t ');
  const anyText = fc.string({
    unit: fc.oneof(awkward, fc.string({ unit: 'grapheme', maxLength: 2 })),
  });
  const withoutGuard = (cell = '') => cell.replace(/^'(?='*[=+\-@\t\r])/, '');

  fc.assert(
    fc.property(anyText, anyText, (name, note) => {
      const rows = readCsv(toCsv([toExported({ ...record, name, note }, null)]));
      expect(rows.map((row) => [withoutGuard(row.name), withoutGuard(row.note)])).toEqual([
        [name, note],
      ]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('JSON is an array of documents with their page file names', async () => {
  const papers = createPapers();
  const { pages } = await papers.read(
    await papers.save({ name: '=Rent', amount: '19.99', tags: ['tax'] }),
  );

  expect(JSON.parse(await papers.exported('json'))).toMatchObject([
    { name: '=Rent', amount: 19.99, tags: ['tax'], pages: [pages[0]?.fileName] },
  ]);
});

test('Paid is exported with the document', async () => {
  const papers = createPapers();
  await papers.library.filing.setSettled(await papers.save({ secondaryDate: '2026-07-01' }), true);

  expect(readCsv(await papers.exported('csv'))).toMatchObject([
    { settledAt: new Date(papers.clock.now()).toISOString() },
  ]);
});

test('with 2,000 matches, the count, the list and the CSV agree', async () => {
  const papers = createPapers();
  for (let number = 0; number < 2100; number++)
    await papers.save({ name: number % 21 ? 'Rent' : 'Other' });
  const query = { ...EVERYTHING, text: 'rent' };

  const listed: SearchResult[] = [];
  const nextRows = () => papers.db.read((sql) => searchDocuments(sql, query, listed.at(-1)));
  for (let rows = await nextRows(); rows.length > 0; rows = await nextRows()) listed.push(...rows);

  expect(listed).toHaveLength(2000);
  expect(await papers.db.read((sql) => tallyResults(sql, query))).toMatchObject({ count: 2000 });
  expect(readCsv(await papers.exported('csv', query)).map(({ id }) => id)).toEqual(
    listed.map(({ id }) => id),
  );
});

describe('an export that is written in several slices', () => {
  const papers = createPapers();

  beforeAll(async () => {
    for (let count = 0; count < 101; count++) await papers.save({ name: `Bill ${count}` });
  });

  test('is one JSON array', async () => {
    const json = await papers.exported('json');

    expect(json).toBe(JSON.stringify(JSON.parse(json), null, 2));
    expect(JSON.parse(json)).toHaveLength(101);
  });

  test('is one CSV table', async () => {
    const documents = JSON.parse(await papers.exported('json')) as ExportedDocument[];

    expect(await papers.exported('csv')).toBe(toCsv(documents));
  });
});

test('a JSON export of no results is an empty array', async () => {
  expect(await createPapers().exported('json')).toBe('[]');
});
