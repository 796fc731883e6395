import { Inflate } from 'fflate';
import { UserError } from '@/domain/errors/user-error';
import type { CachedFile } from '@/services/archives';
import {
  decode,
  DIRECTORY_HEADER,
  END,
  END_64,
  FLAGS,
  type Layout,
  lengthOf,
  LOCAL_HEADER,
  readNumber,
  STORED,
} from './headers';

const ZIP64 = { extraId: 1, marker: 0xffffffff };
// The end records, and the longest comment that can follow them.
const TAIL_BYTES = 100 + 0xffff;
const BYTES_PER_INFLATE = 16 * 1024;

export interface ZipEntry {
  /** With forward slashes, whichever the file has. */
  path: string;
  size: number;
  isEncrypted: boolean;
  /** Null when the entry is damaged, or unpacks to more than its size. */
  read(): Uint8Array | null;
}

/** Stops as soon as more than `size` has come out. */
function inflate(packed: Uint8Array, size: number): Uint8Array | null {
  const bytes = new Uint8Array(size);
  let length = 0;
  const stream = new Inflate((piece) => {
    bytes.set(piece, length);
    length += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += BYTES_PER_INFLATE) {
      stream.push(
        packed.subarray(at, at + BYTES_PER_INFLATE),
        at + BYTES_PER_INFLATE >= packed.length,
      );
    }
    return bytes;
  } catch {
    return null;
  }
}

type Header = Record<'flags' | 'method' | 'packedSize' | 'size' | 'offset', number>;

/** A local header, with where its name and its bytes start. */
function readLocalHeader(file: CachedFile, offset: number) {
  const nameAt = offset + lengthOf(LOCAL_HEADER);
  const header =
    nameAt <= file.size() ? decode(LOCAL_HEADER, file.read(offset, nameAt - offset)) : null;
  return (
    header && { ...header, offset, nameAt, start: nameAt + header.nameLength + header.extraLength }
  );
}

function toEntry(
  file: CachedFile,
  { flags, method, packedSize, size, offset }: Header,
  name: Uint8Array,
): ZipEntry {
  return {
    path: new TextDecoder().decode(name).replaceAll('\\', '/'),
    size,
    isEncrypted: (flags & FLAGS.encrypted) !== 0,
    read() {
      // The system can clear its cache at any time, which says nothing about the entry.
      if (file.size() === 0) throw new UserError('file_unreadable');
      const start = readLocalHeader(file, offset)?.start;
      // Packing never makes a file much larger.
      if (start === undefined || packedSize > 2 * size + BYTES_PER_INFLATE) return null;
      return method === STORED
        ? file.read(start, size)
        : inflate(file.read(start, packedSize), size);
    },
  };
}

/** Values too large for their fields, which some servers assume of all, stand in an extra field. */
function withZip64(header: Header, extra: Uint8Array): Header {
  const wide = { ...header };
  let at = 0;
  while (at < extra.length && readNumber(extra, at, 2) !== ZIP64.extraId)
    at += 4 + readNumber(extra, at + 2, 2);
  (['size', 'packedSize', 'offset'] as const)
    .filter((field) => header[field] === ZIP64.marker)
    .forEach((field, index) => (wide[field] = readNumber(extra, at + 4 + index * 8, 8)));
  return wide;
}

function findLast<Field extends string>(layout: Layout<Field>, bytes: Uint8Array) {
  const at = bytes.findLastIndex(
    (byte, index) => byte === layout.signature % 256 && decode(layout, bytes.subarray(index)),
  );
  return at < 0 ? null : decode(layout, bytes.subarray(at));
}

/** Null when the directory at the file's end is gone or damaged. */
function readDirectory(file: CachedFile): ZipEntry[] | null {
  const tail = file.read(Math.max(0, file.size() - TAIL_BYTES), TAIL_BYTES);
  const end = findLast(END, tail) && (findLast(END_64, tail) ?? findLast(END, tail));
  if (!end || end.offset + end.size > file.size()) return null;

  const entries: ZipEntry[] = [];
  for (let rest = file.read(end.offset, end.size); rest.length > 0;) {
    const header = decode(DIRECTORY_HEADER, rest);
    if (!header) return null;
    const extraAt = lengthOf(DIRECTORY_HEADER) + header.nameLength;
    const extra = rest.subarray(extraAt, extraAt + header.extraLength);
    entries.push(
      toEntry(file, withZip64(header, extra), rest.subarray(extraAt - header.nameLength, extraAt)),
    );
    rest = rest.subarray(extraAt + header.extraLength + header.commentLength);
  }
  return entries;
}

/** The whole entries at the start of a file that has lost its end. */
function salvageEntries(file: CachedFile): ZipEntry[] {
  const entries: ZipEntry[] = [];
  let header = readLocalHeader(file, 0);
  while (
    header &&
    !(header.flags & FLAGS.sizesFollow) &&
    header.start + header.packedSize <= file.size()
  ) {
    entries.push(toEntry(file, header, file.read(header.nameAt, header.nameLength)));
    header = readLocalHeader(file, header.start + header.packedSize);
  }
  return entries;
}

/** Null for a file that is no ZIP file at all. */
export function readZip(file: CachedFile): { entries: ZipEntry[]; isCut: boolean } | null {
  if (!readLocalHeader(file, 0)) return null;
  const entries = readDirectory(file);
  return { entries: entries ?? salvageEntries(file), isCut: !entries };
}
