import type { Database } from '@/db/database';
import { deleteUnchangedDrafts, listDrafts } from '@/db/drafts';
import { deleteOrphanedPhotos, deleteUncroppedPhotos } from '@/db/page-photos';
import { findFilesWithoutPage } from '@/db/pages';
import { type Page, thumbnailOf } from '@/domain/document';
import { fileNamesOfDraft } from '@/domain/draft';
import { type Jpeg, THUMBNAIL_FORMAT } from '@/domain/image';
import { inSlices } from '@/domain/slices';
import type { ImageCompressor } from '@/services/photos';
import type { PageFiles } from '@/services/storage';
import type { Crypto } from '@/services/system';

export type PageStore = ReturnType<typeof createPageStore>;

const DELETIONS_PER_SLICE = 50;

interface Dependencies {
  db: Database;
  files: PageFiles;
  compressor: ImageCompressor;
  crypto: Crypto;
}

/**
 * Keeps image files in step with the rows that name them. A file is written before its row and
 * deleted after it, so a kill can leave a stray file but never a row without its image.
 */
export function createPageStore({ db, files, compressor, crypto }: Dependencies) {
  // Their rows may still be on the way, so the sweep leaves them alone.
  const writtenSinceLaunch = new Set<string>();

  function newFileName(): string {
    const fileName = `${crypto.randomId()}.jpg`;
    writtenSinceLaunch.add(fileName);
    return fileName;
  }

  async function storePhoto(bytes: Uint8Array): Promise<string> {
    const fileName = newFileName();
    await files.write(fileName, bytes);
    return fileName;
  }

  /** Writes a page's JPEG and its thumbnail, and returns the page's file name. */
  async function storeImage(bytes: Uint8Array): Promise<string> {
    const fileName = await storePhoto(bytes);
    try {
      const thumbnail = await compressor.toJpeg(files.uri(fileName), THUMBNAIL_FORMAT);
      await files.write(thumbnailOf(fileName), thumbnail.bytes);
      return fileName;
    } catch (error) {
      await files.delete(fileName);
      throw error;
    }
  }

  const deleteFiles = (fileNames: string[]) =>
    inSlices(fileNames, DELETIONS_PER_SLICE, async (slice) => {
      for (const name of slice) await files.delete(name);
    });

  function findUnused(fileNames: string[]): Promise<string[]> {
    return db.read(async (sql) => {
      const inDrafts = new Set((await listDrafts(sql)).flatMap(fileNamesOfDraft));
      return (await findFilesWithoutPage(sql, fileNames)).filter((name) => !inDrafts.has(name));
    });
  }

  /**
   * Deletes those of the files, and their thumbnails, that no page or draft names any more. The
   * photos of pages that are gone go with them, whoever removed the pages.
   */
  async function release(fileNames: string[]): Promise<void> {
    // No screen shows these rows, so there is no write to announce.
    const orphaned = await db.read(deleteOrphanedPhotos);
    const unused = await findUnused([...fileNames, ...orphaned]);
    await deleteFiles(unused.flatMap((name) => [thumbnailOf(name), name]));
  }

  return {
    release,
    storePhoto,
    storeImage,

    /** Takes a photo out of the system's cache, which can be cleared at any time. */
    async moveIn(uri: string): Promise<string> {
      const fileName = newFileName();
      await files.moveIn(uri, fileName);
      return fileName;
    },

    async storePage({ bytes, width, height }: Jpeg): Promise<Page & { fileName: string }> {
      const sha256 = await crypto.sha256(bytes);
      const fileName = await storeImage(bytes);
      return { id: crypto.randomId(), fileName, width, height, bytes: bytes.length, sha256 };
    },

    async clearUncroppedPhotos(): Promise<void> {
      const fileNames = await db.write('library', async (sql) => {
        // An edit that was only opened and left would go on holding its photos.
        await deleteUnchangedDrafts(sql, Number.MAX_SAFE_INTEGER);
        return deleteUncroppedPhotos(sql);
      });
      await release(fileNames);
    },

    /** Deletes the files that a killed app left without a row. */
    async sweepStrays(): Promise<void> {
      const stored = await files.list();
      const unused = new Set(await findUnused(stored));
      const wanted = [...stored.filter((name) => !unused.has(name)), ...writtenSinceLaunch];
      const kept = new Set([...wanted, ...wanted.map(thumbnailOf)]);
      await deleteFiles(stored.filter((name) => !kept.has(name)));
    },
  };
}
