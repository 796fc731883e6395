import { reconcile } from '@/db/backup/comparison';
import { markCopied } from '@/db/backup/files';
import { markChanged } from '@/db/backup/states';
import { confirmPage, discardPagesOf, markLost, relocatePage } from '@/db/backup/uploads';
import {
  claimsPageOfAnother,
  readLocalVersions,
  writeDeletion,
  writeMergedVersion,
} from '@/db/backup/versions';
import { readDocument, storeDocument } from '@/db/documents';
import type { DocumentRecord } from '@/domain/document';
import type { Sql } from '@/services/sql';
import type { PhoneServices } from '../drive/connect';
import { DELETED, fieldKey, pageKey, SAVED, timeOf, withTime } from '../format/fields';
import { deletionTime, includes, isLive, mergeDocuments } from '../format/merge';
import {
  type DocumentEntry,
  type DocumentVersion,
  isDeletion,
  type PageEntry,
  withoutLocations,
} from '../format/records';
import { addMissedCovers } from './missed-covers';

/** A page that was read from the source. It has no file if it proved to be gone or damaged. */
export interface FetchedPage {
  page: PageEntry;
  fileName: string | null;
}

export interface Incoming {
  version: DocumentVersion;
  fetched: FetchedPage[];
  isFromDrive: boolean;
}

type Services = Pick<PhoneServices, 'clock' | 'crypto'>;

const NO_CHANGE = { restored: false, movedToRecentlyDeleted: false };

/** Whether the merge takes an image from this phone that the user may not have meant to be without. */
function mayLosePage(
  previous: DocumentRecord,
  merged: DocumentEntry,
  fileNameOf: (page: PageEntry) => string | null,
): boolean {
  const dropped = previous.pages.filter(
    (page) => page.fileName && !merged.pages.some(({ sha256 }) => sha256 === page.sha256),
  );
  // Its replacement has not arrived, or each of two phones removed what the other kept.
  const leavesGap = merged.pages.length === 0 || !merged.pages.every(fileNameOf);
  // A version 1 record lacks a page whether its phone removed that page or never saw it.
  return dropped.some(({ id }) => leavesGap || merged.fieldTimes?.[pageKey(id)] === undefined);
}

/** Keeps a document as it is now in Recently deleted, as a document of its own. */
async function setAside(sql: Sql, record: DocumentRecord, { clock, crypto }: Services) {
  const pages = record.pages.map((page) => ({ ...page, id: crypto.randomId() }));
  const copy = { ...record, id: crypto.randomId(), deletedAt: clock.now(), pages };
  await storeDocument(sql, { ...copy, backupState: 'local' }, () => crypto.randomId());
  await markChanged(sql, [copy.id], [DELETED], clock.now());
}

/** Whether this phone saved the document without knowing that another had deleted it, pages and all. */
function overrulesDeletion(local: DocumentVersion | null, merged: DocumentEntry): boolean {
  const deletedAt = merged.fieldTimes?.[DELETED];
  if (!local || isDeletion(local) || deletedAt === undefined) return false;
  return deletionTime(local) < deletedAt && deletedAt <= timeOf(local, SAVED);
}

/** Takes off a "Paid" that one side gave to a date which the other has since changed. */
function withoutStaleMark(merged: DocumentEntry, sides: (DocumentVersion | null)[]): DocumentEntry {
  const key = fieldKey(merged.type, 'settledAt');
  const markedAt = timeOf(merged, key);
  const markedAnotherDate = (side: DocumentEntry) =>
    side.settledAt !== null &&
    side.settledAt === merged.settledAt &&
    timeOf(side, key) === markedAt &&
    side.secondaryDate !== merged.secondaryDate;
  if (!sides.some((side) => side && !isDeletion(side) && markedAnotherDate(side))) return merged;
  // Only just later, so that it cannot beat a mark on the new date that is still on its way.
  return withTime({ ...merged, settledAt: null }, key, markedAt + 1);
}

/** Merges what a source has of one document into the library. */
export async function mergeDocument(sql: Sql, incoming: Incoming, services: Services) {
  const { version, fetched, isFromDrive } = incoming;
  const { id } = version;
  const previous = await readDocument(sql, id);
  const local = (await readLocalVersions(sql, [id])).get(id) ?? null;
  const newest = mergeDocuments(version, local);

  if (isDeletion(newest) || !isLive(newest)) {
    if (!local || isDeletion(local)) return NO_CHANGE;
    await writeDeletion(sql, local, deletionTime(newest), services.clock.now());
    await reconcile(sql, [id]);
    return { ...NO_CHANGE, movedToRecentlyDeleted: isLive(local) };
  }
  const merged = withoutStaleMark(newest, [local, version]);
  // No phone writes such a record, and storing it would replace the other document's image.
  if (await claimsPageOfAnother(sql, merged)) return NO_CHANGE;

  const images = [
    ...(previous?.pages ?? []),
    ...fetched.map(({ page, fileName }) => ({ ...page, fileName })),
  ];
  const fileNameOf = ({ sha256 }: PageEntry) =>
    images.find((image) => image.fileName && image.sha256 === sha256)?.fileName ?? null;

  const losesPage = previous && mayLosePage(previous, merged, fileNameOf);
  if (losesPage) await setAside(sql, previous, services);

  await writeMergedVersion(sql, merged, fileNameOf, () => services.crypto.randomId());
  for (const { page, fileName } of isFromDrive ? fetched : []) {
    await relocatePage(sql, page);
    await (fileName ? confirmPage : markLost)(sql, page.id, page.remoteFileId);
  }
  const isAllInFile =
    !isFromDrive &&
    fetched.every(({ fileName }) => fileName) &&
    includes(version, withoutLocations(merged));
  if (isAllInFile) await markCopied(sql, [version]);
  if (local) await addMissedCovers(sql, merged, [local, version], services.clock.now());
  if (overrulesDeletion(local, merged)) await discardPagesOf(sql, [id]);
  await reconcile(sql, [id]);

  const restored = !includes(local, merged) || fetched.some(({ fileName }) => fileName);
  return { restored, movedToRecentlyDeleted: Boolean(losesPage) };
}
