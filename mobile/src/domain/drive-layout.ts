// Paths are relative to the drive's Paperpeti folder, and a folder's path ends in a slash.
export const PAGES_FOLDER = 'pages/';
export const MANIFESTS_FOLDER = 'manifests/';

const UUID = '[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}';
const PAGE_FILE_ID = new RegExp(`^(${PAGES_FOLDER}(${UUID})-${UUID})(/[0-9a-f-]+\\.jpg)?$`);
const MANIFEST_FILE_ID = new RegExp(`^${MANIFESTS_FOLDER}\\d{8}T\\d{9}Z-([0-9a-f]{64})\\.json$`);

/** Each upload has a folder of its own, so deleting an old copy can never hit a new one. */
export function pageFileId(documentId: string, uploadId: string): string {
  return `${PAGES_FOLDER}${documentId}-${uploadId}`;
}

/** A page's file id is its folder, or the one file in it if it went up whole. Null for any other path. */
export function parsePageFileId(fileId: string) {
  const [, folder, documentId, file] = PAGE_FILE_ID.exec(fileId) ?? [];
  return folder && documentId ? { folder: `${folder}/`, documentId, isWhole: Boolean(file) } : null;
}

/** Refuses any other path, so that no id can reach outside a page's own folder. */
export function pageFolder(fileId: string): string {
  const parsed = parsePageFileId(fileId);
  if (!parsed) throw new Error(`Not the file id of a page: ${fileId}`);
  return parsed.folder;
}

export function manifestFileId(time: number, sha256: string): string {
  const stamp = new Date(time).toISOString().replace(/[-:.]/g, '');
  return `${MANIFESTS_FOLDER}${stamp}-${sha256}.json`;
}

/** Null for anything that is not a manifest's file id. */
export function parseManifestFileId(fileId: string) {
  const [, sha256] = MANIFEST_FILE_ID.exec(fileId) ?? [];
  return sha256 ? { sha256 } : null;
}

export interface ListedEntry {
  name: string;
  /** Null for a folder. */
  size: number | null;
}

/** The bytes of a page from `offset` up to, but not including, `end`. */
interface Part {
  name: string;
  offset: number;
  end: number;
}

// Not .part, which Nextcloud and ownCloud keep for their own uploads and refuse.
const PART_NAME = /^(\d+)-(\d+)-[0-9a-f]+\.(?:bin|jpg)$/;

/** The parts that hold a page from its first byte with no gap. A late part can overlap others. */
export function chainParts(entries: ListedEntry[]): { parts: Part[]; end: number } {
  const furthestFirst = entries.flatMap(wholePart).sort((a, b) => b.end - a.end);
  const covering = (byte: number) =>
    furthestFirst.find((part) => part.offset <= byte && byte < part.end);

  const parts: Part[] = [];
  let end = 0;
  for (let part = covering(end); part; part = covering(end)) {
    parts.push(part);
    end = part.end;
  }
  return { parts, end };
}

// Some drives keep a cut upload, so a part counts only when it is as long as its name says.
function wholePart({ name, size }: ListedEntry): Part[] {
  const [, offset, length] = PART_NAME.exec(name) ?? [];
  if (size !== Number(length)) return [];
  return [{ name, offset: Number(offset), end: Number(offset) + size }];
}
