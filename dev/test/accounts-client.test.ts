import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { HOUR } from '@paperpeti/backend/src/config/time';
import {
  LINK,
  newEmail,
  newPassword,
  PASSWORD,
  requestsTo,
  times,
} from '@paperpeti/backend/test/support/requests';
import { createFakeKeyValueStorage } from '@paperpeti/mobile/test/fakes/fake-key-value-storage';

import { createSessionStore } from '@/store/session-store';

import { startTestApi, type TestApi } from '../api/test-api';

const REFRESH = '/auth/refresh';

let api: TestApi;
before(async () => {
  api = await startTestApi();
});
afterEach(() => api.network.setFault(null));
after(() => api.stop());

/** A phone with a linked drive, whose access token has run out. */
async function phoneAnHourLater() {
  const storage = createFakeKeyValueStorage();
  const keeper = createSessionStore(storage).getState();
  const accounts = api.connect(keeper);
  const email = newEmail();
  await accounts.register({ email, password: PASSWORD });
  await accounts.setDriveLink(LINK);
  api.advanceClock(HOUR);
  api.network.pathsRequested.length = 0;
  return { accounts, email, keeper, storage };
}

test('an access token that has run out is renewed without the user noticing', async () => {
  const { accounts } = await phoneAnHourLater();

  assert.deepEqual(await accounts.getDriveLink(), LINK);
});

test('calls made together, and those after them, share one refresh', async () => {
  const { accounts } = await phoneAnHourLater();

  await times(10, () => accounts.getDriveLink());
  await accounts.getDriveLink();

  assert.equal(api.network.pathsRequested.filter((path) => path === REFRESH).length, 1);
});

for (const [fault, code] of [
  ['no signal', 'offline'],
  ['a lost reply', 'offline'],
  ['a Wi-Fi login page', 'offline'],
  ['a proxy that wants a password', 'offline'],
  ['a gateway with no server', 'unavailable'],
  ['a reply of the wrong shape', 'unavailable'],
] as const) {
  test(`a refresh that meets ${fault} leaves the user signed in`, async () => {
    const { accounts } = await phoneAnHourLater();
    api.network.setFault(fault, REFRESH);

    await assert.rejects(accounts.getDriveLink(), { code });

    api.network.setFault(null);
    assert.deepEqual(await accounts.getDriveLink(), LINK);
  });
}

test('a Wi-Fi login page is never taken for a deleted account', async () => {
  const { accounts } = await phoneAnHourLater();

  api.network.setFault('a Wi-Fi login page');

  await assert.rejects(accounts.deleteAccount(PASSWORD), { code: 'offline' });
});

test('a reply that never ends is given up as no connection', async () => {
  const { keeper } = await phoneAnHourLater();
  const accounts = api.connect(keeper, 50);

  api.network.setFault('a reply that never ends');

  await assert.rejects(accounts.getDriveLink(), { code: 'offline' });
});

test('signing out makes a copy of the tokens useless', async () => {
  const { accounts, keeper } = await phoneAnHourLater();
  const copy = await keeper.read();
  assert.ok(copy);

  await Promise.all([accounts.signOut(), api.network.nextAnswer()]);

  assert.equal((await requestsTo(api.url).refresh(copy.refreshToken)).outcome, 'signed_out');
});

test("one user's unfinished call never lands in the next user's account", async () => {
  const { accounts, keeper } = await phoneAnHourLater();
  const nextUser = await requestsTo(api.url).newUser();
  const unfinished = accounts.setDriveLink(LINK);

  await keeper.begin(nextUser);

  await assert.rejects(unfinished, { code: 'signed_out' });
  assert.equal(await accounts.getDriveLink(), null);
});

test('a call made while the tokens cannot be read leaves the user signed in', async () => {
  const { accounts, storage } = await phoneAnHourLater();
  storage.setReadable(false);

  await assert.rejects(accounts.getDriveLink());

  storage.setReadable(true);
  assert.deepEqual(await accounts.getDriveLink(), LINK);
});

test('signing out does not wait for a server that hangs', { timeout: 15_000 }, async () => {
  const accounts = api.connect((await phoneAnHourLater()).keeper, HOUR);
  api.network.setFault('a reply that never ends');
  const callUnderWayEnds = assert.rejects(accounts.getDriveLink());
  await api.network.nextRequest();

  await accounts.signOut();

  await callUnderWayEnds;
});

test('a reset whose reply was lost signs in at the next try', async () => {
  const { accounts, email } = await phoneAnHourLater();
  await accounts.requestPasswordReset(email);
  const reset = { email, code: api.mailedCode(email) ?? '', password: newPassword() };
  api.network.setFault('a lost reply');
  await assert.rejects(accounts.resetPassword(reset), { code: 'offline' });
  api.network.setFault(null);

  await accounts.resetPassword(reset);

  assert.equal(await accounts.getDriveLink(), null);
});

test('after too many wrong passwords the user is told how long to wait', async () => {
  const { accounts, email } = await phoneAnHourLater();
  const guess = () => accounts.signIn({ email, password: newPassword() });

  await times(10, () => assert.rejects(guess()));

  await assert.rejects(guess(), { message: 'Too many attempts. Try again in 15 minutes.' });
});

test("no request to our server holds the drive's address or password", async () => {
  const { accounts } = await phoneAnHourLater();

  await accounts.getDriveLink();

  const sent = api.network.textSent();
  const sealed = [...sent.matchAll(/"sealed":"(.+?)"/g)].map(([, base64 = '']) => atob(base64));
  const seen = [sent, ...sealed].join();
  const secrets = [new URL(LINK.address).host, LINK.username, LINK.password];
  assert.notEqual(sealed.length, 0);
  assert.deepEqual(
    secrets.filter((secret) => seen.includes(secret)),
    [],
  );
});

test('the longest link that the form allows is kept whole', async () => {
  const { accounts } = await phoneAnHourLater();
  const widestInJson = '\u0001';
  const link = {
    address: LINK.address.padEnd(1000, 'a'),
    username: widestInJson.repeat(255),
    password: widestInJson.repeat(1000),
  };

  await accounts.setDriveLink(link);

  assert.deepEqual(await accounts.getDriveLink(), link);
});

for (const [kind, sql] of Object.entries({
  'with changed bytes': "overlay(sealed placing 'AAAAAAAA' from 21)",
  'that was cut short': 'left(sealed, 8)',
  "swapped for another account's":
    '(select sealed from drive_links where account_id <> id limit 1)',
})) {
  test(`a sealed link ${kind} is not used`, async () => {
    await requestsTo(api.url).newUserWithLink();
    const { accounts, email } = await phoneAnHourLater();

    await api.database.query(
      `update drive_links set sealed = ${sql} from accounts where account_id = id and email = $1`,
      [email],
    );

    await assert.rejects(accounts.getDriveLink(), { code: 'link_unreadable' });
  });
}
