import { UserError } from '@/domain/errors/user-error';
import type { Imaging } from '@/services/imaging';
import { fitPages, type FitOptions, type SourcePage } from './fit-pages';
import { layOutSheets, type Sheet } from './sheets';
import { pdfOverhead, writePdf } from './write-pdf';

const MAX_PDF_PAGES = 100;

export interface PdfOptions extends FitOptions {
  /** Takes the pages in twos, as the front and back of a card. */
  bothSidesOnOneSheet?: boolean;
}

interface FittedPdf {
  bytes: Uint8Array;
  /** False when the limit would make it unreadable: this is then the smallest readable PDF. */
  fits: boolean;
  sheetCount: number;
  /** Exactly as it is in the file, for a preview. */
  firstSheet: Sheet;
}

export async function makePdf(
  imaging: Imaging,
  pages: SourcePage[],
  { maxBytes = Infinity, bothSidesOnOneSheet = false, onProgress, signal }: PdfOptions = {},
): Promise<FittedPdf> {
  if (pages.length > MAX_PDF_PAGES) {
    throw new UserError('pdf_too_long', { limit: MAX_PDF_PAGES, pages: pages.length });
  }
  const roomForImages = maxBytes - pdfOverhead(pages.length);
  const jpegs = await fitPages(imaging, pages, { maxBytes: roomForImages, onProgress, signal });
  const sheets = layOutSheets(jpegs, bothSidesOnOneSheet);
  const [firstSheet] = sheets;
  if (!firstSheet) throw new UserError('nothing_to_share');

  const bytes = await writePdf(sheets);
  onProgress?.(1);
  return { bytes, fits: bytes.length <= maxBytes, sheetCount: sheets.length, firstSheet };
}
