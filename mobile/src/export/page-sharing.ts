import type { Database } from '@/db/database';
import { readDocuments } from '@/db/documents';
import type { DocumentRecord } from '@/domain/document';
import { UserError } from '@/domain/errors/user-error';
import { safeFileName } from '@/domain/file-name';
import type { SharedFile } from '@/services/sharing';
import { fitPages, type FitOptions, type FittedPages } from './fit/fit-pages';
import {
  createPageSources,
  type Marks,
  type SourceServices,
  type StoredPage,
  storedPage,
} from './page-sources';
import { checkContents } from './pdf/contents';
import { type ListEntry, listPictures } from './pdf/list-pictures';
import { groupIntoSheets, layOutSheet, type Sheet } from './pdf/sheets';
import { pdfOverhead, writePdf } from './pdf/write-pdf';

export type ImageRequest = {
  id: string;
  pageIndex: number;
};

export type PdfRequest = {
  /** In the order that their pages go in. */
  ids: string[];
  /** The first document's name, unless given. A PDF with a title of its own has numbered pages. */
  title?: string;
  withList?: boolean;
  listInEnglish?: boolean;
};

export interface ShareOptions extends FitOptions, Marks {
  /** Takes the pages in twos, as the front and back of a card. */
  bothSides?: boolean;
}

export interface PreparedFile extends Pick<FittedPages, 'readableBytes'> {
  file: SharedFile;
  /** Exactly as they are in the file, each with the stored pages that it shows. */
  sheets: (Sheet & { pages: StoredPage[] })[];
}

/** The indexes of the page and, where both sides are wanted and it has one, its other side. */
export function pagesOfImage({ pages }: DocumentRecord, index: number, bothSides: boolean) {
  const groups = groupIntoSheets([[...pages.keys()]], bothSides);
  return groups.find((group) => group.includes(index)) ?? [index];
}

function listEntries(records: DocumentRecord[], groups: StoredPage[][]): ListEntry[] {
  return records.map((record) => {
    const showsIt = (pages: StoredPage[]) => pages.some((page) => page.documentId === record.id);
    const [first, last] = [groups.findIndex(showsIt), groups.findLastIndex(showsIt)];
    return { record, firstSheet: first + 1, lastSheet: last + 1 };
  });
}

/** Makes the images and PDFs that are shared. It reads covers afresh, so none can be missed. */
export function createPageSharing({ db, ...services }: SourceServices & { db: Database }) {
  const sources = createPageSources(services);

  async function readRecords(ids: string[]): Promise<[DocumentRecord, ...DocumentRecord[]]> {
    const [first, ...others] = await db.read((sql) => readDocuments(sql, ids));
    if (!first) throw new UserError('nothing_to_share');
    return [first, ...others];
  }

  return {
    async preparePdf(request: PdfRequest, options: ShareOptions = {}): Promise<PreparedFile> {
      const records = await readRecords(request.ids);
      const error = checkContents(records);
      if (error) throw error;

      const documents = records.map((record) =>
        record.pages.map((_, at) => storedPage(record, at)),
      );
      const pages = documents.flat();
      const title = request.title ?? records[0].name;
      const groups = groupIntoSheets(documents, options.bothSides ?? false);
      const pictures = request.withList
        ? await listPictures(services.imaging, title, listEntries(records, groups), request)
        : [];
      const list = await Promise.all(pictures.map((picture) => sources.ofPicture(picture)));
      const images = [...list, ...pages.map((page) => sources.ofPages([page], options))];
      const { jpegs, readableBytes } = await fitPages(images, options, pdfOverhead(images.length));

      const numbered = request.title !== undefined;
      const takeSheet = (imageCount: number) => layOutSheet(jpegs.splice(0, imageCount), numbered);
      const sheets = [
        ...list.map(() => ({ ...takeSheet(1), pages: [] })),
        ...groups.map((group) => ({ ...takeSheet(group.length), pages: group })),
      ];
      const bytes = await writePdf(sheets, numbered);
      const name = safeFileName(title, 'pdf');
      return { file: { name, mimeType: 'application/pdf', bytes }, sheets, readableBytes };
    },

    async prepareImage(
      { id, pageIndex }: ImageRequest,
      options: ShareOptions = {},
    ): Promise<PreparedFile> {
      const [record] = await readRecords([id]);
      const indexes = pagesOfImage(record, pageIndex, options.bothSides ?? false);
      const pages = indexes.map((index) => storedPage(record, index));

      const { jpegs, readableBytes } = await fitPages([sources.ofPages(pages, options)], options);
      const [jpeg] = jpegs;
      if (!jpeg) throw new Error('Fitting a page gave no image.');

      const { bytes, ...size } = jpeg;
      const isWhole = pages.length === record.pages.length;
      const name = safeFileName(record.name, 'jpg', isWhole ? undefined : pageIndex + 1);
      return {
        file: { name, mimeType: 'image/jpeg', bytes },
        sheets: [{ ...size, images: [{ x: 0, y: 0, ...size, jpeg }], pages }],
        readableBytes,
      };
    },
  };
}
