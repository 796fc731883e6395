import { startTestServer } from '@paperpeti/backend/test/support/test-server';

import { createAccountsClient } from '@/api/accounts-client';
import type { ConnectAccounts } from '@/services/accounts';

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

/**
 * The real server on loopback and its own PostgreSQL database, willing to link a local http://
 * drive. `connect` gives a phone the app's real client for it.
 */
export async function startTestApi() {
  const server = await startTestServer({ allowHttpDrives: true });
  const connect: ConnectAccounts = (keeper) =>
    createAccountsClient({ baseUrl: server.url, keeper });
  return { ...server, connect };
}
