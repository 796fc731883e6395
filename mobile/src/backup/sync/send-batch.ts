import { readPendingBytes } from '@/db/backup/figures';
import { markVersions, takeBatch } from '@/db/backup/queue';
import { listUploads, type Upload } from '@/db/backup/uploads';
import { inLanes } from '../lanes';
import { sendPage } from './send-page';
import type { SyncRun } from './sync-run';
import { writeRecords } from './write-records';

// On a slow link, finished documents should not wait minutes for the manifest that makes them safe.
const PAGE_BYTES_PER_MANIFEST = 4 * 1024 * 1024;

/** Sends the next queued documents: their pages first, and only then their records. */
export async function sendBatch(run: SyncRun): Promise<void> {
  const { db, meter } = run;
  const { versions, uploads } = await db.write('backup', async (sql) => {
    const taken = await takeBatch(sql);
    meter.expect(await readPendingBytes(sql));
    return {
      versions: taken,
      uploads: await listUploads(
        sql,
        taken.map(({ id }) => id),
      ),
    };
  });

  const unsent = new Set(uploads);
  const unrecorded = new Set(versions);
  let bytesSinceManifest = 0;

  async function recordFinishedDocuments() {
    const unfinished = new Set([...unsent].map((page) => page.documentId));
    const finished = [...unrecorded].filter(({ id }) => !unfinished.has(id));
    if (finished.length === 0) return;
    finished.forEach((version) => unrecorded.delete(version));
    bytesSinceManifest = 0;
    await writeRecords(run, finished);
  }

  async function send(page: Upload) {
    const owner = versions.filter(({ id }) => id === page.documentId);
    await db.write('backup', (sql) => markVersions(sql, owner, 'uploading'));
    const outcome = await sendPage(run, page);
    if (outcome === 'sent') unsent.delete(page);
    if (outcome === 'failed') await db.write('backup', (sql) => markVersions(sql, owner, 'failed'));

    bytesSinceManifest += page.bytes - page.uploadedBytes;
    if (bytesSinceManifest >= PAGE_BYTES_PER_MANIFEST) await recordFinishedDocuments();
  }

  try {
    await inLanes(uploads, send);
  } finally {
    // A drive too full for the next page may still have room to record those that arrived.
    await recordFinishedDocuments();
  }
}
