import pLimit from 'p-limit';
import type { Sql, SqlConnection } from '@/services/sql';
import type { Unsubscribe } from '@/services/system';
import { migrate, readVersion } from './migrate';
import { inTransaction } from './transaction';

/** What a write touched: the user's records, a draft, or only backup's own bookkeeping. */
export type Topic = 'library' | 'draft' | 'backup';

export interface Database {
  /** Not needed before the other calls. It lets the app find out early that the file will not open. */
  open(): Promise<void>;
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /**
   * One transaction. `work` must use the `sql` that it is given: a nested call would wait for ever.
   * A quiet write tells no listener, and leaves it to its caller to announce many as one.
   */
  write<Result>(
    topic: Topic,
    work: (sql: Sql) => Promise<Result>,
    options?: { quiet: boolean },
  ): Promise<Result>;
  /** Closes the file, and keeps it closed until `work` is done. */
  whileClosed(work: () => Promise<void>): Promise<void>;
  /** Tells the listeners, as a write under this topic does. */
  announce(topic: Topic): void;
  onWrite(listener: (topic: Topic) => void): Unsubscribe;
}

const CONNECTION_SETTINGS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
`;

/**
 * One connection behind one queue, because a transaction would otherwise take in the statements of
 * whatever runs beside it. It opens on first use, and tries again on the next use if that fails.
 */
export function createDatabase(
  openSql: () => Promise<SqlConnection>,
  { beforeCreating }: { beforeCreating?: () => Promise<void> } = {},
): Database {
  const enqueue = pLimit(1);
  const listeners = new Set<(topic: Topic) => void>();
  let connection: SqlConnection | undefined;

  async function connect(): Promise<SqlConnection> {
    const opened = await openSql();
    try {
      await opened.exec(CONNECTION_SETTINGS);
      if ((await readVersion(opened)) === 0) await beforeCreating?.();
      await migrate(opened);
      return opened;
    } catch (error) {
      await opened.close();
      throw error;
    }
  }

  const read: Database['read'] = (work) =>
    enqueue(async () => {
      connection ??= await connect();
      return work(connection);
    });

  const announce = (topic: Topic) => listeners.forEach((listener) => listener(topic));

  return {
    announce,
    open: () => read(async () => undefined),
    read,
    async write(topic, work, options) {
      const result = await read((sql) => inTransaction(sql, () => work(sql)));
      if (!options?.quiet) announce(topic);
      return result;
    },
    whileClosed: (work) =>
      enqueue(async () => {
        await connection?.close();
        connection = undefined;
        await work();
      }),
    onWrite(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
