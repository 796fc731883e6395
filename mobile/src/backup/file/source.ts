import pLimit from 'p-limit';
import type { FileOfSet } from '@/domain/backup-status';
import {
  chainParts,
  MANIFESTS_FOLDER,
  pageFolder,
  PAGES_FOLDER,
  parseManifestFileId,
} from '@/domain/drive-layout';
import { type ErrorCode, UserError } from '@/domain/errors/user-error';
import { inSlices } from '@/domain/slices';
import type { CachedFile } from '@/services/archives';
import type { Crypto } from '@/services/system';
import { mergeById, mergeFolders } from '../format/merge';
import {
  type DocumentVersion,
  type FolderVersion,
  LARGEST_MANIFEST_BYTES,
  LARGEST_PAGE_BYTES,
  type PageEntry,
  pagesOf,
  parseJson,
  parseManifest,
  withoutLocations,
} from '../format/records';
import type { Backup } from '../pull/source';
import { fileOfSetSchema, isSavedFile, isSetEntry } from './layout';
import { readZip, type ZipEntry } from './zip/reader';

export interface FileBackup extends Backup {
  /** More than one if a set was zipped as one file, and none for a drive's folder. */
  files: FileOfSet[];
  /** Why parts of it were passed over. It grows as pages are read. */
  faults: Set<ErrorCode>;
}

const CLIMBS_OUT = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

/** A computer may have put any folders around ours. */
const pathFrom = (folder: string, { path }: ZipEntry) =>
  path.slice(Math.max(0, path.lastIndexOf(folder)));

function groupBy<Key>(entries: ZipEntry[], keyOf: (entry: ZipEntry) => Key): Map<Key, ZipEntry[]> {
  const groups = new Map<Key, ZipEntry[]>();
  for (const entry of entries) {
    const group = groups.get(keyOf(entry)) ?? [];
    groups.set(keyOf(entry), group);
    group.push(entry);
  }
  return groups;
}

/** Finds a page by its size and hash, since a computer or its user may have changed any name. */
function createPageFinder(entries: ZipEntry[], crypto: Crypto) {
  const unreadBySize = groupBy(entries, ({ size }) => size);
  const byHash = new Map<string, ZipEntry>();
  const byDriveFolder = groupBy(entries, (entry) =>
    pathFrom(PAGES_FOLDER, entry).replace(/[^/]*$/, ''),
  );

  async function findWhole({ bytes: size, sha256 }: PageEntry): Promise<Uint8Array | null> {
    const known = byHash.get(sha256);
    if (known) return known.read();
    const unread = unreadBySize.get(size) ?? [];
    for (let entry = unread.shift(); entry; entry = unread.shift()) {
      const bytes = entry.read();
      if (bytes) byHash.set(await crypto.sha256(bytes), entry);
      if (byHash.has(sha256)) return bytes;
    }
    return null;
  }

  /** A drive's folder holds some pages in parts. */
  async function joinParts({
    remoteFileId,
    bytes: size,
    sha256,
  }: PageEntry): Promise<Uint8Array | null> {
    const listed = (remoteFileId && byDriveFolder.get(pageFolder(remoteFileId))) || [];
    const named = listed.map((entry) => ({ ...entry, name: entry.path.replace(/.*\//, '') }));
    const { parts, end } = chainParts(named);
    if (end !== size) return null;

    const image = new Uint8Array(size);
    for (const { name, offset } of parts) {
      const entry = named.find((each) => each.name === name);
      image.set(entry?.read() ?? [], offset);
    }
    return (await crypto.sha256(image)) === sha256 ? image : null;
  }

  const enqueue = pLimit(1);
  return (page: PageEntry) => enqueue(async () => (await joinParts(page)) ?? findWhole(page));
}

async function readManifests(entries: ZipEntry[], crypto: Crypto) {
  const documents = new Map<string, DocumentVersion>();
  const folders: FolderVersion[] = [];
  const isReadable = new Map<string, boolean>();
  let savedAt = -Infinity;

  const listed = entries.flatMap((entry) => {
    const named = parseManifestFileId(pathFrom(MANIFESTS_FOLDER, entry));
    return named ? [{ ...entry, ...named }] : [];
  });
  await inSlices(listed, 1, async ([entry]) => {
    if (!entry || isReadable.get(entry.sha256)) return;
    const bytes = entry.size <= LARGEST_MANIFEST_BYTES ? entry.read() : null;
    const manifest =
      bytes && (await crypto.sha256(bytes)) === entry.sha256
        ? parseManifest(parseJson(bytes))
        : null;
    isReadable.set(entry.sha256, manifest !== null);
    if (!manifest) return;
    mergeById(manifest.documents, documents);
    folders.push(...manifest.folders);
    savedAt = Math.max(savedAt, manifest.exportedAt);
  });

  const unreadableFiles = [...isReadable.values()].filter((each) => !each).length;
  return {
    documents,
    folders,
    savedAt,
    unreadableFiles,
    readableFiles: isReadable.size - unreadableFiles,
  };
}

/** The entry unless it must be passed over. Whatever is wrong with it, now or when it is read, joins `faults`. */
function vetted(entry: ZipEntry, faults: Set<ErrorCode>): ZipEntry[] {
  // No entry is ever written under its own path. One that tries for that shows tampering all the same.
  const climbsOut = CLIMBS_OUT.test(entry.path);
  const isTooLarge = entry.size > LARGEST_PAGE_BYTES;
  if (climbsOut) faults.add('file_unsafe_path');
  if (isTooLarge) faults.add('file_entry_too_large');

  function read() {
    const bytes = entry.read();
    if (!bytes) faults.add('file_entry_damaged');
    return bytes;
  }
  return climbsOut || isTooLarge ? [] : [{ ...entry, read }];
}

/** Reads a saved file, one that a computer has zipped again, or a ZIP of a drive's folder. */
export async function openFileBackup(file: CachedFile, crypto: Crypto): Promise<FileBackup> {
  const zip = readZip(file);
  if (!zip) throw new UserError('file_foreign');
  if (zip.entries.some((entry) => entry.isEncrypted)) throw new UserError('file_encrypted');

  const faults = new Set<ErrorCode>(zip.isCut ? ['file_cut'] : []);
  const entries = zip.entries.flatMap((entry) => vetted(entry, faults));

  const { documents, folders, readableFiles, ...found } = await readManifests(entries, crypto);
  if (readableFiles === 0) {
    // Cloud drives download several files as one ZIP of them.
    if (entries.some(({ path }) => isSavedFile(path))) throw new UserError('file_nested');
    const [fault] = faults;
    throw new UserError(fault ?? (found.unreadableFiles > 0 ? 'file_damaged' : 'file_foreign'));
  }

  const files: FileOfSet[] = [];
  for (const entry of entries.filter(({ path }) => isSetEntry(path))) {
    const bytes = entry.read();
    const { data } = fileOfSetSchema.safeParse(bytes && parseJson(bytes));
    if (data) files.push(data);
  }

  const findPage = createPageFinder(entries, crypto);
  const located = new Map([...documents.values()].flatMap(pagesOf).map((page) => [page.id, page]));
  return {
    ...found,
    files,
    faults,
    isDrive: false,
    documentIds: [...documents.keys()],
    readFolders: async () => [...mergeFolders(folders).values()],
    readDocuments: async (ids) =>
      ids.flatMap((id) => documents.get(id) ?? []).map(withoutLocations),
    readPage: (page) => findPage(located.get(page.id) ?? page),
  };
}
