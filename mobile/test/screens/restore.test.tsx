import { screen } from '@testing-library/react-native';
import { searchIds } from '@/db/search';
import { EVERYTHING } from '@/domain/search';
import { readFakeImage } from '../fakes/fake-compressor';
import { present } from '../support/test-library';
import { createPhone, createPhoneWithBackup, LOGIN, type TestPhone } from '../support/test-phone';
import { happen, killAndReopen, listedDocuments, open, tap, type } from '../support/user';

let phone: TestPhone;
let secondPageOnDrive: string;

beforeEach(async () => {
  const oldPhone = await createPhoneWithBackup();
  await oldPhone.papers.save({ name: 'Lease' }, ['one', 'two']);
  await oldPhone.app.backup.backUpNow();
  const pages = [...oldPhone.cloud.drive.files('pages/')];
  [secondPageOnDrive] = present(pages.find(([, bytes]) => readFakeImage(bytes).shows === 'two'));
  phone = await createPhone({ seed: 2, cloud: oldPhone.cloud });
  await phone.app.accounts.signIn(LOGIN);
});

async function openRestore() {
  await open(phone);
  await tap('Settings', 'tab');
  await tap('Restore from backup');
}

async function restoreUntilTheConnectionDrops() {
  await openRestore();
  phone.cloud.drive.dropAfter(10, () => phone.network.switchTo('none'));
  await tap('Restore');
}

test("the backup's count, date and size come first", async () => {
  await openRestore();

  for (const fact of ['1 document', /Last backup 15 Jun 2026/, '1 KB'])
    expect(screen.getByText(fact)).toBeOnTheScreen();
});

test('an empty drive says "No backup found for this account"', async () => {
  phone.cloud.drive.remove('');

  await openRestore();

  expect(screen.getByText('No backup found for this account')).toBeOnTheScreen();
});

test('with no network, Restore says "No connection"', async () => {
  phone.network.switchTo('none');

  await openRestore();

  expect(screen.getByRole('alert')).toHaveTextContent(/No connection/);
});

test('with no drive linked, Restore offers to link one', async () => {
  await phone.app.accounts.removeDriveLink();

  await openRestore();

  expect(screen.getByRole('button', { name: 'Link your drive' })).toBeOnTheScreen();
});

test.each([
  ['Merge', ['Lease', 'Local']],
  ['Cancel', ['Local']],
])('with local data, %s leaves the phone with %j', async (choice, names) => {
  await phone.papers.save({ name: 'Local' });
  await openRestore();

  await tap(choice);

  expect((await phone.papers.find()).sort()).toEqual(names);
});

test('a phone without room is told how much to free, and cannot start', async () => {
  phone.disk.setFreeBytes(1);

  await openRestore();

  expect(screen.getByRole('alert')).toHaveTextContent(/not enough room/);
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('the result names a page that is missing from the drive', async () => {
  phone.cloud.drive.remove(secondPageOnDrive);
  await openRestore();

  await tap('Restore');

  expect(screen.getByText('Lease: page 2')).toBeOnTheScreen();
});

test('a restore carries on by itself after the app is killed', async () => {
  await restoreUntilTheConnectionDrops();

  await killAndReopen(phone);
  await happen(() => phone.network.switchTo('mobile'));

  expect(listedDocuments()).toEqual(['Lease']);
});

test('a paused restore waits for Resume', async () => {
  await restoreUntilTheConnectionDrops();
  await tap('Pause');
  await happen(() => phone.network.switchTo('wifi'));
  expect(await phone.papers.find()).toEqual([]);

  await tap('Resume');

  expect(screen.getByText('1 document restored')).toBeOnTheScreen();
});

test('a restore that the drive refused carries on once the drive is linked again', async () => {
  await openRestore();
  phone.cloud.drive.refuse('revoked');
  await tap('Restore');
  phone.cloud.drive.refuse(null);

  await tap('Link your drive again');
  await type('App password', phone.cloud.drive.link.password);
  await tap('Link drive');

  expect(screen.getByText('1 document restored')).toBeOnTheScreen();
});

test('the result says that backup is still off on this phone', async () => {
  await openRestore();

  await tap('Restore');

  expect(screen.getByText(/Backup is off on this phone/)).toBeOnTheScreen();
});

test('looking at a backup and then signing out leaves none of its details on the phone', async () => {
  await openRestore();

  for (const step of [/Account and drive/, 'Sign out', 'Sign out']) await tap(step);

  expect(await phone.app.db.read((sql) => sql.all('SELECT * FROM manifest_records'))).toEqual([]);
});

test('a finished restore that was left by Back is not shown again', async () => {
  await openRestore();

  for (const step of ['Restore', 'Back', 'Restore from backup']) await tap(step);

  expect(screen.getByText('Backup found')).toBeOnTheScreen();
});

test('Home says when a restore has ended with pages missing', async () => {
  phone.cloud.drive.remove(secondPageOnDrive);
  await restoreUntilTheConnectionDrops();

  await killAndReopen(phone);
  await happen(() => phone.network.switchTo('wifi'));

  expect(screen.getByRole('alert')).toHaveTextContent(/could not be brought back/);
});

test('a merge offers the documents that were deleted on this phone', async () => {
  await openRestore();
  for (const step of ['Restore', 'Done']) await tap(step);
  const ids = await phone.app.db.read((sql) => searchIds(sql, EVERYTHING));
  await happen(() => phone.app.library.trash.delete(ids));

  for (const step of ['Restore from backup', 'Merge', 'Bring them back']) await tap(step);

  expect(await phone.papers.find()).toEqual(['Lease']);
});
