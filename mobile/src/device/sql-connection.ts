import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/services/sql';

export const DATABASE_NAME = 'paperpeti.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  // By default, a second try would be handed the very connection that failed.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  return {
    exec: (statements) => database.execAsync(statements),
    run: (statement, values = []) => database.runAsync(statement, values),
    all: (query, values = []) => database.getAllAsync(query, values),
    close: () => database.closeAsync(),
  };
}
