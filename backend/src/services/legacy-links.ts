import type { Logger } from 'pino';

import type { Repositories } from '../db/repositories';
import { seal, unseal } from './sealing';

export type LegacyLinks = ReturnType<typeof createLegacyLinks>;

/** Version 1.0 sealed drive links on the server, under DRIVE_LINK_KEY and the account's id. */
export function createLegacyLinks(deps: {
  repositories: Pick<Repositories, 'driveLinks'>;
  legacyLinkKey?: string;
  logger: Logger;
}) {
  const { legacyLinkKey, logger } = deps;
  const { driveLinks } = deps.repositories;

  return {
    /** Only a sign-in can do this, since the account's own key comes from its password. */
    async reseal(accountId: string, linkKey: string) {
      if (!legacyLinkKey) return;
      const sealed = await driveLinks.findLegacy(accountId);
      if (sealed === null) return;

      const link = unseal(sealed, legacyLinkKey, accountId);
      // The sign-in goes on, so that its user can link the drive again.
      if (link === null) logger.error('DRIVE_LINK_KEY does not open a legacy drive link');
      else await driveLinks.replaceLegacy(accountId, seal(link, linkKey));
    },

    async requireKeyIfNeeded() {
      if (legacyLinkKey) return;
      const count = await driveLinks.countLegacy();
      if (count > 0)
        throw new Error(`DRIVE_LINK_KEY must be set. Drive links that still need it: ${count}.`);
    },

    async logCount() {
      if (!legacyLinkKey) return;
      const legacyLinks = await driveLinks.countLegacy();
      const message =
        legacyLinks > 0
          ? 'Some drive links still need DRIVE_LINK_KEY'
          : 'No drive link needs DRIVE_LINK_KEY: remove it, and destroy every copy';
      logger.info({ legacyLinks }, message);
    },
  };
}
