import type { Sql } from '@/services/sql';

export async function inTransaction<Result>(
  sql: Sql,
  work: () => Promise<Result>,
): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and its complaint would hide the real error.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
