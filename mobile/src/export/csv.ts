import Papa from 'papaparse';
import type { ExportedDocument } from './records';

// Text that a spreadsheet would run as a formula, or turn into a number that loses its leading
// zeros or its last digits. It gets an apostrophe in front. So does such text that already has
// apostrophes there, which lets a reader take exactly one off again.
const NOT_READ_AS_TEXT = /^'*([=+\-@\t\r]|(0\d+|\d{12,}|\d+e\d+)$)/i;

/** RFC 4180. The first slice has the byte order mark that Excel needs to read UTF-8, and the header. */
export function toCsv(documents: ExportedDocument[], isFirstSlice = true): string {
  const rows = documents.map((exported) => ({
    ...exported,
    tags: exported.tags.join(';'),
    pages: exported.pages.length,
  }));
  const table = Papa.unparse(rows, {
    header: isFirstSlice,
    newline: '\r\n',
    quotes: (value) => typeof value === 'string',
    escapeFormulae: NOT_READ_AS_TEXT,
  });
  return `${isFirstSlice ? Papa.BYTE_ORDER_MARK : ''}${table}\r\n`;
}
