import { Platform } from 'react-native';
import { createArchives } from '@/device/archives';
import { present } from '../support/test-library';
import { Directory, disk, File, picker } from './libraries/expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual<object>('./libraries/expo-file-system'));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

const archives = createArchives();
beforeEach(() => disk.reset());

function pick(bytes: Uint8Array) {
  picker.choice = disk.put('/files/a.zip', bytes);
  return archives.pickFile();
}

test('a file that was written in pieces is read by ranges', () => {
  const file = archives.create('a.zip');
  file.append(Uint8Array.of(1, 2));
  file.append(Uint8Array.of(3, 4));

  expect([...file.read(1, 2), ...file.read(3, 9)]).toEqual([2, 3, 4]);
});

test.each([
  ['android', "leaves the user's own file", ['/files/a.zip']],
  ['ios', "takes the system's copy away too", []],
] as const)('on %s, deleting a picked file %s', async (system, _, left) => {
  Platform.OS = system;

  present(await pick(Uint8Array.of(1))).delete();

  expect(disk.filePaths()).toEqual(left);
});

test('a picked file that does not fit is refused, and leaves no copy', async () => {
  Platform.OS = 'android';
  picker.choice = disk.put('/files/a.zip', Uint8Array.of(1, 2, 3));
  disk.freeBytes = 2;

  await expect(archives.pickFile()).rejects.toMatchObject({ code: 'storage_full' });
  expect(disk.filePaths()).toEqual(['/files/a.zip']);
});

test('cancelling either picker is no error', async () => {
  picker.choice = null;

  expect([await archives.pickFile(), await archives.pickFolder()]).toEqual([null, null]);
});

test('a picked folder gets the file under its own name', async () => {
  new Directory('file:///files/pen-drive').create();
  picker.choice = 'file:///files/pen-drive';

  await present(await archives.pickFolder()).takeCopyOf(archives.create('a.zip'));

  expect(new File('file:///files/pen-drive/a.zip').exists).toBe(true);
});

test('a folder that takes only part of the file is reported', async () => {
  picker.choice = 'file:///files';
  const file = archives.create('a.zip');
  file.append(Uint8Array.of(1, 2, 3));
  disk.freeBytes = 2;

  await expect(present(await archives.pickFolder()).takeCopyOf(file)).rejects.toMatchObject({
    code: 'folder_refused',
  });
});
