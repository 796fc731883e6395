import { migrate } from '@/db/migrate';
import { selectValues } from '@/db/select';
import { eraseDocuments } from '@/db/deleted-documents';
import { createTestLibrary } from '../support/test-library';

let papers: ReturnType<typeof createTestLibrary>;

beforeEach(() => {
  papers = createTestLibrary();
});

const knownWords = () =>
  papers.db.read((sql) => selectValues(sql, 'SELECT word AS value FROM vocabulary ORDER BY word'));

test('a word that is edited out is forgotten', async () => {
  const id = await papers.save({ name: 'Biopsy report' });

  await papers.edit(id, { name: 'Lab report' });

  expect(await knownWords()).toEqual(['lab', 'report']);
});

test('deleting a document forgets the words that no other has', async () => {
  await papers.save({ name: 'Lab report' });
  const id = await papers.save({ name: 'Biopsy report', note: 'report' });

  await papers.library.trash.delete([id]);

  expect(await knownWords()).toEqual(['lab', 'report']);
});

test('a document that is erased without being deleted first leaves no word', async () => {
  await papers.save({ name: 'Lab report' });
  const id = await papers.save({ name: 'Biopsy report', note: '"हिन्दी"\nback\\slash' });

  await papers.db.write('library', (sql) => eraseDocuments(sql, [id]));

  expect(await knownWords()).toEqual(['lab', 'report']);
});

test("a recovered document's words are known again", async () => {
  const id = await papers.save({ name: 'Biopsy' });
  await papers.library.trash.delete([id]);

  await papers.library.trash.recover([id]);

  expect(await knownWords()).toEqual(['biopsy']);
});

test("a tag's old name is forgotten, though a deleted document had it too", async () => {
  await papers.save({ name: 'Scan', tags: ['cancer'] });
  await papers.library.trash.delete([await papers.save({ tags: ['cancer'] })]);

  await papers.library.tagging.rename('cancer', 'health');

  expect(await knownWords()).toEqual(['health', 'scan']);
});

test('indexing that a kill cut short carries on at the next launch', async () => {
  await papers.save({ name: 'Fridge' });
  await papers.db.read((sql) =>
    sql.exec(`UPDATE documents SET search_text = '', sort_name = NULL; DELETE FROM vocabulary`),
  );

  await papers.db.read((sql) => migrate(sql));

  expect(await knownWords()).toEqual(['fridge']);
});
