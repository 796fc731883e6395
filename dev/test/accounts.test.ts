import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { DAY } from '@paperpeti/backend/src/config/time';
import {
  LINK,
  newEmail,
  newPassword,
  PASSWORD,
  times,
} from '@paperpeti/backend/test/support/requests';
import { createFakeAccounts, type FakeAccounts } from '@paperpeti/mobile/test/fakes/fake-accounts';
import { createFakeKeyValueStorage } from '@paperpeti/mobile/test/fakes/fake-key-value-storage';

import { createSessionStore } from '@/store/session-store';

import { startTestApi } from '../api/test-api';

type Backend = FakeAccounts & { stop?: () => Promise<void> };

// The app's own tests rely on the fake, so it has to pass whatever the real thing passes.
const BACKENDS: Record<string, () => Promise<Backend>> = {
  'the real client and server': async () => {
    const api = await startTestApi();
    return {
      ...api,
      setOnline: (online) => api.network.setFault(online ? null : 'no signal'),
      expireSignIns: () => api.advanceClock(30 * DAY),
      async damageLink(email) {
        await api.database.query(
          'update drive_links set sealed = reverse(sealed) from accounts where account_id = id and email = $1',
          [email],
        );
      },
    };
  },
  'the fake': async () => createFakeAccounts(),
};

for (const [name, start] of Object.entries(BACKENDS)) {
  describe(name, () => {
    let backend: Backend;
    before(async () => {
      backend = await start();
    });
    after(() => backend.stop?.());

    function newPhone() {
      const store = createSessionStore(createFakeKeyValueStorage());
      return { ...backend.connect(store.getState()), shown: store.getState };
    }

    async function newUser() {
      const email = newEmail();
      const phone = newPhone();
      await phone.register({ email, password: PASSWORD });
      await phone.setDriveLink(LINK);
      return { email, phone };
    }

    async function askForReset(email: string) {
      await newPhone().requestPasswordReset(email);
      return { email, code: backend.mailedCode(email) ?? '', password: newPassword() };
    }

    test('signing in on a new phone finds the linked drive', async () => {
      const { email } = await newUser();
      const phone = newPhone();

      await phone.signIn({ email, password: PASSWORD });

      assert.deepEqual(await phone.getDriveLink(), LINK);
    });

    test('the email is shown one way however it was typed', async () => {
      const { email } = await newUser();
      const phone = newPhone();

      await phone.signIn({ email: ` ${email.toUpperCase()} `, password: PASSWORD });

      assert.equal(phone.shown().email, email);
    });

    test('a wrong password is refused', async () => {
      const { email } = await newUser();

      const attempt = newPhone().signIn({ email, password: 'wrong' });

      await assert.rejects(attempt, { code: 'wrong_credentials', message: /do not match/ });
    });

    test('an email cannot be registered twice', async () => {
      const { email } = await newUser();

      const attempt = newPhone().register({ email, password: PASSWORD });

      await assert.rejects(attempt, { code: 'email_taken' });
    });

    test('input that breaks a rule is refused with that rule', async () => {
      const attempt = newPhone().register({ email: newEmail(), password: 'short' });

      await assert.rejects(attempt, { code: 'invalid_input', message: /at least 8 characters/ });
    });

    for (const password of ['password', '12345678', '        ']) {
      test(`"${password}" is refused as a new password, with advice`, async () => {
        const attempt = newPhone().register({ email: newEmail(), password });

        await assert.rejects(attempt, { code: 'weak_password', message: /unrelated words/ });
      });
    }

    test('a damaged link says to link the drive again', async () => {
      const { email, phone } = await newUser();

      await backend.damageLink(email);

      await assert.rejects(phone.getDriveLink(), {
        code: 'link_unreadable',
        message: /Link your drive again/,
      });
    });

    test('a drive can be unlinked', async () => {
      const { phone } = await newUser();

      await phone.removeDriveLink();

      assert.equal(await phone.getDriveLink(), null);
    });

    test('after signing out, the drive link needs a sign-in', async () => {
      const { phone } = await newUser();

      await phone.signOut();

      await assert.rejects(phone.getDriveLink(), { code: 'signed_out' });
    });

    test('with no connection the user is told so and stays signed in', async (t) => {
      const { phone } = await newUser();
      backend.setOnline(false);
      t.after(() => backend.setOnline(true));

      await assert.rejects(phone.getDriveLink(), { code: 'offline', message: /^No connection/ });

      assert.equal(phone.shown().status, 'signed_in');
    });

    test('signing out works with no connection', async (t) => {
      const { phone } = await newUser();
      backend.setOnline(false);
      t.after(() => backend.setOnline(true));

      await phone.signOut();

      assert.equal(phone.shown().status, 'signed_out');
    });

    test('an expired sign-in asks the user to sign in again', async () => {
      const { phone } = await newUser();
      backend.expireSignIns();

      await assert.rejects(phone.getDriveLink(), { code: 'signed_out' });

      assert.equal(phone.shown().status, 'expired');
    });

    test('a password reset signs this phone in, with no drive linked', async () => {
      const { email } = await newUser();
      const phone = newPhone();

      await phone.resetPassword(await askForReset(email));

      assert.equal(await phone.getDriveLink(), null);
    });

    test('a password reset signs other phones out', async () => {
      const { email, phone } = await newUser();

      await newPhone().resetPassword(await askForReset(email));

      await assert.rejects(phone.getDriveLink(), { code: 'signed_out' });
    });

    test('a used reset code cannot set another password', async () => {
      const { email, phone } = await newUser();
      const reset = await askForReset(email);
      await phone.resetPassword(reset);

      const attempt = phone.resetPassword({ ...reset, password: newPassword() });

      await assert.rejects(attempt, { code: 'wrong_code' });
    });

    test('the same reset sent again signs in', async () => {
      const reset = await askForReset((await newUser()).email);
      await newPhone().resetPassword(reset);
      const phone = newPhone();

      await phone.resetPassword(reset);

      assert.equal(phone.shown().status, 'signed_in');
    });

    test('five wrong tries use a reset code up', async () => {
      const { email, phone } = await newUser();
      const reset = await askForReset(email);
      const code = reset.code === '000000' ? '111111' : '000000';

      await times(5, () => assert.rejects(phone.resetPassword({ ...reset, code })));

      await assert.rejects(phone.resetPassword(reset), { code: 'wrong_code' });
    });

    test('deleting the account with a wrong password changes nothing', async () => {
      const { phone } = await newUser();

      await assert.rejects(phone.deleteAccount('wrong'), { code: 'wrong_password' });

      assert.deepEqual(await phone.getDriveLink(), LINK);
    });

    test('deleting the account signs the phone out', async () => {
      const { phone } = await newUser();

      await phone.deleteAccount(PASSWORD);

      assert.equal(phone.shown().status, 'signed_out');
    });

    test("whoever next registers a deleted account's email finds no drive", async () => {
      const { email, phone } = await newUser();
      await phone.deleteAccount(PASSWORD);

      await phone.register({ email, password: PASSWORD });

      assert.equal(await phone.getDriveLink(), null);
    });
  });
}
