import {
  compareValues,
  DELETED,
  type Fields,
  fromFields,
  isCoverKey,
  isOrphan,
  OTHERS,
  SAVED,
  timeOf,
  toFields,
  withTime,
} from './fields';
import {
  deletionOf,
  type DocumentEntry,
  type DocumentVersion,
  type FolderVersion,
  isDeletion,
  type PageEntry,
  type PageLocation,
  pagesOf,
} from './records';

export const deletionTime = (version: DocumentVersion) =>
  isDeletion(version) ? version.updatedAt : timeOf(version, DELETED);

/** A later save in the form, or Recover, beats a deletion. Filing does not. */
export function isLive(version: DocumentVersion | null): boolean {
  return (
    version !== null && !isDeletion(version) && timeOf(version, SAVED) >= deletionTime(version)
  );
}

/** What a manifest may hold of a document. Of a deleted one, that is only its id and a time. */
export function published(version: DocumentVersion): DocumentVersion {
  return isLive(version)
    ? version
    : deletionOf({ id: version.id, updatedAt: deletionTime(version) });
}

export function isLaterLocation(a: PageLocation, b: PageLocation): boolean {
  return (a.resends - b.resends || compareValues(a.remoteFileId, b.remoteFileId)) > 0;
}

/** The pages that both versions have, and that `other` has at a later location. */
export function relocatedPages(own: DocumentVersion | null, other: DocumentVersion | null) {
  return pagesOf(other).filter((page) =>
    pagesOf(own).some((each) => each.id === page.id && isLaterLocation(page, each)),
  );
}

/** The keys of the fields in which `other` beats `own`: by its time, or in a tie by its value. */
function contest(own: DocumentEntry, other: DocumentEntry) {
  const [ownFields, otherFields] = [toFields(own), toFields(other)];
  const timed = Object.keys({ ...own.fieldTimes, ...other.fieldTimes });
  const keys = [...new Set([OTHERS, ...timed, ...ownFields.keys(), ...otherFields.keys()])];
  const lead = (key: string) =>
    timeOf(other, key) - timeOf(own, key) ||
    compareValues(otherFields.get(key), ownFields.get(key));
  return { ownFields, otherFields, keys, lost: keys.filter((key) => lead(key) > 0) };
}

function mergeEntries(a: DocumentEntry, b: DocumentEntry): DocumentEntry {
  const { ownFields, otherFields, keys, lost } = contest(a, b);
  const fields: Fields = new Map(ownFields);
  for (const key of lost) {
    if (otherFields.has(key)) fields.set(key, otherFields.get(key));
    else fields.delete(key);
  }

  const latest = (key: string) => Math.max(timeOf(a, key), timeOf(b, key));
  // A cover's time outlives its page, to show whether the phone that replaced the page knew of it.
  const isWanted = (key: string) => isCoverKey(key) || !isOrphan(key, fields);
  const timed = keys.filter((key) => latest(key) > latest(OTHERS) && isWanted(key));
  const fieldTimes = Object.fromEntries([OTHERS, ...timed].map((key) => [key, latest(key)]));
  const updatedAt = Math.max(a.updatedAt, b.updatedAt);
  const merged = fromFields(fields, { id: a.id, updatedAt, fieldTimes });

  const located = (page: PageEntry) =>
    [...a.pages, ...b.pages]
      .filter(({ id }) => id === page.id)
      .map(({ remoteFileId, resends }) => ({ ...page, remoteFileId, resends }))
      .reduce((first, second) => (isLaterLocation(second, first) ? second : first));
  return { ...merged, pages: merged.pages.map(located) };
}

/** The merge rule: in each field the newer value wins. Neither order nor repetition changes the result. */
export function mergeDocuments(a: DocumentVersion, b: DocumentVersion | null): DocumentVersion {
  if (!b) return a;
  if (!isDeletion(b)) return isDeletion(a) ? mergeDocuments(b, a) : mergeEntries(a, b);
  if (b.updatedAt <= deletionTime(a)) return a;
  return isDeletion(a) ? b : withTime(a, DELETED, b.updatedAt);
}

/** Whether merging `other` into `own` would change nothing. */
export function includes(own: DocumentVersion | null, other: DocumentVersion): boolean {
  if (!own) return false;
  if (isDeletion(other)) return deletionTime(own) >= other.updatedAt;
  if (isDeletion(own)) return false;
  const { ownFields, lost } = contest(own, other);
  const isNewCover = (key: string) => isCoverKey(key) && timeOf(other, key) > timeOf(own, key);
  const isNews = (key: string) => !isOrphan(key, ownFields) || isNewCover(key);
  return !lost.some(isNews) && relocatedPages(own, other).length === 0;
}

/** Whether a phone that holds `own` has something to take from `other`. */
export function hasNews(own: DocumentVersion | null, other: DocumentVersion): boolean {
  if (isLive(mergeDocuments(other, own))) return !includes(own, other);
  return own !== null && !isDeletion(own) && deletionTime(other) > deletionTime(own);
}

/** A folder has only its name, so the newer version wins whole. In a tie a name beats a deletion. */
export function isNewerFolder(a: FolderVersion, b: FolderVersion | undefined): boolean {
  const nameOf = (folder: FolderVersion) => (isDeletion(folder) ? null : folder.name);
  return !b || (a.updatedAt - b.updatedAt || compareValues(nameOf(a), nameOf(b))) > 0;
}

/** The newest version of each folder, by its id. */
export function mergeFolders(versions: FolderVersion[]): Map<string, FolderVersion> {
  const newest = new Map<string, FolderVersion>();
  for (const version of versions) {
    if (isNewerFolder(version, newest.get(version.id))) newest.set(version.id, version);
  }
  return newest;
}

/** The merged version of each document, by its id. */
export function mergeById(versions: DocumentVersion[], into = new Map<string, DocumentVersion>()) {
  for (const version of versions) {
    into.set(version.id, mergeDocuments(version, into.get(version.id) ?? null));
  }
  return into;
}
