import { sortByName } from '@/domain/search-text';
import type { Sql } from '@/services/sql';

export interface CountedPerson {
  name: string;
  count: number;
}

/** By name. "Amma" and "amma" are one person, shown with the capital. */
export async function listPeople(sql: Sql): Promise<CountedPerson[]> {
  return sortByName(
    await sql.all<CountedPerson>(
      `SELECT min(contact_name) AS name, count(*) AS count FROM documents
       WHERE deleted_at IS NULL AND contact_name IS NOT NULL GROUP BY contact_name COLLATE NOCASE`,
    ),
  );
}
