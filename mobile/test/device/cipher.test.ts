import { createCipher } from '@/device/cipher';

jest.mock('expo-crypto', () => jest.requireActual<object>('./libraries/expo-crypto-aes'));

const KEY = Buffer.alloc(32, 'key').toString('base64');
const TEXT = 'घर के काग़ज़';
const SEALED_BY_THE_SERVER =
  '+fmEcCiuYUld0DdO+Rk3sipNwibQv9QmWQ/q7Kqsu2kZP2E9H4khG7LkFyHFnNB4+s7DqEnTvIz5nIUC';

const cipher = createCipher();

test('what a phone seals opens to the very same text', async () => {
  expect(await cipher.open(await cipher.seal(TEXT, KEY), KEY)).toBe(TEXT);
});

test('a phone opens what the server resealed in an upgrade', async () => {
  expect(await cipher.open(SEALED_BY_THE_SERVER, KEY)).toBe(TEXT);
});

test('another key does not open it', async () => {
  const otherKey = Buffer.alloc(32, 'other').toString('base64');

  await expect(cipher.open(SEALED_BY_THE_SERVER, otherKey)).rejects.toThrow('authenticate');
});
