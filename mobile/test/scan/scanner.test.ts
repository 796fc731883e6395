import { fakeImage } from '../fakes/fake-compressor';
import { createPhone } from '../support/test-phone';

async function withEmptyDraft() {
  const phone = await createPhone();
  const id = await phone.papers.startDraft([]);
  return {
    ...phone,
    add: (images: Uint8Array[]) =>
      phone.app.scanner.addPhotos(
        id,
        images.map((image) => phone.disk.putInCache(image)),
      ),
    pages: async () => (await phone.papers.draft(id)).pages,
  };
}

const TEN_PAGES = Array.from({ length: 10 }, () => fakeImage('page'));
// A page is three files: its photo, itself and its thumbnail.
const ROOM_FOR_SIX_AND_A_HALF = 19.5 * fakeImage('page').length;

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

  await expect(adding).rejects.toThrow(
    '1 of 3 images could not be read.',
  );
  expect(await phone.pages()).toHaveLength(2);
});

test('when finding the page fails, the plain photo is kept', async () => {
  const phone = await withEmptyDraft();

  await phone.add([fakeImage('bill', { width: 4000, height: 3000 })]);

  expect(await phone.pages()).toMatchObject([{ page: { width: 2000, height: 1500 } }]);
});
