import { QueryClient } from '@tanstack/react-query';
import type { Database, Topic } from '@/db/database';

// Saving or deleting a document also ends its draft and changes what is left to back up.
const OUTDATED_BY: Record<Topic, Topic[]> = {
  library: ['library', 'draft', 'backup'],
  draft: ['draft'],
  backup: ['backup'],
};

/** A database query's key starts with its topic, and every write reloads the queries that it outdates. */
export function createQueryClient(db: Database): QueryClient {
  // Nothing is cached past the screen that shows it: reading again is instant, and never stale.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  const client = new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
  db.onWrite((topic) => {
    for (const outdated of OUTDATED_BY[topic])
      void client.invalidateQueries({ queryKey: [outdated] });
  });
  return client;
}
