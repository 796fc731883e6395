import { createLogger } from '@paperpeti/backend/src/config/logger';
import { openPostgres } from '@paperpeti/backend/src/db/postgres';
import type { Repositories } from '@paperpeti/backend/src/db/repositories';
import { createTestDatabase } from '@paperpeti/backend/test/support/test-database';

import { createMemoryRepositories } from './memory-repositories';

/** Each opens empty, and leaves nothing behind once closed. */
export const TEST_STORES: Record<string, () => Promise<Repositories>> = {
  memory: async () => createMemoryRepositories(),
  PostgreSQL: async () => {
    const database = await createTestDatabase();
    const store = await openPostgres(database.url, createLogger({ write: () => undefined }));
    return { ...store, close: () => store.close().then(() => database.drop()) };
  },
};
