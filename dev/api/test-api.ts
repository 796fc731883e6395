import { seal, unseal } from '@paperpeti/backend/src/services/sealing';
import { startTestServer } from '@paperpeti/backend/test/support/test-server';

import { createAccountsClient } from '@/api/accounts-client';
import type { Cipher, SessionKeeper } from '@/services/accounts';

import { startTestNetwork } from './test-network';

export type TestApi = Awaited<ReturnType<typeof startTestApi>>;

const cipher: Cipher = {
  seal: async (text, key) => seal(text, key),
  async open(sealed, key) {
    const text = unseal(sealed, key);
    if (text === null) throw new Error('Decryption failed.');
    return text;
  },
};

/**
 * The real server on loopback and PostgreSQL. `connect` gives a phone the app's real client, which
 * reaches it through `network`.
 */
export async function startTestApi(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const network = await startTestNetwork(server.url);

  return {
    ...server,
    network,
    connect: (keeper: SessionKeeper, deadlineMs?: number) =>
      createAccountsClient({ baseUrl: network.url, keeper, cipher, deadlineMs }),
    stop: async () => {
      network.stop();
      await server.stop();
    },
  };
}
