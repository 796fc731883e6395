import { createStore } from 'zustand/vanilla';
import {
  beginOrResumeRestore,
  endRestore,
  pauseRestore,
  readRestoreJob,
  readRestoreProgress,
} from '@/db/backup/restore-job';
import { setbackOf } from '@/domain/backup-setback';
import type { RestoreProgress, RestoreState } from '@/domain/backup-status';
import type { Sql } from '@/services/sql';
import { connect, type DriveRun } from './connect';
import type { RestoreDependencies } from './dependencies';
import type { Arrival } from './download';
import { lookForBackup } from './restore/look';
import { restore } from './restore/restore';
import { watchForRestore } from './restore-triggers';
import { createTurns } from './turns';

const NO_PROGRESS = { documentsDone: 0, documentsTotal: 0, bytesDone: 0, bytesTotal: 0 };

export type Restorer = ReturnType<typeof createRestorer>;

/** Everything that the app can ask of restore. What one restore does is in `restore/restore.ts`. */
export function createRestorer(dependencies: RestoreDependencies) {
  const { db, backup, pageStore } = dependencies;
  const { setState, ...state } = createStore<RestoreState>(() => ({ phase: 'idle' }));
  const show = (next: RestoreState) => setState(next, true);
  const showProgress = (progress: RestoreProgress) => show({ phase: 'restoring', progress });
  const turns = createTurns();
  const arrivals = new Map<string, Arrival>();
  const busyReplies = new Map<string, number>();

  function shownProgress(): RestoreProgress | null {
    const shown = state.getState();
    return 'progress' in shown ? shown.progress : null;
  }

  const onDrive = <Result>(signal: AbortSignal, work: (run: DriveRun) => Promise<Result>) =>
    backup.holdDuring(async () => work(await connect(dependencies, signal)));

  async function look(signal: AbortSignal): Promise<void> {
    // An unfinished restore may have been picked up while this waited its turn.
    if (shownProgress()) return;
    show({ phase: 'looking' });
    try {
      const preview = await onDrive(signal, lookForBackup);
      show(preview ? { phase: 'found', preview } : { phase: 'no_backup' });
    } catch (error) {
      show(
        signal.aborted ? { phase: 'idle' } : { phase: 'look_failed', setback: setbackOf(error) },
      );
    }
  }

  async function finishRestore(run: DriveRun): Promise<RestoreState> {
    // Signing in to another account or drive has ended it.
    if ((await db.read(readRestoreJob)) === 'none') return { phase: 'idle' };
    return {
      phase: 'done',
      result: await restore({ ...run, pageStore, arrivals, busyReplies }, showProgress),
    };
  }

  /** Makes the change, if any, to the stored restore, and then does what that restore calls for. */
  async function carryOn(signal: AbortSignal, change?: (sql: Sql) => Promise<void>): Promise<void> {
    try {
      if (change) await db.write('backup', change);
      const job = await db.read(readRestoreJob);
      if (job === 'none') {
        if (shownProgress()) show({ phase: 'idle' });
        return;
      }

      const progress = shownProgress() ?? (await db.read(readRestoreProgress));
      show({ phase: job === 'paused' ? 'paused' : 'restoring', progress });
      if (job === 'running') show(await onDrive(signal, finishRestore));
    } catch (error) {
      if (signal.aborted) return;
      const progress = shownProgress() ?? NO_PROGRESS;
      show({ phase: 'interrupted', progress, setback: setbackOf(error) });
    }
  }

  return {
    state,

    /** Carries an unfinished restore on whenever it can, until the function that it returns is called. */
    start: () =>
      watchForRestore(dependencies, {
        state,
        carryOn: () => turns.share(carryOn),
        interrupt: turns.interrupt,
      }),

    /** Finds out what the drive holds. Does nothing while a restore is unfinished. */
    async look(): Promise<void> {
      if (!shownProgress()) await turns.take(look);
    },

    /** Begins a restore or a merge, or resumes one. Resolves when it stops: the state says why. */
    restore: () => turns.takeOver((signal) => carryOn(signal, beginOrResumeRestore)),

    pause: () => turns.takeOver((signal) => carryOn(signal, pauseRestore)),

    /** Stops, waits, and forgets the restore. Documents that have arrived stay. */
    dismiss: () =>
      turns.takeOver(async () => {
        await db.write('backup', endRestore);
        arrivals.clear();
        busyReplies.clear();
        show({ phase: 'idle' });
      }),
  };
}
