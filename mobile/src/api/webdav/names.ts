import { pageFolder } from '@/domain/drive-layout';

export interface ListedEntry {
  name: string;
  /** Null for a folder. */
  size: number | null;
}

/** The bytes of a page from `offset` up to, but not including, `end`. */
interface Part {
  name: string;
  offset: number;
  end: number;
}

// Not .part, which Nextcloud and ownCloud keep for their own uploads and refuse.
const PART_NAME = /^(\d+)-(\d+)-[0-9a-f]+\.(?:bin|jpg)$/;
// Padded so that any file manager lists a page's parts in order.
const OFFSET_DIGITS = 8;

export function partName(
  part: { offset: number; length: number; pageSize: number },
  random: string,
) {
  const offset = String(part.offset).padStart(OFFSET_DIGITS, '0');
  return `${offset}-${part.length}-${random}.${part.length === part.pageSize ? 'jpg' : 'bin'}`;
}

/** The parts that hold a page from its first byte with no gap. A late part can overlap others. */
export function chainParts(entries: ListedEntry[]): { parts: Part[]; end: number } {
  const furthestFirst = entries.flatMap(wholePart).sort((a, b) => b.end - a.end);
  const covering = (byte: number) =>
    furthestFirst.find((part) => part.offset <= byte && byte < part.end);

  const parts: Part[] = [];
  let end = 0;
  for (let part = covering(end); part; part = covering(end)) {
    parts.push(part);
    end = part.end;
  }
  return { parts, end };
}

// Some drives keep a cut upload, so a part counts only when it is as long as its name says.
function wholePart({ name, size }: ListedEntry): Part[] {
  const [, offset, length] = PART_NAME.exec(name) ?? [];
  if (size !== Number(length)) return [];
  return [{ name, offset: Number(offset), end: Number(offset) + size }];
}

const SESSION_URL = /^(.+)\/\?size=(\d+)$/;

/** It is relative, so a stored one never names an earlier drive. */
export function sessionUrlOf(fileId: string, size: number): string {
  return `${pageFolder(fileId)}?size=${size}`;
}

export function parseSessionUrl(sessionUrl: string) {
  const [, fileId, size] = SESSION_URL.exec(sessionUrl) ?? [];
  if (!fileId || !size) throw new Error(`Not a session URL: ${sessionUrl}`);
  return { fileId, folder: pageFolder(fileId), size: Number(size) };
}
