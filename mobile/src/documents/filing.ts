import { editDocuments, markSettled, moveDocuments } from '@/db/document-edits';
import {
  findFolderNamed,
  groupByFolder,
  insertFolder,
  listDocumentsIn,
  liveFolderId,
  markFolderDeleted,
  updateFolderName,
} from '@/db/folders';
import { refreshSearchText } from '@/db/search-text';
import { type Folder, folderNameSchema } from '@/domain/folder';
import { UserError } from '@/domain/errors/user-error';
import { parseOrThrow } from '@/domain/validation';
import type { Sql } from '@/services/sql';
import type { LibraryDependencies } from './dependencies';

async function nameFolder(sql: Sql, id: string, typedName: string): Promise<Folder> {
  const name = parseOrThrow(folderNameSchema, typedName);
  const namesake = await findFolderNamed(sql, name);
  if (namesake && namesake.id !== id) throw new UserError('folder_exists', { name: namesake.name });
  return { id, name };
}

export function createFiling({ db, clock, crypto }: LibraryDependencies) {
  async function move(sql: Sql, documentIds: string[], folderId: string | null): Promise<void> {
    await moveDocuments(sql, documentIds, await liveFolderId(sql, folderId), clock.now());
  }

  return {
    createFolder: (name: string) =>
      db.write('library', async (sql) => {
        const folder = await nameFolder(sql, crypto.randomId(), name);
        await insertFolder(sql, folder, clock.now());
        return folder;
      }),

    renameFolder: (id: string, name: string) =>
      db.write('library', async (sql) => {
        await updateFolderName(sql, await nameFolder(sql, id, name), clock.now());
        await refreshSearchText(sql, await listDocumentsIn(sql, id));
      }),

    deleteFolder: (id: string) =>
      db.write('library', async (sql) => {
        const documentIds = await listDocumentsIn(sql, id);
        await markFolderDeleted(sql, id, clock.now());
        await refreshSearchText(sql, documentIds);
      }),

    /** Returns a function that puts each document back where it was. */
    move: (documentIds: string[], folderId: string | null) =>
      db.write('library', async (sql) => {
        const before = await groupByFolder(sql, documentIds);
        await move(sql, documentIds, folderId);
        return () =>
          db.write('library', async (laterSql) => {
            for (const group of before) await move(laterSql, group.ids, group.folderId);
          });
      }),

    setPinned: (documentId: string, pinned: boolean) =>
      db.write('library', (sql) =>
        editDocuments(sql, [documentId], clock.now(), { pinnedAt: pinned ? clock.now() : null }),
      ),

    /** Marks a document's deadline as paid or renewed, or takes the mark off. */
    setSettled: (documentId: string, settled: boolean) =>
      db.write('library', (sql) => markSettled(sql, documentId, settled, clock.now())),
  };
}
