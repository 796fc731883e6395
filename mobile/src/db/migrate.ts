import { UserError } from '@/domain/errors/user-error';
import type { Sql } from '@/services/sql';
import { MIGRATIONS } from './migrations';
import { indexNewlyMigrated } from './search-text';
import { selectNumber } from './select';
import { inTransaction } from './transaction';

/** How many migrations the database has had. */
export function readVersion(sql: Sql): Promise<number> {
  return selectNumber(sql, 'SELECT user_version AS value FROM pragma_user_version');
}

/** Each migration is committed together with its version number, so a kill never leaves half of one. */
export async function migrate(sql: Sql, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const applied = await readVersion(sql);
  if (applied > migrations.length) {
    throw new UserError('newer_database');
  }
  for (const [index, migration] of migrations.entries()) {
    if (index < applied) continue;
    await inTransaction(sql, () => sql.exec(`${migration}; PRAGMA user_version = ${index + 1}`));
  }
  // Indexing uses today's code, so it has to wait for today's tables.
  if (migrations === MIGRATIONS) await indexNewlyMigrated(sql);
}
