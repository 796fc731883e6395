import { millisecondsInMinute } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';
import { countFailed } from '@/db/backup/figures';
import { emptyQueue, hasWorkWaiting, queueEdits, requeue } from '@/db/backup/queue';
import { setbackOf } from '@/domain/backup-setback';
import type { BackupStatus } from '@/domain/backup-status';
import { isDriveError } from '@/domain/drive-error';
import { connect } from './connect';
import type { BackupDependencies } from './dependencies';
import type { Gate } from './gate';
import { createPace } from './sync/pace';
import { sync } from './sync/sync';
import type { SyncRun } from './sync/sync-run';
import { createUploadMeter } from './sync/upload-meter';

// With nothing to send, the drive is asked for news no more often than this.
const IDLE_SYNC_GAP_MS = 15 * millisecondsInMinute;

/** Decides whether a sync should run, runs it, and keeps the status. Its caller takes the turns. */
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
    show({ phase: 'off' });
  }

  async function signIn(signal: AbortSignal, mayGoOn?: () => Promise<boolean>) {
    const run = await connect(dependencies, signal, mayGoOn);
    if (run.isNewTarget) await settings.update({ lastBackupAt: null });
    return run;
  }

  /** Tells whether anything waits. A run that was killed leaves documents `uploading`. */
  const settleQueue = () =>
    db.write('backup', async (sql) => {
      await requeue(sql, 'uploading');
      await queueEdits(sql, clock.now());
      return hasWorkWaiting(sql);
    });

  async function showFailure(error: unknown) {
    const wasStopped = isDriveError(error, 'aborted');
    show((await gate.findObstacle()) ?? (wasStopped ? { phase: 'idle' } : setbackOf(error)));
  }

  /** Does work that ends in a whole sync, and shows its progress. */
  async function run<Result>(signal: AbortSignal, work: (run: SyncRun) => Promise<Result>) {
    const pace = createPace({ afterCut: endedInCut });
    const meter = createUploadMeter((progress) => show({ phase: 'running', ...progress }));
    show({ phase: 'running', bytesDone: 0, bytesTotal: 0 });
    syncedAt = -Infinity;
    try {
      const result = await work({ ...(await signIn(signal, gate.isOpen)), pace, meter });
      if ((await db.read(countFailed)) === 0) await settings.update({ lastBackupAt: clock.now() });
      syncedAt = clock.now();
      endedInCut = false;
      gate.allowMobileData(false);
      show({ phase: 'idle' });
      return result;
    } catch (error) {
      endedInCut = pace.hasSeenCut();
      await db.write('backup', (sql) => requeue(sql, 'uploading'));
      throw error;
    }
  }

  /** The status to show in place of a sync, or null when one should run. */
  async function findReasonToSkip(isAskedFor: boolean): Promise<BackupStatus | null> {
    const isNeeded = (await settleQueue()) || isAskedFor;
    const obstacle = await gate.findObstacle();
    if (isNeeded || obstacle?.phase === 'lapsed') return obstacle;
    const isRecent = Math.abs(clock.now() - syncedAt) < IDLE_SYNC_GAP_MS;
    return obstacle || isRecent ? { phase: 'idle' } : null;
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
        const reasonToSkip = await findReasonToSkip(isAskedFor);
        if (reasonToSkip) show(reasonToSkip);
        else await run(signal, sync);
      } catch (error) {
        await showFailure(error);
      }
    },
  };
}
