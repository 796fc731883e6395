import { screen } from '@testing-library/react-native';
import { listDrafts } from '@/db/drafts';
import { fakeImage } from '../fakes/fake-compressor';
import { createPhone, type TestPhone } from '../support/test-phone';
import { killAndReopen, leaveFor, open, tap, wait } from '../support/user';

async function openCapture(prepare?: (phone: TestPhone) => void) {
  const phone = await createPhone();
  prepare?.(phone);
  await open(phone);
  await tap('Capture');
  return phone;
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

test('at ten pages, neither the shutter nor the gallery adds another', async () => {
  const phone = await openCapture();
  phone.gallery.willPick(Array.from({ length: 12 }, () => fakeImage('page')));

  await tap('Pick from gallery');

  expect(screen.getByText(/10 of 10/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Pick from gallery' })).toBeDisabled();
});

test('an unreadable image gets an error that says so', async () => {
  const phone = await openCapture();
  phone.gallery.willPick([new Uint8Array([1, 2, 3])]);

  await tap('Pick from gallery');

  expect(screen.getByRole('alert')).toHaveTextContent(/That image could not be read/);
});

test('a new page is shown large, and gives way to the camera without a tap', async () => {
  await openCapture();
  await tap('Take photo');
  expect(screen.getByLabelText('The page just added')).toBeOnTheScreen();

  await wait(3000);

  expect(screen.queryByLabelText('The page just added')).toBeNull();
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

  await tap('Adjust');
  await tap('Rotate');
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

  expect(screen.getByRole('button', { name: 'Remove page 2' })).toBeOnTheScreen();
});

test('such photos go to the draft that they were picked for, not to one opened since', async () => {
  const phone = await createPhone();
  const claim = await phone.papers.startDraft();
  await phone.app.library.drafts.startEdit(await phone.papers.save({ name: 'Passport' }));
  await open(phone);
  for (const step of ['Continue', 'Add page', 'Pick from gallery']) await tap(step);
  phone.gallery.pickWhileAppIsClosed([fakeImage('two')]);

  await killAndReopen(phone);

  expect((await phone.papers.draft(claim)).pages).toHaveLength(2);
});

test('Remove in the review names the page before removing it', async () => {
  await openCapture();
  await tap('Take photo');

  await tap('Remove');

  expect(screen.getByText('Remove page 1?')).toBeOnTheScreen();
});
