import { PDFDocument } from '@cantoo/pdf-lib';
import type { Sheet } from './sheets';

/** The most that a PDF adds to the bytes of its JPEGs. */
export function pdfOverhead(imageCount: number): number {
  return 400 + 700 * imageCount;
}

export async function writePdf(sheets: Sheet[]): Promise<Uint8Array> {
  // No dates and no producer's name: the file says nothing beyond its pages.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const sheet of sheets) {
    const page = pdf.addPage([sheet.width, sheet.height]);
    for (const { jpeg, x, y, width, height } of sheet.images) {
      const fromBottom = sheet.height - y - height;
      page.drawImage(await pdf.embedJpg(jpeg.bytes), { x, y: fromBottom, width, height });
    }
  }
  // Older readers, which some portals use, cannot open object streams.
  return pdf.save({ useObjectStreams: false });
}
