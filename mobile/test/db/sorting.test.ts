import { searchDocuments, searchIds } from '@/db/search';
import { EVERYTHING } from '@/domain/search';
import { bandOf, type Sort, SORTS } from '@/domain/sort';
import { createTestLibrary } from '../support/test-library';

test.each<[Sort, string[]]>([
  ['date', ['May 2026: Class 10', 'March 2025: Égg tray', 'No date: class 2']],
  ['amount', ['1,000 to 9,999: class 2', 'Under 1,000: Class 10', 'No amount: Égg tray']],
  ['name', ['C: class 2', 'C: Class 10', 'E: Égg tray']],
])('sorting by %s gives the bands and rows %j', async (sort, expected) => {
  const papers = createTestLibrary();
  await papers.save({ name: 'Class 10', amount: '0', primaryDate: '2026-05-01' });
  await papers.save({ name: 'class 2', amount: '9999.50' });
  await papers.save({ name: 'Égg tray', primaryDate: '2025-03-01' });

  const rows = await papers.db.read((sql) => searchDocuments(sql, { ...EVERYTHING, sort }));

  expect(rows.map((row) => `${bandOf(sort, row)}: ${row.name}`)).toEqual(expected);
});

test.each(SORTS)('paging by %s through many ties lists each document once', async (sort) => {
  const { db, save } = createTestLibrary();
  for (let index = 0; index < 50; index++)
    await save(index % 2 ? { name: 'Rent', amount: '500', primaryDate: '2026-05-01' } : {});
  const query = { ...EVERYTHING, sort };

  const first = await db.read((sql) => searchDocuments(sql, query));
  const second = await db.read((sql) => searchDocuments(sql, query, first.at(-1)));

  expect([...first, ...second].map(({ id }) => id)).toEqual(
    await db.read((sql) => searchIds(sql, query)),
  );
});
