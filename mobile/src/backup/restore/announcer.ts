import type { Database } from '@/db/database';

const QUIET_MS = 1000;

/**
 * Each restored document is stored as soon as it arrives, without a word to the lists. This has
 * them reload at once for the first, and then no more than once a second.
 */
export function createAnnouncer(db: Database) {
  let quietTime: ReturnType<typeof setTimeout> | undefined;
  let hasNews = false;

  function announceAndWait() {
    quietTime = undefined;
    if (!hasNews) return;
    hasNews = false;
    db.announce('library');
    quietTime = setTimeout(announceAndWait, QUIET_MS);
  }

  return {
    noteChange() {
      hasNews = true;
      if (quietTime === undefined) announceAndWait();
    },
    finish() {
      clearTimeout(quietTime);
      if (hasNews) db.announce('library');
    },
  };
}
