import { screen } from '@testing-library/react-native';
import { fakeImage } from '../fakes/fake-compressor';
import { createNodeSql } from '../support/node-sql';
import { createPhone, LOGIN, reboot } from '../support/test-phone';
import { leaveFor, listedDocuments, open, tap } from '../support/user';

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
