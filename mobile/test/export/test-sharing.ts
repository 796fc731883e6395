import { writeDocument } from '@/db/documents';
import type { SkiaApi } from '@/device/imaging/skia-api';
import { createSkiaImaging } from '@/device/imaging/skia-imaging';
import type { DocumentForm } from '@/domain/document-form';
import type { Jpeg, JpegFormat } from '@/domain/image';
import { createPageSharing } from '@/export/page-sharing';
import { compressWithSkia } from '../support/skia-compressor';
import { createTestLibrary } from '../support/test-library';

/** A library of real images, and the making of files from it. */
export function createTestSharing(
  skia: SkiaApi,
  compress = async (jpeg: Uint8Array, format: JpegFormat) => compressWithSkia(skia, jpeg, format),
) {
  const papers = createTestLibrary();
  const { db, disk, crypto } = papers;
  const work = { encodes: 0 };

  const pageSharing = createPageSharing({
    ...disk,
    db,
    imaging: createSkiaImaging(skia),
    compressor: {
      toJpeg(uri, format) {
        work.encodes += 1;
        return compress(disk.readUri(uri), format);
      },
    },
  });

  /** Saves a document whose pages are exactly these bytes, and any number of them. */
  async function save(jpegs: Jpeg[], fields?: Partial<DocumentForm>): Promise<string> {
    const record = await papers.read(await papers.save(fields));
    const pages = await Promise.all(
      jpegs.map(async ({ bytes, width, height }) => {
        const id = crypto.randomId();
        await disk.files.write(`${id}.jpg`, bytes);
        return { id, fileName: `${id}.jpg`, width, height, bytes: bytes.length, sha256: id };
      }),
    );
    await db.write('library', (sql) =>
      writeDocument(sql, { ...record, pages }, () => crypto.randomId()),
    );
    return record.id;
  }

  return { ...pageSharing, save, work, disk };
}
