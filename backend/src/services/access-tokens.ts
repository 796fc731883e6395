import { createSecretKey } from 'node:crypto';

import jwt from 'jsonwebtoken';

import type { Clock } from '../config/time';

/** JWTs that name a session. */
export function createAccessTokens(signingKey: string, now: Clock) {
  const key = createSecretKey(signingKey, 'utf8');
  const seconds = () => Math.floor(now().getTime() / 1000);

  return {
    issue: (sessionId: string) =>
      jwt.sign({ sub: sessionId, iat: seconds() }, key, { algorithm: 'HS256', expiresIn: '15m' }),

    /** Null unless the token is ours and still in date. */
    readSessionId(token: string): string | null {
      try {
        const claims = jwt.verify(token, key, {
          algorithms: ['HS256'],
          clockTimestamp: seconds(),
        });
        return typeof claims === 'object' ? (claims.sub ?? null) : null;
      } catch {
        return null;
      }
    },
  };
}
