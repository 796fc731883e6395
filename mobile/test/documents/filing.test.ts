import { listCountedFolders } from '@/db/folders';
import { createTestLibrary } from '../support/test-library';

test.each([
  ['bills', 'There is already a folder named Bills.'],
  [' BILLS ', 'There is already a folder named Bills.'],
  ['école', 'There is already a folder named École.'],
  ['', 'Give the folder a name.'],
  ['a'.repeat(61), 'Use at most 60 characters.'],
  ['unfiled', 'Choose another name.'],
])('a folder named %j is refused with the reason', async (name, reason) => {
  const { filing } = createTestLibrary().library;
  await filing.createFolder('Bills');
  await filing.createFolder('École');

  await expect(filing.createFolder(name)).rejects.toThrow(reason);
});

test('a folder can be renamed to another case of its own name', async () => {
  const papers = createTestLibrary();
  const { id } = await papers.library.filing.createFolder('bills');

  await papers.library.filing.renameFolder(id, 'Bills');

  expect(await papers.db.read(listCountedFolders)).toContainEqual({ id, name: 'Bills', count: 0 });
});

test("a renamed folder's documents are found by the new name only", async () => {
  const papers = createTestLibrary();
  const folder = await papers.library.filing.createFolder('Scooter');
  await papers.save({ name: 'Service', folderId: folder.id });

  await papers.library.filing.renameFolder(folder.id, 'Garage');

  expect(await papers.find({ text: 'garage' })).toEqual(['Service']);
  expect(await papers.find({ text: 'scooter' })).toEqual([]);
});

test("a deleted folder's name can be used again", async () => {
  const { filing } = createTestLibrary().library;
  await filing.deleteFolder((await filing.createFolder('Bills')).id);

  expect(await filing.createFolder('Bills')).toMatchObject({ name: 'Bills' });
});

test('folder counts leave out Recently deleted', async () => {
  const papers = createTestLibrary();
  const folder = await papers.library.filing.createFolder('Bills');
  await papers.save({ folderId: folder.id });
  await papers.library.trash.delete([await papers.save({ folderId: folder.id })]);

  expect(await papers.db.read(listCountedFolders)).toMatchObject([
    { name: 'Bills', count: 1 },
    { name: 'Unfiled', count: 0 },
  ]);
});
