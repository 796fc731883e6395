import {
  deleteAccountSchema,
  registerSchema,
  RESET_CODE_LENGTH,
  RESET_CODE_TRIES,
  resetPasswordSchema,
  resetRequestSchema,
  signInSchema,
} from '@paperpeti/contract';
import type { z } from 'zod';

import { AccountError } from '@/domain/errors/account-error';
import type { Accounts, DriveLink, SessionKeeper } from '@/services/accounts';

interface FakeAccount {
  email: string;
  password: string;
  link: DriveLink | 'unreadable' | null;
  reset: { code: string; triesLeft: number; used: boolean } | null;
  tokens: Set<string>;
}

/** The real server knows tens of thousands. */
function refuseWeakPassword(password: string) {
  if (/^(password|[\d\s]*)$/i.test(password)) throw new AccountError('weak_password');
}

export type FakeAccounts = ReturnType<typeof createFakeAccounts>;

/** The backend and its client in one. Each phone that shares it calls `connect`. */
export function createFakeAccounts() {
  const accounts = new Map<string, FakeAccount>();
  let online = true;
  let serial = 0;

  function requireConnection() {
    if (!online) throw new AccountError('offline');
  }

  function receive<Input>(schema: z.ZodType<Input>, typed: unknown): Input {
    requireConnection();
    const result = schema.safeParse(typed);
    if (!result.success)
      throw new AccountError('invalid_input', { rule: result.error.issues[0]?.message });
    return result.data;
  }

  function connect(keeper: SessionKeeper): Accounts {
    async function beginSession({ email, tokens }: FakeAccount) {
      const token = `token-${++serial}`;
      tokens.add(token);
      await keeper.begin({ email, accessToken: token, refreshToken: token, linkKey: 'unused' });
    }

    async function signedInAccount() {
      const session = await keeper.read();
      if (!session) throw new AccountError('signed_out');
      requireConnection();
      const account = accounts.get(session.email);
      if (account?.tokens.has(session.refreshToken)) return account;
      await keeper.expire(session);
      throw new AccountError('signed_out');
    }

    return {
      async register(typed) {
        const { email, password } = receive(registerSchema, typed);
        refuseWeakPassword(password);
        if (accounts.has(email)) throw new AccountError('email_taken');
        const account = { email, password, link: null, reset: null, tokens: new Set<string>() };
        accounts.set(email, account);
        await beginSession(account);
      },
      async signIn(typed) {
        const { email, password } = receive(signInSchema, typed);
        const account = accounts.get(email);
        if (account?.password !== password) throw new AccountError('wrong_credentials');
        await beginSession(account);
      },
      async signOut() {
        const session = await keeper.read().catch(() => null);
        await keeper.clear();
        if (session && online) accounts.get(session.email)?.tokens.delete(session.refreshToken);
      },
      async requestPasswordReset(typed) {
        const account = accounts.get(receive(resetRequestSchema, { email: typed }).email);
        const code = String(++serial).padStart(RESET_CODE_LENGTH, '4');
        if (account) account.reset = { code, triesLeft: RESET_CODE_TRIES, used: false };
      },
      async resetPassword(typed) {
        const { email, code, password } = receive(resetPasswordSchema, typed);
        refuseWeakPassword(password);
        const account = accounts.get(email);
        if (!account?.reset?.triesLeft) throw new AccountError('wrong_code');
        account.reset.triesLeft -= 1;
        if (account.reset.code !== code) throw new AccountError('wrong_code');
        if (!account.reset.used) {
          const reset = { code, triesLeft: RESET_CODE_TRIES, used: true };
          Object.assign(account, { password, link: null, reset });
          account.tokens.clear();
        }
        if (account.password !== password) throw new AccountError('wrong_code');
        await beginSession(account);
      },
      async deleteAccount(typed) {
        const account = await signedInAccount();
        const { password } = receive(deleteAccountSchema, { password: typed });
        if (account.password !== password) throw new AccountError('wrong_password');
        accounts.delete(account.email);
        await keeper.clear();
      },
      async getDriveLink() {
        const { link } = await signedInAccount();
        if (link === 'unreadable') throw new AccountError('link_unreadable');
        return link && { ...link };
      },
      async setDriveLink(link) {
        (await signedInAccount()).link = { ...link };
      },
      async removeDriveLink() {
        (await signedInAccount()).link = null;
      },
    };
  }

  return {
    connect,
    setOnline: (isOnline: boolean) => {
      online = isOnline;
    },
    /** As after a month away: each phone finds out at its next call. */
    expireSignIns: () => accounts.forEach((account) => account.tokens.clear()),
    /** As if the server's copy of this account's sealed link had been changed. */
    damageLink: async (email: string) => {
      const account = accounts.get(email);
      if (account?.link) account.link = 'unreadable';
    },
    /** The reset code that is waiting in this mailbox. */
    mailedCode: (email: string) => accounts.get(email)?.reset?.code ?? null,
  };
}
