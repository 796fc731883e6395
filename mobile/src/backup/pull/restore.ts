// A restore is a pull of everything in a backup, with a preview before it and a result after.
import { readKnownVersions } from '@/db/backup/comparison';
import {
  hasLocalData,
  listIncompleteDocuments,
  markPagesMissingUnlessIn,
} from '@/db/backup/versions';
import type { RestorePreview, RestoreProgress, RestoreResult } from '@/domain/backup-status';
import { UserError } from '@/domain/errors/user-error';
import { slicesOf } from '@/domain/slices';
import type { PhoneServices } from '../drive/connect';
import { createSkipList } from '../drive/retries';
import { SAVED, withTime } from '../format/fields';
import { isLive } from '../format/merge';
import { isDeletion } from '../format/records';
import { measureShortfall, pull, type PullRun, totalBytes, findDifferences } from './pull';
import { type Backup, DOCUMENTS_PER_READ } from './source';

/** Lists inside the transaction, so that a page being saved just now is not taken for lost. */
function recordLostImages({ db, files }: PhoneServices): Promise<void> {
  return db.write('library', async (sql) => markPagesMissingUnlessIn(sql, await files.list()), {
    quiet: true,
  });
}

export async function summarise({ db }: PhoneServices, backup: Backup) {
  const found = {
    documents: 0,
    bytes: 0,
    bytesToDownload: 0,
    leftOut: [] as RestoreResult['leftOut'],
  };
  for (const ids of slicesOf(backup.documentIds, DOCUMENTS_PER_READ)) {
    const versions = (await backup.readDocuments(ids)).filter(isLive);
    for (const { version, lacking, isDeletedHere } of await db.read((sql) =>
      findDifferences(sql, versions),
    )) {
      if (isDeletion(version)) continue;
      found.documents += 1;
      found.bytes += totalBytes(version.pages);
      found.bytesToDownload += totalBytes(lacking);
      if (isDeletedHere) found.leftOut.push({ id: version.id, name: version.name });
    }
  }
  return found;
}

export async function previewRestore(
  phone: PhoneServices,
  backup: Backup,
): Promise<RestorePreview> {
  if (backup.documentIds.length === 0 && backup.unreadableFiles > 0)
    throw new UserError('backup_unreadable');
  await recordLostImages(phone);
  const { leftOut, ...found } = await summarise(phone, backup);
  return {
    ...found,
    backedUpAt: backup.savedAt,
    bytesShort: await measureShortfall(phone, found.bytesToDownload),
    hasLocalData: await phone.db.read(hasLocalData),
  };
}

/** The same backup, as if these documents had been recovered in it just now. */
export function withRecovered(
  { db, clock }: PhoneServices,
  backup: Backup,
  recoveredIds: string[],
): Backup {
  const recovered = new Set(recoveredIds);
  return {
    ...backup,
    async readDocuments(ids) {
      const versions = await backup.readDocuments(ids);
      if (!ids.some((id) => recovered.has(id))) return versions;
      const locals = await db.read((sql) => readKnownVersions(sql, ids));
      return versions.map((version) => {
        const local = locals.get(version.id);
        if (!recovered.has(version.id) || !local || isLive(local) || isDeletion(version))
          return version;
        return withTime(version, SAVED, Math.max(clock.now(), local.updatedAt + 1));
      });
    },
  };
}

export interface RestoreRun extends Omit<PullRun, 'source' | 'skipped'> {
  /** It is called again if pages turn out to be missing, since another phone may just have replaced them. */
  open: () => Promise<Backup>;
}

/** Carries on from wherever an earlier run stopped. A page that could not be read makes it reject. */
export async function restore(run: RestoreRun, from: RestoreProgress): Promise<RestoreResult> {
  const skipped = createSkipList();
  async function findIncomplete({ documentIds }: Backup) {
    const inBackup = new Set(documentIds);
    return (await run.db.read(listIncompleteDocuments)).filter(({ id }) => inBackup.has(id));
  }
  function throwIfSkipped() {
    const error = skipped.firstError();
    if (error) throw error;
  }

  let backup = await run.open();
  await recordLostImages(run);
  const { restored, movedToRecentlyDeleted } = await pull(
    { ...run, source: backup, skipped },
    backup.documentIds,
    from,
  );
  throwIfSkipped();

  const incompleteIds = (await findIncomplete(backup)).map(({ id }) => id);
  if (incompleteIds.length > 0 && backup.isDrive) {
    backup = await run.open();
    await pull(
      { ...run, source: backup, skipped, onProgress: () => null, keepProgress: undefined },
      incompleteIds,
    );
    throwIfSkipped();
  }

  return {
    restored,
    movedToRecentlyDeleted,
    incomplete: await findIncomplete(backup),
    leftOut: (await summarise(run, backup)).leftOut,
    unreadableFiles: backup.unreadableFiles,
  };
}
