import { createDatabase, type Database } from '@/db/database';
import { readDocument } from '@/db/documents';
import { readDraft } from '@/db/drafts';
import { searchDocuments } from '@/db/search';
import { createLibrary, type Library } from '@/documents/library';
import { blankForm, type DocumentForm } from '@/domain/document-form';
import { type DocumentQuery, EVERYTHING } from '@/domain/search';
import { createFakeCompressor, fakeImage, readFakeImage } from '../fakes/fake-compressor';
import { createFakeDisk, type FakeDisk } from '../fakes/fake-disk';
import { createFakeClock, createFakeCrypto } from '../fakes/fake-system';
import { createNodeSql } from './node-sql';

interface Parts {
  db: Database;
  library: Library;
  disk: FakeDisk;
  clock: ReturnType<typeof createFakeClock>;
}

export function present<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) throw new Error('Expected a value, and found none.');
  return value;
}

/** What a user does and sees, in one call each, through the app's own functions. */
export function libraryShortcuts({ db, library, disk, clock }: Parts) {
  const read = async (id: string) => present(await db.read((sql) => readDocument(sql, id)));
  const draft = async (id: string) => present(await db.read((sql) => readDraft(sql, id)));

  /** The image becomes the draft's last page, uncropped. */
  async function addImage(id: string, image: Uint8Array): Promise<void> {
    const [fileName] = await library.draftPages.queue(id, [disk.putInCache(image)]);
    await library.draftPages.add(id, present(fileName));
  }

  /** Each of `pages` is the word that its image shows. */
  async function startDraft(pages = ['page']): Promise<string> {
    const id = await library.drafts.startNew(blankForm('INR'));
    for (const page of pages) await addImage(id, fakeImage(page));
    return id;
  }

  async function saveDraft(id: string, fields: Partial<DocumentForm> = {}): Promise<string> {
    clock.advance(1000);
    await library.drafts.save(id, { ...(await draft(id)).form, ...fields });
    return id;
  }

  return {
    read,
    draft,
    addImage,
    startDraft,
    saveDraft,
    save: async (fields: Partial<DocumentForm> = {}, pages?: string[]) =>
      saveDraft(await startDraft(pages), { name: 'Electricity bill', ...fields }),
    edit: async (id: string, fields: Partial<DocumentForm>) => {
      await library.drafts.startEdit(id);
      await saveDraft(id, fields);
    },
    /** The names in the first screenful of results. */
    find: async (query: Partial<DocumentQuery> = {}) => {
      const rows = await db.read((sql) => searchDocuments(sql, { ...EVERYTHING, ...query }));
      return rows.map(({ name }) => name);
    },
    /** What each of a saved document's page files shows. */
    pagesShown: async (id: string) => {
      const { pages } = await read(id);
      return pages.map(
        ({ fileName }) => fileName && readFakeImage(disk.readUri(disk.files.uri(fileName))).shows,
      );
    },
  };
}

/** The library alone, on real SQLite. */
export function createTestLibrary({ seed = 1, path }: { seed?: number; path?: string } = {}) {
  const clock = createFakeClock();
  const crypto = createFakeCrypto(seed);
  const disk = createFakeDisk(clock);
  const sql = createNodeSql(path);
  const db = createDatabase(sql.openSql);
  const library = createLibrary(db, {
    ...disk,
    clock,
    crypto,
    compressor: createFakeCompressor(disk),
  });
  const parts = { db, library, disk, clock };
  return { ...parts, ...libraryShortcuts(parts), crypto, sql };
}
