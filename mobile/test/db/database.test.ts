import { createDatabase } from '@/db/database';
import { insertFolder, listFolders } from '@/db/folders';
import { migrate, readVersion } from '@/db/migrate';
import { MIGRATIONS } from '@/db/migrations';
import { errorMessage } from '@/domain/errors/user-error';
import { createNodeSql } from '../support/node-sql';

const HOME = { id: 'home', name: 'Home' };
const CAR = { id: 'car', name: 'Car' };

test('a write that fails takes nothing with it from one that runs beside it', async () => {
  const db = createDatabase(createNodeSql().openSql);

  await Promise.allSettled([
    db.write('library', async (sql) => {
      await insertFolder(sql, CAR, 1);
      throw new Error('Failed half way');
    }),
    db.write('library', (sql) => insertFolder(sql, HOME, 1)),
  ]);

  expect(await db.read(listFolders)).toEqual([HOME]);
});

test('a write on a full disk says that storage is full', async () => {
  const db = createDatabase(createNodeSql().openSql);
  await db.read((sql) => sql.exec('PRAGMA max_page_count = 1'));

  const writing = db.write('library', (sql) =>
    insertFolder(sql, { id: 'big', name: 'a'.repeat(100_000) }, 1),
  );

  expect(await writing.catch(errorMessage)).toMatch('storage is full');
});

test('a migration that fails leaves the database at the version before', async () => {
  const sql = await createNodeSql().openSql();

  await expect(
    migrate(sql, ['CREATE TABLE first (a)', 'CREATE TABLE second (a); NOT SQL']),
  ).rejects.toThrow();

  expect(await readVersion(sql)).toBe(1);
  expect(await sql.all('SELECT name FROM sqlite_schema')).toEqual([{ name: 'first' }]);
});

test('what an earlier version stored is there after the later migrations', async () => {
  const { openSql } = createNodeSql();
  await migrate(await openSql(), MIGRATIONS.slice(0, 1));
  await insertFolder(await openSql(), HOME, 1);

  expect(await createDatabase(openSql).read(listFolders)).toEqual([HOME]);
});

test("a newer app's database is refused with advice to update", async () => {
  const { openSql } = createNodeSql();
  await migrate(await openSql(), [...MIGRATIONS, 'CREATE TABLE later (a)']);

  await expect(createDatabase(openSql).open()).rejects.toThrow('Update the app');
});
