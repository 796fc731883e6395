import { createSessionStore } from '@/store/session-store';

import { createFakeKeyValueStorage } from '../fakes/fake-key-value-storage';

const ASHA = {
  email: 'asha@example.com',
  accessToken: 'access-1',
  refreshToken: 'refresh-1',
  linkKey: 'key-1',
};
const RAVI = {
  email: 'ravi@example.com',
  accessToken: 'access-2',
  refreshToken: 'refresh-2',
  linkKey: 'key-2',
};
const NEW_TOKENS = { accessToken: 'access-3', refreshToken: 'refresh-3' };

async function ashaSignedIn() {
  const storage = createFakeKeyValueStorage();
  const store = createSessionStore(storage);
  await store.getState().begin(ASHA);

  async function afterRestart() {
    const restarted = createSessionStore(storage);
    await restarted.getState().load();
    return restarted.getState();
  }
  return { storage, store, keeper: store.getState(), afterRestart };
}

test('nobody is signed in on a new phone', async () => {
  const store = createSessionStore(createFakeKeyValueStorage());

  await store.getState().load();

  expect(store.getState()).toMatchObject({ status: 'signed_out', email: null });
});

test('a sign-in outlives a restart', async () => {
  const { afterRestart } = await ashaSignedIn();

  expect(await afterRestart()).toMatchObject({ status: 'signed_in', email: ASHA.email });
});

test('renewed tokens replace the old ones', async () => {
  const { keeper } = await ashaSignedIn();

  await keeper.renew(ASHA, NEW_TOKENS);

  expect(await keeper.read()).toEqual({ ...ASHA, ...NEW_TOKENS });
});

test('an expired sign-in loses its tokens and keeps the email to sign in with', async () => {
  const { keeper, afterRestart } = await ashaSignedIn();

  await keeper.expire(ASHA);

  expect(await keeper.read()).toBeNull();
  expect(await afterRestart()).toMatchObject({ status: 'expired', email: ASHA.email });
});

test('an expired sign-in leaves no link key on the phone', async () => {
  const { keeper, storage } = await ashaSignedIn();

  await keeper.expire(ASHA);

  expect([...storage.entries.values()].join()).not.toContain(ASHA.linkKey);
});

test('a phone signed in by version 1.0 has no link key, and is asked to sign in again', async () => {
  const { keeper, storage, afterRestart } = await ashaSignedIn();

  await storage.set('session', JSON.stringify({ email: ASHA.email, tokens: NEW_TOKENS }));

  expect(await keeper.read()).toBeNull();
  expect(await afterRestart()).toMatchObject({ status: 'expired', email: ASHA.email });
});

test('clearing leaves nothing in storage', async () => {
  const { keeper, storage } = await ashaSignedIn();

  await keeper.clear();

  expect(storage.entries.size).toBe(0);
});

test('a read that a locked phone refuses is not a sign-out', async () => {
  const { keeper, store, storage } = await ashaSignedIn();
  storage.setReadable(false);

  await expect(keeper.read()).rejects.toThrow();

  expect(store.getState().status).toBe('signed_in');
});

test('an app started on a locked phone does not yet know who is signed in', async () => {
  const { storage, afterRestart } = await ashaSignedIn();

  storage.setReadable(false);

  expect((await afterRestart()).status).toBe('unknown');
});

test('a refresh that lands as the user signs out does not sign them back in', async () => {
  const { keeper } = await ashaSignedIn();

  await Promise.all([keeper.renew(ASHA, NEW_TOKENS), keeper.clear()]);

  expect(await keeper.read()).toBeNull();
});

test("late answers about one user's sign-in leave the next user's alone", async () => {
  const { keeper } = await ashaSignedIn();
  await keeper.begin(RAVI);

  await Promise.all([keeper.renew(ASHA, NEW_TOKENS), keeper.expire(ASHA)]);

  expect(await keeper.read()).toEqual(RAVI);
});
