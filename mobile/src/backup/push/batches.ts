import { compare, isRecorded, reconcile } from '@/db/backup/comparison';
import { listUnsentFolders, readDriveFolders } from '@/db/backup/manifest-index';
import { findReady, listWaiting, readPendingBytes } from '@/db/backup/queue';
import { markFailure, markUploading } from '@/db/backup/states';
import { discardPagesOf, listUnconfirmedPages, type Upload } from '@/db/backup/uploads';
import { findDeleted } from '@/db/deleted-documents';
import { DriveError, isDriveError } from '@/domain/errors/drive-error';
import type { Sql } from '@/services/sql';
import type { DriveRun } from '../drive/connect';
import { writeManifest } from '../drive/manifests';
import { mergeDocuments, mergeFolders, published } from '../format/merge';
import { isRecordable } from '../format/records';
import { packManifests } from '../format/packing';
import type { SyncRun } from '../sync';
import { forEachConcurrently } from '../task-queue';
import { sendPage } from './upload';

// On a slow link, finished documents should not wait minutes for the manifest that makes them safe.
const MANIFEST_GAP_MS = 90_000;

/** Leaves out what the drive has already, and any document that has gained a page meanwhile. */
async function planManifests(sql: Sql, ids: string[], now: number) {
  const ready = await findReady(sql, ids);
  await markUploading(sql, ready);
  // From here on their copies may be deleted at any moment, so Recover will send new ones.
  await discardPagesOf(sql, await findDeleted(sql, ready));
  const versions = (await compare(sql, ready))
    .filter((each) => !isRecorded(each))
    .flatMap(({ local, onDrive }) => (local ? [published(mergeDocuments(local, onDrive))] : []));

  const documents = versions.filter(isRecordable);
  for (const { id } of versions.filter((version) => !documents.includes(version))) {
    await markFailure(sql, id, 'failed', 'details_invalid');
  }

  const folders = await listUnsentFolders(sql);
  const known = mergeFolders([...(await readDriveFolders(sql)).values(), ...folders]);
  return packManifests({ documents, folders }, known, now);
}

/** Writes the records of these documents and of any changed folders. Only then are they backed up. */
export async function writeRecords(run: DriveRun, ids: string[]): Promise<void> {
  const { db, clock } = run;
  const manifests = await db.write('backup', (sql) => planManifests(sql, ids, clock.now()));
  for (const manifest of manifests) await writeManifest(run, manifest);

  const written = new Set(manifests.flatMap(({ documents }) => documents.map(({ id }) => id)));
  await db.write('backup', (sql) =>
    reconcile(
      sql,
      ids.filter((id) => !written.has(id)),
    ),
  );
}

/** Sends the next queued documents, the newest first: their pages, and only then their records. */
export async function sendBatch(run: SyncRun): Promise<void> {
  const { db, clock, progress } = run;
  const ids = await db.read((sql) => listWaiting(sql, 'saved', run));
  const pages = await db.read((sql) => listUnconfirmedPages(sql, ids));

  // What an earlier sync sent of these pages counts as done, so that the bar resumes as they do.
  const { sent, left } = await db.read(readPendingBytes);
  progress.bytesDone = Math.max(progress.bytesDone, sent);
  progress.bytesTotal = progress.bytesDone + left;
  function onBytesSent(bytes: number) {
    progress.bytesDone += bytes;
    run.show({ phase: 'running', ...progress });
  }
  onBytesSent(0);

  const unsent = new Set(pages);
  const unrecorded = new Set(ids);
  let recordedAt = clock.uptime();

  async function recordFinishedDocuments() {
    const unfinished = new Set([...unsent].map((page) => page.documentId));
    const finished = [...unrecorded].filter((id) => !unfinished.has(id));
    if (finished.length === 0) return;
    finished.forEach((id) => unrecorded.delete(id));
    recordedAt = clock.uptime();
    await writeRecords(run, finished);
    await run.onBackedUp();
  }

  async function send(page: Upload) {
    const { documentId } = page;
    await db.write('backup', (sql) => markUploading(sql, [documentId]));
    const failure = await run.skipped.attempt(page.id, () =>
      sendPage({ ...run, onBytesSent }, page),
    );
    if (failure instanceof DriveError) {
      await db.write('backup', (sql) => markFailure(sql, documentId, 'uploading', failure.code));
    } else if (failure) {
      await db.write('backup', (sql) => markFailure(sql, documentId, 'failed', failure));
    } else {
      unsent.delete(page);
    }

    if (clock.uptime() - recordedAt >= MANIFEST_GAP_MS) await recordFinishedDocuments();
  }

  try {
    await forEachConcurrently(pages, send);
  } catch (error) {
    // A drive too full for the next page may still have room to record those that arrived.
    if (isDriveError(error, 'full', 'refused')) await recordFinishedDocuments();
    throw error;
  }
  await recordFinishedDocuments();
}
