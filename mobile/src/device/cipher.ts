import { toByteArray } from 'base64-js';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import type { Cipher } from '@/services/accounts';

const importKey = (key: string) => AESEncryptionKey.import(key, 'base64');

export function createCipher(): Cipher {
  return {
    async seal(text, key) {
      const data = await aesEncryptAsync(new TextEncoder().encode(text), await importKey(key));
      return data.combined('base64');
    },

    async open(sealed, key) {
      // The types allow base64 here, but Android takes only bytes.
      const data = AESSealedData.fromCombined(toByteArray(sealed));
      const bytes = await aesDecryptAsync(data, await importKey(key));
      // Before Android 10 the result ends in 16 zeros that are no part of the text.
      const length = data.combinedSize - data.ivSize - data.tagSize;
      return new TextDecoder().decode(bytes.subarray(0, length));
    },
  };
}
