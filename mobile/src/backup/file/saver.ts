import { createStore } from 'zustand/vanilla';
import { markCopied } from '@/db/backup/files';
import { failureOf, type FileSaveState } from '@/domain/backup-status';
import { UserError } from '@/domain/errors/user-error';
import type { Archives, CachedFile, PickedFolder } from '@/services/archives';
import type { Sharing } from '@/services/sharing';
import type { WakeLock } from '@/services/system';
import type { PhoneServices } from '../drive/connect';
import { measureShortfall } from '../pull/pull';
import { createTaskQueue } from '../task-queue';
import { fileNameOf } from './layout';
import { planFiles, type PlannedFile, writeFile } from './write';

interface Dependencies {
  phone: PhoneServices;
  archives: Archives;
  sharing: Sharing;
  wakeLock: WakeLock;
}

/** Saves everything to files, one at a time, and hands each to a folder or to the share sheet. */
export function createFileSaver({ phone, archives, sharing, wakeLock }: Dependencies) {
  const { setState, ...state } = createStore<FileSaveState>(() => ({ phase: 'idle' }));
  const tasks = createTaskQueue();
  // The app that took a file may go on reading it, so it stays until its room is needed or a sweep comes.
  const sharedFiles: CachedFile[] = [];
  let onAnswer: ((wasKept: boolean) => void) | undefined;

  function show(next: FileSaveState) {
    wakeLock.setHeld('saving', next.phase === 'saving');
    setState(next, true);
  }

  async function makeRoom(bytes: number): Promise<void> {
    while (sharedFiles.length > 0 && (await measureShortfall(phone, bytes)) > 0)
      sharedFiles.shift()?.delete();
    const shortfall = await measureShortfall(phone, bytes);
    if (shortfall > 0) throw new UserError('no_room_to_save', { bytes: shortfall });
  }

  /** The share sheet closes alike whether or not the file went anywhere, so the user is asked. */
  async function share(file: CachedFile, plan: PlannedFile, signal: AbortSignal): Promise<boolean> {
    sharedFiles.push(file);
    await sharing.shareArchive(file.uri);
    if (signal.aborted) return false;
    return new Promise((resolve) => {
      onAnswer = resolve;
      show({ phase: 'shared', file: plan });
    });
  }

  /** Null when the file was not kept. */
  async function saveOne(plan: PlannedFile, folder: PickedFolder | null, signal: AbortSignal) {
    const onBytes = (bytesDone: number) =>
      show({ phase: 'saving', file: plan, bytesDone, bytesTotal: plan.bytes });
    onBytes(0);
    await makeRoom(plan.bytes);
    const file = archives.create(fileNameOf(plan));
    try {
      const written = await writeFile(phone, plan, file, { signal, onBytes });
      if (signal.aborted) return null;
      if (folder) await folder.takeCopyOf(file);
      else if (!(await share(file, plan, signal))) return null;
      await phone.db.write('backup', (sql) => markCopied(sql, written.saved));
      return written;
    } finally {
      if (!sharedFiles.includes(file)) file.delete();
    }
  }

  async function saveAll(folder: PickedFolder | null, signal: AbortSignal): Promise<FileSaveState> {
    const total = { documents: 0, files: 0, pagesLeftOut: 0 };
    for (const plan of await planFiles(phone)) {
      let written = null;
      while (!written && !signal.aborted) written = await saveOne(plan, folder, signal);
      if (!written) return { phase: 'idle' };
      total.documents += written.saved.length;
      total.files += 1;
      total.pagesLeftOut += written.pagesLeftOut;
    }
    return { phase: 'done', ...total };
  }

  const save = (folder: PickedFolder | null) =>
    tasks.run((signal) =>
      saveAll(folder, signal).then(show, (error: unknown) =>
        show({ phase: 'failed', failure: failureOf(error) }),
      ),
    );

  return {
    state,

    /** These two resolve when saving stops: the state says why. */
    share: () => save(null),
    async saveToFolder(): Promise<void> {
      const folder = await archives.pickFolder();
      if (folder) await save(folder);
    },

    /** Whether the file that was just shared is kept somewhere. If not, it is offered again. */
    answer: (wasKept: boolean) => onAnswer?.(wasKept),

    /** Stops, and removes the file being made. */
    cancel: (): Promise<void> => {
      const stopped = tasks.preempt(async () => show({ phase: 'idle' }));
      onAnswer?.(false);
      return stopped;
    },
  };
}
