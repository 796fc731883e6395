import { listDrafts } from '@/db/drafts';
import { searchIds } from '@/db/search';
import { turnedClockwise } from '@/domain/adjustment';
import { keyOf } from '@/domain/draft';
import { EVERYTHING } from '@/domain/search';
import type { Imaging } from '@/services/imaging';
import { fakeImage } from '../fakes/fake-compressor';
import { present } from '../support/test-library';
import { createPhone, reboot } from '../support/test-phone';

const numbered = (count: number) => Array.from({ length: count }, (_, index) => String(index + 1));

async function withDraft() {
  const phone = await createPhone();
  const { papers, app } = phone;
  const id = await papers.startDraft([]);
  const pick = (words: string[]) => words.map((shows) => phone.disk.putInCache(fakeImage(shows)));
  async function add(words: string[]) {
    await app.library.draftPages.queue(id, pick(words));
    await app.scanner.finishAdding(id);
  }
  const keyAt = async (index: number) => keyOf(present((await papers.draft(id)).pages[index]));
  const savedIds = async () => (await app.db.read((sql) => searchIds(sql, EVERYTHING))).reverse();
  const savedPages = async () => Promise.all((await savedIds()).map(papers.pagesShown));
  return { phone, ...app, ...app.library, papers, id, pick, add, keyAt, savedIds, savedPages };
}

async function withPile(words: string[]) {
  const pile = await withDraft();
  await pile.draftPages.setPile(pile.id, true);
  await pile.add(words);
  return pile;
}

test('a pile becomes documents in the order picked, with joined neighbours as one', async () => {
  const { drafts, draftPages, id, keyAt, savedPages } = await withPile(numbered(4));
  await draftPages.setJoined(id, await keyAt(2), true);

  await drafts.saveForLater(id);

  expect(await savedPages()).toEqual([['1'], ['2', '3'], ['4']]);
});

test('every document gets the type, tags and person set for the pile', async () => {
  const { drafts, papers, id, savedIds } = await withPile(numbered(2));
  const forAll = { type: 'medical' as const, tags: ['claim'], contactName: 'Amma' };
  await drafts.changeForm(id, forAll);

  await drafts.saveForLater(id);

  expect(await Promise.all((await savedIds()).map(papers.read))).toMatchObject([forAll, forAll]);
});

test('an eleventh page cannot be joined', async () => {
  const { draftPages, id, keyAt } = await withPile(numbered(11));
  for (let index = 1; index < 10; index++) await draftPages.setJoined(id, await keyAt(index), true);

  await expect(draftPages.setJoined(id, await keyAt(10), true)).rejects.toThrow('at most 10 pages');
});

test("removing a document's first page does not hand its second to the one above", async () => {
  const { drafts, draftPages, id, keyAt, savedPages } = await withPile(numbered(3));
  await draftPages.setJoined(id, await keyAt(2), true);

  await draftPages.remove(id, await keyAt(1));
  await drafts.saveForLater(id);

  expect(await savedPages()).toEqual([['1'], ['3']]);
});

test('picking past ten pages makes a pile, in which the earlier pages stay together', async () => {
  const { drafts, id, add, savedPages } = await withDraft();
  await add(['front', 'back']);

  await add(numbered(9));
  await drafts.saveForLater(id);

  expect(await savedPages()).toEqual([['front', 'back'], ...numbered(9).map((page) => [page])]);
});

test('saving a pile twice makes each document once', async () => {
  const { drafts, id, savedIds } = await withPile(numbered(3));

  await Promise.all([drafts.saveForLater(id), drafts.saveForLater(id)]);

  expect(await savedIds()).toHaveLength(3);
});

test('a pile saved with photos still waiting is completed after a kill', async () => {
  const { phone, db, drafts, draftPages, papers, id, pick } = await withPile(['1']);
  await draftPages.queue(id, pick(['2', '3']));
  await drafts.saveForLater(id);

  await reboot(phone).app.scanner.resume();

  expect(await papers.find()).toEqual(
    [3, 2, 1].map((number) => `Scan ${number}, 15 Jun, 12:00 pm`),
  );
  expect(await db.read(listDrafts)).toEqual([]);
});

test('removing a page while all are being turned does not stop the others', async () => {
  const { phone, draftPages, papers, id, keyAt } = await withPile(numbered(3));
  const lastKey = await keyAt(2);
  const render: Imaging['render'] = async (...image) => {
    await draftPages.remove(id, lastKey);
    return phone.imaging.render(...image);
  };
  const { scanner } = reboot(phone, { imaging: { ...phone.imaging, render } }).app;

  await scanner.adjustAllPages(id, ({ adjustment }) => turnedClockwise(adjustment));

  const turned = { adjustment: { quarterTurns: 1 } };
  expect((await papers.draft(id)).pages).toMatchObject([turned, turned]);
});

test('a saved pile waits for room through any number of launches', async () => {
  const { phone, drafts, draftPages, id, pick, savedPages } = await withPile(['1']);
  await draftPages.queue(id, pick(['2']));
  await drafts.saveForLater(id);
  phone.disk.setFreeBytes(0);
  for (let launch = 0; launch < 5; launch++)
    await expect(reboot(phone).app.scanner.resume()).rejects.toThrow('storage is full');

  phone.disk.setFreeBytes(1e9);
  await reboot(phone).app.scanner.resume();

  expect(await savedPages()).toEqual([['1'], ['2']]);
});
