import { createGallery } from '@/device/gallery';

const mockPhone: {
  tapped: string[];
  pending: object | null;
  dropsScreen: boolean;
  isPickerOpen: boolean;
} = { tapped: [], pending: null, dropsScreen: false, isPickerOpen: false };

jest.mock('expo-image-picker', () => ({
  async launchImageLibraryAsync({ allowsMultipleSelection = false, selectionLimit = 0 }) {
    if (mockPhone.isPickerOpen || mockPhone.tapped.length === 0)
      return { canceled: true, assets: null };
    if (mockPhone.dropsScreen) return new Promise(() => (mockPhone.isPickerOpen = true));
    const limit = allowsMultipleSelection ? selectionLimit || Infinity : 1;
    return { canceled: false, assets: mockPhone.tapped.slice(0, limit).map((uri) => ({ uri })) };
  },
  getPendingResultAsync: async () => mockPhone.pending,
}));

beforeEach(() => void Object.assign(mockPhone, { dropsScreen: false, isPickerOpen: false }));

test('as many photos can be picked as there is room for', async () => {
  mockPhone.tapped = ['c', 'a', 'b'];

  expect(await createGallery().pick(2)).toEqual(['c', 'a']);
});

test('closing the gallery picks nothing', async () => {
  mockPhone.tapped = [];

  expect(await createGallery().pick(10)).toEqual([]);
});

test('after a pick that Android never answered, the next one says what to do', async () => {
  Object.assign(mockPhone, { tapped: ['a'], dropsScreen: true });
  const gallery = createGallery();
  void gallery.pick(10);

  await expect(gallery.pick(10)).rejects.toThrow('Close Paperpeti from your recent apps');
});

test('photos picked while Android had closed the app are recovered', async () => {
  mockPhone.pending = { canceled: false, assets: [{ uri: 'a' }] };

  expect(await createGallery().takeInterruptedPick()).toEqual(['a']);
});

test.each([
  ['an ordinary launch', null],
  ['a pick that failed', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }],
])('%s recovers nothing', async (_case, pending) => {
  mockPhone.pending = pending;

  expect(await createGallery().takeInterruptedPick()).toEqual([]);
});
