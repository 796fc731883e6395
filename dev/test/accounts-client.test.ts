import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';

import { HOUR } from '@paperpeti/backend/src/config/time';
import {
  LINK,
  newEmail,
  PASSWORD,
  requestsTo,
  times,
} from '@paperpeti/backend/test/support/requests';
import { createFakeKeyValueStorage } from '@paperpeti/mobile/test/fakes/fake-key-value-storage';

import { createAccountsClient } from '@/api/accounts-client';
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
  await accounts.register({ email: newEmail(), password: PASSWORD });
  await accounts.setDriveLink(LINK);
  api.advanceClock(HOUR);
  api.network.pathsRequested.length = 0;
  return { accounts, keeper, storage };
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
  const accounts = createAccountsClient({ baseUrl: api.network.url, keeper, deadlineMs: 50 });

  api.network.setFault('a reply that never ends');

  await assert.rejects(accounts.getDriveLink(), { code: 'offline' });
});

test('signing out makes a copy of the tokens useless', async () => {
  const { accounts, keeper } = await phoneAnHourLater();
  const copy = await keeper.read();
  assert.ok(copy);

  await accounts.signOut();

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
