import { localFolderId } from '@/db/backup/folder-versions';
import { claimsPageOfAnother, markSameAsDrive, takeDeletion } from '@/db/backup/merged-documents';
import { forgetRemovedPage } from '@/db/backup/removed-pages';
import type { RestoreOutcome } from '@/db/backup/restore-job';
import { noteConfirmedBytes } from '@/db/backup/uploads';
import { writeDocument } from '@/db/documents';
import { writePages } from '@/db/pages';
import type { DocumentRecord, Page } from '@/domain/document';
import { type DocumentVersion, isDeletion } from '@/domain/manifest';
import type { Sql } from '@/services/sql';
import type { DriveRun } from '../connect';
import type { FetchedPage } from './fetch-page';

export interface Merge {
  id: string;
  previous: DocumentRecord | null;
  /** The drive's version, or null when this phone's is as new. */
  incoming: DocumentVersion | null;
  /** Those of the version that wins. */
  pages: FetchedPage[];
}

type Services = Pick<DriveRun, 'clock' | 'crypto'>;

const imagesIn = (pages: Page[]) => pages.flatMap((page) => (page.fileName ? [page.sha256] : []));

/** Keeps a version that is about to lose pages in Recently deleted, as a document of its own. */
async function setAside(sql: Sql, record: DocumentRecord, { clock, crypto }: Services) {
  const copy: DocumentRecord = {
    ...record,
    id: crypto.randomId(),
    deletedAt: record.deletedAt ?? clock.now(),
    backupState: 'local',
    pages: record.pages.map((page) => ({ ...page, id: crypto.randomId() })),
  };
  await writeDocument(sql, copy, () => crypto.randomId());
}

async function noteWhatDriveHolds(sql: Sql, { id, pages }: Merge) {
  for (const { page, bytesOnDrive } of pages) {
    await noteConfirmedBytes(sql, { ...page, documentId: id }, bytesOnDrive);
    await forgetRemovedPage(sql, page.id);
  }
}

/** Stores the winning version with the time that it came with, so a merge is never an edit. */
export async function mergeDocument(
  sql: Sql,
  merge: Merge,
  services: Services,
): Promise<RestoreOutcome> {
  const { id, previous, incoming } = merge;
  const pages = merge.pages.map(({ page }) => page);
  const wasInLibrary = previous?.deletedAt === null;

  if (!incoming) {
    if (wasInLibrary) await writePages(sql, id, pages);
    await noteWhatDriveHolds(sql, merge);
    return { wasRestored: merge.pages.some(({ image }) => image), wasSetAside: false };
  }

  if (isDeletion(incoming)) {
    if (previous) await takeDeletion(sql, incoming, services.clock.now());
    return { wasRestored: false, wasSetAside: wasInLibrary };
  }

  // No phone writes such a record, and storing it would replace the other document's image.
  if (await claimsPageOfAnother(sql, incoming)) return { wasRestored: false, wasSetAside: false };

  const kept = imagesIn(pages);
  const losesPages = imagesIn(previous?.pages ?? []).some((image) => !kept.includes(image));
  if (previous && losesPages) await setAside(sql, previous, services);

  const folderId = await localFolderId(sql, incoming.folderId);
  const record = { ...incoming, folderId, pages, deletedAt: null };
  await writeDocument(sql, { ...record, backupState: 'backed_up' }, () =>
    services.crypto.randomId(),
  );
  await markSameAsDrive(sql, id);
  await noteWhatDriveHolds(sql, merge);
  return { wasRestored: true, wasSetAside: wasInLibrary && losesPages };
}
