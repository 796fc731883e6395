import { createPageStore } from '@/documents/page-store';
import { createFakeCompressor, fakeImage } from '../fakes/fake-compressor';
import { createTestLibrary, present } from '../support/test-library';

async function editingThreePages() {
  const papers = createTestLibrary();
  const id = await papers.save({}, ['one', 'two', 'three']);
  await papers.library.drafts.startEdit(id);
  const lastPageId = present((await papers.read(id)).pages[2]).id;
  return { papers, id, lastPageId };
}

test('a page can be added to a saved document', async () => {
  const { papers, id } = await editingThreePages();

  await papers.addImage(id, fakeImage('four'));
  await papers.saveDraft(id);

  expect(await papers.pagesShown(id)).toEqual(['one', 'two', 'three', 'four']);
});

test("a saved document's pages can be reordered", async () => {
  const { papers, id, lastPageId } = await editingThreePages();

  await papers.library.draftPages.move(id, lastPageId, 0);
  await papers.saveDraft(id);

  expect(await papers.pagesShown(id)).toEqual(['three', 'one', 'two']);
});

test("a removed page's files are deleted by Save", async () => {
  const { papers, id, lastPageId } = await editingThreePages();

  await papers.library.draftPages.remove(id, lastPageId);
  await papers.saveDraft(id);

  expect(await papers.disk.files.list()).toHaveLength(4);
});

test('discarding an edit brings a removed page back', async () => {
  const { papers, id, lastPageId } = await editingThreePages();
  await papers.library.draftPages.remove(id, lastPageId);

  await papers.library.drafts.discard(id);

  expect(await papers.pagesShown(id)).toEqual(['one', 'two', 'three']);
});

test('discarding a new document leaves no file', async () => {
  const papers = createTestLibrary();

  await papers.library.drafts.discard(await papers.startDraft());

  expect(await papers.disk.files.list()).toEqual([]);
});

test('an eleventh page is refused', async () => {
  const papers = createTestLibrary();
  const id = await papers.save({}, Array<string>(10).fill('page'));
  await papers.library.drafts.startEdit(id);

  await expect(papers.addImage(id, fakeImage('page'))).rejects.toThrow('at most 10 pages');
});

test("the camera's temporary copy is deleted once the page is stored", async () => {
  const papers = createTestLibrary();

  await papers.startDraft();

  expect(papers.disk.listCache()).toEqual([]);
});

test('pages are intact after the system clears its cache', async () => {
  const papers = createTestLibrary();
  const id = await papers.startDraft(['one', 'two']);

  await papers.disk.temporaryFiles.clear();
  await papers.saveDraft(id, { name: 'Rent' });

  expect(await papers.pagesShown(id)).toEqual(['one', 'two']);
});

test("the next launch sweeps a stray file, and keeps documents' and drafts' files", async () => {
  const papers = createTestLibrary();
  await papers.save();
  await papers.startDraft();
  const wanted = await papers.disk.files.list();
  await papers.library.pageStore.storeImage(fakeImage('stray'));

  await createPageStore({
    ...papers,
    ...papers.disk,
    compressor: createFakeCompressor(papers.disk),
  }).sweepStrays();

  expect(await papers.disk.files.list()).toEqual(wanted);
});

test('the sweep spares a file whose row is still on its way', async () => {
  const papers = createTestLibrary();
  const fileName = await papers.library.pageStore.storeImage(fakeImage('arriving'));

  await papers.library.pageStore.sweepStrays();

  expect(await papers.disk.files.list()).toContain(fileName);
});
