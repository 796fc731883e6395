import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Sharing } from '@/services/sharing';
import { fileIn, writeWhole } from './file-access';

export const SHARED_FOLDER = 'Shared';

export function createSharing(): Sharing {
  return {
    async share({ name, mimeType, bytes }) {
      // The receiver sees the file's own name, so each share gets a folder to itself.
      const folder = new Directory(Paths.cache, SHARED_FOLDER, randomUUID());
      folder.create({ intermediates: true });
      const file = fileIn(folder, name);
      writeWhole(file, bytes);
      // The receiver may go on reading after the sheet closes, so the file waits for a sweep.
      await shareAsync(file.uri, { mimeType });
    },
  };
}
