import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { Session, SessionKeeper, Tokens } from '@/services/accounts';
import type { KeyValueStorage } from '@/services/storage';

const STORAGE_KEY = 'session';

/** One value, so that a write that is cut short cannot pair one user's email with another's tokens. */
interface StoredSession {
  email: string;
  tokens: Tokens | null;
  /** Version 1.0 kept none, and only a sign-in brings one. */
  linkKey?: string;
}

interface SignIn {
  /** `unknown` until the storage has been read. `expired` keeps the email, to sign in again with. */
  status: 'unknown' | 'signed_out' | 'signed_in' | 'expired';
  email: string | null;
}

interface SessionState extends SignIn, SessionKeeper {
  /** Finds out who is signed in. Never rejects, and is safe to call again. */
  load: () => Promise<void>;
}

export type SessionStore = ReturnType<typeof createSessionStore>;

function sessionIn(stored: StoredSession | null): Session | null {
  if (!stored?.tokens || !stored.linkKey) return null;
  return { email: stored.email, linkKey: stored.linkKey, ...stored.tokens };
}

function describe(stored: StoredSession | null): SignIn {
  if (!stored) return { status: 'signed_out', email: null };
  return { status: sessionIn(stored) ? 'signed_in' : 'expired', email: stored.email };
}

/** Screens see who is signed in; the tokens and the link key stay in `storage`. */
export function createSessionStore(storage: KeyValueStorage) {
  const enqueue = pLimit(1);

  return createStore<SessionState>()((set) => {
    async function readStored() {
      const text = await storage.get(STORAGE_KEY);
      const stored = text === null ? null : (JSON.parse(text) as StoredSession);
      set(describe(stored));
      return stored;
    }

    async function write(stored: StoredSession) {
      await storage.set(STORAGE_KEY, JSON.stringify(stored));
      set(describe(stored));
    }

    // The server's answer can arrive after the user has signed out, or in as someone else.
    const replace = (session: Session, next: StoredSession) =>
      enqueue(async () => {
        const stored = await readStored();
        if (stored?.tokens?.refreshToken === session.refreshToken) await write(next);
      });

    return {
      status: 'unknown',
      email: null,
      async load() {
        // A locked iPhone refuses the read. That says nothing about the sign-in, so nothing changes.
        await enqueue(readStored).catch(() => null);
      },
      read: () => enqueue(readStored).then(sessionIn),
      begin: ({ email, linkKey, ...tokens }) => enqueue(() => write({ email, linkKey, tokens })),
      renew: (session, tokens) =>
        replace(session, { email: session.email, linkKey: session.linkKey, tokens }),
      expire: (session) => replace(session, { email: session.email, tokens: null }),
      clear: () =>
        enqueue(async () => {
          await storage.remove(STORAGE_KEY);
          set(describe(null));
        }),
    };
  });
}
