import { File, type Directory } from 'expo-file-system';
import { UserError } from '@/domain/errors/user-error';

/** In the system's cache: where files wait while another app reads them. */
export const SHARED_FOLDER = 'Shared' as const;

/** Expo's own joining leaves `[`, `]` and `|` as they are, and Android rejects such an address. */
export function uriIn(folder: Directory, name: string): string {
  if (name.includes('/')) throw new Error('A file name cannot hold a slash.');
  return folder.uri + encodeURIComponent(name);
}

export function fileIn(folder: Directory, name: string): File {
  return new File(uriIn(folder, name));
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Leaves no file behind when it fails. */
export function writeWhole(file: File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
    // On a nearly full disk, Android writes what fits and reports no error.
    if (file.size !== bytes.length) throw new UserError('storage_full');
  } catch (error) {
    deleteIfPresent(file);
    throw error;
  }
}
