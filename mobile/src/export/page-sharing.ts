import type { Database } from '@/db/database';
import { readDocuments } from '@/db/documents';
import type { DocumentRecord } from '@/domain/document';
import { safeFileName } from '@/domain/file-name';
import { UserError } from '@/domain/errors/user-error';
import type { Imaging } from '@/services/imaging';
import type { SharedFile } from '@/services/sharing';
import type { PageFiles } from '@/services/storage';
import { fitImage } from './pdf/fit-image';
import type { FitOptions, SourcePage } from './pdf/fit-pages';
import { makePdf, type PdfOptions } from './pdf/make-pdf';
import type { Sheet } from './pdf/sheets';

export interface PreparedFile {
  file: SharedFile;
  /** False when the limit would make it unreadable: this is then the smallest readable file. */
  fits: boolean;
  preview: Sheet;
  sheetCount: number;
}

interface Dependencies {
  db: Database;
  files: PageFiles;
  imaging: Imaging;
}

/** Makes the files behind "Share PDF" and "Share image". */
export function createPageSharing({ db, files, imaging }: Dependencies) {
  function sourceOf({ name, pages }: DocumentRecord, index: number): SourcePage {
    const page = pages[index];
    const fileName = page?.fileName;
    if (!fileName) throw new UserError('page_missing', { number: index + 1, name });
    return {
      width: page.width,
      height: page.height,
      byteCount: page.bytes,
      read: () => files.read(fileName),
    };
  }

  return {
    async preparePdf(documentIds: string[], options: PdfOptions): Promise<PreparedFile> {
      const records = await db.read((sql) => readDocuments(sql, documentIds));
      const pages = records.flatMap((record) =>
        record.pages.map((_, index) => sourceOf(record, index)),
      );
      const { bytes, fits, firstSheet, sheetCount } = await makePdf(imaging, pages, options);

      const title = records.length > 1 ? `${records.length} documents` : (records[0]?.name ?? '');
      return {
        file: { name: safeFileName(title, 'pdf'), mimeType: 'application/pdf', bytes },
        fits,
        preview: firstSheet,
        sheetCount,
      };
    },

    async prepareImage(
      record: DocumentRecord,
      index: number,
      options: FitOptions,
    ): Promise<PreparedFile> {
      const { fits, ...jpeg } = await fitImage(imaging, sourceOf(record, index), options);
      const { bytes, ...size } = jpeg;

      const title = record.pages.length > 1 ? `${record.name} (${index + 1})` : record.name;
      return {
        file: { name: safeFileName(title, 'jpg'), mimeType: 'image/jpeg', bytes },
        fits,
        preview: { ...size, images: [{ x: 0, y: 0, ...size, jpeg }] },
        sheetCount: 1,
      };
    },
  };
}
