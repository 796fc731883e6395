import { randomUUID } from 'node:crypto';

import { createLogger } from '@paperpeti/backend/src/config/logger';
import { openPostgres } from '@paperpeti/backend/src/db/postgres';
import { startServer } from '@paperpeti/backend/src/server';
import { storedFormOf } from '@paperpeti/backend/src/services/passwords';

import { createMemoryRepositories } from './memory-repositories';
import { printingMailer } from './printing-mailer';
import { DEV_API_PORT, TEST_LOGIN } from './settings';

async function start() {
  const logger = createLogger().child({}, { level: 'warn' });
  const databaseUrl = process.env.DATABASE_URL;
  const repositories = databaseUrl
    ? await openPostgres(databaseUrl, logger)
    : createMemoryRepositories();

  const { email, password } = TEST_LOGIN;
  await repositories.accounts.create({
    id: randomUUID(),
    email,
    ...(await storedFormOf(password)),
  });

  // With no API_HOST it listens on every interface, so that a phone on the same Wi-Fi can reach it.
  await startServer({
    host: process.env.API_HOST,
    port: DEV_API_PORT,
    repositories,
    mailer: printingMailer,
    logger,
    now: () => new Date(),
    // Fixed, so that sign-ins and links kept in PostgreSQL outlive a restart or an upgrade.
    tokenSecret: 'a token secret for development only',
    legacyLinkKey: Buffer.alloc(32, 'development').toString('base64'),
  });

  const store = databaseUrl ? 'PostgreSQL' : 'memory (set DATABASE_URL to use PostgreSQL)';
  console.log(`API on port ${DEV_API_PORT}, keeping accounts in ${store}`);
  console.log(`Test login: ${email} / ${password}`);
}

start().catch((error: unknown) => {
  console.error('The API could not start.', error);
  process.exitCode = 1;
});
