import { createSharing } from '@/device/sharing';
import { createTemporaryFiles } from '@/device/temporary-files';
import { disk } from './libraries/expo-file-system';
import { images } from './libraries/expo-image';

jest.mock('expo-file-system', () => jest.requireActual<object>('./libraries/expo-file-system'));
jest.mock('expo-image', () => jest.requireActual<object>('./libraries/expo-image'));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: async () => {} }));

const temporaryFiles = createTemporaryFiles();

beforeEach(() => disk.reset());

test('a discarded photo is gone', async () => {
  await temporaryFiles.discard(disk.put('/cache/Camera/a.jpg'));

  expect(disk.filePaths()).toEqual([]);
});

test('a preview can be discarded', async () => {
  await temporaryFiles.discard(await temporaryFiles.writeJpeg(Uint8Array.of(1)));

  expect(disk.filePaths()).toEqual([]);
});

test('a preview that a killed app left behind is swept', async () => {
  await temporaryFiles.writeJpeg(Uint8Array.of(1));

  await temporaryFiles.sweep({ madeBefore: Infinity });

  expect(disk.filePaths()).toEqual([]);
});

test('discarding never deletes a saved page', async () => {
  await temporaryFiles.discard(disk.put('/files/pages/a.jpg'));

  expect(disk.filePaths()).toEqual(['/files/pages/a.jpg']);
});

test.each(['file:///cache/Camera/gone.jpg', 'file:///cache/Camera/[.jpg'])(
  'discarding %s does not fail',
  async (uri) => {
    await expect(temporaryFiles.discard(uri)).resolves.toBeUndefined();
  },
);

test('a sweep takes old copies and leaves new ones', async () => {
  disk.put('/cache/Camera/old.jpg');
  disk.now = 2000;
  disk.put('/cache/Camera/new.jpg');

  await temporaryFiles.sweep({ madeBefore: 1000 });

  expect(disk.filePaths()).toEqual(['/cache/Camera/new.jpg']);
});

test('a sweep takes a file that was shared earlier', async () => {
  await createSharing().share({ name: 'a.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1) });

  await temporaryFiles.sweep({ madeBefore: 1000 });

  expect(disk.filePaths()).toEqual([]);
});

test.each(['Camera', 'ImagePicker', 'ImageManipulator', 'Contacts'])(
  'clearing leaves no copy in %s',
  async (folder) => {
    disk.put(`/cache/${folder}/a.jpg`);

    await temporaryFiles.clear();

    expect(disk.filePaths()).toEqual([]);
  },
);

test.each(['diskCache', 'memoryCache'] as const)(
  'clearing leaves no image in the %s',
  async (cache) => {
    images[cache].add('file:///files/pages/a.jpg');

    await temporaryFiles.clear();

    expect(images[cache].size).toBe(0);
  },
);
