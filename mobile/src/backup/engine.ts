import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import {
  allowMobileData,
  disallowMobileData,
  hasChangesToPush,
  isWaiting,
  readBackupStats,
} from '@/db/backup/queue';
import { emptyQueue, queueChanges, requeue } from '@/db/backup/states';
import { acceptBackup, endPause, readTarget } from '@/db/backup/target';
import { emptyWriteAheadLog } from '@/db/upkeep';
import {
  type BackupStatus,
  type CheckOutcome,
  type DrivePreview,
  failureOf,
  FIXES,
} from '@/domain/backup-status';
import { UserError } from '@/domain/errors/user-error';
import type { Sql } from '@/services/sql';
import type { Clock } from '@/services/system';
import type { DriveConnector, DriveRun } from './drive/connect';
import { createSkipList, SINGLE_FILE_ERRORS } from './drive/retries';
import {
  BLOCKER_CODES,
  findBlocker,
  findPause,
  needsWifi,
  type PolicyDependencies,
} from './policy';
import { summarise } from './pull/restore';
import { openDriveBackup } from './pull/source';
import { createLinkQuality, hasBeenCut } from './push/upload';
import { checkBackup, sync, type SyncRun } from './sync';
import { createTaskQueue } from './task-queue';

/** With nothing to send, the drive is asked for other phones' changes this often. */
export const IDLE_SYNC_GAP_MS = 15 * millisecondsInMinute;

const UNLIMITED = { isLimited: false };

interface Dependencies extends PolicyDependencies {
  connector: DriveConnector;
  clock: Clock;
}

export type BackupEngine = ReturnType<typeof createBackupEngine>;

const hasWork = async (sql: Sql) =>
  (await hasChangesToPush(sql, UNLIMITED)) || isWaiting(sql, 'incoming', UNLIMITED);

/** Everything that the app can ask of backup, and its status. What one sync does is in `sync.ts`. */
export function createBackupEngine(dependencies: Dependencies) {
  const { db, settings, premium, connector, clock } = dependencies;
  const { setState, ...status } = createStore<BackupStatus>(() => ({ phase: 'off' }));
  const lastCheck = createStore<CheckOutcome>(() => ({ phase: 'none' }));
  const show = (next: BackupStatus) => setState(next, true);
  const write = (change: (sql: Sql) => Promise<void>) => db.write('backup', change);
  const tasks = createTaskQueue();
  let syncedAt = -Infinity;
  let endedInCut = false;
  let holds = 0;

  async function showOff(): Promise<void> {
    await write(emptyQueue);
    await write(disallowMobileData);
    lastCheck.setState({ phase: 'none' }, true);
    show({ phase: 'off' });
  }

  async function showFailure(error: unknown): Promise<void> {
    const blocker = await findBlocker(dependencies, { isLimited: true });
    if (blocker?.phase === 'off') return showOff().catch(() => show(blocker));
    const failure = failureOf(error);
    // A pause can last for days, and leave to use mobile data was given for now.
    if (failure.phase === 'paused') await write(disallowMobileData).catch(() => null);
    show(failure.code === 'aborted' ? (blocker ?? { phase: 'idle' }) : failure);
  }

  /** Does work that ends in a whole sync, and shows its progress. */
  async function runSync<Result>(signal: AbortSignal, work: (run: SyncRun) => Promise<Result>) {
    const parts = {
      isLimited: await needsWifi(dependencies),
      link: createLinkQuality({ afterCut: endedInCut }),
      progress: { bytesDone: 0, bytesTotal: 0 },
      skipped: createSkipList(),
      undeleted: createSkipList([...SINGLE_FILE_ERRORS, 'refused', 'read_only']),
      show,
      onBackedUp: () => settings.update({ lastBackupAt: clock.now() }),
    };
    const mayGoOn = async () => !(await findBlocker(dependencies, parts));
    show({ phase: 'running', ...parts.progress });
    syncedAt = -Infinity;
    try {
      const result = await connector.use(signal, (run) => work({ ...run, ...parts }), mayGoOn);
      if ((await db.read(readBackupStats)).failed === 0) await parts.onBackedUp();
      await write(disallowMobileData);
      await write(endPause);
      endedInCut = false;
      syncedAt = clock.now();
      return result;
    } catch (error) {
      endedInCut = hasBeenCut(parts.link);
      throw error;
    } finally {
      await write((sql) => requeue(sql, 'uploading'));
    }
  }

  /** The status to show in place of a sync, or null when one should run. */
  async function findReasonToWait(): Promise<BackupStatus | null> {
    const blocker = await findBlocker(dependencies, { isLimited: true });
    return db.write('backup', async (sql) => {
      // A sync that was killed leaves documents `uploading`.
      await requeue(sql, 'uploading');
      await queueChanges(sql, clock.now());
      if (blocker?.phase === 'lapsed') return blocker;

      const pause = await findPause(sql, clock.now());
      const makesRoom =
        pause &&
        FIXES[pause.code] === 'free_space' &&
        !blocker &&
        (await isWaiting(sql, 'deleted', UNLIMITED));
      if (makesRoom) await endPause(sql);
      else if (pause) return failureOf(pause);

      if (await hasWork(sql)) return blocker;
      const isFresh = Math.abs(clock.now() - syncedAt) < IDLE_SYNC_GAP_MS;
      return blocker || isFresh ? { phase: 'idle' } : null;
    });
  }

  /** Never rejects: how it ended is in the status. */
  const syncIfDue = () =>
    tasks.coalesce(async (signal) => {
      if (signal.aborted) return;
      try {
        if (!settings.getState().backupEnabled) return await showOff();
        const reason = await findReasonToWait();
        if (reason) return show(reason);
        await runSync(signal, sync);
        show((await findReasonToWait()) ?? { phase: 'idle' });
      } catch (error) {
        await showFailure(error);
      }
    });

  /** Resolves when the sync ends, or at once if the sync must wait for a restore. */
  async function backUpNow(): Promise<void> {
    syncedAt = -Infinity;
    // The sync meets the same failure, and reports it.
    await write(endPause).catch(() => null);
    const ended = syncIfDue();
    if (holds === 0) await ended;
  }

  /** For what the user asks of the drive outside a sync. */
  async function onDrive<Result>(work: (run: DriveRun) => Promise<Result>): Promise<Result> {
    if (holds > 0) throw new UserError('restore_under_way');
    await write(endPause);
    return tasks.run((signal) => connector.use(signal, work));
  }

  async function turnOff(): Promise<void> {
    await settings.update({ backupEnabled: false });
    await (holds > 0 ? showOff() : tasks.preempt(showOff));
  }

  async function check(signal: AbortSignal): Promise<CheckOutcome> {
    const blocker = await findBlocker(dependencies);
    if (blocker) return failureOf(new UserError(BLOCKER_CODES[blocker.phase]));
    try {
      const result = await runSync(signal, checkBackup);
      show({ phase: 'idle' });
      return { phase: 'done', result };
    } catch (error) {
      await showFailure(error);
      return failureOf(error);
    }
  }

  return {
    status,
    lastCheck,
    syncIfDue,
    backUpNow,
    turnOff,
    abort: tasks.abort,

    /** Only reads the drive. */
    previewDrive: () =>
      onDrive(async (run): Promise<DrivePreview> => {
        const found = await openDriveBackup(run);
        return { ...run.identity, documents: found ? (await summarise(run, found)).documents : 0 };
      }),

    /** Takes the preview that the user agreed to. Resolves once the drive has taken a trial file. */
    async turnOn({ targetId }: DrivePreview): Promise<void> {
      if (!(await premium.isActive())) throw new UserError('needs_premium');
      await onDrive(async ({ drive, identity }) => {
        if (identity.targetId !== targetId) throw new UserError('target_changed');
        await drive.prepare();
        if ((await db.read(readBackupStats)).incoming === 0) await write(acceptBackup);
        await settings.update({ backupEnabled: true, backupStoppedByChange: false });
        syncedAt = -Infinity;
        show((await findReasonToWait()) ?? { phase: 'idle' });
      });
    },

    /** For a sign-in or a new link. Even with backup off, nothing may show as backed up to an earlier drive. */
    async linkChanged(): Promise<void> {
      const compareTarget = async (signal: AbortSignal) => {
        await write(endPause);
        if (await db.read(readTarget)) await connector.use(signal, async () => null);
      };
      // Every sync signs in too, and reports the failure if there is one.
      tasks.preempt(compareTarget).catch(() => null);
      await backUpNow();
    },

    /** Turns backup off, and keeps nothing that was learnt from the drive. Dismiss any restore first. */
    async disconnect(): Promise<void> {
      await turnOff();
      await tasks.preempt(connector.disconnect);
      await db.read(emptyWriteAheadLog);
    },

    /** Covers what is waiting now, through dropped connections, and nothing that is saved later. */
    async sendOnMobileDataOnce(): Promise<void> {
      await write(allowMobileData);
      await backUpNow();
    },

    async retryFailed(): Promise<void> {
      await write((sql) => requeue(sql, 'failed'));
      await backUpNow();
    },

    /** How it ended is in `lastCheck`, for whenever the user comes back to see. */
    async checkBackup(): Promise<void> {
      lastCheck.setState({ phase: 'checking' }, true);
      const held = failureOf(new UserError('restore_under_way'));
      lastCheck.setState(holds > 0 ? held : await tasks.run(check), true);
    },

    /** Stops the sync under way, waits for it, and lets no other begin until the work has ended. */
    async holdDuring<Result>(work: () => Promise<Result>): Promise<Result> {
      holds += 1;
      try {
        return await tasks.preempt(work);
      } finally {
        holds -= 1;
      }
    },
  };
}
