import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { sessionReply } from '@paperpeti/contract';
import { type Api, LINK, startApi } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

async function userWithLink() {
  const user = await api.newUser();
  await api.setLink(user.accessToken);
  return user;
}

test('a drive linked on one phone is there on the next', async () => {
  const { email } = await userWithLink();

  const nextPhone = sessionReply.parse((await api.signIn(email)).data);

  assert.deepEqual((await api.getLink(nextPhone.accessToken)).data, LINK);
});

test("one user never reads another's link", async () => {
  await userWithLink();
  const stranger = await api.newUser();

  const { outcome, data } = await api.getLink(stranger.accessToken);

  assert.deepEqual([outcome, data], ['ok', null]);
});

test("one user's changes never touch another's link", async () => {
  const owner = await userWithLink();
  const stranger = await api.newUser();

  await api.setLink(stranger.accessToken, { ...LINK, password: 'other', email: owner.email });
  await api.removeLink(stranger.accessToken);

  assert.deepEqual((await api.getLink(owner.accessToken)).data, LINK);
});

test('an http:// drive is refused, and the earlier link is kept', async () => {
  const { accessToken } = await userWithLink();

  const { message } = await api.setLink(accessToken, { ...LINK, address: 'http://example.com' });

  assert.match(message ?? '', /must start with https/);
  assert.deepEqual((await api.getLink(accessToken)).data, LINK);
});

test('the longest link that the form allows fits in a request', async () => {
  const { accessToken } = await api.newUser();
  const address = LINK.address.padEnd(999, 'a');

  const link = { address, username: 'आ'.repeat(255), password: 'आ'.repeat(1000) };

  assert.equal((await api.setLink(accessToken, link)).outcome, 'ok');
});

test('a server given the wrong key reports trouble, never that no drive is linked', async (t) => {
  const { accessToken } = await userWithLink();
  const driveLinkKey = Buffer.alloc(32, 'wrong');
  const copy = await startApi({ sharedDatabase: api.database, driveLinkKey });
  t.after(copy.stop);

  assert.equal((await copy.getLink(accessToken)).outcome, 'unavailable');
});

test('the phone is told not to cache the link', async () => {
  const { accessToken } = await userWithLink();

  const response = await api.http.get('/drive-link').auth(accessToken, { type: 'bearer' });

  assert.equal(response.get('Cache-Control'), 'no-store');
});
