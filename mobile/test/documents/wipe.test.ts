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

test('Delete all local data lets the screen draw before it has deleted every file', async () => {
  const { library, disk } = createTestLibrary();
  for (let n = 0; n < 200; n++) await disk.files.write(`${n}.jpg`, new Uint8Array(1));
  const filesLeft: Promise<string[]>[] = [];
  const frames = setInterval(() => filesLeft.push(disk.files.list()));

  await library.wipe();

  clearInterval(frames);
  const counts = (await Promise.all(filesLeft)).map(({ length }) => length);
  expect(counts.filter((count) => count > 0 && count < 200)).not.toEqual([]);
});
