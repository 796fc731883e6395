import { maxTime, minTime } from 'date-fns/constants';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import type { DocumentRecord } from '@/domain/document';
import { DOCUMENT_TYPES } from '@/domain/document-types';
import { parsePageFileId } from '@/domain/drive-layout';
import { UserError } from '@/domain/errors/user-error';

export const MANIFEST_VERSION = 2;

// A page or a manifest is held in memory while it travels.
export const LARGEST_PAGE_BYTES = 64 * 1024 * 1024;
export const LARGEST_MANIFEST_BYTES = 16 * 1024 * 1024;

const id = z.guid().lowercase();
const time = z.int().min(minTime).max(maxTime);
const day = z.iso.date().nullable();
const text = z.string().nullable();
const point = z.object({ x: z.number(), y: z.number() });
const area = point.extend({ width: z.number(), height: z.number() });
const corners = z.tuple([point, point, point, point]).readonly();

// The objects are loose, so the fields of a later app are carried through. A field that earlier
// records lack has a default.
const pageEntry = z.looseObject({
  id,
  width: z.int().min(1),
  height: z.int().min(1),
  bytes: z.int().min(1).max(LARGEST_PAGE_BYTES),
  sha256: z.hash('sha256').lowercase(),
  covers: z.array(area).optional(),
  cutFrom: z.object({ pageId: id, corners }).optional(),
  /** Left out where it is the page's index in the list. Two phones can give two pages the same. */
  position: z.int().optional(),
  remoteFileId: text,
  /** How often the copy on the drive has been replaced. The highest count names the current one. */
  resends: z.int().min(0).default(0),
});

const documentEntry = z
  .looseObject({
    id,
    name: z.string().min(1),
    type: z.enum(DOCUMENT_TYPES),
    folderId: id.nullable(),
    amount: z.int().min(0).max(LIMITS.amount).nullable(),
    currency: z.string().length(3),
    primaryDate: day,
    secondaryDate: day,
    deadlineSetOn: day,
    settledAt: time.nullable(),
    pinnedAt: time.nullable().default(null),
    needsDetailsSince: time.nullable().default(null),
    orderId: text,
    referenceNo: text,
    party: text,
    note: z.string(),
    contactId: text,
    contactName: text,
    tags: z.array(z.string().min(1)).transform((tags) => [...new Set(tags)].sort()),
    createdAt: time,
    updatedAt: time,
    /** When each field was last changed. See `timeOf`. */
    fieldTimes: z.record(z.string(), time).optional(),
    pages: z
      .array(pageEntry)
      .refine((pages) => new Set(pages.map((page) => page.id)).size === pages.length),
  })
  .refine((entry) =>
    entry.pages.every(
      ({ remoteFileId }) =>
        remoteFileId === null || parsePageFileId(remoteFileId)?.documentId === entry.id,
    ),
  );

const folderEntry = z.looseObject({
  id,
  name: z.string().min(1),
  createdAt: time,
  updatedAt: time,
});
const deletion = z.object({ id, updatedAt: time, deleted: z.literal(true) });

const manifest = z.object({
  version: z.literal([1, MANIFEST_VERSION]),
  exportedAt: time,
  documents: z.array(z.union([deletion, documentEntry])),
  folders: z.array(z.union([deletion, folderEntry])),
  tags: z.array(z.string()),
});
const newerManifest = z.object({ version: z.number().gt(MANIFEST_VERSION) });

export type Manifest = z.output<typeof manifest>;
export type PageEntry = z.output<typeof pageEntry>;
export type DocumentEntry = z.output<typeof documentEntry>;
export type FolderEntry = z.output<typeof folderEntry>;
export type Deletion = z.output<typeof deletion>;
export type DocumentVersion = DocumentEntry | Deletion;
export type FolderVersion = FolderEntry | Deletion;
export type Records = Pick<Manifest, 'documents' | 'folders'>;

/** Where a page is on the drive. */
export type PageLocation = Pick<PageEntry, 'remoteFileId' | 'resends'>;
export const NOT_UPLOADED: PageLocation = { remoteFileId: null, resends: 0 };

export function isDeletion(version: DocumentVersion | FolderVersion): version is Deletion {
  return version.deleted === true;
}

export function deletionOf(gone: Omit<Deletion, 'deleted'>): Deletion {
  return { id: gone.id, updatedAt: gone.updatedAt, deleted: true };
}

export function pagesOf(version: DocumentVersion | null): PageEntry[] {
  return version && !isDeletion(version) ? version.pages : [];
}

/** What a manifest records of a document, before its field times and page locations are added. */
export function entryOf({ deletedAt, backupState, ...record }: DocumentRecord): DocumentEntry {
  const pages = record.pages.map(({ fileName, ...page }) => ({ ...page, ...NOT_UPLOADED }));
  return { ...record, pages };
}

/** A file says nothing of where its pages are on any drive. */
export function withoutLocations(version: DocumentVersion): DocumentVersion {
  if (isDeletion(version)) return version;
  return { ...version, pages: version.pages.map((page) => ({ ...page, ...NOT_UPLOADED })) };
}

/** False for a document that a restore would refuse. */
export function isRecordable(version: DocumentVersion): boolean {
  return isDeletion(version) || documentEntry.safeParse(version).success;
}

export function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

/** Null for anything that is not a manifest. One from a newer app is refused. */
export function parseManifest(content: unknown): Manifest | null {
  if (newerManifest.safeParse(content).success) throw new UserError('newer_backup');
  return manifest.safeParse(content).data ?? null;
}
