import express from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Clock } from './config/time';
import type { Repositories } from './db/repositories';
import { createAttemptLimits } from './middleware/attempt-limits';
import { jsonBody } from './middleware/json-body';
import { logRequests } from './middleware/log-requests';
import { reply, replyToErrors } from './middleware/replies';
import { authRoutes } from './routes/auth-routes';
import { driveLinkRoutes } from './routes/drive-link-routes';
import { createServices } from './services';
import { createKeyedHash } from './services/keyed-hash';
import type { Mailer } from './services/mailer';
import { ApiError } from './services/api-error';

export interface AppOptions {
  repositories: Repositories;
  mailer: Mailer;
  logger: Logger;
  now: Clock;
  tokenSecret: string;
  /** Opens the drive links that version 1.0 stored, and is needed only while some remain. */
  legacyLinkKey?: string;
  /** How many proxies in front of the server may name the caller's address. */
  trustedProxies?: number;
}

export function createApp(options: AppOptions) {
  const { repositories, logger, now, trustedProxies = 0 } = options;
  const keyedHash = createKeyedHash(options.tokenSecret);
  const services = createServices({ ...options, keyedHash });
  const limits = createAttemptLimits({ attempts: repositories.attempts, keyedHash, logger, now });

  const app = express();
  app.set('trust proxy', trustedProxies);
  app.set('etag', false);

  app.use(logRequests(logger), helmet());
  app.use((_request, response, next) => {
    // Android would otherwise keep tokens and link keys in its disk cache.
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(jsonBody());

  app.get('/health', reply(services.checkHealth));
  app.use(authRoutes(services, limits));
  app.use(driveLinkRoutes(services));

  app.use((_request, _response, next) => next(new ApiError('not_found')));
  app.use(replyToErrors(logger));
  return app;
}
