import { QueryClient } from '@tanstack/react-query';
import type { Database, Topic } from '@/db/database';

// Saving or deleting a document also ends its draft and changes what is left to back up.
const OUTDATED_BY: Record<Topic, Topic[]> = {
  library: ['library', 'draft', 'backup'],
  draft: ['draft'],
  backup: ['backup'],
};

// Backup writes after every part that it sends.
const BACKUP_RELOAD_GAP_MS = 250;

/** A database query's key starts with its topic, and every write reloads the queries that it outdates. */
export function createQueryClient(db: Database): QueryClient {
  // Nothing is cached past the screen that shows it: reading again is instant, and never stale.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  const client = new QueryClient({
    defaultOptions: { queries: { ...options, staleTime: Infinity }, mutations: options },
  });
  function reloadAfter(topic: Topic) {
    for (const outdated of OUTDATED_BY[topic])
      void client.invalidateQueries({ queryKey: [outdated] });
  }

  let backupReload: ReturnType<typeof setTimeout> | null = null;
  db.onWrite((topic) => {
    if (topic !== 'backup') return reloadAfter(topic);
    backupReload ??= setTimeout(() => {
      backupReload = null;
      reloadAfter(topic);
    }, BACKUP_RELOAD_GAP_MS);
  });
  return client;
}
