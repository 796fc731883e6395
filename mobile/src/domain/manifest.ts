import { maxTime, minTime } from 'date-fns/constants';
import { z } from 'zod';
import { LIMITS } from '@/constants/limits';
import type { DocumentRecord } from './document';
import { DOCUMENT_TYPES } from './document-types';
import { pageFileId } from './drive-layout';
import { UserError } from './errors/user-error';

export const MANIFEST_VERSION = 1;

// A page is held in memory while it travels.
const LARGEST_PAGE_BYTES = 64 * 1024 * 1024;

const id = z.guid().lowercase();
const time = z.int().min(minTime).max(maxTime);
const day = z.iso.date().nullable();
const text = z.string().nullable();

const page = z.object({
  id,
  remoteFileId: z.string(),
  width: z.int().min(1),
  height: z.int().min(1),
  bytes: z.int().min(1).max(LARGEST_PAGE_BYTES),
  sha256: z.hash('sha256').lowercase(),
  covers: z
    .array(z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }))
    .optional(),
});

const documentEntry = z
  .object({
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
    pages: z
      .array(page)
      .min(1)
      .refine((pages) => new Set(pages.map((each) => each.id)).size === pages.length),
  })
  .refine((entry) =>
    entry.pages.every((each) => each.remoteFileId === pageFileId(entry.id, each.id)),
  );

const folderEntry = z.object({ id, name: z.string().min(1), createdAt: time, updatedAt: time });
const deletion = z.object({ id, updatedAt: time, deleted: z.literal(true) });

const manifest = z.object({
  version: z.literal(MANIFEST_VERSION),
  exportedAt: time,
  documents: z.array(z.union([documentEntry, deletion])),
  folders: z.array(z.union([folderEntry, deletion])),
  tags: z.array(z.string()),
});
const newerManifest = z.object({ version: z.number().gt(MANIFEST_VERSION) });

export type Manifest = z.output<typeof manifest>;
export type PageEntry = z.output<typeof page>;
export type DocumentEntry = z.output<typeof documentEntry>;
export type FolderEntry = z.output<typeof folderEntry>;
export type Deletion = z.output<typeof deletion>;
export type DocumentVersion = DocumentEntry | Deletion;
export type FolderVersion = FolderEntry | Deletion;
export type Version = DocumentVersion | FolderVersion;

/** The name of every field of a document, a page or a folder. */
export const ENTRY_FIELDS = Object.keys({ ...documentEntry.shape, ...page.shape });

export function isDeletion(version: Version): version is Deletion {
  return 'deleted' in version;
}

export function deletionOf(gone: Pick<Version, 'id' | 'updatedAt'>): Deletion {
  return { id: gone.id, updatedAt: gone.updatedAt, deleted: true };
}

export function pagesOf(version: DocumentVersion | null): PageEntry[] {
  return version && !isDeletion(version) ? version.pages : [];
}

/** A document as a manifest records it. */
export function versionOf({ deletedAt, backupState, ...record }: DocumentRecord): DocumentVersion {
  if (deletedAt !== null) return deletionOf(record);
  return {
    ...record,
    tags: [...record.tags].sort(),
    pages: record.pages.map(({ fileName, ...each }) => ({
      ...each,
      remoteFileId: pageFileId(record.id, each.id),
    })),
  };
}

/** False for a document that a restore would refuse. */
export function isRecordable(version: DocumentVersion): boolean {
  return isDeletion(version) || documentEntry.safeParse(version).success;
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    return null;
  }
}

/** Null for anything that is not a manifest. One from a newer app is refused. */
export function parseManifest(json: string): Manifest | null {
  const content = parseJson(json);
  if (newerManifest.safeParse(content).success) {
    throw new UserError('newer_backup');
  }
  return manifest.safeParse(content).data ?? null;
}
