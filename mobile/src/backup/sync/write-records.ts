import { readFolderStandings } from '@/db/backup/folder-versions';
import { indexManifest } from '@/db/backup/manifest-files';
import { markVersions } from '@/db/backup/queue';
import { readStandings } from '@/db/backup/standings';
import { DriveError } from '@/domain/errors/drive-error';
import { type DocumentVersion, type Manifest, parseManifest } from '@/domain/manifest';
import { packManifests } from '@/domain/manifest-packing';
import type { Sql } from '@/services/sql';
import type { DriveRun } from '../connect';
import { downloadManifest } from '../manifest-index';

/** Adds a manifest to the drive and to the index, and returns its file id. */
export async function writeManifest(
  run: DriveRun,
  manifest: Manifest,
  { readBack = false } = {},
): Promise<string> {
  const checked = parseManifest(JSON.stringify(manifest));
  if (!checked) throw new Error('A restore could not read this manifest, so it was not written.');

  const file = await run.drive.putManifest(JSON.stringify(checked));
  if (readBack && (await downloadManifest(run, file)) === null) throw new DriveError('unexpected');
  await run.db.write('backup', (sql) => indexManifest(sql, file, checked));
  return file.fileId;
}

/** Leaves out what the drive already has, and what the user has since edited or deleted. */
async function findUnwritten(sql: Sql, versions: DocumentVersion[]): Promise<DocumentVersion[]> {
  const takenAt = new Map(versions.map(({ id, updatedAt }) => [id, updatedAt]));
  const standings = await readStandings(sql, [...takenAt.keys()]);
  return standings.flatMap(({ id, local, newer }) =>
    local && local.updatedAt === takenAt.get(id) && newer === 'phone' ? [local] : [],
  );
}

/**
 * Writes the records of documents whose pages are all on the drive, and of any changed folders.
 * Only then are the documents backed up.
 */
export async function writeRecords(run: DriveRun, versions: DocumentVersion[]): Promise<void> {
  const { db, clock } = run;
  const manifests = await db.read(async (sql) => {
    const folders = await readFolderStandings(sql);
    const documents = await findUnwritten(sql, versions);
    return packManifests(
      { documents, folders: folders.newerOnPhone },
      folders.winners,
      clock.now(),
    );
  });

  for (const manifest of manifests) await writeManifest(run, manifest);
  await db.write('backup', (sql) => markVersions(sql, versions, 'backed_up'));
}
