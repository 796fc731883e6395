import { randomBytes, randomUUID } from 'node:crypto';

import { type Clock, DAY, later } from '../config/time';
import type { Session, Tokens } from '@paperpeti/contract';
import type { Account, SessionRepository, SessionRow } from '../db/repositories';
import { createAccessTokens } from './access-tokens';
import { ApiError } from './api-error';
import type { KeyedHash } from './keyed-hash';
import { deriveLinkKey } from './passwords';

const REFRESH_TOKEN_LIFE = 30 * DAY;

export type SessionService = ReturnType<typeof createSessionService>;

export function createSessionService(deps: {
  sessions: SessionRepository;
  keyedHash: KeyedHash;
  now: Clock;
}) {
  const { sessions, keyedHash, now } = deps;
  const accessTokens = createAccessTokens(keyedHash('signing key', 'access tokens'), now);

  const hashOf = (token: string) => keyedHash('stored token', token);
  const toStored = (token: string) => ({
    tokenHash: hashOf(token),
    expiresAt: later(now(), REFRESH_TOKEN_LIFE),
  });

  // A refresh token always has the same successor, and stands for its session until that successor
  // is used. So a refresh can be repeated when its reply is lost, and a late copy of it does no harm.
  const successorOf = (token: string) => keyedHash('next token', token);
  const hashesStoodForBy = (token: string) => [token, successorOf(token)].map(hashOf);

  return {
    /** The link key goes to the phone, and is never stored or logged. */
    async begin(account: Account, password: string): Promise<Session> {
      const { id: accountId, email, passwordHash, linkSalt } = account;
      const linkKey = await deriveLinkKey(password, linkSalt);
      const refreshToken = randomBytes(32).toString('base64url');
      const session = { id: randomUUID(), accountId, ...toStored(refreshToken) };
      if (!(await sessions.create(session, passwordHash))) throw new ApiError('wrong_credentials');
      return { email, accessToken: accessTokens.issue(session.id), refreshToken, linkKey };
    },

    async renew(token: string): Promise<Tokens> {
      const refreshToken = successorOf(token);
      const session = await sessions.renew(hashesStoodForBy(token), toStored(refreshToken), now());
      if (!session) throw new ApiError('signed_out');
      return { accessToken: accessTokens.issue(session.id), refreshToken };
    },

    end: (refreshToken: string) => sessions.deleteByToken(hashesStoodForBy(refreshToken)),

    /** Looks the session up every time, so that ending it ends access at once. */
    async authenticate(accessToken: string): Promise<SessionRow> {
      const sessionId = accessTokens.readSessionId(accessToken);
      const session = sessionId && (await sessions.findById(sessionId));
      if (!session) throw new ApiError('signed_out');
      return session;
    },
  };
}
