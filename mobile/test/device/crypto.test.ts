import { createCrypto } from '@/device/crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, data: BufferSource) => crypto.subtle.digest(algorithm, data),
}));

test('the checksum of "abc" is the published one, leading zeros included', async () => {
  expect(await createCrypto().sha256(Buffer.from('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
