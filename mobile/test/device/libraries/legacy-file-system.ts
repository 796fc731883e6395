// expo-file-system/legacy, for folders, on the same disk in memory.
import { Directory, type File } from './expo-file-system';

export { readDirectoryAsync } from './expo-file-system';

function sizeOf(entry: File | Directory): number {
  if (!(entry instanceof Directory)) return entry.size ?? 0;
  return entry.list().reduce((sum, child) => sum + sizeOf(child), 0);
}

export async function getInfoAsync(uri: string) {
  const folder = new Directory(uri);
  return folder.exists ? { exists: true, size: sizeOf(folder) } : { exists: false };
}

export async function deleteAsync(uri: string, { idempotent = false } = {}) {
  const folder = new Directory(uri);
  if (folder.exists || !idempotent) folder.delete();
}
