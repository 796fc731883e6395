import { once } from 'node:events';

import type { Logger } from 'pino';

import { createLogger } from './config/logger';
import { readSettings } from './config/settings';
import { openPostgres } from './db/postgres';
import { startServer } from './server';
import { createSmtpMailer } from './services/mailer';

async function serveUntilSignalled(logger: Logger) {
  const { databaseUrl, mail, ...settings } = readSettings(process.env);
  const server = await startServer({
    ...settings,
    repositories: await openPostgres(databaseUrl, logger),
    mailer: createSmtpMailer(mail),
    logger,
    now: () => new Date(),
  });
  const signalled = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info({ port: server.port }, 'Listening');

  await signalled;
  await server.stop();
  logger.info('Stopped');
}

const logger = createLogger();
serveUntilSignalled(logger).catch((error: unknown) => {
  logger.fatal({ err: error }, 'The server cannot run');
  process.exitCode = 1;
});
