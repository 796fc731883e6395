import { decodePDFRawStream, PDFArray, PDFDocument, PDFRawStream } from '@cantoo/pdf-lib';

/** What whoever receives a PDF can take out of each of its sheets. */
export async function readPdf(bytes: Uint8Array) {
  // At any lower speed it waits on timers, which whole-app tests hold still.
  const pdf = await PDFDocument.load(bytes, { parseSpeed: Infinity });

  return pdf.getPages().map((page) => {
    const { XObject, Contents = PDFArray.withContext(pdf.context) } = page.node.normalizedEntries();
    const operators = Contents.asArray()
      .map((ref) => pdf.context.lookup(ref))
      .filter((stream) => stream instanceof PDFRawStream)
      .map((stream) => Buffer.from(decodePDFRawStream(stream).decode()).toString())
      .join();
    return {
      size: [page.getWidth(), page.getHeight()].map(Math.round),
      jpegs: XObject.values().map((ref) => (pdf.context.lookup(ref) as PDFRawStream).contents),
      text: Buffer.from(/<(\w+)> Tj/.exec(operators)?.[1] ?? '', 'hex').toString(),
    };
  });
}
