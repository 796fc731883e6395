import { randomBytes } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';
const WHAT_TO_SET =
  'Cannot make a test database: set DATABASE_URL to a running PostgreSQL server whose user may create databases, like postgres://user:password@localhost:5432/postgres';

async function queryOnce<Row extends QueryResultRow>(
  url: string,
  text: string,
  values?: unknown[],
) {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export type TestDatabase = Awaited<ReturnType<typeof createTestDatabase>>;

/** A new, empty database on the server at DATABASE_URL. */
export async function createTestDatabase() {
  const name = `paperpeti_test_${randomBytes(6).toString('hex')}`;
  await queryOnce(SERVER_URL, `create database ${name}`).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`${WHAT_TO_SET} (${error.message || error.code})`);
  });
  // Not through URL, which refuses a Unix socket's address because it names a user and no host.
  const url = SERVER_URL.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${name}`);

  return {
    url,
    query: <Row extends QueryResultRow>(text: string, values?: unknown[]) =>
      queryOnce<Row>(url, text, values),
    async drop() {
      // Not "with (force)", which fails for an ordinary user whenever autovacuum is connected.
      await queryOnce(
        SERVER_URL,
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
        [name],
      );
      await queryOnce(SERVER_URL, `drop database if exists ${name}`);
    },
  };
}
