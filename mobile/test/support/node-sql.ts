import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlValue } from '@/services/sql';

/** Real SQLite, in memory unless given a path. Its data outlives `close`, as a phone's file does. */
export function createNodeSql(path?: string) {
  const database = new Database(path);
  // This build has no shared memory, without which a write-ahead log needs an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');

  const connection: SqlConnection = {
    exec: async (statements) => database.exec(statements),
    run: async (statement, values) => database.run(statement, values),
    all: async <Row>(query: string, values?: SqlValue[]) => database.all(query, values) as Row[],
    close: async () => undefined,
  };
  return { openSql: async () => connection, dispose: () => database.close() };
}
