// Whether a sync may run now, and how long the drive is left alone after it has refused one.
import { millisecondsInHour } from 'date-fns/constants';
import { isMobileDataAllowed } from '@/db/backup/queue';
import { readPause, writePause } from '@/db/backup/target';
import type { Database } from '@/db/database';
import { type BackupStatus, FIXES } from '@/domain/backup-status';
import { RateLimitError } from '@/domain/errors/drive-error';
import { toUserError, UserError } from '@/domain/errors/user-error';
import type { Sql } from '@/services/sql';
import type { Network } from '@/services/system';
import type { Premium } from '@/store/premium';
import type { SettingsStore } from '@/store/settings-store';

// A full drive says so only after it has been sent the bytes.
const FULL_DRIVE_WAIT_MS = 6 * millisecondsInHour;
const FIRST_REFUSAL_WAIT_MS = 5000;

export interface PolicyDependencies {
  db: Database;
  settings: SettingsStore;
  premium: Pick<Premium, 'isActive'>;
  network: Network;
}

/** What keeps a sync from running, with the error for a user who asks for one all the same. */
export const BLOCKER_CODES = {
  off: 'backup_off',
  lapsed: 'needs_premium',
  offline: 'offline',
  waiting_for_wifi: 'needs_wifi',
} as const;

export type Blocker = BackupStatus & { phase: keyof typeof BLOCKER_CODES };

export async function needsWifi({ settings, network }: PolicyDependencies): Promise<boolean> {
  return settings.getState().wifiOnly && (await network.connection()) === 'mobile';
}

/** Only a sync that is limited to what the user allowed may use mobile data under Wi-Fi only. */
export async function findBlocker(
  dependencies: PolicyDependencies,
  { isLimited = false } = {},
): Promise<Blocker | null> {
  const { db, settings, premium, network } = dependencies;
  if (!settings.getState().backupEnabled) return { phase: 'off' };
  if (!(await premium.isActive())) return { phase: 'lapsed' };
  if ((await network.connection()) === 'none') return { phase: 'offline', code: 'offline' };
  if (!(await needsWifi(dependencies))) return null;
  return isLimited && (await db.read(isMobileDataAllowed)) ? null : { phase: 'waiting_for_wifi' };
}

/** The error that paused the drive, for as long as that holds. */
export async function findPause(sql: Sql, now: number): Promise<UserError | null> {
  const pause = await readPause(sql);
  if (!pause) return null;
  // A clock that was set back must not make the wait longer.
  const hasEnded = pause.waitMs !== null && Math.abs(now - pause.pausedAt) >= pause.waitMs;
  return hasEnded ? null : new UserError(pause.code);
}

export async function throwIfPaused(sql: Sql, now: number): Promise<void> {
  const error = await findPause(sql, now);
  if (error) throw error;
}

export async function recordPause(sql: Sql, error: unknown, now: number): Promise<void> {
  const { code } = toUserError(error);
  const pauseFor = (waitMs: number | null) => writePause(sql, { code, pausedAt: now, waitMs });

  if (error instanceof RateLimitError) return pauseFor(error.waitMs);
  if (code === 'full') return pauseFor(FULL_DRIVE_WAIT_MS);
  if (code === 'refused' || code === 'forbidden' || code === 'read_only') {
    // It may be the drive's own word, a passing fault or this network's filter. Only repetition tells.
    const lastWait = (await readPause(sql))?.waitMs;
    return pauseFor(lastWait ? Math.min(lastWait * 4, FULL_DRIVE_WAIT_MS) : FIRST_REFUSAL_WAIT_MS);
  }
  // Each try with a bad password counts against the whole household's address.
  if (FIXES[code]) return pauseFor(null);
}
