import { createPageFiles } from '@/device/page-files';
import { createQuarantine } from '@/device/quarantine';
import { disk } from './libraries/expo-file-system';

jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-file-system', () => jest.requireActual<object>('./libraries/expo-file-system'));
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual<object>('./libraries/legacy-file-system'),
);

const quarantine = createQuarantine();

function putDatabase() {
  for (const suffix of ['', '-shm', '-wal']) disk.put(`/files/SQLite/paperpeti.db${suffix}`);
}

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(1);
  disk.reset();
  putDatabase();
  disk.put('/files/pages/a.jpg');
});

test('the database goes with its log, to a place inside the folder that iCloud skips', async () => {
  await quarantine.addDatabase();

  expect(disk.filePaths().sort()).toEqual([
    '/files/SQLite/quarantine/1-paperpeti.db',
    '/files/SQLite/quarantine/1-paperpeti.db-shm',
    '/files/SQLite/quarantine/1-paperpeti.db-wal',
    '/files/pages/a.jpg',
  ]);
});

test('a second damaged database does not replace the first', async () => {
  await quarantine.addDatabase();
  putDatabase();
  jest.spyOn(Date, 'now').mockReturnValue(2);

  await quarantine.addDatabase();

  expect(await quarantine.size()).toBe(6);
});

test('on a full disk the database stays where it was, with its log', async () => {
  const before = disk.filePaths();
  disk.freeBytes = 0;

  await expect(quarantine.addDatabase()).rejects.toThrow('No space');

  expect(disk.filePaths()).toEqual(before);
});

test('pages are kept, out of sight of the sweep for strays', async () => {
  await quarantine.addPages();

  expect(await createPageFiles().list()).toEqual([]);
  expect(disk.filePaths()).toContain('/files/SQLite/quarantine/a.jpg');
});

test('clearing deletes only what was set aside', async () => {
  await quarantine.addDatabase();

  await quarantine.clear();

  expect(disk.filePaths()).toEqual(['/files/pages/a.jpg']);
});

test('clearing is harmless when nothing was ever set aside', async () => {
  await quarantine.clear();

  expect(await quarantine.size()).toBe(0);
});
