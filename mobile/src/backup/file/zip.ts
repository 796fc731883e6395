import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';
import { unzipRaw } from 'unzipit';
import type { CachedFile } from '@/services/archives';

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
// A streamed entry gives its size only after its bytes, in a trailer of this length.
const TRAILER_LENGTH = 16;
// So each of ours also gives it in an extra field, by which a file that was cut short can be read.
const SIZE_FIELD = { id: 0x5050, length: 8 };

// The years that a ZIP file's dates can hold.
const EARLIEST_TIME = new Date(1980, 0, 2).getTime();
const LATEST_TIME = new Date(2099, 0, 1).getTime();

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** Writes each entry as it is added, uncompressed, since JPEGs do not shrink. */
export function createZipWriter(file: CachedFile) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    file.append(bytes);
  });

  return {
    add(filename: string, bytes: Uint8Array, time: number): void {
      const size = new Uint8Array(4);
      viewOf(size).setUint32(0, bytes.length, true);
      const entry: ZipInputFile = {
        filename,
        size: bytes.length,
        crc: crc32(bytes),
        compression: 0,
        mtime: Math.max(EARLIEST_TIME, Math.min(time, LATEST_TIME)),
        extra: { [SIZE_FIELD.id]: size },
      };
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
    },
    end: () => zip.end(),
  };
}

export interface ZipEntry {
  /** With forward slashes, whichever the file has. */
  path: string;
  size: number;
  isEncrypted: boolean;
  /** Rejects when the entry is damaged, or unpacks to more than its size. */
  read(): Promise<Uint8Array>;
}

/** The whole entries at the start of a file of ours that has lost its end, and its directory with it. */
function salvageEntries(file: CachedFile): ZipEntry[] {
  const entries: ZipEntry[] = [];
  const fileSize = file.size();
  for (let offset = 0; offset + LOCAL_HEADER.length <= fileSize;) {
    const header = viewOf(file.read(offset, LOCAL_HEADER.length));
    const nameAt = offset + LOCAL_HEADER.length;
    const extraAt = nameAt + header.getUint16(26, true);
    const start = extraAt + SIZE_FIELD.length;
    if (header.getUint32(0, true) !== LOCAL_HEADER.signature || start > fileSize) break;

    const extra = viewOf(file.read(extraAt, SIZE_FIELD.length));
    const size = extra.getUint32(4, true);
    if (extra.getUint16(0, true) !== SIZE_FIELD.id || start + size > fileSize) break;

    const path = new TextDecoder().decode(file.read(nameAt, extraAt - nameAt));
    entries.push({ path, size, isEncrypted: false, read: async () => file.read(start, size) });
    offset = start + size + TRAILER_LENGTH;
  }
  return entries;
}

/** Null for a file that is no ZIP file at all. */
export async function readZip(
  file: CachedFile,
): Promise<{ entries: ZipEntry[]; isCut: boolean } | null> {
  const reader = {
    getLength: async () => file.size(),
    read: async (offset: number, length: number) => file.read(offset, length),
  };
  const zip = await unzipRaw(reader).catch(() => null);
  if (!zip) {
    const beginsAsZip =
      file.size() >= 4 && viewOf(file.read(0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
    return beginsAsZip ? { entries: salvageEntries(file), isCut: true } : null;
  }

  const entries = zip.entries.map((entry) => ({
    path: entry.name.replaceAll('\\', '/'),
    size: entry.size,
    isEncrypted: entry.encrypted,
    read: async () => new Uint8Array(await entry.arrayBuffer()),
  }));
  return { entries, isCut: false };
}
