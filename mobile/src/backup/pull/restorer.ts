import { createStore } from 'zustand/vanilla';
import {
  acceptBackup,
  beginOrResumeRestore,
  endPause,
  endRestore,
  pauseRestore,
  readRestoreJob,
  readTarget,
  recordRestoreProgress,
} from '@/db/backup/target';
import type { Database } from '@/db/database';
import {
  failureOf,
  NO_PROGRESS,
  type RestoreProgress,
  type RestoreState,
} from '@/domain/backup-status';
import { UserError } from '@/domain/errors/user-error';
import type { Sql } from '@/services/sql';
import { type DriveConnector, type DriveRun, targetIdOf } from '../drive/connect';
import { createTaskQueue } from '../task-queue';
import { previewRestore, restore, withRecovered } from './restore';
import { openDriveBackup } from './source';

interface Dependencies {
  db: Database;
  connector: DriveConnector;
  backup: { holdDuring: <Result>(work: () => Promise<Result>) => Promise<Result> };
}

const TARGET_CHANGED: RestoreState = {
  phase: 'preview_failed',
  failure: { phase: 'error', code: 'target_changed' },
};

export type Restorer = ReturnType<typeof createRestorer>;

/** Everything that the app can ask of a restore from the drive. Its job is stored, and outlives the app. */
export function createRestorer({ db, connector, backup }: Dependencies) {
  const { setState, ...state } = createStore<RestoreState>(() => ({ phase: 'idle' }));
  const show = (next: RestoreState) => setState(next, true);
  const tasks = createTaskQueue();
  // The account and drive whose backup the user was last shown.
  let previewedTarget: string | null = null;
  let recoveredIds: string[] = [];

  function shownProgress(): RestoreProgress | null {
    const shown = state.getState();
    return 'progress' in shown ? shown.progress : null;
  }

  const onDrive = (signal: AbortSignal, work: (run: DriveRun) => Promise<RestoreState>) =>
    backup.holdDuring(() => connector.use(signal, work));

  async function findBackup(run: DriveRun): Promise<RestoreState> {
    const found = await openDriveBackup(run);
    previewedTarget = run.identity.targetId;
    recoveredIds = [];
    return found
      ? { phase: 'found', preview: await previewRestore(run, found) }
      : { phase: 'no_backup' };
  }

  async function preview(signal: AbortSignal): Promise<void> {
    // An unfinished restore may have been picked up while this waited its turn.
    if (shownProgress()) return;
    show({ phase: 'previewing' });
    try {
      await db.write('backup', endPause);
      show(await onDrive(signal, findBackup));
    } catch (error) {
      show(
        signal.aborted ? { phase: 'idle' } : { phase: 'preview_failed', failure: failureOf(error) },
      );
    }
  }

  async function finishRestore(run: DriveRun): Promise<RestoreState> {
    const job = await db.read(readRestoreJob);
    // Signing in has found another account or drive, which ends the job.
    if (!job) return TARGET_CHANGED;

    async function open() {
      const found = await openDriveBackup(run);
      if (!found) throw new UserError('backup_gone');
      return withRecovered(run, found, recoveredIds);
    }
    const onProgress = (progress: RestoreProgress) => show({ phase: 'restoring', progress });
    const result = await restore(
      { ...run, open, onProgress, keepProgress: recordRestoreProgress },
      job.progress ?? NO_PROGRESS,
    );
    await db.write('backup', async (sql) => {
      await acceptBackup(sql);
      await endRestore(sql);
    });
    return { phase: 'done', result };
  }

  /** Makes the change, if any, to the stored job, and then does what that job calls for. */
  async function carryOn(signal: AbortSignal, change?: (sql: Sql) => Promise<void>): Promise<void> {
    try {
      if (change) await db.write('backup', change);
      const job = await db.read(readRestoreJob);
      if (!job) {
        if (shownProgress()) show({ phase: 'idle' });
        return;
      }
      show({
        phase: job.isPaused ? 'paused' : 'restoring',
        progress: shownProgress() ?? job.progress ?? NO_PROGRESS,
      });
      if (!job.isPaused) show(await onDrive(signal, finishRestore));
    } catch (error) {
      if (signal.aborted) return;
      show({
        phase: 'interrupted',
        progress: shownProgress() ?? NO_PROGRESS,
        failure: failureOf(error),
      });
    }
  }

  const begin = () =>
    tasks.preempt((signal) =>
      carryOn(signal, async (sql) => {
        await endPause(sql);
        const target = await readTarget(sql);
        const isAgreed = target && targetIdOf(target) === previewedTarget;
        if (isAgreed || (await readRestoreJob(sql))) await beginOrResumeRestore(sql);
        else show(TARGET_CHANGED);
      }),
    );

  return {
    state,
    abort: tasks.abort,

    /** Goes on with an unfinished restore, if there is one. */
    carryOn: () => tasks.coalesce(carryOn),

    /** Finds out what the drive holds. Does nothing while a restore is unfinished. */
    async preview(): Promise<void> {
      if (!shownProgress()) await tasks.run(preview);
    },

    /** Restores the backup that was previewed, or resumes. Resolves when it stops: the state says why. */
    restore: begin,

    pause: () => tasks.preempt((signal) => carryOn(signal, pauseRestore)),

    /** Restores documents that were left out because they had been deleted on this phone. */
    bringBack(ids: string[]): Promise<void> {
      recoveredIds = ids;
      return begin();
    },

    /** A result that the user has seen is not shown again. */
    clearResult: () => {
      if (state.getState().phase === 'done') show({ phase: 'idle' });
    },

    /** Stops, waits, and ends the restore. Documents that have arrived stay. */
    dismiss: () =>
      tasks.preempt(async () => {
        await db.write('backup', endRestore);
        show({ phase: 'idle' });
      }),
  };
}
