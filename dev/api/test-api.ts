import { startTestServer } from '@paperpeti/backend/test/support/test-server';

import { createAccountsClient } from '@/api/accounts-client';
import type { SessionKeeper } from '@/services/accounts';

import { startTestNetwork } from './test-network';

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/**
 * The real server on loopback and its own PostgreSQL database, willing to link a local http://
 * drive. `connect` gives a phone the app's real client, which reaches it through `network`.
 */
export async function startTestApi() {
  const server = await startTestServer({ allowHttpDrives: true });
  const network = await startTestNetwork(server.url);

  return {
    ...server,
    network,
    connect: (keeper: SessionKeeper) => createAccountsClient({ baseUrl: network.url, keeper }),
    stop: async () => {
      network.stop();
      await server.stop();
    },
  };
}
