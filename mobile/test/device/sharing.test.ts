import { Platform } from 'react-native';
import { createSharing } from '@/device/sharing';
import { disk, File } from './libraries/expo-file-system';

const mockReceived: { uri: string; mimeType: string }[] = [];

jest.mock('expo-file-system', () => jest.requireActual<object>('./libraries/expo-file-system'));
jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-sharing', () => ({
  async shareAsync(uri: string, { mimeType }: { mimeType: string }) {
    mockReceived.push({ uri, mimeType });
  },
}));

const share = (name: string, ...bytes: number[]) =>
  createSharing().share({ name, mimeType: 'application/pdf', bytes: Uint8Array.from(bytes) });

/** Read only now, as a slow receiver would: after the sheet has closed. */
function receivedFiles() {
  return mockReceived.map(({ uri, mimeType }) => {
    const file = new File(uri);
    return { name: file.name, mimeType, bytes: [...file.bytesSync()] };
  });
}

beforeEach(() => {
  disk.reset();
  mockReceived.length = 0;
});

test.each(['Rent.pdf', 'किराया 04-2026.pdf', 'Bill [April].pdf', '100% paid #2.pdf'])(
  'the receiver gets a file called %s',
  async (name) => {
    await share(name, 7);

    expect(receivedFiles()).toEqual([{ name, mimeType: 'application/pdf', bytes: [7] }]);
  },
);

test('sharing a second file of the same name leaves the first as it was', async () => {
  await share('Bill.pdf', 1);

  await share('Bill.pdf', 2);

  expect(receivedFiles().map((file) => file.bytes)).toEqual([[1], [2]]);
});

test('half a file is never shared', async () => {
  disk.freeBytes = 1;

  await expect(share('Bill.pdf', 1, 2)).rejects.toThrow('storage is full');
  expect(receivedFiles()).toEqual([]);
});

test.each([
  ['ios', false],
  ['android', true],
] as const)(
  'on %s, a file withdrawn during its share can still be read: %s',
  async (system, readable) => {
    Platform.OS = system;
    const sharing = createSharing();
    const sheet = sharing.share({
      name: 'Bill.pdf',
      mimeType: 'application/pdf',
      bytes: Uint8Array.of(1),
    });

    sharing.withdraw();
    await sheet;

    expect(mockReceived.map(({ uri }) => new File(uri).exists)).toEqual([readable]);
  },
);
