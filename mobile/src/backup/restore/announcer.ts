import type { Database } from '@/db/database';

const QUIET_MS = 1000;

/**
 * Each restored document is stored as soon as it arrives, without a word to the lists. This has
 * them reload at once for the first, and then no more than once a second.
 */
export function createAnnouncer(db: Database) {
  let quietTime: ReturnType<typeof setTimeout> | undefined;
  let hasNews = false;

  async function announce() {
    hasNews = false;
    // If the database is failing, the restore's own next write reports it.
    await db.write('library', async () => undefined).catch(() => null);
  }

  function announceAndWait() {
    quietTime = undefined;
    if (!hasNews) return;
    void announce();
    quietTime = setTimeout(announceAndWait, QUIET_MS);
  }

  return {
    noteChange() {
      hasNews = true;
      if (quietTime === undefined) announceAndWait();
    },
    async finish() {
      clearTimeout(quietTime);
      if (hasNews) await announce();
    },
  };
}
