import type { Request, RequestHandler } from 'express';
import { type AugmentedRequest, ipKeyGenerator, rateLimit, type Store } from 'express-rate-limit';
import type { Logger } from 'pino';

import { type Clock, DAY, HOUR, MINUTE } from '../config/time';
import { resetRequestSchema } from '@paperpeti/contract';
import type { AttemptRepository } from '../db/repositories';
import type { KeyedHash } from '../services/keyed-hash';
import { ApiError } from '../services/api-error';
import { sessionOf } from './authenticate';

const email = (request: Request) => resetRequestSchema.parse(request.body).email;
const account = (request: Request) => sessionOf(request).accountId;
const address = (request: Request) => ipKeyGenerator(request.ip ?? '');

// A carrier puts thousands of users behind one address, so the tight limits go by account. The
// address has only a ceiling, against one machine working through many accounts.
const RULES = {
  signIn: { by: email, limit: 10, windowMs: 15 * MINUTE },
  sendCode: { by: email, limit: 5, windowMs: HOUR },
  enterCode: { by: email, limit: 20, windowMs: DAY },
  confirmPassword: { by: account, limit: 10, windowMs: 15 * MINUTE },
  address: { by: address, limit: 2000, windowMs: 15 * MINUTE },
};

type Rule = keyof typeof RULES;
type Action = (request: Request) => Promise<unknown>;

export type AttemptLimits = ReturnType<typeof createAttemptLimits>;

/** The counts live in the repository, so that they hold across every copy of the server. */
export function createAttemptLimits(deps: {
  attempts: AttemptRepository;
  keyedHash: KeyedHash;
  logger: Logger;
  now: Clock;
}) {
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

  const keyOf = (rule: Rule, request: Request) =>
    keyedHash('attempt', `${rule}:${RULES[rule].by(request)}`);

  function limitBy(rule: Rule): RequestHandler {
    const { limit, windowMs } = RULES[rule];
    return rateLimit({
      limit,
      windowMs,
      logger,
      store: createStore(windowMs),
      // A count of attempts left would tell a stranger when someone else is using the account.
      legacyHeaders: false,
      keyGenerator: (request) => keyOf(rule, request),
      handler(request, response, next) {
        const seconds = secondsToWait(request);
        response.set('Retry-After', String(seconds));
        next(new ApiError('too_many_attempts', { minutes: Math.ceil(seconds / 60) }));
      },
    });
  }

  /** Success clears these counts before the reply is sent, since on a bad link it may never arrive. */
  function clearing(rules: Rule[], action: Action): Action {
    return async (request) => {
      const result = await action(request);
      for (const rule of rules) await attempts.clear(keyOf(rule, request));
      return result;
    };
  }

  return { limit: limitBy, clearing };
}
