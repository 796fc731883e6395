import {
  deleteAccountSchema,
  driveLinkSchema,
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
  link: DriveLink | null;
  reset: { code: string; triesLeft: number } | null;
  tokens: Set<string>;
}

export type FakeAccounts = ReturnType<typeof createFakeAccounts>;

/** The backend and its client in one. Each phone that shares it calls `connect`. */
export function createFakeAccounts({ allowHttp = false } = {}) {
  const accounts = new Map<string, FakeAccount>();
  let online = true;
  let serial = 0;

  function requireConnection() {
    if (!online) throw new AccountError('offline');
  }

  function receive<Input>(schema: z.ZodType<Input>, typed: unknown): Input {
    requireConnection();
    const result = schema.safeParse(typed);
    if (!result.success) throw new AccountError('invalid_input', result.error.issues[0]);
    return result.data;
  }

  function connect(keeper: SessionKeeper): Accounts {
    async function beginSession({ email, tokens }: FakeAccount) {
      const token = `token-${++serial}`;
      tokens.add(token);
      await keeper.begin({ email, accessToken: token, refreshToken: token });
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
        if (account) account.reset = { code, triesLeft: RESET_CODE_TRIES };
      },
      async resetPassword(typed) {
        const { email, code, password } = receive(resetPasswordSchema, typed);
        const account = accounts.get(email);
        if (!account?.reset?.triesLeft) throw new AccountError('wrong_code');
        account.reset.triesLeft -= 1;
        if (account.reset.code !== code) throw new AccountError('wrong_code');
        Object.assign(account, { password, link: null, reset: null });
        account.tokens.clear();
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
        return link && { ...link };
      },
      async setDriveLink(typed) {
        const account = await signedInAccount();
        account.link = receive(driveLinkSchema({ allowHttp }), typed);
        return { ...account.link };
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
    /** The reset code that is waiting in this mailbox. */
    mailedCode: (email: string) => accounts.get(email)?.reset?.code ?? null,
  };
}
