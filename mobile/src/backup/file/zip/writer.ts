import { buf as crc32 } from 'crc-32';
import { inSlices } from '@/domain/slices';
import type { CachedFile } from '@/services/archives';
import { DIRECTORY_HEADER, encode, END, FLAGS, LOCAL_HEADER, STORED } from './headers';

const VERSION_2 = 20;
// Some tools take a name for UTF-8 only if it comes from Unix, which then needs a file mode too.
const FROM_UNIX = { madeBy: 0x300 + VERSION_2, attributes: 0o100644 * 0x10000 };
const HEADERS_PER_SLICE = 200;

function dosTime(time: number): number {
  const date = new Date(time);
  const day =
    (Math.max(0, date.getFullYear() - 1980) << 9) | ((date.getMonth() + 1) << 5) | date.getDate();
  return day * 0x10000 + ((date.getHours() << 11) | (date.getMinutes() << 5));
}

/** Writes each entry as it is added, uncompressed, since JPEGs do not shrink. It holds up to 4 GB and 65,535 entries. */
export function createZipWriter(file: CachedFile) {
  const directory: Uint8Array[] = [];
  let offset = 0;

  return {
    add(path: string, bytes: Uint8Array, time: number): void {
      const name = new TextEncoder().encode(path);
      const entry = {
        version: VERSION_2,
        flags: FLAGS.utf8,
        method: STORED,
        time: dosTime(time),
        crc: crc32(bytes) >>> 0,
        packedSize: bytes.length,
        size: bytes.length,
        nameLength: name.length,
      };
      const header = encode(LOCAL_HEADER, entry, name);
      file.append(header);
      file.append(bytes);
      directory.push(encode(DIRECTORY_HEADER, { ...entry, ...FROM_UNIX, offset }, name));
      offset += header.length + bytes.length;
    },

    async end(): Promise<void> {
      await inSlices(directory, HEADERS_PER_SLICE, (headers) =>
        headers.forEach((header) => file.append(header)),
      );
      const count = directory.length;
      file.append(encode(END, { countHere: count, count, size: file.size() - offset, offset }));
    },
  };
}
