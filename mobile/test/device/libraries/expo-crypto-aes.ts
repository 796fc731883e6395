// expo-crypto's AES as on Android 9, the least forgiving of the systems that the app runs on.
import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

export const AESEncryptionKey = {
  import: async (key: string, encoding: 'hex' | 'base64') => Buffer.from(key, encoding),
};

export class AESSealedData {
  readonly ivSize = 12;
  readonly tagSize = 16;
  readonly combinedSize: number;
  readonly bytes: Buffer;

  private constructor(bytes: Buffer) {
    this.bytes = bytes;
    this.combinedSize = bytes.length;
  }

  static fromCombined(combined: Uint8Array | string) {
    if (typeof combined === 'string') throw new Error('Cannot convert a string to ByteArray');
    return new AESSealedData(Buffer.from(combined));
  }

  async combined(encoding?: 'base64') {
    return encoding ? this.bytes.toString(encoding) : this.bytes;
  }
}

export async function aesEncryptAsync(plaintext: Uint8Array | string, key: Buffer) {
  const bytes = typeof plaintext === 'string' ? Buffer.from(plaintext, 'base64') : plaintext;
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  const ciphertext = Buffer.concat([cipher.update(bytes), cipher.final()]);
  return AESSealedData.fromCombined(Buffer.concat([iv, ciphertext, cipher.getAuthTag()]));
}

export async function aesDecryptAsync({ bytes, ivSize, tagSize }: AESSealedData, key: Buffer) {
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, ivSize));
  decipher.setAuthTag(bytes.subarray(-tagSize));
  const plaintext = decipher.update(bytes.subarray(ivSize, -tagSize));
  const unusedOutput = Buffer.alloc(tagSize);
  return Buffer.concat([plaintext, decipher.final(), unusedOutput]);
}
