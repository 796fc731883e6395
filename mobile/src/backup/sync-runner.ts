import { createStore } from 'zustand/vanilla';
import { countFailed } from '@/db/backup/figures';
import { clearPause, writePause } from '@/db/backup/pause';
import { emptyQueue, queueEdits, requeue } from '@/db/backup/queue';
import { setbackOf } from '@/domain/backup-setback';
import type { BackupStatus } from '@/domain/backup-status';
import { isDriveError } from '@/domain/errors/drive-error';
import { connect } from './connect';
import type { BackupDependencies } from './dependencies';
import type { Gate } from './gate';
import { createPace } from './sync/pace';
import { sync } from './sync/sync';
import { createSyncRun, type SyncRun } from './sync/sync-run';
import { createUploadMeter } from './sync/upload-meter';
import { findReasonToSkip } from './when-to-sync';

const NOT_ALL_DELETED: BackupStatus = {
  phase: 'error',
  message:
    'Your drive would not delete some old files. If this goes on, check that they are not locked and that this user may delete.',
};

/** Runs syncs and keeps the status. Its caller takes the turns. */
export function createSyncRunner(dependencies: BackupDependencies, gate: Gate) {
  const { db, settings, clock } = dependencies;
  const { setState, ...status } = createStore<BackupStatus>(() => ({ phase: 'off' }));
  let syncedAt = -Infinity;
  let endedInCut = false;

  function show(next: BackupStatus) {
    // These can last for days, and leave to use mobile data was given for now.
    if (['off', 'lapsed', 'paused'].includes(next.phase)) gate.allowMobileData(false);
    setState(next, true);
  }

  async function showOff() {
    await db.write('backup', emptyQueue);
    await db.write('backup', clearPause);
    show({ phase: 'off' });
  }

  const signIn = (signal: AbortSignal, mayGoOn?: () => Promise<boolean>) =>
    connect(dependencies, signal, mayGoOn);

  async function showFailure(error: unknown) {
    const setback = isDriveError(error, 'aborted') ? null : setbackOf(error);
    if (setback?.phase === 'paused') {
      // If it cannot be stored, the next run meets the same refusal.
      await db.write('backup', (sql) => writePause(sql, setback, clock.now())).catch(() => null);
    }
    show((await gate.findObstacle()) ?? setback ?? { phase: 'idle' });
  }

  /** Does work that ends in a whole sync, and shows its progress. */
  async function run<Result>(signal: AbortSignal, work: (run: SyncRun) => Promise<Result>) {
    const pace = createPace({ afterCut: endedInCut });
    const meter = createUploadMeter((progress) => show({ phase: 'running', ...progress }));
    show({ phase: 'running', bytesDone: 0, bytesTotal: 0 });
    syncedAt = -Infinity;
    try {
      await db.write('backup', clearPause);
      const syncRun = createSyncRun(await signIn(signal, gate.isOpen), pace, meter);
      const result = await work(syncRun);
      if ((await db.read(countFailed)) === 0) await settings.update({ lastBackupAt: clock.now() });
      endedInCut = false;
      gate.allowMobileData(false);

      const isFinished = syncRun.undeleted.errors().length === 0;
      if (isFinished) syncedAt = clock.now();
      show(isFinished ? { phase: 'idle' } : NOT_ALL_DELETED);
      return result;
    } catch (error) {
      endedInCut = pace.hasSeenCut();
      await db.write('backup', (sql) => requeue(sql, 'uploading'));
      throw error;
    }
  }

  return {
    status,
    show,
    showOff,
    showFailure,
    signIn,
    run,

    /** Never rejects: how it ended is in the status. */
    async syncIfDue(signal: AbortSignal, { isAskedFor }: { isAskedFor: boolean }) {
      try {
        if (!settings.getState().backupEnabled) return await showOff();
        const obstacle = await gate.findObstacle();
        const reasonToSkip = await db.write('backup', async (sql) => {
          // A run that was killed leaves documents `uploading`.
          await requeue(sql, 'uploading');
          await queueEdits(sql, clock.now());
          return findReasonToSkip(sql, { isAskedFor, obstacle, syncedAt, now: clock.now() });
        });
        if (reasonToSkip) show(reasonToSkip);
        else await run(signal, sync);
      } catch (error) {
        await showFailure(error);
      }
    },
  };
}
