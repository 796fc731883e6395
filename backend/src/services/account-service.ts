import { randomUUID } from 'node:crypto';

import type { Credentials } from '@paperpeti/contract';
import type { AccountRepository } from '../db/repositories';
import { ApiError } from './api-error';
import type { LegacyLinks } from './legacy-links';
import { refuseWeakPassword } from './password-strength';
import { passwordMatches, storedFormOf } from './passwords';
import type { SessionService } from './session-service';

export function createAccountService(deps: {
  accounts: AccountRepository;
  sessions: SessionService;
  legacyLinks: LegacyLinks;
}) {
  const { accounts, sessions, legacyLinks } = deps;

  return {
    async create({ email, password }: Credentials) {
      refuseWeakPassword({ email, password });
      const account = { id: randomUUID(), email, ...(await storedFormOf(password)) };
      if (!(await accounts.create(account))) throw new ApiError('email_taken');
      return sessions.begin(account, password);
    },

    async signIn({ email, password }: Credentials) {
      const account = await accounts.findByEmail(email);
      const matches = await passwordMatches(password, account?.passwordHash);
      if (!account || !matches) throw new ApiError('wrong_credentials');

      const session = await sessions.begin(account, password);
      await legacyLinks.reseal(account.id, session.linkKey);
      return session;
    },

    async delete(accountId: string, password: string) {
      const account = await accounts.findById(accountId);
      const matches = await passwordMatches(password, account?.passwordHash);
      if (!matches) throw new ApiError('wrong_password');
      await accounts.delete(accountId);
    },
  };
}
