import { millisecondsInMinute } from 'date-fns/constants';
import { clearPause } from '@/db/backup/pause';
import { queueEdits, requeue } from '@/db/backup/queue';
import { forgetTarget } from '@/db/backup/target';
import { emptyWriteAheadLog } from '@/db/upkeep';
import type { CheckResult } from '@/domain/backup-status';
import { UserError } from '@/domain/errors/user-error';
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
  let holds = 0;

  const syncIfDue = () =>
    turns.share(async (signal) => {
      if (signal.aborted) return;
      const request = { isAskedFor };
      isAskedFor = false;
      await runner.syncIfDue(signal, request);
    });

  /** Resolves when the sync ends, or at once if the sync must wait for a restore. */
  async function backUpNow(): Promise<void> {
    isAskedFor = true;
    const ended = syncIfDue();
    if (holds === 0) await ended;
  }

  async function adoptLink(signal: AbortSignal): Promise<void> {
    await runner.signIn(signal);
    await db.write('backup', clearPause);
  }

  /** Even with backup off or away from Wi-Fi, nothing may show as backed up to an earlier drive. */
  async function linkChanged(): Promise<void> {
    // Every sync signs in too, and reports the failure if there is one.
    turns.takeOver(adoptLink).catch(() => null);
    await backUpNow();
  }

  async function turnOff(): Promise<void> {
    await settings.update({ backupEnabled: false });
    await (holds > 0 ? runner.showOff() : turns.takeOver(runner.showOff));
  }

  async function check(signal: AbortSignal): Promise<CheckResult> {
    try {
      const obstacle = await gate.findObstacle();
      if (obstacle) throw new UserError(OBSTACLE_MESSAGES[obstacle.phase]);
      return await runner.run(signal, (run) =>
        checkBackup(run, (progress) => runner.show({ phase: 'checking', ...progress })),
      );
    } catch (error) {
      await runner.showFailure(error);
      throw error;
    }
  }

  return {
    status: runner.status,
    backUpNow,
    linkChanged,
    turnOff,

    /** Backs up whenever there is cause to, until the function that it returns is called. */
    start() {
      isStarted = true;
      if (settings.getState().backupEnabled) runner.show({ phase: 'idle' });
      const engine = { status: runner.status, syncIfDue, linkChanged, interrupt: turns.interrupt };
      const stopWatching = watchForBackup(dependencies, engine);
      return () => {
        isStarted = false;
        stopWatching();
        turns.interrupt();
      };
    },

    /** Resolves once the drive has taken a trial file and everything is queued. */
    async turnOn(): Promise<void> {
      if (holds > 0) throw new UserError('restore_under_way');
      if (!(await premium.isActive())) throw new UserError(OBSTACLE_MESSAGES.lapsed);
      await turns.take(async (signal) => {
        const { drive } = await runner.signIn(signal);
        await drive.prepare();
        await settings.update({ backupEnabled: true });
        await db.write('backup', (sql) => queueEdits(sql, clock.now()));
        runner.show((await gate.findObstacle()) ?? { phase: 'idle' });
      });
    },

    /** Turns backup off, and keeps nothing that was learnt from the drive. Dismiss any restore first. */
    async forgetDrive(): Promise<void> {
      await turnOff();
      await turns.takeOver(() => db.write('backup', forgetTarget));
      await settings.update({ lastBackupAt: null });
      await db.read(emptyWriteAheadLog);
    },

    /** Holds through dropped connections, until everything that waits has been sent. */
    sendOnMobileDataOnce(): Promise<void> {
      gate.allowMobileData(true);
      return backUpNow();
    },

    async retryFailed(): Promise<void> {
      await db.write('backup', (sql) => requeue(sql, 'failed'));
      await backUpNow();
    },

    async checkBackup(): Promise<CheckResult> {
      if (holds > 0) throw new UserError('restore_under_way');
      return turns.takeOver(check);
    },

    /** Stops the run under way, waits for it, and lets no other begin until the work has ended. */
    async holdDuring<Result>(work: () => Promise<Result>): Promise<Result> {
      holds += 1;
      try {
        return await turns.takeOver(work);
      } finally {
        holds -= 1;
        if (isStarted) void syncIfDue();
      }
    },

    /** For the system's background task, which may run with no screen and nothing loaded. */
    async runInBackground(): Promise<void> {
      const deadline = setTimeout(() => {
        const isInUse = isStarted && lifecycle.phase() === 'active';
        if (!isInUse) turns.interrupt();
      }, BACKGROUND_LIMIT_MS);
      try {
        await settings.load();
        if (holds === 0) await syncIfDue();
      } finally {
        clearTimeout(deadline);
      }
    },
  };
}
