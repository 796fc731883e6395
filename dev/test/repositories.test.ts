import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';

import { later, MINUTE } from '@paperpeti/backend/src/config/time';
import type { Repositories } from '@paperpeti/backend/src/db/repositories';

import { TEST_STORES } from '../api/test-stores';

const NOW = new Date('2026-04-01T10:00:00Z');
const EXPIRY = later(NOW, MINUTE);
const LATER_EXPIRY = later(EXPIRY, MINUTE);

for (const [name, open] of Object.entries(TEST_STORES)) {
  describe(`accounts kept in ${name}`, () => {
    let store: Repositories;
    before(async () => {
      store = await open();
    });
    after(() => store.close());

    const newSession = (accountId: string) => ({
      id: randomUUID(),
      accountId,
      tokenHash: randomUUID(),
      expiresAt: EXPIRY,
    });
    const saveCode = (accountId: string, codeHash: string) =>
      store.resetCodes.save({ accountId, codeHash, triesLeft: 2, used: false, expiresAt: EXPIRY });
    const reset = (id: string, codeHash = 'code') =>
      store.accounts.resetPassword({ id, codeHash, passwordHash: 'new', linkSalt: randomUUID() });

    /** An account with a session, a drive link and a reset code. */
    async function newUser() {
      const id = randomUUID();
      const account = {
        id,
        email: `${id}@example.com`,
        passwordHash: 'old',
        linkSalt: randomUUID(),
      };
      const session = newSession(id);
      await store.accounts.create(account);
      await store.sessions.create(session, 'old');
      await store.driveLinks.save(session, 'link');
      await saveCode(id, 'code');

      const whatIsKept = async () => ({
        password: (await store.accounts.findById(id))?.passwordHash ?? null,
        session: await store.sessions.findById(session.id),
        link: await store.driveLinks.find(id),
        code: await store.resetCodes.spendTry(id, NOW),
      });
      return { id, account, session, whatIsKept };
    }

    test('an email stays with the account that took it first', async () => {
      const { account } = await newUser();

      assert.equal(await store.accounts.create({ ...account, id: randomUUID() }), false);
      assert.deepEqual(await store.accounts.findByEmail(account.email), account);
    });

    test('deleting an account leaves nothing of it', async () => {
      const { id, whatIsKept } = await newUser();

      await store.accounts.delete(id);

      assert.deepEqual(await whatIsKept(), {
        password: null,
        session: null,
        link: null,
        code: null,
      });
    });

    test('a reset sets the password, ends the session and drops the link', async () => {
      const { id, whatIsKept } = await newUser();

      assert.equal(await reset(id), true);
      assert.deepEqual(await whatIsKept(), {
        password: 'new',
        session: null,
        link: null,
        code: 'code',
      });
    });

    test('a code resets the password only once', async () => {
      const { id } = await newUser();

      await reset(id);

      assert.equal(await reset(id), false);
    });

    test('a reset with the wrong code changes nothing', async () => {
      const { id, session, whatIsKept } = await newUser();

      assert.equal(await reset(id, 'wrong'), false);
      assert.deepEqual(await whatIsKept(), {
        password: 'old',
        session,
        link: 'link',
        code: 'code',
      });
    });

    test("other people's resets and deletions change nothing", async () => {
      const { session, whatIsKept } = await newUser();

      await reset((await newUser()).id);
      await store.accounts.delete((await newUser()).id);

      assert.deepEqual(await whatIsKept(), {
        password: 'old',
        session,
        link: 'link',
        code: 'code',
      });
    });

    test('a sign-in checked just before a reset gets no session', async () => {
      const { id } = await newUser();

      await reset(id);

      assert.equal(await store.sessions.create(newSession(id), 'old'), false);
    });

    test('no link saved during a reset outlives it', async () => {
      const { id, session } = await newUser();
      const keepSaving = async () => {
        for (let count = 0; count < 10; count++) await store.driveLinks.save(session, 'planted');
      };

      await Promise.all([keepSaving(), keepSaving(), reset(id)]);

      assert.equal(await store.driveLinks.find(id), null);
    });

    test('renewing moves a session to its new token and expiry', async () => {
      const { session } = await newUser();
      const renewal = { tokenHash: randomUUID(), expiresAt: LATER_EXPIRY };

      const renewed = await store.sessions.renew(['other', session.tokenHash], renewal, NOW);

      assert.deepEqual(renewed, { ...session, ...renewal });
      assert.deepEqual(await store.sessions.findById(session.id), renewed);
    });

    test('an expired session cannot be renewed', async () => {
      const { tokenHash } = (await newUser()).session;
      const renewal = { tokenHash, expiresAt: LATER_EXPIRY };

      assert.equal(await store.sessions.renew([tokenHash], renewal, EXPIRY), null);
    });

    test('a session can be ended by its token', async () => {
      const { session } = await newUser();

      await store.sessions.deleteByToken(['other', session.tokenHash]);

      assert.equal(await store.sessions.findById(session.id), null);
    });

    test('a new reset code replaces the earlier one', async () => {
      const { id } = await newUser();

      await saveCode(id, 'newer');

      assert.equal(await store.resetCodes.spendTry(id, NOW), 'newer');
    });

    test('guesses that arrive together get no more than the tries left', async () => {
      const { id } = await newUser();

      const tries = await Promise.all([1, 2, 3, 4].map(() => store.resetCodes.spendTry(id, NOW)));

      assert.deepEqual(tries.filter(Boolean), ['code', 'code']);
    });

    test('an expired reset code has no tries', async () => {
      const { id } = await newUser();

      assert.equal(await store.resetCodes.spendTry(id, EXPIRY), null);
    });

    test('a new drive link replaces the earlier one', async () => {
      const { id, session } = await newUser();

      await store.driveLinks.save(session, 'newer');

      assert.equal(await store.driveLinks.find(id), 'newer');
    });

    test('a deleted drive link is gone', async () => {
      const { id } = await newUser();

      await store.driveLinks.delete(id);

      assert.equal(await store.driveLinks.find(id), null);
    });

    for (const [title, at, count, expiresAt] of [
      ['an attempt inside the window does not lengthen the wait', later(EXPIRY, -1), 2, EXPIRY],
      ['an attempt after the window starts a new count', EXPIRY, 1, LATER_EXPIRY],
    ] as const) {
      test(title, async () => {
        const { key } = await store.attempts.add(randomUUID(), MINUTE, NOW);

        assert.deepEqual(await store.attempts.add(key, MINUTE, at), { key, count, expiresAt });
      });
    }

    for (const [title, undo, nextCount] of [
      ['an attempt that is taken back does not count', 'takeBack', 2],
      ['cleared attempts do not count', 'clear', 1],
    ] as const) {
      test(title, async () => {
        const { key } = await store.attempts.add(randomUUID(), MINUTE, NOW);
        await store.attempts.add(key, MINUTE, NOW);

        await store.attempts[undo](key);

        assert.equal((await store.attempts.add(key, MINUTE, NOW)).count, nextCount);
      });
    }

    test('cleaning up keeps whatever is still in date', async () => {
      const { session, whatIsKept } = await newUser();

      await store.deleteExpired(NOW);

      assert.deepEqual(await whatIsKept(), {
        password: 'old',
        session,
        link: 'link',
        code: 'code',
      });
    });

    test('cleaning up deletes expired sessions and codes', async () => {
      const { whatIsKept } = await newUser();

      await store.deleteExpired(EXPIRY);

      assert.deepEqual(await whatIsKept(), {
        password: 'old',
        session: null,
        link: 'link',
        code: null,
      });
    });
  });
}
