import { createTestLibrary, present } from '../support/test-library';

test('covers for a page that was removed meanwhile are refused, and none is saved', async () => {
  const papers = createTestLibrary();
  const id = await papers.save();
  const pageId = present((await papers.read(id)).pages[0]).id;
  const change = { before: [], after: [{ x: 0, y: 0, width: 0.5, height: 0.5 }] };

  const saving = papers.library.saveCovers(id, { [pageId]: change, removed: change });

  await expect(saving).rejects.toThrow('This page has just changed');
  expect((await papers.read(id)).pages[0]?.covers).toBeUndefined();
});
