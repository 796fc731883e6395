import { createStore } from 'zustand/vanilla';
import { awaitSetsOf, markFilesRestored } from '@/db/backup/files';
import {
  failureOf,
  NO_PROGRESS,
  type RestoreProgress,
  type RestoreState,
} from '@/domain/backup-status';
import type { Archives, CachedFile } from '@/services/archives';
import type { WakeLock } from '@/services/system';
import type { PhoneServices } from '../drive/connect';
import { previewRestore, restore, withRecovered } from '../pull/restore';
import { createTaskQueue } from '../task-queue';
import { type FileBackup, openFileBackup } from './source';

interface Dependencies {
  phone: PhoneServices;
  archives: Archives;
  wakeLock: WakeLock;
}

/** Everything that the app can ask of a restore from a file. After a kill, the user picks the file again. */
export function createFileRestorer({ phone, archives, wakeLock }: Dependencies) {
  const { setState, ...state } = createStore<RestoreState>(() => ({ phase: 'idle' }));
  const tasks = createTaskQueue();
  let copy: CachedFile | null = null;
  let backup: FileBackup | null = null;

  function show(next: RestoreState) {
    wakeLock.setHeld('restoring', next.phase === 'restoring');
    setState(next, true);
  }

  function close() {
    copy?.delete();
    copy = null;
    backup = null;
  }

  async function preview(): Promise<RestoreState> {
    if (!copy) return { phase: 'idle' };
    backup ??= await openFileBackup(copy, phone.crypto);
    return { phase: 'found', preview: await previewRestore(phone, backup) };
  }

  const showPreview = (work: () => Promise<RestoreState>) =>
    tasks.run(async () => {
      show({ phase: 'previewing' });
      await work().then(show, (error: unknown) => {
        close();
        show({ phase: 'preview_failed', failure: failureOf(error) });
      });
    });

  async function restoreChosen(signal: AbortSignal, recoveredIds: string[]): Promise<void> {
    if (!backup) return;
    const { files, faults } = backup;
    const source = withRecovered(phone, backup, recoveredIds);
    const before = state.getState();
    let progress = 'progress' in before ? before.progress : NO_PROGRESS;
    const onProgress = (next: RestoreProgress) =>
      show({ phase: 'restoring', progress: (progress = next) });

    try {
      onProgress(progress);
      await phone.db.write('backup', (sql) => awaitSetsOf(sql, files));
      const result = await restore(
        { ...phone, open: async () => source, onProgress, signal },
        progress,
      );
      if (!faults.has('file_cut'))
        await phone.db.write('backup', (sql) => markFilesRestored(sql, files));
      if (result.leftOut.length === 0) close();
      show({ phase: 'done', result: { ...result, faults: [...faults] } });
    } catch (error) {
      if (signal.aborted) return;
      const failure = failureOf(error);
      // With its copy gone, the file must be chosen again.
      show(
        failure.code === 'file_unreadable'
          ? { phase: 'preview_failed', failure }
          : { phase: 'interrupted', progress, failure },
      );
    }
  }

  return {
    state,

    /** Opens the system's picker, and finds out what the file holds. */
    choose: () =>
      showPreview(async () => {
        close();
        copy = await archives.pickFile();
        return preview();
      }),
    preview: () => showPreview(preview),

    /** Resolves when it stops: the state says why. */
    restore: () => tasks.run((signal) => restoreChosen(signal, [])),
    /** Restores documents that were left out because they had been deleted on this phone. */
    bringBack: (ids: string[]) => tasks.run((signal) => restoreChosen(signal, ids)),

    /** Stops, waits, and removes the copy of the file. Documents that have arrived stay. */
    dismiss: () =>
      tasks.preempt(async () => {
        close();
        show({ phase: 'idle' });
      }),
  };
}
