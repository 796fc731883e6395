import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { type AppOptions, createApp } from './app';
import { HOUR } from './config/time';

const SHUTDOWN_GRACE_MS = 10_000;

/** Serves the app, on every interface unless given a host. Port 0 takes any free port. */
export async function startServer(options: AppOptions & { host?: string; port: number }) {
  const { repositories, logger, now, host, port } = options;
  const server = createServer(createApp(options)).listen(port, host);
  await once(server, 'listening');

  const sweeping = setInterval(() => {
    repositories
      .deleteExpired(now())
      .catch((error: unknown) => logger.error({ err: error }, 'Could not delete expired rows'));
  }, HOUR);

  return {
    port: (server.address() as AddressInfo).port,
    /** Lets the requests under way finish, then closes the repositories. */
    async stop() {
      clearInterval(sweeping);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await once(server.close(), 'close');
      clearTimeout(deadline);
      await repositories.close();
    },
  };
}
