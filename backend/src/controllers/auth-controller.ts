import type { Request } from 'express';

import {
  deleteAccountSchema,
  refreshTokenSchema,
  registerSchema,
  resetPasswordSchema,
  resetRequestSchema,
  signInSchema,
} from '@paperpeti/contract';
import { sessionOf } from '../middleware/authenticate';
import type { Services } from '../services';
import { MAIL_LANGUAGES, type MailLanguage } from '../services/reset-mail';

function languageOf(request: Request): MailLanguage {
  const preferred = request.acceptsLanguages(MAIL_LANGUAGES);
  return MAIL_LANGUAGES.find((language) => language === preferred) ?? 'en';
}

export function createAuthController({ accounts, sessions, passwordResets }: Services) {
  return {
    register: ({ body }: Request) => accounts.create(registerSchema.parse(body)),
    signIn: ({ body }: Request) => accounts.signIn(signInSchema.parse(body)),
    renew: ({ body }: Request) => sessions.renew(refreshTokenSchema.parse(body).refreshToken),
    signOut: ({ body }: Request) => sessions.end(refreshTokenSchema.parse(body).refreshToken),
    sendCode: (request: Request) =>
      passwordResets.sendCode(resetRequestSchema.parse(request.body).email, languageOf(request)),
    resetPassword: ({ body }: Request) => passwordResets.complete(resetPasswordSchema.parse(body)),
    deleteAccount: (request: Request) => {
      const { password } = deleteAccountSchema.parse(request.body);
      return accounts.delete(sessionOf(request).accountId, password);
    },
  };
}
