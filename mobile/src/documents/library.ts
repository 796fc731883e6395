import type { Database } from '@/db/database';
import { createBulkEdits } from './bulk-edits';
import type { LibraryServices } from './dependencies';
import { createDraftPages } from './draft-pages';
import { createDrafts } from './drafts';
import { createFiling } from './filing';
import { createPageStore } from './page-store';
import { type CoversByPage, saveCovers } from './save-covers';
import { createTagging } from './tagging';
import { createTrash } from './trash';
import { wipeLibrary } from './wipe';

export type Library = ReturnType<typeof createLibrary>;

/** Every way in which the user changes their papers. Reading needs only `db/`. */
export function createLibrary(db: Database, services: LibraryServices) {
  const { files, temporaryFiles, compressor, clock, crypto } = services;
  const pageStore = createPageStore({ db, files, compressor, crypto });
  const dependencies = { db, pageStore, files, temporaryFiles, compressor, clock, crypto };
  return {
    pageStore,
    drafts: createDrafts(dependencies),
    draftPages: createDraftPages(dependencies),
    filing: createFiling(dependencies),
    tagging: createTagging(dependencies),
    bulkEdits: createBulkEdits(dependencies),
    trash: createTrash(dependencies),
    saveCovers: (id: string, covers: CoversByPage) => saveCovers(dependencies, id, covers),
    wipe: () => wipeLibrary(dependencies),
  };
}
