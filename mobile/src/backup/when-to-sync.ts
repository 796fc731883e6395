import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { readPause } from '@/db/backup/pause';
import { hasDeletionsWaiting, hasWorkWaiting } from '@/db/backup/queue';
import type { BackupStatus } from '@/domain/backup-status';
import type { Sql } from '@/services/sql';

// With nothing to send, the drive is asked for news no more often than this.
const IDLE_SYNC_GAP_MS = 15 * millisecondsInMinute;
// A full drive says so only after it has been sent the bytes.
const FULL_DRIVE_GAP_MS = 6 * millisecondsInHour;

interface Circumstances {
  isAskedFor: boolean;
  obstacle: BackupStatus | null;
  syncedAt: number;
  now: number;
}

/** The status to show in place of a sync, or null when one should run. */
export async function findReasonToSkip(
  sql: Sql,
  { isAskedFor, obstacle, syncedAt, now }: Circumstances,
): Promise<BackupStatus | null> {
  if (isAskedFor || obstacle?.phase === 'lapsed') return obstacle;
  const isWithin = (gapMs: number, time: number) => Math.abs(now - time) < gapMs;

  const stored = await readPause(sql);
  if (stored) {
    const isStillFull =
      stored.pause.reason === 'full' &&
      isWithin(FULL_DRIVE_GAP_MS, stored.pausedAt) &&
      !(await hasDeletionsWaiting(sql));
    return obstacle || isStillFull ? stored.pause : null;
  }

  if (await hasWorkWaiting(sql)) return obstacle;
  return obstacle || isWithin(IDLE_SYNC_GAP_MS, syncedAt) ? { phase: 'idle' } : null;
}
