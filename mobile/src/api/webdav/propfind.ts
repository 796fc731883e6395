import { XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { DriveError } from '@/domain/errors/drive-error';
import type { ListedEntry } from '@/domain/drive-parts';
import type { DriveRequest, Reply } from './http';

const QUERY =
  '<?xml version="1.0"?><propfind xmlns="DAV:"><prop><resourcetype/><getcontentlength/></prop></propfind>';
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
const listing = z.object({ multistatus: z.object({ response: z.array(response) }) });

/** Depth 0 asks about the file or folder itself, and depth 1 also about what a folder holds. */
export function propfind(url: string, depth: 0 | 1): DriveRequest {
  const headers = { Depth: String(depth), 'Content-Type': 'application/xml' };
  return { method: 'PROPFIND', url, headers, body: QUERY };
}

export function readEntries({ pieces }: Reply): ListedEntry[] {
  const decoder = new TextDecoder();
  const xml = pieces.map((piece) => decoder.decode(piece, { stream: true })).join('');
  // The parser forgives a cut listing, which would then look like fewer files.
  if (!CLOSING_TAG.test(xml)) throw new DriveError('offline');

  try {
    const parser = new XMLParser({
      removeNSPrefix: true,
      parseTagValue: false,
      isArray: (name) => name === 'response' || name === 'propstat',
    });
    return listing.parse(parser.parse(xml)).multistatus.response.map(toEntry);
  } catch {
    throw new DriveError('unexpected');
  }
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
