import assert from 'node:assert/strict';
import { after, before, test, type TestContext } from 'node:test';

import { HOUR, MINUTE } from '../src/config/time';
import { type Api, answerTo, newEmail, startApi, times } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

async function lockedOutEmail() {
  const { email } = await api.newUser();
  await times(10, () => api.signIn(email, 'a guess'));
  return email;
}

test('after ten wrong passwords the user is told how long to wait', async () => {
  const email = await lockedOutEmail();

  const { status, values } = await api.signIn(email);

  assert.deepEqual([status, values], [429, { minutes: 15 }]);
});

test('signing in works again after the wait', async () => {
  const email = await lockedOutEmail();

  api.advanceClock(15 * MINUTE);

  assert.equal((await api.signIn(email)).outcome, 'ok');
});

test('typing the email another way earns no more attempts', async () => {
  const email = await lockedOutEmail();

  assert.equal((await api.signIn(` ${email.toUpperCase()}`)).outcome, 'too_many_attempts');
});

test("one user's wrong passwords do not lock out others at the same address", async () => {
  const neighbour = await api.newUser();

  await lockedOutEmail();

  assert.equal((await api.signIn(neighbour.email)).outcome, 'ok');
});

test('signing in with the right password uses up no attempts', async () => {
  const { email } = await api.newUser();

  for (let count = 0; count < 10; count++) await api.signIn(email);

  assert.equal((await api.signIn(email)).outcome, 'ok');
});

test('resetting the password ends the wait', async () => {
  const email = await lockedOutEmail();
  await api.askForCode(email);

  await api.resetPassword(email, api.mailedCode(email));

  assert.equal((await api.signIn(email, 'a guess')).outcome, 'wrong_credentials');
});

test('copies of the server share one count', async (t) => {
  const copies = await times(2, () => startApi({ sharedDatabase: api.database }));
  copies.forEach((copy) => t.after(copy.stop));
  const email = newEmail();

  const answers = await Promise.all(copies.map((copy) => times(8, () => copy.signIn(email))));

  assert.equal(answers.flat().filter(({ outcome }) => outcome === 'wrong_credentials').length, 10);
});

test('a mailbox gets at most five codes an hour', async () => {
  const { email } = await api.newUser();

  await times(5, () => api.askForCode(email));

  assert.equal((await api.askForCode(email)).outcome, 'too_many_attempts');
});

test('asking for fresh codes earns no more than twenty guesses a day', async () => {
  const { email } = await api.newUser();
  await times(20, () => api.resetPassword(email, '000000'));
  api.advanceClock(HOUR);
  await api.askForCode(email);

  const { values } = await api.resetPassword(email, api.mailedCode(email));

  assert.deepEqual(values, { minutes: 23 * 60 });
});

test('Delete account cannot be used to guess the password', async () => {
  const { accessToken } = await api.newUser();

  await times(10, () => api.deleteAccount(accessToken, 'a guess'));

  assert.equal((await api.deleteAccount(accessToken)).outcome, 'too_many_attempts');
});

/** Takes 203.0.113.1 to its ceiling on a new server, and gives a way to call from any address. */
async function afterOneBusyAddress(t: TestContext, trustedProxies: number) {
  const server = await startApi({ trustedProxies });
  t.after(server.stop);
  const callFrom = (address: string) => {
    const call = server.http.post('/auth/forgot-password').send({ email: newEmail() });
    return answerTo(call.set('X-Forwarded-For', address));
  };
  await callFrom('203.0.113.1');
  await server.database.query('update attempts set count = 2000');
  return callFrom;
}

test('behind a proxy, only the address that reached its ceiling has to wait', async (t) => {
  const callFrom = await afterOneBusyAddress(t, 1);

  assert.equal((await callFrom('203.0.113.1')).outcome, 'too_many_attempts');
  assert.equal((await callFrom('203.0.113.2')).outcome, 'ok');
});

test('with no proxy, a caller cannot name another address for itself', async (t) => {
  const callFrom = await afterOneBusyAddress(t, 0);

  assert.equal((await callFrom('203.0.113.2')).outcome, 'too_many_attempts');
});
