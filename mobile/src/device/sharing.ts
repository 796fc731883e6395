import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { Sharing } from '@/services/sharing';
import { deleteIfPresent, fileIn, SHARED_FOLDER, writeWhole } from './file-access';

export function createSharing(): Sharing {
  let onOffer: File | null = null;

  async function offer(file: File, mimeType: string): Promise<void> {
    onOffer = file;
    // The receiver may go on reading after the sheet closes, so the file waits for a sweep.
    await shareAsync(file.uri, { mimeType }).finally(() => (onOffer = null));
  }

  return {
    async share({ name, mimeType, bytes }) {
      // The receiver sees the file's own name, so each share gets a folder to itself.
      const folder = new Directory(Paths.cache, SHARED_FOLDER, randomUUID());
      folder.create({ intermediates: true });
      const file = fileIn(folder, name);
      writeWhole(file, bytes);
      await offer(file, mimeType);
    },

    shareArchive: (uri) => offer(new File(uri), 'application/zip'),

    withdraw() {
      // iOS keeps its sheet above the lock, and has no call to close it. On Android an unfinished
      // share means that the user is still in the receiving app, which needs the file.
      if (onOffer && Platform.OS === 'ios') deleteIfPresent(onOffer);
    },
  };
}
