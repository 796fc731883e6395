import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import type { ListedEntry } from '@/domain/drive-layout';
import { DriveError } from '@/domain/errors/drive-error';
import type { DriveRequest, Reply } from './http';

const QUERY =
  '<?xml version="1.0"?><propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/></prop></propfind>';
const RESPONSE = /<(?:[\w.-]+:)?response[\s>][^]*?<\/(?:[\w.-]+:)?response\s*>/g;
const CLOSING_TAG = /<\/(?:[\w.-]+:)?multistatus\s*>\s*$/;

// An empty element is parsed as empty text.
const element = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape).optional().catch(undefined);

const properties = element({
  resourcetype: element({ collection: z.string().optional() }),
  getcontentlength: z.string().optional(),
});
const response = z.object({
  href: z.string(),
  propstat: z.array(z.object({ prop: properties })).default([]),
});

/** Depth 0 asks about the file or folder itself, and depth 1 also about what a folder holds. */
export function propfind(url: string, depth: 0 | 1): DriveRequest {
  const headers = { Depth: String(depth), 'Content-Type': 'application/xml' };
  return { method: 'PROPFIND', url, headers, body: QUERY };
}

/** Parses a listing as its pieces arrive, since a long one parsed at once would freeze the screen. */
export function createListingReader() {
  const decoder = new TextDecoder();
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    isArray: (name) => name === 'propstat',
  });
  const entries: ListedEntry[] = [];
  let unparsed = '';

  function parseEntry(xml: string): ListedEntry {
    try {
      return toEntry(response.parse((parser.parse(xml) as { response: unknown }).response));
    } catch {
      throw new DriveError('unexpected');
    }
  }

  return {
    write: (piece: Uint8Array) => {
      const text = unparsed + decoder.decode(piece, { stream: true });
      let parsedTo = 0;
      for (const match of text.matchAll(RESPONSE)) {
        entries.push(parseEntry(match[0]));
        parsedTo = match.index + match[0].length;
      }
      unparsed = text.slice(parsedTo);
    },
    end(): ListedEntry[] {
      // A cut listing would look like fewer files.
      if (!CLOSING_TAG.test(unparsed)) throw new DriveError('offline');
      // A listing names at least its own folder.
      if (entries.length === 0) throw new DriveError('unexpected');
      return entries;
    },
  };
}

export function readEntries({ pieces }: Reply): ListedEntry[] {
  const reader = createListingReader();
  pieces.forEach(reader.write);
  return reader.end();
}

function toEntry({ href, propstat }: z.output<typeof response>): ListedEntry {
  const isFolder = propstat.some(({ prop }) => prop?.resourcetype?.collection !== undefined);
  const length = propstat.map(({ prop }) => prop?.getcontentlength).find(Boolean);
  return { name: nameIn(href), size: length && !isFolder ? Number(length) : null };
}

// Servers disagree on everything before the last name: a whole URL, a path, or a proxy's path.
function nameIn(href: string): string {
  const name = href.split('/').filter(Boolean).pop() ?? '';
  try {
    return decodeURIComponent(name);
  } catch {
    // Someone else's badly escaped file must not hide ours.
    return name;
  }
}
