import { writeDocument } from '@/db/documents';
import { listUnfinishedDrafts } from '@/db/drafts';
import type { DocumentRecord } from '@/domain/document';
import type { DocumentForm } from '@/domain/document-form';
import { fakeImage } from '../fakes/fake-compressor';
import { createTestLibrary } from '../support/test-library';

async function withUnfinishedEdit(typed: Partial<DocumentForm>) {
  const papers = createTestLibrary();
  const id = await papers.save({ tags: ['old'] }, ['one']);
  await papers.library.drafts.startEdit(id);
  await papers.library.drafts.keepForm(id, { ...(await papers.draft(id)).form, ...typed });

  async function mergeFromAnotherPhone(changes: Partial<DocumentRecord>) {
    const record = { ...(await papers.read(id)), ...changes };
    await papers.db.write('library', (sql) =>
      writeDocument(sql, record, () => papers.crypto.randomId()),
    );
  }
  return { papers, id, mergeFromAnotherPhone };
}

test('saving it does not undo a move made meanwhile', async () => {
  const { papers, id } = await withUnfinishedEdit({ note: 'Typed' });
  const folder = await papers.library.filing.createFolder('Bills');
  await papers.library.filing.move([id], folder.id);

  await papers.saveDraft(id);

  expect(await papers.read(id)).toMatchObject({ note: 'Typed', folderId: folder.id });
});

test('its new tag joins a tag that was renamed meanwhile', async () => {
  const { papers, id } = await withUnfinishedEdit({ tags: ['old', 'typed'] });
  await papers.library.tagging.rename('old', 'new');

  await papers.saveDraft(id);

  expect((await papers.read(id)).tags).toEqual(['new', 'typed']);
});

test('saving it keeps a page that a merge brought meanwhile', async () => {
  const { papers, id, mergeFromAnotherPhone } = await withUnfinishedEdit({ note: 'Typed' });
  const second = await papers.library.pageStore.storePage({
    bytes: fakeImage('two'),
    width: 1,
    height: 1,
  });
  await mergeFromAnotherPhone({ pages: [...(await papers.read(id)).pages, second] });

  await papers.saveDraft(id);

  expect(await papers.pagesShown(id)).toEqual(['one', 'two']);
});

test('its amount is not lost to a change of type made meanwhile', async () => {
  const { papers, id, mergeFromAnotherPhone } = await withUnfinishedEdit({ amount: '500' });
  await mergeFromAnotherPhone({ type: 'ticket' });

  await papers.saveDraft(id);

  expect(await papers.read(id)).toMatchObject({ type: 'receipt_bill', amount: 50000 });
});

test('it is not offered while its document is deleted', async () => {
  const { papers, id } = await withUnfinishedEdit({ note: 'Typed' });

  await papers.library.trash.delete([id]);

  expect(await papers.db.read(listUnfinishedDrafts)).toEqual([]);
});

test('its new page survives Delete and Undo', async () => {
  const { papers, id } = await withUnfinishedEdit({});
  await papers.addImage(id, fakeImage('two'));

  await papers.library.trash.delete([id]);
  await papers.library.trash.recover([id]);
  await papers.saveDraft(id);

  expect(await papers.pagesShown(id)).toEqual(['one', 'two']);
});

test('Delete now takes its files too', async () => {
  const { papers, id } = await withUnfinishedEdit({});
  await papers.addImage(id, fakeImage('two'));
  await papers.library.trash.delete([id]);

  await papers.library.trash.erase([id]);

  expect(await papers.disk.files.list()).toEqual([]);
});
