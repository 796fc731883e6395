import pLimit from 'p-limit';
import { listDrafts } from '@/db/drafts';
import type { Database } from '@/db/database';
import type { Library } from '@/documents/library';
import { type Adjustment, NO_ADJUSTMENT } from '@/domain/adjustment';
import type { DraftPage } from '@/domain/draft';
import { type JpegFormat, PAGE_FORMAT } from '@/domain/image';
import { isStorageFull, UserError } from '@/domain/errors/user-error';
import type { Imaging } from '@/services/imaging';
import type { PageFiles, TemporaryFiles } from '@/services/storage';
import { findPage, SAMPLE_EDGE } from './finder/find-page';

const PREVIEW_FORMAT: JpegFormat = { longestEdge: 1100, quality: 0.8 };

interface Dependencies {
  db: Database;
  library: Library;
  imaging: Imaging;
  files: PageFiles;
  temporaryFiles: TemporaryFiles;
}

/** Turns photos into a draft's pages. */
export function createScanner({ db, library, imaging, files, temporaryFiles }: Dependencies) {
  const enqueue = pLimit(1);

  function readPhoto({ photo }: DraftPage): Promise<Uint8Array> {
    if (!photo) throw new UserError('cannot_adjust');
    return files.read(photo.fileName);
  }

  async function adjust(draftId: string, page: DraftPage, adjustment: Adjustment): Promise<void> {
    const image = await imaging.render(await readPhoto(page), adjustment, PAGE_FORMAT);
    await library.draftPages.replace(draftId, page, image, adjustment);
  }

  async function addPhoto(draftId: string, uri: string): Promise<void> {
    const page = await library.draftPages.add(draftId, uri);
    try {
      const corners = findPage(await imaging.sample(await readPhoto(page), SAMPLE_EDGE));
      if (corners) await adjust(draftId, page, { ...NO_ADJUSTMENT, corners });
    } catch {
      // The plain photo is in the draft already, and stays there as the page.
    }
  }

  /** One image that cannot be added does not stop the rest. The error says how many were left out. */
  async function addPhotos(draftId: string, uris: string[]): Promise<void> {
    const failures: unknown[] = [];
    for (const uri of uris) {
      if (failures.some(isStorageFull)) {
        failures.push(failures.at(-1));
        await temporaryFiles.discard(uri);
      } else {
        await addPhoto(draftId, uri).catch((error: unknown) => failures.push(error));
      }
    }
    if (failures.length === 0) return;
    if (uris.length === 1) throw failures[0];
    const code = failures.some(isStorageFull) ? 'no_room_for_images' : 'some_images_unreadable';
    throw new UserError(code, { failed: failures.length, total: uris.length });
  }

  return {
    adjust,
    addPhotos: (draftId: string, uris: string[]) => enqueue(addPhotos, draftId, uris),
    /** Resolves once every photo handed over so far has become a page. */
    finishAdding: () => enqueue(() => undefined),

    preview: async (page: DraftPage, adjustment: Adjustment) =>
      imaging.render(await readPhoto(page), adjustment, PREVIEW_FORMAT),

    /** For photos chosen while Android had closed the app: their draft was marked as the latest. */
    async addToLatestDraft(uris: string[]): Promise<void> {
      const [draft] = await db.read(listDrafts);
      if (draft) await enqueue(addPhotos, draft.id, uris);
    },
  };
}
