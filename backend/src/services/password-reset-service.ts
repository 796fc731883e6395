import { randomInt } from 'node:crypto';

import type { Logger } from 'pino';

import { type Clock, later, MINUTE } from '../config/time';
import {
  type PasswordReset,
  RESET_CODE_LENGTH,
  RESET_CODE_MINUTES,
  RESET_CODE_TRIES,
} from '@paperpeti/contract';
import type { AccountRepository, ResetCodeRepository } from '../db/repositories';
import { ApiError } from './api-error';
import type { KeyedHash } from './keyed-hash';
import type { Mailer } from './mailer';
import { refuseWeakPassword } from './password-strength';
import { passwordMatches, storedFormOf } from './passwords';
import { type MailLanguage, resetMail } from './reset-mail';
import type { SessionService } from './session-service';

export function createPasswordResetService(deps: {
  accounts: AccountRepository;
  resetCodes: ResetCodeRepository;
  sessions: SessionService;
  mailer: Mailer;
  keyedHash: KeyedHash;
  logger: Logger;
  now: Clock;
}) {
  const { accounts, resetCodes, sessions, mailer, keyedHash, logger, now } = deps;
  const hashOf = (accountId: string, code: string) =>
    keyedHash('reset code', `${accountId}:${code}`);

  return {
    async sendCode(email: string, language: MailLanguage) {
      const account = await accounts.findByEmail(email);
      if (!account) return;

      const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
      await resetCodes.save({
        accountId: account.id,
        codeHash: hashOf(account.id, code),
        triesLeft: RESET_CODE_TRIES,
        used: false,
        expiresAt: later(now(), RESET_CODE_MINUTES * MINUTE),
      });
      // Not awaited: a slow or failing mail server would show which emails have an account.
      mailer
        .send({ to: email, ...resetMail(code, language) })
        .catch((error: unknown) => logger.error({ err: error }, 'Could not mail a reset code'));
    },

    async complete({ email, code, password }: PasswordReset) {
      refuseWeakPassword({ email, password });
      const account = await accounts.findByEmail(email);
      if (!account) throw new ApiError('wrong_code');

      const { id } = account;
      const codeHash = hashOf(id, code);
      if ((await resetCodes.spendTry(id, now())) !== codeHash) throw new ApiError('wrong_code');

      const stored = await storedFormOf(password);
      const wasUnused = await accounts.resetPassword({ id, codeHash, ...stored });
      if (wasUnused) return sessions.begin({ ...account, ...stored }, password);

      // A phone whose reply was lost sends the same reset again. That signs in, and changes nothing.
      const current = await accounts.findById(id);
      const isRepeat = await passwordMatches(password, current?.passwordHash);
      if (!current || !isRepeat) throw new ApiError('wrong_code');
      return sessions.begin(current, password);
    },
  };
}
