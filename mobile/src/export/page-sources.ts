import type { DocumentRecord, Page } from '@/domain/document';
import { UserError } from '@/domain/errors/user-error';
import { type Jpeg, PAGE_FORMAT, type Size } from '@/domain/image';
import type { Imaging, Picture } from '@/services/imaging';
import type { ImageCompressor } from '@/services/photos';
import type { PageFiles, TemporaryFiles } from '@/services/storage';
import type { SourcePage } from './fit/fit-pages';
import { pagePicture, stack } from './page-picture';

export interface SourceServices {
  files: Pick<PageFiles, 'uri' | 'read'>;
  temporaryFiles: Pick<TemporaryFiles, 'writeJpeg' | 'discard'>;
  compressor: Pick<ImageCompressor, 'toJpeg'>;
  imaging: Imaging;
}

export interface Marks {
  /** Written across each page. */
  stamp?: string;
  /** Leaves the pages' covers off. */
  uncovered?: boolean;
}

export interface StoredPage extends Page {
  fileName: string;
  documentId: string;
}

/** Refuses a page whose image is missing, before any work is done on the others. */
export function storedPage({ id, name, pages }: DocumentRecord, index: number): StoredPage {
  const page = pages[index];
  if (!page?.fileName) throw new UserError('page_missing', { number: index + 1, name });
  return { ...page, fileName: page.fileName, documentId: id };
}

/** Every shared image comes from here. The compressor shrinks it, off the JavaScript thread. */
export function createPageSources({ files, temporaryFiles, compressor, imaging }: SourceServices) {
  const readStored = async ({ fileName, width, height }: StoredPage): Promise<Jpeg> => ({
    bytes: await files.read(fileName),
    width,
    height,
  });

  /** Drawn once, and not before it is needed: a sample of a long file then costs only its own pages. */
  function drawn(
    { width, height }: Size,
    byteCount: number,
    draw: () => Promise<Jpeg>,
  ): SourcePage {
    let drawing: Promise<Jpeg> | undefined;
    const read = () => (drawing ??= draw());
    return {
      width,
      height,
      byteCount,
      read,
      async shrink(format) {
        const uri = await temporaryFiles.writeJpeg((await read()).bytes);
        return compressor.toJpeg(uri, format).finally(() => temporaryFiles.discard(uri));
      },
    };
  }

  return {
    /** One image of a page, or of the two sides of a card. */
    ofPages(pages: StoredPage[], { stamp = '', uncovered = false }: Marks): SourcePage {
      const coversOf = ({ covers = [] }: Page) => (uncovered ? [] : covers);
      const [page, back] = pages;
      if (page && !back && !stamp && coversOf(page).length === 0) {
        return {
          width: page.width,
          height: page.height,
          byteCount: page.bytes,
          read: () => readStored(page),
          shrink: (format) => compressor.toJpeg(files.uri(page.fileName), format),
        };
      }

      const byteCount = pages.reduce((sum, { bytes }) => sum + bytes, 0);
      return drawn(stack(pages), byteCount, async () => {
        const sides = await Promise.all(
          pages.map(async (side) => ({ ...(await readStored(side)), covers: coversOf(side) })),
        );
        return imaging.draw(pagePicture(sides, stamp), PAGE_FORMAT.quality);
      });
    },

    async ofPicture(picture: Picture): Promise<SourcePage> {
      const jpeg = await imaging.draw(picture, PAGE_FORMAT.quality);
      return drawn(jpeg, jpeg.bytes.length, async () => jpeg);
    },
  };
}
