import { randomBytes } from 'node:crypto';

import type { AppOptions } from '../../src/app';
import { createLogger } from '../../src/config/logger';
import { later } from '../../src/config/time';
import { openPostgres } from '../../src/db/postgres';
import { startServer } from '../../src/server';
import type { Mail } from '../../src/services/mailer';
import { createTestDatabase, type TestDatabase } from './test-database';

export const newKey = () => randomBytes(32).toString('base64');
export const TOKEN_SECRET = newKey();

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * The real server on a loopback port, with its mail and log kept for reading. It makes and drops a
 * PostgreSQL database of its own, unless it is given another copy's to share.
 */
export async function startTestServer(
  options: Partial<AppOptions> & { sharedDatabase?: TestDatabase } = {},
) {
  const { sharedDatabase, ...overrides } = options;
  const database = sharedDatabase ?? (await createTestDatabase());
  const mails: Mail[] = [];
  const logLines: string[] = [];
  const logger = createLogger({ write: (line) => logLines.push(line) });
  let clockLead = 0;

  const server = await startServer({
    tokenSecret: TOKEN_SECRET,
    host: '127.0.0.1',
    port: 0,
    repositories: await openPostgres(database.url, logger),
    mailer: { send: async (mail) => void mails.push(mail) },
    logger,
    now: () => later(new Date(), clockLead),
    ...overrides,
  });

  const lastMailTo = (email: string) => mails.findLast((mail) => mail.to === email);

  return {
    url: `http://127.0.0.1:${server.port}`,
    database,
    logLines,
    lastMailTo,
    mailedCode: (email: string) => lastMailTo(email)?.text.match(/code is (\d+)/)?.[1] ?? null,
    advanceClock: (milliseconds: number) => {
      clockLead += milliseconds;
    },
    stop: async () => {
      await server.stop();
      if (!sharedDatabase) await database.drop();
    },
  };
}
