import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import jwt from 'jsonwebtoken';

import { DAY, MINUTE } from '../src/config/time';
import { tokensReply } from '@paperpeti/contract';
import { type Api, answerTo, startApi, times } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

const refreshed = async (token: string) => tokensReply.parse((await api.refresh(token)).data);
const claimsOf = (token: string) => jwt.decode(token, { json: true }) ?? {};

test('an access token lasts 15 minutes', async () => {
  const { accessToken } = await api.newUser();

  api.advanceClock(14 * MINUTE);
  assert.equal((await api.getLink(accessToken)).status, 200);
  api.advanceClock(MINUTE);
  assert.equal((await api.getLink(accessToken)).status, 401);
});

test('a refresh gives an access token that works', async () => {
  const user = await api.newUser();
  api.advanceClock(DAY);

  const { accessToken } = await refreshed(user.refreshToken);

  assert.equal((await api.getLink(accessToken)).outcome, 'ok');
});

test('a sign-in that goes unused for 30 days expires', async () => {
  const { refreshToken } = await api.newUser();

  api.advanceClock(30 * DAY);

  assert.equal((await api.refresh(refreshToken)).outcome, 'signed_out');
});

test('each refresh keeps the user signed in for another 30 days', async () => {
  const user = await api.newUser();
  api.advanceClock(29 * DAY);
  const { refreshToken } = await refreshed(user.refreshToken);

  api.advanceClock(29 * DAY);

  assert.equal((await api.refresh(refreshToken)).outcome, 'ok');
});

test('a refresh whose reply was lost can be repeated, even days later', async () => {
  const { refreshToken } = await api.newUser();
  const lost = await refreshed(refreshToken);
  api.advanceClock(3 * DAY);

  const repeated = await refreshed(refreshToken);

  assert.equal(repeated.refreshToken, lost.refreshToken);
});

test('copies of one refresh that arrive together all give the same token', async () => {
  const { refreshToken } = await api.newUser();

  const replies = await times(5, () => refreshed(refreshToken));

  assert.equal(new Set(replies.map((tokens) => tokens.refreshToken)).size, 1);
});

test('an old refresh token stops working once the next one has been used', async () => {
  const first = await api.newUser();
  const second = await refreshed(first.refreshToken);

  await refreshed(second.refreshToken);

  assert.equal((await api.refresh(first.refreshToken)).outcome, 'signed_out');
});

test('signing out ends access at once', async () => {
  const { accessToken, refreshToken } = await api.newUser();

  await api.signOut(refreshToken);

  assert.equal((await api.getLink(accessToken)).outcome, 'signed_out');
  assert.equal((await api.refresh(refreshToken)).outcome, 'signed_out');
});

test('signing out works after a refresh whose reply was lost', async () => {
  const { refreshToken } = await api.newUser();
  const lost = await refreshed(refreshToken);

  await api.signOut(refreshToken);

  assert.equal((await api.refresh(lost.refreshToken)).outcome, 'signed_out');
});

test('signing out on one phone leaves the other signed in', async () => {
  const onePhone = await api.newUser();
  const otherPhone = tokensReply.parse((await api.signIn(onePhone.email)).data);

  await api.signOut(onePhone.refreshToken);

  assert.equal((await api.getLink(otherPhone.accessToken)).outcome, 'ok');
});

const FORGERIES: Record<string, (real: string) => string> = {
  'signed with another key': (real) => jwt.sign(claimsOf(real), 'another key'),
  'with no signature': (real) => jwt.sign(claimsOf(real), null, { algorithm: 'none' }),
  'whose expiry was changed': (real) => {
    const claims = Buffer.from(JSON.stringify({ ...claimsOf(real), exp: 2 ** 32 }));
    return real.split('.').with(1, claims.toString('base64url')).join('.');
  },
  'that is not a token at all': () => 'nonsense',
};

for (const [kind, forge] of Object.entries(FORGERIES)) {
  test(`an access token ${kind} is refused`, async () => {
    const { accessToken } = await api.newUser();

    assert.equal((await api.getLink(forge(accessToken))).status, 401);
  });
}

test('a refresh token does not serve as an access token', async () => {
  const { refreshToken } = await api.newUser();

  assert.equal((await api.getLink(refreshToken)).status, 401);
});

test('an access token does not serve as a refresh token', async () => {
  const { accessToken } = await api.newUser();

  assert.equal((await api.refresh(accessToken)).status, 401);
});

for (const [method, path] of [
  ['get', '/drive-link'],
  ['put', '/drive-link'],
  ['delete', '/drive-link'],
  ['post', '/auth/delete-account'],
] as const) {
  test(`${method.toUpperCase()} ${path} needs a sign-in`, async () => {
    assert.equal((await answerTo(api.http[method](path))).status, 401);
  });
}
