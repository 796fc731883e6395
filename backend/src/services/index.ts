import type { Logger } from 'pino';

import type { Clock } from '../config/time';
import type { Repositories } from '../db/repositories';
import { createAccountService } from './account-service';
import { createDriveLinkService } from './drive-link-service';
import type { KeyedHash } from './keyed-hash';
import { createLegacyLinks } from './legacy-links';
import type { Mailer } from './mailer';
import { createPasswordResetService } from './password-reset-service';
import { createSessionService } from './session-service';

export type Services = ReturnType<typeof createServices>;

export function createServices(deps: {
  repositories: Repositories;
  mailer: Mailer;
  keyedHash: KeyedHash;
  legacyLinkKey?: string;
  logger: Logger;
  now: Clock;
}) {
  const { repositories, keyedHash, now } = deps;
  const { accounts, resetCodes, driveLinks } = repositories;
  const sessions = createSessionService({ sessions: repositories.sessions, keyedHash, now });

  return {
    sessions,
    accounts: createAccountService({ accounts, sessions, legacyLinks: createLegacyLinks(deps) }),
    passwordResets: createPasswordResetService({ ...deps, accounts, resetCodes, sessions }),
    driveLinks: createDriveLinkService(driveLinks),
    checkHealth: () => repositories.ping(),
  };
}
