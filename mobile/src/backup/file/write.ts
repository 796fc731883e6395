import { listDocumentSizes } from '@/db/backup/files';
import { readLocalFolders } from '@/db/backup/folders';
import { readLocalVersions } from '@/db/backup/versions';
import { readDocuments } from '@/db/documents';
import type { FileOfSet } from '@/domain/backup-status';
import type { Page } from '@/domain/document';
import { manifestFileId } from '@/domain/drive-layout';
import { slicesOf } from '@/domain/slices';
import type { CachedFile } from '@/services/archives';
import type { PhoneServices } from '../drive/connect';
import { isLive, mergeFolders } from '../format/merge';
import { packManifests } from '../format/packing';
import { isDeletion, type Records, withoutLocations } from '../format/records';
import { DOCUMENTS_PER_READ } from '../pull/source';
import { createPathNamer, README, setEntryPath } from './layout';
import { createZipWriter } from './zip/writer';

// Many apps refuse a larger file, and sending one again costs too much.
const LARGEST_FILE_BYTES = 500_000_000;
// More than a document's record and names can come to. It also keeps the entries under ZIP's limit.
const OVERHEAD_PER_DOCUMENT = 100_000;
// A phone needs room for the file being made, and for one that another app is still reading.
const SHARE_OF_FREE_SPACE = 1 / 3;
const SMALLEST_LIMIT_BYTES = 20_000_000;

export interface PlannedFile extends FileOfSet {
  documentIds: string[];
  bytes: number;
  /** Shared by the set, so that no two of its files have a page at one path. */
  pathsFor: ReturnType<typeof createPathNamer>;
}

/** Shares the library out among files. A document is never split between two. */
export async function planFiles({
  db,
  files,
  clock,
  crypto,
}: PhoneServices): Promise<PlannedFile[]> {
  const room = Math.max(SMALLEST_LIMIT_BYTES, (await files.freeBytes()) * SHARE_OF_FREE_SPACE);
  const limit = Math.min(LARGEST_FILE_BYTES, room);

  let last = { documentIds: [] as string[], bytes: 0 };
  const groups = [last];
  for (const { id, bytes } of await db.read(listDocumentSizes)) {
    const overhead = (last.documentIds.length + 1) * OVERHEAD_PER_DOCUMENT;
    if (last.documentIds.length > 0 && last.bytes + bytes + overhead > limit) {
      last = { documentIds: [], bytes: 0 };
      groups.push(last);
    }
    last.documentIds.push(id);
    last.bytes += bytes;
  }

  const set = {
    setId: crypto.randomId(),
    total: groups.length,
    savedAt: clock.now(),
    pathsFor: createPathNamer(),
  };
  return groups.map((group, index) => ({ ...set, ...group, number: index + 1 }));
}

interface Progress {
  signal: AbortSignal;
  onBytes: (bytesDone: number) => void;
}

/**
 * Writes one file of a set. The manifests come first, so that a copy which is cut short still
 * restores the pages that it has. It stops early, unfinished, when the signal is aborted.
 */
export async function writeFile(
  phone: PhoneServices,
  plan: PlannedFile,
  file: CachedFile,
  { signal, onBytes }: Progress,
) {
  const { db, files, crypto } = phone;
  const { documentIds, bytes, pathsFor, ...fileOfSet } = plan;
  const zip = createZipWriter(file);
  const utf8 = (text: string) => new TextEncoder().encode(text);
  const folders = mergeFolders(
    (await db.read(readLocalFolders)).filter((folder) => !isDeletion(folder)),
  );

  async function addManifests(records: Records) {
    for (const manifest of packManifests(records, folders, plan.savedAt)) {
      const json = utf8(JSON.stringify(manifest));
      zip.add(manifestFileId(plan.savedAt, await crypto.sha256(json)), json, plan.savedAt);
    }
  }

  zip.add(README.path, utf8(README.text), plan.savedAt);
  zip.add(setEntryPath(plan), utf8(JSON.stringify(fileOfSet)), plan.savedAt);
  await addManifests({ documents: [], folders: [...folders.values()] });

  const saved: { id: string; updatedAt: number }[] = [];
  const pages: (Page & { path: string; createdAt: number })[] = [];
  for (const ids of slicesOf(documentIds, DOCUMENTS_PER_READ)) {
    const { records, versions } = await db.read(async (sql) => ({
      records: (await readDocuments(sql, ids)).filter(({ deletedAt }) => deletedAt === null),
      versions: [...(await readLocalVersions(sql, ids)).values()].filter(isLive),
    }));
    await addManifests({ documents: versions.map(withoutLocations), folders: [] });

    for (const { id, updatedAt, createdAt, ...record } of records) {
      const folder = folders.get(record.folderId ?? '');
      const paths = pathsFor(
        folder && !isDeletion(folder) ? folder.name : null,
        record.name,
        record.pages.length,
      );
      pages.push(
        ...record.pages.map((page, index) => ({ ...page, createdAt, path: paths[index] ?? '' })),
      );
      saved.push({ id, updatedAt });
    }
  }

  let bytesDone = 0;
  let pagesLeftOut = 0;
  for (const page of pages) {
    if (signal.aborted) break;
    const image = page.fileName ? await files.read(page.fileName).catch(() => null) : null;
    if (image && (await crypto.sha256(image)) === page.sha256)
      zip.add(page.path, image, page.createdAt);
    else pagesLeftOut += 1;
    onBytes((bytesDone += page.bytes));
  }
  await zip.end();
  return { saved, pagesLeftOut };
}
