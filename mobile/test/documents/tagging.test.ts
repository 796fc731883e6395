import { listCountedTags, listTagsByLastUse } from '@/db/tags';
import { createTestLibrary } from '../support/test-library';

test("a renamed tag's documents are found by the new name only", async () => {
  const papers = createTestLibrary();
  await papers.save({ name: 'Rent', tags: ['taxes'] });

  await papers.library.tagging.rename('taxes', 'Audit');

  expect(await papers.find({ text: 'audit' })).toEqual(['Rent']);
  expect(await papers.find({ text: 'taxes' })).toEqual([]);
});

test('renaming a tag onto another merges the two', async () => {
  const papers = createTestLibrary();
  await papers.save({ tags: ['tax'] });
  await papers.save({ tags: ['taxes'] });
  await papers.save({ tags: ['tax', 'taxes'] });

  await papers.library.tagging.rename('taxes', 'tax');

  expect(await papers.db.read(listCountedTags)).toEqual([{ name: 'tax', count: 3 }]);
});

test.each([
  [' ', 'Give the tag a name.'],
  ['a;b', 'A tag cannot hold a comma or a semicolon.'],
  ['a'.repeat(31), 'A tag can have at most 30 characters.'],
])('renaming a tag to %j is refused with the reason', async (name, reason) => {
  await expect(createTestLibrary().library.tagging.rename('tax', name)).rejects.toThrow(reason);
});

test('deleting a tag keeps its documents and their other tags', async () => {
  const papers = createTestLibrary();
  const id = await papers.save({ tags: ['tax', 'rent'] });

  await papers.library.tagging.delete('tax');

  expect((await papers.read(id)).tags).toEqual(['rent']);
});

test('tagging many documents changes none if one would get too many tags', async () => {
  const papers = createTestLibrary();
  const plain = await papers.save({ tags: ['old'] });
  const full = await papers.save({
    tags: Array.from({ length: 20 }, (_, index) => `tag ${index}`),
  });

  const tagging = papers.library.tagging.change([plain, full], { add: ['new'], remove: ['old'] });

  await expect(tagging).rejects.toThrow('1 document would have more than 20 tags');
  expect((await papers.read(plain)).tags).toEqual(['old']);
});

test('recent tags come with the latest first', async () => {
  const papers = createTestLibrary();
  for (const tag of ['tax', 'rent', 'car', 'tax']) await papers.save({ tags: [tag] });

  expect(await papers.db.read(listTagsByLastUse)).toEqual(['tax', 'car', 'rent']);
});

test('tags are listed with their numbers in order', async () => {
  const papers = createTestLibrary();
  await papers.save({ tags: ['class 10', 'class 2'] });

  expect(await papers.db.read(listCountedTags)).toMatchObject([
    { name: 'class 2' },
    { name: 'class 10' },
  ]);
});

test('undoing a change of tags gives each document the tags that it had', async () => {
  const papers = createTestLibrary();
  const first = await papers.save({ tags: ['new'] });
  const second = await papers.save({ tags: ['old'] });
  const undo = await papers.library.tagging.change([first, second], {
    add: ['new'],
    remove: ['old'],
  });

  await undo();

  expect((await papers.read(first)).tags).toEqual(['new']);
  expect((await papers.read(second)).tags).toEqual(['old']);
});
