import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { Pool } from 'pg';

export type Database = NodePgDatabase & { $client: Pool };

/** Drizzle's own pooled transaction never gives its connection back when BEGIN fails. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: NodePgDatabase) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  try {
    return await drizzle(client).transaction(work);
  } finally {
    client.release();
  }
}
