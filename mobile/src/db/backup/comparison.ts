// Compares this phone's documents with the drive's, and keeps all that follows from that up to date.
import { millisecondsInDay, minTime } from 'date-fns/constants';
import {
  hasNews,
  includes,
  isLive,
  isNewerFolder,
  mergeById,
  mergeDocuments,
  published,
  relocatedPages,
} from '@/backup/format/merge';
import {
  type DocumentVersion,
  type FolderVersion,
  isDeletion,
  type Manifest,
  pagesOf,
} from '@/backup/format/records';
import { slicesOf } from '@/domain/slices';
import type { ManifestFile } from '@/services/cloud-drive';
import type { Sql } from '@/services/sql';
import { JSON_LIST } from '../select';
import {
  deleteManifest,
  eraseRecords,
  insertManifest,
  listRecordIds,
  readDriveFolders,
  readRecords,
  setExpiries,
} from './manifest-index';
import { markBackedUp } from './states';
import { addObsoleteFiles, relocatePage, unconfirmPagesOf } from './uploads';
import { listLocalPages, readLocalVersions } from './versions';

/** Text that was edited out leaves the drive within a week, even if a sync comes two days late. */
export const OUTDATED_RECORD_LIFE_MS = 5 * millisecondsInDay;

// Comparing a whole manifest's documents at once would hold the screen for several frames.
const DOCUMENTS_PER_SLICE = 25;

export interface Comparison {
  id: string;
  local: DocumentVersion | null;
  onDrive: DocumentVersion | null;
}

export async function readDriveVersions(sql: Sql, ids: string[]) {
  return mergeById((await readRecords(sql, 'documents', ids)).map(({ version }) => version));
}

export async function compare(sql: Sql, ids: string[]): Promise<Comparison[]> {
  const local = await readLocalVersions(sql, ids);
  const onDrive = await readDriveVersions(sql, ids);
  return ids.map((id) => ({ id, local: local.get(id) ?? null, onDrive: onDrive.get(id) ?? null }));
}

/** This phone's versions by id, and the drive's deletions of documents that it never had. */
export async function readKnownVersions(sql: Sql, ids: string[]) {
  const known = await readLocalVersions(sql, ids);
  const onDrive = await readDriveVersions(
    sql,
    ids.filter((id) => !known.has(id)),
  );
  return mergeById([...onDrive.values()].map(published).filter(isDeletion), known);
}

export function isLiveOnceMerged({ local, onDrive }: Comparison): boolean {
  if (isLive(local) && isLive(onDrive)) return true;
  return isLive(local ? mergeDocuments(local, onDrive) : onDrive);
}

/** Whether the drive's manifests say all that this phone knows of the document. */
export const isRecorded = ({ local, onDrive }: Comparison) =>
  !local || includes(onDrive, published(local));

const isDeletedElsewhere = (each: Comparison) => isLive(each.local) && !isLiveOnceMerged(each);

/** The details of something deleted go at once. */
function expiryOf(outdated: DocumentVersion | FolderVersion, current: typeof outdated): number {
  return isDeletion(current) && !isDeletion(outdated)
    ? minTime
    : current.updatedAt + OUTDATED_RECORD_LIFE_MS;
}

/** Marks the records that others have overtaken, and the copies of pages that only those name. */
async function expireRecords(sql: Sql, comparisons: Comparison[]): Promise<void> {
  const records = await readRecords(
    sql,
    'documents',
    comparisons.map(({ id }) => id),
  );
  const byId = new Map(comparisons.map((each) => [each.id, each]));

  const changed = records.flatMap(({ key, version, ...record }) => {
    const comparison = byId.get(version.id);
    if (!comparison?.onDrive) return [];
    const { local, onDrive } = comparison;
    const isErased =
      local !== null && isDeletion(local) && !isDeletion(version) && !isLiveOnceMerged(comparison);
    const current = isErased ? local : published(onDrive);
    // Further edits must not put off the removal of what the first took out.
    const due = Math.min(expiryOf(version, current), record.expiresAt ?? Infinity);
    const expiresAt = includes(version, current) ? null : due;
    return isErased || expiresAt !== record.expiresAt
      ? [{ key, version, current, expiresAt, isErased }]
      : [];
  });
  if (changed.length === 0) return;

  const fileIdsIn = (version: DocumentVersion) =>
    pagesOf(version).flatMap((page) => page.remoteFileId ?? []);
  const obsolete = changed.flatMap(({ version, current }) =>
    fileIdsIn(version)
      .filter((fileId) => !fileIdsIn(current).includes(fileId))
      .map((fileId) => ({ fileId, documentId: version.id })),
  );
  await addObsoleteFiles(sql, obsolete);
  await setExpiries(sql, changed);
  await eraseRecords(
    sql,
    changed.filter(({ isErased }) => isErased).map(({ key }) => key),
  );
}

async function recordIncoming(sql: Sql, ids: string[], comparisons: Comparison[]): Promise<void> {
  const unfetched = (await listLocalPages(sql, ids)).filter(
    (page) => !page.fileName && !page.isLost,
  );
  const lacksPage = ({ local, onDrive }: Comparison) =>
    isLive(local) && pagesOf(onDrive).some((page) => unfetched.some(({ id }) => id === page.id));

  const incoming = comparisons
    .filter((each) => each.onDrive && (hasNews(each.local, each.onDrive) || lacksPage(each)))
    .map((each) => [each.id, isDeletedElsewhere(each)]);
  await sql.run(`DELETE FROM incoming_documents WHERE id IN ${JSON_LIST}`, [JSON.stringify(ids)]);
  await sql.run('INSERT INTO incoming_documents SELECT key, value FROM json_each(?)', [
    JSON.stringify(Object.fromEntries(incoming)),
  ]);
}

async function reconcileSlice(sql: Sql, ids: string[]): Promise<void> {
  let comparisons = await compare(sql, ids);

  const relocated = comparisons
    .filter(({ local }) => isLive(local))
    .flatMap(({ local, onDrive }) => relocatedPages(local, onDrive));
  for (const page of relocated) await relocatePage(sql, page);
  if (relocated.length > 0) comparisons = await compare(sql, ids);

  const recorded = comparisons.filter((each) => isRecorded(each) && !isDeletedElsewhere(each));
  await recordIncoming(sql, ids, comparisons);
  await markBackedUp(
    sql,
    ids,
    recorded.map(({ id }) => id),
  );
  await expireRecords(sql, comparisons);
}

/** Call it after any change that a sync makes to documents, their pages or their indexed records. */
export async function reconcile(sql: Sql, ids: string[]): Promise<void> {
  for (const slice of slicesOf(ids, DOCUMENTS_PER_SLICE)) await reconcileSlice(sql, slice);
}

export async function indexManifest(sql: Sql, file: ManifestFile, manifest: Manifest) {
  await insertManifest(sql, file, manifest);
  await reconcile(sql, [...new Set(manifest.documents.map(({ id }) => id))]);
}

/** A document that only this file recorded is no longer backed up. */
export async function unindexManifest(sql: Sql, fileId: string): Promise<void> {
  const ids = await listRecordIds(sql, 'documents', [fileId]);
  await deleteManifest(sql, fileId);
  // Whatever took a record away, such as a drive restored from a snapshot, may have taken its pages too.
  const unrecorded = (await compare(sql, ids)).filter((each) => !isRecorded(each));
  await unconfirmPagesOf(
    sql,
    unrecorded.map(({ id }) => id),
  );
  await reconcile(sql, ids);
}

/** Every manifest repeats the folders that it names, so their records are compared all at once. */
export async function expireFolderRecords(sql: Sql): Promise<void> {
  const folders = await readDriveFolders(sql);
  const bodies = await sql.all<{ body: string; expiresAt: number | null }>(
    "SELECT DISTINCT body, expires_at AS expiresAt FROM manifest_records WHERE kind = 'folders'",
  );
  for (const { body, expiresAt } of bodies) {
    const version = JSON.parse(body) as FolderVersion;
    const current = folders.get(version.id) ?? version;
    const due = isNewerFolder(current, version) ? expiryOf(version, current) : null;
    if (due === expiresAt) continue;
    await sql.run(
      "UPDATE manifest_records SET expires_at = ? WHERE kind = 'folders' AND id = ? AND body = ?",
      [due, version.id, body],
    );
  }
}
