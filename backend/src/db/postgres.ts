import path from 'node:path';

import { lte } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client, Pool } from 'pg';
import type { Logger } from 'pino';

import { createAccountRepository } from './account-repository';
import { createAttemptRepository } from './attempt-repository';
import { createDriveLinkRepository } from './drive-link-repository';
import type { Repositories } from './repositories';
import { createResetCodeRepository } from './reset-code-repository';
import { attempts, resetCodes, sessions } from './schema';
import { createSessionRepository } from './session-repository';

const MIGRATIONS_FOLDER = path.join(__dirname, '../../migrations');
const DEADLINE_MS = 10_000;

async function applyMigrations(connectionString: string) {
  const client = new Client({ connectionString, connectionTimeoutMillis: DEADLINE_MS });
  await client.connect();
  try {
    // Copies that start together take turns. The lock goes when the connection does.
    await client.query("select pg_advisory_lock(hashtext('paperpeti migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_FOLDER });
  } finally {
    await client.end();
  }
}

/** Brings the database at this address up to date, and gives the repositories over it. */
export async function openPostgres(
  connectionString: string,
  logger: Logger,
): Promise<Repositories> {
  await applyMigrations(connectionString);

  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: DEADLINE_MS,
    statement_timeout: DEADLINE_MS,
  });
  // With no listener, a database restart ends the process. The pool reports idle connections only.
  const logLoss = (error: Error) => logger.warn({ err: error }, 'Lost a database connection');
  pool.on('error', logLoss);
  pool.on('acquire', (client) => client.on('error', logLoss));
  pool.on('release', (_error, client) => client.off('error', logLoss));
  const db = drizzle(pool);

  return {
    accounts: createAccountRepository(db),
    sessions: createSessionRepository(db),
    resetCodes: createResetCodeRepository(db),
    driveLinks: createDriveLinkRepository(db),
    attempts: createAttemptRepository(db),
    async ping() {
      await pool.query('select 1');
    },
    async deleteExpired(now) {
      for (const table of [sessions, resetCodes, attempts]) {
        await db.delete(table).where(lte(table.expiresAt, now));
      }
    },
    close: () => pool.end(),
  };
}
