import { listDrafts } from '@/db/drafts';
import { blankForm } from '@/domain/document-form';
import { createTestLibrary, present } from '../support/test-library';

test('a saved document keeps every detail that was typed', async () => {
  const papers = createTestLibrary();
  const folder = await papers.library.filing.createFolder('Home');

  const id = await papers.save({
    name: 'बिजली बिल',
    amount: '1,250.50',
    primaryDate: '2026-06-01',
    secondaryDate: '2026-06-20',
    party: 'BESCOM',
    folderId: folder.id,
    tags: ['tax', '2025'],
    note: "Ravi's flat\nSecond floor",
    contactName: 'Ravi',
  });

  expect(await papers.read(id)).toMatchObject({
    name: 'बिजली बिल',
    amount: 125050,
    currency: 'INR',
    primaryDate: '2026-06-01',
    secondaryDate: '2026-06-20',
    party: 'BESCOM',
    folderId: folder.id,
    tags: ['2025', 'tax'],
    note: "Ravi's flat\nSecond floor",
    contactName: 'Ravi',
  });
});

test('an amount of 19.99 is unchanged by editing the note', async () => {
  const papers = createTestLibrary();
  const id = await papers.save({ amount: '19.99' });

  await papers.edit(id, { note: 'Paid by UPI' });

  expect((await papers.read(id)).amount).toBe(1999);
});

test('a page is stored at 2000 px with the hash of its file', async () => {
  const papers = createTestLibrary();

  const [page] = (await papers.read(await papers.save())).pages;

  const bytes = await papers.disk.files.read(present(page?.fileName));
  expect(page).toMatchObject({
    width: 1500,
    height: 2000,
    bytes: bytes.length,
    sha256: await papers.crypto.sha256(bytes),
  });
});

test('only the page and its thumbnail are left after Save', async () => {
  const papers = createTestLibrary();

  const [page] = (await papers.read(await papers.save())).pages;

  expect(await papers.disk.files.list()).toEqual([page?.fileName, `thumb-${page?.fileName}`]);
});

test('tapping Save twice makes one document', async () => {
  const papers = createTestLibrary();
  const id = await papers.startDraft();
  const form = { ...blankForm('INR'), name: 'Rent' };

  await Promise.all([papers.library.drafts.save(id, form), papers.library.drafts.save(id, form)]);

  expect(await papers.find()).toEqual(['Rent']);
});

test('a document with no pages is refused, and its draft is kept', async () => {
  const papers = createTestLibrary();
  const id = await papers.startDraft([]);

  await expect(papers.saveDraft(id, { name: 'Rent' })).rejects.toThrow('Add at least one page');

  expect(await papers.db.read(listDrafts)).toHaveLength(1);
});

test('a draft whose folder was deleted meanwhile is saved as Unfiled', async () => {
  const papers = createTestLibrary();
  const folder = await papers.library.filing.createFolder('Home');
  await papers.library.filing.deleteFolder(folder.id);

  const id = await papers.save({ folderId: folder.id });

  expect((await papers.read(id)).folderId).toBeNull();
});

test('an edit counts as later even when the clock has been set back', async () => {
  const papers = createTestLibrary();
  const id = await papers.save();
  const before = await papers.read(id);
  papers.clock.setTo(new Date(2020, 0, 1));

  await papers.edit(id, { note: 'Later' });

  expect((await papers.read(id)).updatedAt).toBeGreaterThan(before.updatedAt);
});

test('fast typing is stored in one write, with its latest text', async () => {
  const papers = createTestLibrary();
  const id = await papers.startDraft();
  const writes: string[] = [];
  papers.db.onWrite((topic) => writes.push(topic));

  await Promise.all(
    ['R', 'Re', 'Ren', 'Rent'].map((name) =>
      papers.library.drafts.keepForm(id, { ...blankForm('INR'), name }),
    ),
  );

  expect(writes).toHaveLength(1);
  expect((await papers.draft(id)).form.name).toBe('Rent');
});
