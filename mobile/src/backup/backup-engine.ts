import { millisecondsInMinute } from 'date-fns/constants';
import { emptyQueue, queueEdits, requeue } from '@/db/backup/queue';
import type { CheckResult } from '@/domain/backup-status';
import { Problem } from '@/domain/problem';
import { watchForBackup } from './backup-triggers';
import type { BackupDependencies } from './dependencies';
import { createGate, OBSTACLE_MESSAGES } from './gate';
import { checkBackup } from './sync/check-backup';
import { createSyncRunner } from './sync-runner';
import { createTurns } from './turns';

// iOS allows a background task a few minutes, and gives no warning before it ends one.
const BACKGROUND_LIMIT_MS = 2 * millisecondsInMinute;

export type BackupEngine = ReturnType<typeof createBackupEngine>;

/** Everything that the app can ask of backup. What one sync does is in `sync/sync.ts`. */
export function createBackupEngine(dependencies: BackupDependencies) {
  const { db, settings, premium, lifecycle, clock } = dependencies;
  const gate = createGate(dependencies);
  const runner = createSyncRunner(dependencies, gate);
  const turns = createTurns();
  let isAskedFor = false;
  let isStarted = false;

  const syncIfDue = () =>
    turns.share(async (signal) => {
      if (signal.aborted) return;
      const request = { isAskedFor };
      isAskedFor = false;
      await runner.syncIfDue(signal, request);
    });

  function backUpNow(): Promise<void> {
    isAskedFor = true;
    return syncIfDue();
  }

  /** Stops the run under way, waits for it, and lets no other begin until the work has ended. */
  function holdDuring<Result>(work: (signal: AbortSignal) => Promise<Result>): Promise<Result> {
    turns.interrupt();
    const result = turns.take(work);
    if (isStarted) void syncIfDue();
    return result;
  }

  async function linkChanged(): Promise<void> {
    if (!settings.getState().backupEnabled) return;
    // Even away from Wi-Fi, nothing may go on showing as backed up to a drive that is not linked.
    // If this fails, so does the sync that follows, which shows why.
    await Promise.allSettled([holdDuring(runner.signIn), backUpNow()]);
  }

  return {
    status: runner.status,
    backUpNow,
    holdDuring,
    linkChanged,

    /** Backs up whenever there is cause to, until the function that it returns is called. */
    start() {
      isStarted = true;
      if (settings.getState().backupEnabled) runner.show({ phase: 'idle' });
      const stopWatching = watchForBackup(dependencies, {
        status: runner.status,
        syncIfDue,
        linkChanged,
        interrupt: () => turns.interrupt(),
      });
      return () => {
        isStarted = false;
        stopWatching();
        turns.interrupt();
      };
    },

    /** Resolves once the drive has taken a trial file and everything is queued. */
    async turnOn(): Promise<void> {
      if (!(await premium.isActive())) throw new Problem(OBSTACLE_MESSAGES.lapsed);
      await turns.take(async (signal) => {
        const { drive } = await runner.signIn(signal);
        await drive.prepare();
        await settings.update({ backupEnabled: true });
        await db.write('backup', (sql) => queueEdits(sql, clock.now()));
        runner.show((await gate.findObstacle()) ?? { phase: 'idle' });
      });
      if (isStarted) void syncIfDue();
    },

    turnOff: () =>
      holdDuring(async () => {
        await settings.update({ backupEnabled: false });
        await db.write('backup', emptyQueue);
        gate.allowMobileData(false);
        runner.show({ phase: 'off' });
      }),

    /** Holds through dropped connections, until everything that waits has been sent. */
    sendOnMobileDataOnce(): Promise<void> {
      gate.allowMobileData(true);
      return backUpNow();
    },

    async retryFailed(): Promise<void> {
      await db.write('backup', (sql) => requeue(sql, 'failed'));
      await backUpNow();
    },

    checkBackup: (): Promise<CheckResult> =>
      holdDuring(async (signal) => {
        try {
          const obstacle = await gate.findObstacle();
          if (obstacle) throw new Problem(OBSTACLE_MESSAGES[obstacle.phase]);
          return await runner.run(signal, (run) =>
            checkBackup(run, (progress) => runner.show({ phase: 'checking', ...progress })),
          );
        } catch (error) {
          await runner.showFailure(error);
          throw error;
        }
      }),

    /** For the system's background task, which may run with no screen and nothing loaded. */
    async runInBackground(limitMs = BACKGROUND_LIMIT_MS): Promise<void> {
      const deadline = setTimeout(() => {
        const isInUse = isStarted && lifecycle.phase() === 'active';
        if (!isInUse) turns.interrupt();
      }, limitMs);
      try {
        await settings.load();
        await syncIfDue();
      } finally {
        clearTimeout(deadline);
      }
    },
  };
}
