import type { StoreApi } from 'zustand/vanilla';
import type { App } from '@/create-app';
import { readBackupStats } from '@/db/backup/queue';
import { readDocuments } from '@/db/documents';
import { listFolders } from '@/db/folders';
import { selectValues } from '@/db/select';
import type { DocumentRecord, Page } from '@/domain/document';
import type { Crypto } from '@/services/system';
import { fakeImage } from '../fakes/fake-compressor';
import { libraryShortcuts, present } from './test-library';

type Parts = App & Parameters<typeof libraryShortcuts>[0] & { crypto: Crypto };

/** Resolves the next time that backup or restore enters the phase. */
export function nextPhase<State extends { phase: string }>(
  store: Pick<StoreApi<State>, 'subscribe'>,
  phase: State['phase'],
): Promise<State> {
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (state.phase !== phase) return;
      unsubscribe();
      resolve(state);
    });
  });
}

/** What a user does with backup and sees of it, in one call each. */
export function backupShortcuts(app: Parts) {
  const { db, library, disk, crypto, premium, backup, restorer } = app;
  const shortcuts = libraryShortcuts(app);

  const records = () =>
    db.read(async (sql) =>
      readDocuments(sql, await selectValues(sql, 'SELECT id AS value FROM documents ORDER BY id')),
    );

  const everyStoredRow = () =>
    db.read(async (sql) => {
      const tables = await selectValues(
        sql,
        "SELECT name AS value FROM sqlite_schema WHERE type = 'table'",
      );
      return JSON.stringify(
        await Promise.all(tables.map((table) => sql.all(`SELECT * FROM ${table}`))),
      );
    });

  const withImageHash = async ({ fileName, ...page }: Page) => ({
    ...page,
    image: fileName && (await crypto.sha256(await disk.files.read(fileName))),
  });

  /** Every field and every image, in a form that is the same on any phone. */
  async function contentOf({ backupState, folderId, pages, ...fields }: DocumentRecord) {
    const folder = (await db.read(listFolders)).find(({ id }) => id === folderId)?.name ?? null;
    return { ...fields, folder, pages: await Promise.all(pages.map(withImageHash)) };
  }

  async function editPages(id: string, change: (firstPageId: string) => Promise<unknown>) {
    await library.drafts.startEdit(id);
    await change(present((await shortcuts.read(id)).pages[0]).id);
    await shortcuts.saveDraft(id);
  }

  return {
    ...shortcuts,
    records,
    everyStoredRow,
    contentOf,
    editPages,
    stateOf: async (id: string) => (await shortcuts.read(id)).backupState,
    status: () => backup.status.getState(),
    stats: () => db.read(readBackupStats),
    folderNames: async () => (await db.read(listFolders)).map(({ name }) => name),
    recentlyDeleted: async () => (await records()).filter(({ deletedAt }) => deletedAt !== null),
    contents: async () =>
      Promise.all((await records()).filter(({ deletedAt }) => deletedAt === null).map(contentOf)),

    addPage: (id: string, shows: string) =>
      editPages(id, () => shortcuts.addImage(id, fakeImage(shows))),
    removeFirstPage: (id: string) =>
      editPages(id, (pageId) => library.draftPages.remove(id, pageId)),

    async saveImage(image: Uint8Array, name = 'Scan'): Promise<string> {
      const id = await shortcuts.startDraft([]);
      await shortcuts.addImage(id, image);
      return shortcuts.saveDraft(id, { name });
    },

    async turnOnBackup(): Promise<void> {
      await premium.buy('premium.yearly');
      await backup.turnOn(await backup.previewDrive());
    },

    /** Rejects unless the check runs to its end. */
    async check() {
      await backup.checkBackup();
      const outcome = backup.lastCheck.getState();
      if (outcome.phase !== 'done')
        throw new Error(`The check stopped: ${JSON.stringify(outcome)}`);
      return outcome.result;
    },

    /** Restores or merges, and rejects unless that runs to its end. */
    async restoreAll() {
      await restorer.preview();
      await restorer.restore();
      const state = restorer.state.getState();
      if (state.phase !== 'done') throw new Error(`The restore stopped: ${JSON.stringify(state)}`);
      return state.result;
    },
  };
}
