import { screen } from '@testing-library/react-native';
import { listDrafts } from '@/db/drafts';
import { fakeImage } from '../fakes/fake-compressor';
import { withSlowPhotos } from '../support/slow-photos';
import { createPhone, reboot, type TestPhone } from '../support/test-phone';
import { killAndReopen, leaveFor, open, tap, type, wait } from '../support/user';

async function openCapture(prepare?: (phone: TestPhone) => void) {
  const phone = await createPhone();
  prepare?.(phone);
  await open(phone);
  await tap('Capture');
  return phone;
}

async function pickTwoPhotos() {
  const phone = await openCapture();
  phone.gallery.willPick([fakeImage('one'), fakeImage('two')]);
  await tap('Pick from gallery');
  return phone;
}

async function adjustmentsOf({ app }: TestPhone) {
  const drafts = await app.db.read(listDrafts);
  return drafts.flatMap(({ pages }) => pages.map(({ adjustment }) => adjustment));
}

const denyCamera = (phone: TestPhone) => phone.camera.setAllowed(false);

test("with the camera denied, Open settings opens the phone's settings", async () => {
  const phone = await openCapture(denyCamera);

  await tap('Open settings');

  expect(phone.systemSettings.opened).toBe(true);
});

test('with the camera denied, the gallery still works', async () => {
  const phone = await openCapture(denyCamera);
  phone.gallery.willPick([fakeImage('one'), fakeImage('two')]);

  await tap('Pick from gallery');

  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
});

test('the camera works on coming back from allowing it', async () => {
  const phone = await openCapture(denyCamera);
  phone.camera.setAllowed(true);

  await leaveFor(phone, 10);

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('at ten pages, the shutter adds no other to the document', async () => {
  const phone = await openCapture();
  phone.gallery.willPick(Array.from({ length: 10 }, () => fakeImage('page')));

  await tap('Pick from gallery');
  await tap('Show the camera');

  expect(screen.getByText('10 of 10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
});

test('an unreadable image gets an error that says so', async () => {
  const phone = await openCapture();
  phone.gallery.willPick([new Uint8Array([1, 2, 3])]);

  await tap('Pick from gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/That image could not be read/);
});

test('the shutter does not wait for the last page', async () => {
  await open(withSlowPhotos(await createPhone()));
  await tap('Capture');

  await tap('Take photo');
  await tap('Take photo');

  expect(screen.getByRole('button', { name: 'Show page 1' })).toBeBusy();
  expect(screen.getByRole('button', { name: 'Show page 2' })).toBeOnTheScreen();
});

test('the page under review does not move on by itself', async () => {
  const phone = await pickTwoPhotos();
  await wait(3000);

  await tap('Rotate');

  expect(await adjustmentsOf(phone)).toMatchObject([{ quarterTurns: 1 }, { quarterTurns: 0 }]);
});

test('one tap turns all pages', async () => {
  const phone = await pickTwoPhotos();

  await tap('Rotate all');

  expect(await adjustmentsOf(phone)).toMatchObject([{ quarterTurns: 1 }, { quarterTurns: 1 }]);
});

test('a filter goes to all pages, and leaves each turned as it was', async () => {
  const phone = await pickTwoPhotos();
  for (const step of ['Rotate', 'Adjust']) await tap(step);
  await tap('Clean', 'radio');

  await tap('Use this filter on all pages');

  expect(await adjustmentsOf(phone)).toMatchObject([
    { filter: 'clean', quarterTurns: 1 },
    { filter: 'clean', quarterTurns: 0 },
  ]);
});

test('photos from the camera can be separate documents, and neighbours joined', async () => {
  const phone = await openCapture();
  await tap('Separate documents', 'checkbox');
  for (const step of ['Take photo', 'Take photo', 'Take photo', 'Next']) await tap(step);

  await tap('Join page 2 to the one above');
  await tap('Save 2 documents');

  expect(await phone.papers.find()).toHaveLength(2);
});

test('an empty Home offers the gallery', async () => {
  const phone = await open(await createPhone());
  phone.gallery.willPick([fakeImage('one'), fakeImage('two')]);

  await tap('Add from gallery');

  expect(screen.getByRole('button', { name: 'Save 2 documents' })).toBeOnTheScreen();
});

test('once Settings has cleared the uncropped photos, Adjust says that there is none', async () => {
  await pickTwoPhotos();
  for (const step of ['Rotate', 'Save for later']) await tap(step);
  await tap('Settings', 'tab');
  for (const step of [/^Uncropped photos/, 'Clear']) await tap(step);
  await tap('Home', 'tab');

  for (const step of ['1 document needs details', 'Adjust page 1']) await tap(step);

  expect(screen.getByText(/The uncropped photo is not on this phone/)).toBeOnTheScreen();
});

test('Back asks before discarding pages, and then leaves no file', async () => {
  const phone = await openCapture();
  await tap('Take photo');

  await tap('Back');
  await tap('Discard');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(await phone.files.list()).toEqual([]);
});

test('a page is stored as it was turned and given a filter', async () => {
  const phone = await openCapture();
  await tap('Take photo');

  for (const step of ['Show page 1', 'Adjust', 'Rotate']) await tap(step);
  await tap('Clean', 'radio');
  await tap('Done');

  expect(await phone.app.db.read(listDrafts)).toMatchObject([
    { pages: [{ page: { width: 2000, height: 1500 }, adjustment: { filter: 'clean' } }] },
  ]);
});

test('photos picked while Android had closed the app are in the draft afterwards', async () => {
  const phone = await openCapture();
  phone.gallery.pickWhileAppIsClosed([fakeImage('one'), fakeImage('two')]);
  phone.clock.advance(1000);

  await killAndReopen(phone);
  await tap('Continue');

  expect(screen.getByRole('button', { name: 'Show page 2' })).toBeOnTheScreen();
});

test('a kill while five picked photos are being added loses none', async () => {
  const phone = await createPhone();
  await open(withSlowPhotos(phone));
  phone.gallery.willPick(Array.from({ length: 5 }, () => fakeImage('page')));
  for (const step of ['Capture', 'Pick from gallery']) await tap(step);
  phone.clock.advance(1000);

  await killAndReopen(phone);

  expect(await adjustmentsOf(phone)).toHaveLength(5);
});

test('photos picked while the app was closed go to the draft that they were picked for, not to one opened since', async () => {
  const phone = await createPhone();
  const claim = await phone.papers.startDraft();
  await phone.app.library.drafts.startEdit(await phone.papers.save({ name: 'Passport' }));
  await open(phone);
  for (const step of ['Continue', 'Add page', 'Pick from gallery']) await tap(step);
  phone.gallery.pickWhileAppIsClosed([fakeImage('two')]);

  await killAndReopen(phone);

  expect((await phone.papers.draft(claim)).pages).toHaveLength(2);
});

test('an earlier page can be removed without leaving the camera', async () => {
  await openCapture();
  for (const step of ['Take photo', 'Take photo', 'Show page 1', 'Remove']) await tap(step);
  expect(screen.getByText('Remove page 1?')).toBeOnTheScreen();

  await tap('Remove');

  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

async function saveSlowPileOfThree() {
  const phone = await createPhone();
  await open(withSlowPhotos(phone));
  phone.gallery.willPick(['one', 'two', 'three'].map((shows) => fakeImage(shows)));
  for (const step of ['Add from gallery', 'Save 3 documents']) await tap(step);
  return phone;
}

test('a saved pile loses no photo when the system clears its cache', async () => {
  const phone = await saveSlowPileOfThree();

  await phone.temporaryFiles.clear();
  await wait(20_000);

  expect(await phone.papers.find()).toHaveLength(3);
});

test('a saved pile that finds storage full is completed once the user has made room', async () => {
  const phone = await saveSlowPileOfThree();
  phone.disk.setFreeBytes(0);
  await wait(20_000);

  phone.disk.setFreeBytes(1e9);
  await leaveFor(phone, 10);
  await wait(20_000);

  expect(await phone.papers.find()).toHaveLength(3);
});

test('a photo shows while it is still being added', async () => {
  await open(withSlowPhotos(await createPhone()));

  for (const step of ['Capture', 'Take photo', 'Next']) await tap(step);

  expect(screen.getByRole('button', { name: 'Show page 1' })).toBeBusy();
  expect(screen.getByLabelText('Page 1')).toBeOnTheScreen();
});

test('no page can be added while Save waits for the last ones', async () => {
  await open(withSlowPhotos(await createPhone()));
  for (const step of ['Capture', 'Take photo', 'Take photo', 'Next']) await tap(step);
  await type('Name', 'Groceries');

  for (const step of ['Save', 'Add page']) await tap(step);

  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a long screenshot that is split while the gallery is open cannot take a form past ten pages', async () => {
  const phone = await createPhone();
  const id = await phone.papers.startDraft();
  async function pick(limit: number) {
    await phone.papers.addImage(id, fakeImage('order', { width: 1080, height: 12000 }));
    return phone.gallery.pick(limit);
  }
  await open(reboot(phone, { gallery: { ...phone.gallery, pick } }));
  phone.gallery.willPick(Array.from({ length: 4 }, () => fakeImage('page')));

  for (const step of ['Continue', 'Add page', 'Pick from gallery']) await tap(step);

  expect(screen.getByRole('alert')).toHaveTextContent(/2 of 4 images .* at most 10 pages/);
});
