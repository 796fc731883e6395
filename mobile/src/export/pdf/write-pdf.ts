import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import { PAGE_MARGIN, type Sheet } from './sheets';

const NUMBER_SIZE = 10;
/** A sheet is an image, its placing and the page itself, so the screen gets a turn after each. */
const OBJECTS_PER_SHEET = 3;

/** The most that a PDF adds to the bytes of its JPEGs. */
export function pdfOverhead(imageCount: number): number {
  return 600 + 800 * imageCount;
}

export async function writePdf(sheets: Sheet[], numbered: boolean): Promise<Uint8Array> {
  // No dates and no producer's name: the file says nothing beyond its pages.
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const sheet of sheets) {
    const page = pdf.addPage([sheet.width, sheet.height]);
    for (const { jpeg, x, y, width, height } of sheet.images) {
      const fromBottom = sheet.height - y - height;
      page.drawImage(await pdf.embedJpg(jpeg.bytes), { x, y: fromBottom, width, height });
    }
  }
  if (numbered) numberPages(pdf);
  // Older readers, which some portals use, cannot open object streams.
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_SHEET });
}

/** As text in a font that every reader has, so the numbers stay sharp under any size limit. */
function numberPages(pdf: PDFDocument): void {
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  pdf.getPages().forEach((page, index, pages) => {
    const text = `${index + 1} / ${pages.length}`;
    const x = (page.getWidth() - font.widthOfTextAtSize(text, NUMBER_SIZE)) / 2;
    page.drawText(text, { x, y: PAGE_MARGIN + 2, font, size: NUMBER_SIZE });
  });
}
