import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { sessionReply } from '@paperpeti/contract';
import { type Api, newEmail, PASSWORD, startApi, times } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

test('a new account is signed in at once', async () => {
  const { status, data } = await api.register(newEmail());

  assert.equal(status, 201);
  assert.equal((await api.getLink(sessionReply.parse(data).accessToken)).outcome, 'ok');
});

test('an email matches whatever its case and outer spaces', async () => {
  await api.register('Asha.Rao@Example.com ');

  const { data } = await api.signIn('  ASHA.RAO@example.COM');

  assert.equal(sessionReply.parse(data).email, 'asha.rao@example.com');
});

test('registering twice at the same moment makes one account', async () => {
  const email = newEmail();

  const answers = await times(2, () => api.register(email));

  assert.deepEqual(answers.map(({ outcome }) => outcome).sort(), ['email_taken', 'ok']);
});

test('a wrong password is refused', async () => {
  const { email } = await api.newUser();

  const { status, outcome } = await api.signIn(email, 'not the password');

  assert.deepEqual([status, outcome], [401, 'wrong_credentials']);
});

test('an unknown email gets the same answer as a wrong password', async () => {
  const { email } = await api.newUser();

  assert.deepEqual(await api.signIn(newEmail()), await api.signIn(email, 'not the password'));
});

test('a Hindi password works from a keyboard that encodes its letters differently', async () => {
  const email = newEmail();
  await api.register(email, `${PASSWORD} काग\u095B`);

  assert.equal((await api.signIn(email, `${PASSWORD} काग\u091C\u093C`)).outcome, 'ok');
});

test('each sign-in gives the link key that registering gave, from any keyboard', async () => {
  const email = newEmail();
  const first = await api.register(email, `${PASSWORD} caf\u00E9`);

  const next = await api.signIn(email, `${PASSWORD} cafe\u0301`);

  assert.equal(sessionReply.parse(next.data).linkKey, sessionReply.parse(first.data).linkKey);
});

test('two accounts with the same password get different link keys', async () => {
  assert.notEqual((await api.newUser()).linkKey, (await api.newUser()).linkKey);
});

test('deleting an account takes its password', async () => {
  const { email, accessToken } = await api.newUser();

  const { outcome } = await api.deleteAccount(accessToken, 'not the password');

  assert.equal(outcome, 'wrong_password');
  assert.equal((await api.signIn(email)).outcome, 'ok');
});

test('deleting an account ends access at once', async () => {
  const { email, accessToken, refreshToken } = await api.newUser();

  await api.deleteAccount(accessToken);

  assert.equal((await api.getLink(accessToken)).outcome, 'signed_out');
  assert.equal((await api.refresh(refreshToken)).outcome, 'signed_out');
  assert.equal((await api.signIn(email)).outcome, 'wrong_credentials');
});
