import { readDriveVersions } from '@/db/backup/comparison';
import {
  listFilesHoldingErased,
  listRecordIds,
  readDriveFolders,
  readLatestExport,
} from '@/db/backup/manifest-index';
import { parseManifestFileId } from '@/domain/drive-layout';
import type { DriveRun } from '../drive/connect';
import { download, downloadPage } from '../drive/download';
import { refreshIndex } from '../drive/manifests';
import { mergeById } from '../format/merge';
import {
  type DocumentVersion,
  type FolderVersion,
  type PageEntry,
  parseJson,
  parseManifest,
} from '../format/records';

/** So many are worked through between two calls to SQLite, which is when the screen gets its turn. */
export const DOCUMENTS_PER_READ = 50;

/** Where a pull reads from. */
export interface Source {
  /** Only a page that was read from the drive counts as backed up, or as lost. */
  isDrive: boolean;
  readFolders(): Promise<FolderVersion[]>;
  /** The merged version of each that it has. */
  readDocuments(ids: string[]): Promise<DocumentVersion[]>;
  /** Null when the page is gone or damaged. A failure to read it rejects. */
  readPage(page: PageEntry, onProgress: (held: number) => void): Promise<Uint8Array | null>;
}

/** A source with its table of contents, which is what a restore reads. */
export interface Backup extends Source {
  documentIds: string[];
  savedAt: number;
  unreadableFiles: number;
}

/** The drive as the index has it. */
export function driveSource(run: DriveRun): Source {
  return {
    isDrive: true,
    readFolders: async () => [...(await run.db.read(readDriveFolders)).values()],
    readDocuments: async (ids) => [
      ...(await run.db.read((sql) => readDriveVersions(sql, ids))).values(),
    ],
    readPage: (page, onProgress) => downloadPage(run, page, onProgress),
  };
}

/** The index keeps nothing of documents that were erased here, and a restore must offer them too. */
async function readUnindexed(run: DriveRun): Promise<Map<string, DocumentVersion>> {
  const versions = new Map<string, DocumentVersion>();
  for (const file of await run.db.read(listFilesHoldingErased)) {
    const bytes = await download(run, { sha256: '', ...file, ...parseManifestFileId(file.fileId) });
    mergeById((bytes && parseManifest(parseJson(bytes)))?.documents ?? [], versions);
  }
  return versions;
}

/** Null only when the drive itself says that it holds no manifest. */
export async function openDriveBackup(run: DriveRun): Promise<Backup | null> {
  const { readableFiles, unreadableFiles } = await refreshIndex(run);
  if (readableFiles === 0 && unreadableFiles === 0) return null;

  const source = driveSource(run);
  const unindexed = await readUnindexed(run);
  const indexedIds = await run.db.read((sql) => listRecordIds(sql, 'documents'));
  return {
    ...source,
    async readDocuments(ids) {
      const versions = [
        ...(await source.readDocuments(ids)),
        ...ids.flatMap((id) => unindexed.get(id) ?? []),
      ];
      return [...mergeById(versions).values()];
    },
    documentIds: [...new Set([...indexedIds, ...unindexed.keys()])],
    savedAt: await run.db.read(readLatestExport),
    unreadableFiles,
  };
}
