import { once } from 'node:events';

import type { Logger } from 'pino';

import { createLogger } from './config/logger';
import { readSettings } from './config/settings';
import { openPostgres } from './db/postgres';
import { startServer } from './server';
import { createSmtpMailer } from './services/mailer';

async function serveUntilSignalled(logger: Logger) {
  const { databaseUrl, mail, ...settings } = readSettings(process.env);
  const repositories = await openPostgres(databaseUrl, logger);
  const signalled = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  const server = await startServer({
    ...settings,
    repositories,
    mailer: createSmtpMailer(mail),
    logger,
    now: () => new Date(),
  });

  await signalled;
  await server.stop();
  logger.info('Stopped');
}

const logger = createLogger();
serveUntilSignalled(logger).catch((error: unknown) => {
  logger.fatal({ err: error }, 'The server cannot run');
  process.exitCode = 1;
});
