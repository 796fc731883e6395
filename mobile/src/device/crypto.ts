import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';
import type { Crypto } from '@/services/system';

export function createCrypto(): Crypto {
  return {
    randomId: () => randomUUID(),

    async sha256(bytes) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes));
      return Array.from(new Uint8Array(hash), toHexPair).join('');
    },
  };
}

function toHexPair(byte: number): string {
  return byte.toString(16).padStart(2, '0');
}
