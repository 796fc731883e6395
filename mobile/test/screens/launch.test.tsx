import { screen } from '@testing-library/react-native';
import { UserError } from '@/domain/errors/user-error';
import { fakeImage } from '../fakes/fake-compressor';
import { createNodeSql } from '../support/node-sql';
import {
  createPhone,
  createPhoneWithBackup,
  LOGIN,
  reboot,
  type TestPhone,
} from '../support/test-phone';
import { happen, leaveFor, listedDocuments, open, tap } from '../support/user';

test('a database that will not open gets an error screen, and Retry finds the papers whole', async () => {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Rent' });
  const failures = [new Error('unable to open database file')];
  const openSql = () => {
    const failure = failures.pop();
    return failure ? Promise.reject(failure) : phone.openSql();
  };
  await open(reboot(phone, { openSql }));
  expect(screen.getByText('Your papers could not be opened')).toBeOnTheScreen();

  await tap('Retry');

  expect(listedDocuments()).toEqual(['Rent']);
});

describe('with a damaged database', () => {
  let before: TestPhone;
  let pageNames: string[];

  beforeEach(async () => {
    before = await createPhoneWithBackup();
    await before.papers.save({ name: 'Rent' });
    await before.app.backup.backUpNow();
    pageNames = await before.files.list();
  });

  function openDamaged() {
    const openSql = before.quarantine.damagedUntilTaken(createNodeSql().openSql);
    return open(reboot(before, { openSql }));
  }

  async function startAgain() {
    const phone = await openDamaged();
    await tap('Restore from backup');
    await tap('Start again');
    return phone;
  }

  test('the papers come back from the drive, with no new sign-in', async () => {
    await startAgain();

    await tap('Restore');
    await tap('Back');

    expect(listedDocuments()).toEqual(['Rent']);
  });

  test('its pages are set aside, not swept', async () => {
    const phone = await startAgain();

    expect(phone.quarantine.pageNames()).toEqual(pageNames);
  });

  test('pages are also set aside when the file was emptied, and opens as if new', async () => {
    const phone = await open(reboot(before, { openSql: createNodeSql().openSql }));

    expect(phone.quarantine.pageNames()).toEqual(pageNames);
  });

  test('Settings deletes what was set aside', async () => {
    const phone = await startAgain();
    await tap('Back');
    await tap('Settings', 'tab');

    await tap(/^Damaged data/);
    await tap('Delete');

    expect(await phone.quarantine.size()).toBe(0);
    expect(screen.queryByText('Damaged data')).toBeNull();
  });

  test('Delete all local data takes what was set aside too', async () => {
    const phone = await startAgain();

    await happen(() => void phone.app.deleteAllLocalData());

    expect(await phone.quarantine.size()).toBe(0);
  });

  test('with the lock on, a stranger cannot start again', async () => {
    await before.app.settings.update({ lockEnabled: true });

    await openDamaged();

    expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Restore from backup' })).toBeNull();
  });
});

test.each([
  ['a full disk', new Error('database or disk is full'), /storage is full/],
  ['a newer database', new UserError('newer_database'), /Update the app/],
])('%s is named, and Restore is not offered', async (_cause, error, fix) => {
  await open(reboot(await createPhone(), { openSql: () => Promise.reject(error) }));

  expect(screen.getByText(fix)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Restore from backup' })).toBeNull();
});

test('a fresh install does not inherit the sign-in that the keychain kept', async () => {
  const phone = await createPhone();
  await phone.app.accounts.register(LOGIN);

  await open(reboot(phone, { openSql: createNodeSql().openSql }));

  expect(phone.secrets.entries.size).toBe(0);
});

test('temporary copies from the last run are deleted at launch', async () => {
  const phone = await createPhone();
  phone.disk.putInCache(fakeImage('a shared copy'));
  phone.clock.advance(1000);

  await open(phone);

  expect(phone.disk.listCache()).toEqual([]);
});

test.each([
  [1, 1],
  [61, 0],
])(
  '%i minutes after sharing, %i copies are left for the receiver to read',
  async (minutes, copies) => {
    const phone = await open(await createPhone());
    phone.disk.putInCache(fakeImage('a shared copy'));

    await leaveFor(phone, minutes * 60);

    expect(phone.disk.listCache()).toHaveLength(copies);
  },
);

test('a document deleted 30 days ago is erased on coming back to the app', async () => {
  const phone = await createPhone();
  await phone.app.library.trash.delete([await phone.papers.save()]);
  await open(phone);

  await leaveFor(phone, 30 * 24 * 3600);

  expect(await phone.files.list()).toEqual([]);
});
