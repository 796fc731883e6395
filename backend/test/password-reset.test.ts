import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';

import { sessionReply } from '@paperpeti/contract';
import { MINUTE } from '../src/config/time';
import { MAIL_LANGUAGES, resetMail } from '../src/services/reset-mail';
import {
  type Api,
  newEmail,
  newPassword,
  PASSWORD,
  sealedLinkOf,
  startApi,
  times,
} from './support/requests';

let api: Api;
before(async () => {
  api = await startApi();
});
after(() => api.stop());

async function userWithCode() {
  const user = await api.newUserWithLink();
  await api.askForCode(user.email);
  const code = api.mailedCode(user.email);
  return { ...user, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

test('the mailed code replaces the old password with a new one', async () => {
  const { email, code } = await userWithCode();
  const password = newPassword();

  await api.resetPassword(email, code, password);

  assert.equal((await api.signIn(email, password)).outcome, 'ok');
  assert.equal((await api.signIn(email)).outcome, 'wrong_credentials');
});

test('a reset signs every other phone out at once', async () => {
  const { email, code, accessToken, refreshToken } = await userWithCode();

  await api.resetPassword(email, code);

  assert.equal((await api.getLink(accessToken)).outcome, 'signed_out');
  assert.equal((await api.refresh(refreshToken)).outcome, 'signed_out');
});

test('a reset drops the drive link, so a stolen mailbox does not open the drive', async () => {
  const { email, code } = await userWithCode();

  const session = sessionReply.parse((await api.resetPassword(email, code)).data);

  const { outcome, data } = await api.getLink(session.accessToken);
  assert.deepEqual([outcome, data], ['ok', null]);
});

test('a code sets one password, even when sent twice at the same moment', async () => {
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

for (const [password, outcome] of [
  ['short', 'invalid_input'],
  ['password', 'weak_password'],
]) {
  test(`choosing "${password}" is refused, and does not cost the code`, async () => {
    const { email, code } = await userWithCode();

    const refusals = await times(5, () => api.resetPassword(email, code, password));

    assert.equal(refusals[0]?.outcome, outcome);
    assert.equal((await api.resetPassword(email, code)).outcome, 'ok');
  });
}

test('a reset whose reply was lost can be repeated, even one made on the last try', async () => {
  const { email, code, wrongCode } = await userWithCode();
  const password = newPassword();
  await times(4, () => api.resetPassword(email, wrongCode));
  await api.resetPassword(email, code, password);

  assert.equal((await api.resetPassword(email, code, password)).outcome, 'ok');
});

test('copies of one reset that arrive together all give the same link key', async () => {
  const { email, code } = await userWithCode();
  const password = newPassword();

  const answers = await times(3, () => api.resetPassword(email, code, password));

  assert.equal(new Set(answers.map(({ data }) => sessionReply.parse(data).linkKey)).size, 1);
});

test('a late copy of a reset leaves a drive linked since then alone', async () => {
  const { email, code } = await userWithCode();
  const password = newPassword();
  const session = sessionReply.parse((await api.resetPassword(email, code, password)).data);
  const link = sealedLinkOf(session);
  await api.setLink(session.accessToken, link);

  await api.resetPassword(email, code, password);

  assert.deepEqual((await api.getLink(session.accessToken)).data, link);
});

test('a password can be reset again with a new code', async () => {
  const { email, code } = await userWithCode();
  await api.resetPassword(email, code);

  await api.askForCode(email);

  assert.equal((await api.resetPassword(email, api.mailedCode(email))).outcome, 'ok');
});

test("a reset makes a lost phone's link key useless, even with the same password", async () => {
  const { email, code, linkKey } = await userWithCode();

  const { data } = await api.resetPassword(email, code, PASSWORD);

  assert.notEqual(sessionReply.parse(data).linkKey, linkKey);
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

for (const [asked, written] of [
  ...MAIL_LANGUAGES.map((language) => [language, language] as const),
  ['fr', 'en'] as const,
]) {
  test(`a code asked for in "${asked}" is mailed in "${written}"`, async () => {
    const { email } = await api.newUser();

    await api.http.post('/auth/forgot-password').set('Accept-Language', asked).send({ email });

    const mail = api.lastMailTo(email);
    const code = mail?.text.match(/\d{6}/)?.[0];
    assert.ok(code);
    assert.deepEqual(mail, { to: email, ...resetMail(code, written) });
  });
}
