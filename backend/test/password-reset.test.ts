import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { MINUTE } from '../src/config/time';
import { sessionReply } from '@paperpeti/contract';
import { type Api, newEmail, startApi, times } from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

async function userWithCode() {
  const user = await api.newUser();
  await api.askForCode(user.email);
  const code = api.mailedCode(user.email);
  return { ...user, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

test('the mailed code replaces the old password with a new one', async () => {
  const { email, code } = await userWithCode();

  await api.resetPassword(email, code, 'my new password');

  assert.equal((await api.signIn(email, 'my new password')).outcome, 'ok');
  assert.equal((await api.signIn(email)).outcome, 'wrong_credentials');
});

test('a reset signs every other phone out at once', async () => {
  const { email, code, accessToken, refreshToken } = await userWithCode();

  await api.resetPassword(email, code);

  assert.equal((await api.getLink(accessToken)).outcome, 'signed_out');
  assert.equal((await api.refresh(refreshToken)).outcome, 'signed_out');
});

test('a reset drops the drive link, so a stolen mailbox does not open the drive', async () => {
  const { email, code, accessToken } = await userWithCode();
  await api.setLink(accessToken);

  const session = sessionReply.parse((await api.resetPassword(email, code)).data);

  const { outcome, data } = await api.getLink(session.accessToken);
  assert.deepEqual([outcome, data], ['ok', null]);
});

test('a code works once, even when sent twice at the same moment', async () => {
  const { email, code } = await userWithCode();

  const answers = await times(2, () => api.resetPassword(email, code));

  assert.deepEqual(answers.map(({ outcome }) => outcome).sort(), ['ok', 'wrong_code']);
});

test('a code expires after 15 minutes', async () => {
  const { email, code } = await userWithCode();

  api.advanceClock(15 * MINUTE);

  assert.equal((await api.resetPassword(email, code)).outcome, 'wrong_code');
});

for (const [slips, fate, outcome] of [
  [4, 'still works', 'ok'],
  [5, 'is used up', 'wrong_code'],
] as const) {
  test(`after ${slips} wrong tries the code ${fate}`, async () => {
    const { email, code, wrongCode } = await userWithCode();

    await times(slips, () => api.resetPassword(email, wrongCode));

    assert.equal((await api.resetPassword(email, code)).outcome, outcome);
  });
}

test('choosing too short a password does not cost the code', async () => {
  const { email, code } = await userWithCode();

  await api.resetPassword(email, code, 'short');

  assert.equal((await api.resetPassword(email, code)).outcome, 'ok');
});

test("one user's code does not reset another's password", async () => {
  const { code } = await userWithCode();
  const other = await api.newUser();

  assert.equal((await api.resetPassword(other.email, code)).outcome, 'wrong_code');
});

test('asking for a code answers alike for an unknown email, and mails it nothing', async () => {
  const { email } = await api.newUser();
  const unknown = newEmail();

  assert.deepEqual(await api.askForCode(unknown), await api.askForCode(email));
  assert.equal(api.lastMailTo(unknown), undefined);
});

test('entering a wrong code answers alike for an unknown email', async () => {
  const { email, wrongCode } = await userWithCode();

  assert.deepEqual(
    await api.resetPassword(newEmail(), wrongCode),
    await api.resetPassword(email, wrongCode),
  );
});

test('a mail server that is down shows in the log and not in the answer', async (t) => {
  const mailer = { send: () => Promise.reject(new Error('Mailbox unavailable')) };
  const copy = await startApi({ sharedDatabase: api.database, mailer });
  t.after(copy.stop);
  const { email } = await copy.newUser();

  const { outcome } = await copy.askForCode(email);

  assert.equal(outcome, 'ok');
  assert.match(copy.logLines.join(''), /Mailbox unavailable/);
});
