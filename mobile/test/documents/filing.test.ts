import { listCountedFolders, listFolders } from '@/db/folders';
import { createTestLibrary } from '../support/test-library';

test.each([
  ['bills', 'There is already a folder named Bills.'],
  [' BILLS ', 'There is already a folder named Bills.'],
  ['école', 'There is already a folder named École.'],
  ['', 'Give the folder a name.'],
  ['a'.repeat(61), 'Use at most 60 characters.'],
  ['Bills\u200b', 'There is already a folder named Bills.'],
  ['Bi\u200dlls', 'There is already a folder named Bills.'],
  ['\u200c', 'Give the folder a name.'],
  ['all', 'Choose another name.'],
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

test('folders are listed with their numbers in order', async () => {
  const { db, library } = createTestLibrary();
  for (const name of ['Class 10', 'class 2']) await library.filing.createFolder(name);

  expect(await db.read(listFolders)).toMatchObject([{ name: 'class 2' }, { name: 'Class 10' }]);
});

test('undoing a move puts each document back in its own folder', async () => {
  const papers = createTestLibrary();
  const { filing } = papers.library;
  const home = await filing.createFolder('Home');
  const filed = await papers.save({ folderId: home.id });
  const loose = await papers.save();
  const undo = await filing.move([filed, loose], (await filing.createFolder('Car')).id);

  await undo();

  expect((await papers.read(filed)).folderId).toBe(home.id);
  expect((await papers.read(loose)).folderId).toBeNull();
});
