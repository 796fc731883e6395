import { createPageFiles } from '@/device/page-files';
import { errorMessage } from '@/domain/errors/user-error';
import { disk } from './libraries/expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual<object>('./libraries/expo-file-system'));
jest.mock('expo-file-system/legacy', () =>
  jest.requireActual<object>('./libraries/expo-file-system'),
);

const PAGE = Uint8Array.of(1, 2, 3, 4);

beforeEach(() => disk.reset());

test('a page is still there after a restart', async () => {
  await createPageFiles().write('a.jpg', PAGE);

  expect(await createPageFiles().read('a.jpg')).toEqual(PAGE);
});

test('pages are kept in the folder that iCloud skips, and not in the cache', async () => {
  const files = createPageFiles();

  await files.write('a.jpg', PAGE);

  expect(disk.filePaths()).toEqual(['/files/pages/a.jpg']);
  expect(files.uri('a.jpg')).toBe('file:///files/pages/a.jpg');
});

test("a photo that is moved in leaves the system's cache", async () => {
  disk.put('/cache/Camera/taken.jpg', PAGE);

  await createPageFiles().moveIn('file:///cache/Camera/taken.jpg', 'a.jpg');

  expect(disk.filePaths()).toEqual(['/files/pages/a.jpg']);
});

test.each([
  ['no room', 0],
  ['room for half a page', 2],
])('with %s, saving says that storage is full and leaves nothing', async (_room, freeBytes) => {
  disk.freeBytes = freeBytes;

  const message = await createPageFiles().write('a.jpg', PAGE).catch(errorMessage);

  expect(message).toMatch('storage is full');
  expect(disk.filePaths()).toEqual([]);
});

test('writing a page again is harmless, even on a full disk', async () => {
  const files = createPageFiles();
  await files.write('a.jpg', PAGE);
  disk.freeBytes = 0;

  await files.write('a.jpg', PAGE);

  expect(await files.read('a.jpg')).toEqual(PAGE);
});

test('writing a page again mends one that a power cut left short', async () => {
  disk.put('/files/pages/a.jpg', PAGE.slice(0, 1));
  const files = createPageFiles();

  await files.write('a.jpg', PAGE);

  expect(await files.read('a.jpg')).toEqual(PAGE);
});

test('what a crash left unfinished is listed, so that it can be swept', async () => {
  disk.put('/files/pages/a.jpg.part');

  expect(await createPageFiles().list()).toEqual(['a.jpg.part']);
});

test('a page can be deleted twice', async () => {
  const files = createPageFiles();
  await files.write('a.jpg', PAGE);

  await files.delete('a.jpg');
  await files.delete('a.jpg');

  expect(await files.list()).toEqual([]);
});

test('a name that points outside the folder is refused', async () => {
  await expect(createPageFiles().write('../a.jpg', PAGE)).rejects.toThrow('slash');
});
