import type { Request, RequestHandler } from 'express';
import { type AugmentedRequest, ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import type { Logger } from 'pino';

import { type Clock, DAY, HOUR, MINUTE } from '../config/time';
import { resetRequestSchema } from '../contract';
import type { AttemptRepository } from '../db/repositories';
import type { KeyedHash } from '../services/keyed-hash';
import { Refusal } from '../services/refusal';
import { sessionOf } from './authenticate';

const email = (request: Request) => resetRequestSchema.parse(request.body).email;
const account = (request: Request) => sessionOf(request).accountId;
const address = (request: Request) => ipKeyGenerator(request.ip ?? '');

// A carrier puts thousands of users behind one address, so the tight limits go by account. The
// address has only a ceiling, against one machine working through many accounts.
const RULES = {
  signIn: { by: email, limit: 10, windowMs: 15 * MINUTE, failuresOnly: true },
  sendCode: { by: email, limit: 5, windowMs: HOUR, failuresOnly: false },
  enterCode: { by: email, limit: 20, windowMs: DAY, failuresOnly: true },
  confirmPassword: { by: account, limit: 10, windowMs: 15 * MINUTE, failuresOnly: true },
  address: { by: address, limit: 2000, windowMs: 15 * MINUTE, failuresOnly: false },
};

export type AttemptLimit = (rule: keyof typeof RULES) => RequestHandler;

function describeWait(seconds: number): string {
  const words = new Intl.RelativeTimeFormat('en');
  const minutes = Math.ceil(seconds / 60);
  return minutes > 60
    ? words.format(Math.ceil(minutes / 60), 'hour')
    : words.format(minutes, 'minute');
}

/** The counts live in the repository, so that they hold across every copy of the server. */
export function createAttemptLimit(deps: {
  attempts: AttemptRepository;
  keyedHash: KeyedHash;
  logger: Logger;
  now: Clock;
}): AttemptLimit {
  const { attempts, keyedHash, logger, now } = deps;

  const createStore = (windowMs: number): Store => ({
    async increment(key) {
      const { count, expiresAt } = await attempts.add(key, windowMs, now());
      return { totalHits: count, resetTime: expiresAt };
    },
    decrement: (key) => attempts.takeBack(key),
    resetKey: (key) => attempts.clear(key),
  });

  function secondsToWait(request: Request): number {
    const opensAt = (request as AugmentedRequest).rateLimit?.resetTime ?? now();
    return Math.max(1, Math.ceil((opensAt.getTime() - now().getTime()) / 1000));
  }

  return (rule) => {
    const { by, limit, windowMs, failuresOnly } = RULES[rule];
    return rateLimit({
      limit,
      windowMs,
      logger,
      store: createStore(windowMs),
      skipSuccessfulRequests: failuresOnly,
      // A count of attempts left would tell a stranger when someone else is using the account.
      legacyHeaders: false,
      keyGenerator: (request) => keyedHash('attempt', `${rule}:${by(request)}`),
      handler(request, response, next) {
        const seconds = secondsToWait(request);
        const message = `Too many attempts. Try again ${describeWait(seconds)}.`;
        response.set('Retry-After', String(seconds));
        next(new Refusal('too_many_attempts', message));
      },
    });
  };
}
