import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type AppOptions, createApp } from './app';
import { HOUR } from './config/time';
import { createLegacyLinks } from './services/legacy-links';

const SHUTDOWN_GRACE_MS = 10_000;

/** Serves the app, on every interface unless given a host. Port 0 takes any free port. */
export async function startServer(options: AppOptions & { host?: string; port: number }) {
  const { repositories, logger, now } = options;
  const legacyLinks = createLegacyLinks(options);
  const server = createServer(createApp(options));
  try {
    await legacyLinks.requireKeyIfNeeded();
    await once(server.listen(options.port, options.host), 'listening');
  } catch (error) {
    // An open connection would keep the process alive.
    await repositories.close();
    throw error;
  }
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, 'Listening');

  async function runUpkeep() {
    try {
      await legacyLinks.logCount();
      await repositories.deleteExpired(now());
    } catch (error) {
      logger.error({ err: error }, 'The hourly upkeep failed');
    }
  }
  await runUpkeep();
  const upkeep = setInterval(() => void runUpkeep(), HOUR);

  return {
    port,
    /** Lets the requests under way finish, then closes the repositories. */
    async stop() {
      clearInterval(upkeep);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearTimeout(deadline);
      await repositories.close();
    },
  };
}
