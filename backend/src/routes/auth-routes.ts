import { Router } from 'express';

import { createAuthController } from '../controllers/auth-controller';
import type { AttemptLimits } from '../middleware/attempt-limits';
import { authenticate } from '../middleware/authenticate';
import { reply } from '../middleware/replies';
import type { Services } from '../services';

export function authRoutes(services: Services, { limit, clearing }: AttemptLimits): Router {
  const auth = createAuthController(services);
  const signedIn = authenticate(services.sessions);
  const ceiling = limit('address');

  const signIn = clearing(['signIn'], auth.signIn);
  const resetPassword = clearing(['enterCode', 'signIn'], auth.resetPassword);

  return Router()
    .post('/auth/register', ceiling, reply(auth.register, 201))
    .post('/auth/login', ceiling, limit('signIn'), reply(signIn))
    .post('/auth/refresh', reply(auth.renew))
    .post('/auth/logout', reply(auth.signOut))
    .post('/auth/forgot-password', ceiling, limit('sendCode'), reply(auth.sendCode))
    .post('/auth/reset-password', ceiling, limit('enterCode'), reply(resetPassword))
    .post('/auth/delete-account', signedIn, limit('confirmPassword'), reply(auth.deleteAccount));
}
