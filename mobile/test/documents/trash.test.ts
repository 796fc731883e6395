import { millisecondsInDay } from 'date-fns/constants';
import { countDeleted } from '@/db/deleted-documents';
import { createTestLibrary } from '../support/test-library';

async function withOneDeleted() {
  const papers = createTestLibrary();
  const folder = await papers.library.filing.createFolder('Scooter');
  const id = await papers.save({ name: 'Rent', tags: ['tax'], folderId: folder.id }, [
    'one',
    'two',
  ]);
  await papers.library.trash.delete([id]);
  return { papers, id, folder };
}

test('a deleted document is found nowhere', async () => {
  const { papers } = await withOneDeleted();

  expect(await papers.find()).toEqual([]);
});

test('a recovered document is back with its folder, tags and pages', async () => {
  const { papers, id, folder } = await withOneDeleted();

  await papers.library.trash.recover([id]);

  expect(await papers.find({ folderId: folder.id, tags: ['tax'] })).toEqual(['Rent']);
  expect(await papers.pagesShown(id)).toEqual(['one', 'two']);
});

test('a document whose folder was deleted meanwhile is recovered to Unfiled', async () => {
  const { papers, id, folder } = await withOneDeleted();
  await papers.library.filing.deleteFolder(folder.id);

  await papers.library.trash.recover([id]);

  expect((await papers.read(id)).folderId).toBeNull();
});

test.each([
  [29, 1],
  [30, 0],
])('after %i days, Recently deleted holds %i', async (days, count) => {
  const { papers } = await withOneDeleted();
  papers.clock.advance(days * millisecondsInDay);

  await papers.library.trash.eraseExpired();

  expect(await papers.db.read(countDeleted)).toBe(count);
});

test('Delete now leaves no page or thumbnail', async () => {
  const { papers, id } = await withOneDeleted();

  await papers.library.trash.erase([id]);

  expect(await papers.disk.files.list()).toEqual([]);
});

test('Delete now spares a document that was recovered meanwhile', async () => {
  const { papers, id } = await withOneDeleted();
  await papers.library.trash.recover([id]);

  await papers.library.trash.erase([id]);

  expect(await papers.find()).toEqual(['Rent']);
});

test('a clock set a year ahead erases nothing', async () => {
  const { papers } = await withOneDeleted();
  papers.clock.advance(365 * millisecondsInDay);

  await papers.library.trash.eraseExpired();

  expect(await papers.db.read(countDeleted)).toBe(1);
});

test('a missing page keeps its id through recovery, so that a restore can still fill it', async () => {
  const { papers, id } = await withOneDeleted();
  await papers.db.write('library', (sql) => sql.run('UPDATE pages SET file_name = NULL'));
  const before = await papers.read(id);

  await papers.library.trash.recover([id]);

  expect((await papers.read(id)).pages).toEqual(before.pages);
});
