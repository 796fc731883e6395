import { randomUUID } from 'node:crypto';

import type { Credentials } from '@paperpeti/contract';
import type { AccountRepository } from '../db/repositories';
import { hashPassword, passwordMatches } from './passwords';
import { ApiError } from './api-error';
import type { SessionService } from './session-service';

export function createAccountService(accounts: AccountRepository, sessions: SessionService) {
  return {
    async create({ email, password }: Credentials) {
      const account = { id: randomUUID(), email, passwordHash: await hashPassword(password) };
      if (!(await accounts.create(account))) throw new ApiError('email_taken');
      return sessions.begin(account);
    },

    async signIn({ email, password }: Credentials) {
      const account = await accounts.findByEmail(email);
      const matches = await passwordMatches(password, account?.passwordHash);
      if (!account || !matches) throw new ApiError('wrong_credentials');
      return sessions.begin(account);
    },

    async delete(accountId: string, password: string) {
      const account = await accounts.findById(accountId);
      const matches = await passwordMatches(password, account?.passwordHash);
      if (!matches) throw new ApiError('wrong_password');
      await accounts.delete(accountId);
    },
  };
}
