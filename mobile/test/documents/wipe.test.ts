import type { Database } from '@/db/database';
import { createLibrary } from '@/documents/library';
import { createFakeCompressor } from '../fakes/fake-compressor';
import { createTestLibrary } from '../support/test-library';

test('Delete all local data works on a phone too full to write a row', async () => {
  const papers = createTestLibrary();
  const { db, disk } = papers;
  await papers.save();
  const fullUntilFilesGo: Database = {
    ...db,
    async write(topic, work) {
      if ((await disk.files.list()).length > 0) throw new Error('database or disk is full');
      return db.write(topic, work);
    },
  };
  const services = { ...papers, ...disk, compressor: createFakeCompressor(disk) };

  await createLibrary(fullUntilFilesGo, services).wipe();

  expect(await papers.find()).toEqual([]);
});
