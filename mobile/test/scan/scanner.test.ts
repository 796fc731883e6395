import type { ImageCompressor } from '@/services/photos';
import { fakeImage } from '../fakes/fake-compressor';
import { createPhone, reboot } from '../support/test-phone';

async function withEmptyDraft() {
  const phone = await createPhone();
  const id = await phone.papers.startDraft([]);
  const queue = (images: Uint8Array[]) =>
    phone.app.library.draftPages.queue(id, images.map(phone.disk.putInCache));
  return {
    ...phone,
    id,
    queue,
    add: (images: Uint8Array[]) => queue(images).then(() => phone.app.scanner.finishAdding(id)),
    pages: async () => (await phone.papers.draft(id)).pages,
  };
}

const TEN_PAGES = Array.from({ length: 10 }, () => fakeImage('page'));
// A page is three files: its photo, itself and its thumbnail. They replace the one that was picked.
const ROOM_FOR_SIX_AND_A_HALF = 13.5 * fakeImage('page').length;

test('when storage fills at page 7 of 10, the error says so and the draft keeps six', async () => {
  const phone = await withEmptyDraft();
  phone.disk.setFreeBytes(ROOM_FOR_SIX_AND_A_HALF);

  await expect(phone.add(TEN_PAGES)).rejects.toThrow(
    "4 of 10 images could not be added. This phone's storage is full.",
  );

  expect(await phone.pages()).toHaveLength(6);
});

test('when storage fills at page 7 of 10, nothing half made is left', async () => {
  const phone = await withEmptyDraft();
  phone.disk.setFreeBytes(ROOM_FOR_SIX_AND_A_HALF);

  await expect(phone.add(TEN_PAGES)).rejects.toThrow();

  expect(await phone.papers.find()).toEqual([]);
  expect(await phone.files.list()).toHaveLength(6 * 3);
  expect(phone.disk.listCache()).toEqual([]);
});

test('an unreadable image is named as the cause, and the others are still added', async () => {
  const phone = await withEmptyDraft();

  const adding = phone.add([fakeImage('one'), new Uint8Array([1, 2, 3]), fakeImage('three')]);

  await expect(adding).rejects.toThrow('1 of 3 images could not be read.');
  expect(await phone.pages()).toHaveLength(2);
});

test('when finding the page fails, the plain photo is kept', async () => {
  const phone = await withEmptyDraft();

  await phone.add([fakeImage('bill', { width: 4000, height: 3000 })]);

  expect(await phone.pages()).toMatchObject([{ page: { width: 2000, height: 1500 } }]);
});

test('a 1080x12000 screenshot becomes seven pages of its full width', async () => {
  const phone = await withEmptyDraft();

  await phone.add([fakeImage('order', { width: 1080, height: 12000 })]);

  expect((await phone.pages()).map(({ page }) => page.width)).toEqual(Array(7).fill(1080));
});

test('an ordinary screenshot stays one page', async () => {
  const phone = await withEmptyDraft();

  await phone.add([fakeImage('order', { width: 1440, height: 3200 })]);

  expect(await phone.pages()).toHaveLength(1);
});

test('a long screenshot with no room left in the document names the page limit', async () => {
  const phone = await withEmptyDraft();
  const long = fakeImage('order', { width: 1080, height: 12000 });

  await expect(phone.add([long, long])).rejects.toThrow(/1 of 2 images .* at most 10 pages/);
});

test('more than a hundred photos are refused at once', async () => {
  const phone = await withEmptyDraft();

  await expect(phone.add(Array.from({ length: 101 }, () => fakeImage('page')))).rejects.toThrow(
    'Up to 100 photos',
  );
});

test('a photo on which the app closes at every launch is given up, and the next one added', async () => {
  const phone = await withEmptyDraft();
  const { draftPages } = phone.app.library;
  await phone.queue([fakeImage('fatal'), fakeImage('fine')]);
  for (let launch = 0; launch < 3; launch++) await draftPages.recordInterruption(phone.id);

  await expect(reboot(phone).app.scanner.resume()).rejects.toThrow('1 of 2 images');

  expect(await phone.pages()).toHaveLength(1);
});

test('discarding a draft whose photos are still being added leaves no file and no error', async () => {
  const phone = await withEmptyDraft();

  await Promise.all([phone.add(TEN_PAGES), phone.app.library.drafts.discard(phone.id)]);

  expect([...(await phone.files.list()), ...phone.disk.listCache()]).toEqual([]);
});

test('discarding a draft takes its waiting photos', async () => {
  const phone = await withEmptyDraft();
  await phone.queue(TEN_PAGES);

  await phone.app.library.drafts.discard(phone.id);

  expect(await phone.files.list()).toEqual([]);
});

test.each([1, 2, 3, 4])("a wipe at a photo's encoding number %i leaves no file", async (step) => {
  const phone = await withEmptyDraft();
  await phone.queue(TEN_PAGES);
  let encodings = 0;
  const toJpeg: ImageCompressor['toJpeg'] = async (...image) => {
    const jpeg = await phone.compressor.toJpeg(...image);
    encodings += 1;
    if (encodings === step) await app.deleteAllLocalData();
    return jpeg;
  };
  const { app } = reboot(phone, { compressor: { ...phone.compressor, toJpeg } });

  await app.scanner.finishAdding(phone.id);

  expect(await phone.files.list()).toEqual([]);
});
