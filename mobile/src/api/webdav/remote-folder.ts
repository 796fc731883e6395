import type { ListedEntry } from '@/domain/drive-layout';
import type { Download } from '@/services/cloud-drive';

/** The Paperpeti folder on a drive, as plain files. The path of a folder in it ends in a slash. */
export interface RemoteFolder {
  /** Null when there is no such folder. */
  list(folder: string): Promise<ListedEntry[] | null>;
  /** Makes the folders above it too. Does nothing when it is already there. */
  makeFolder(folder: string): Promise<void>;
  /** Rejects with `missing` when the file's folder is not there. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string, download: Download): Promise<void>;
  /** Takes a file, or a folder with all that it holds. Does nothing when it is not there. */
  remove(path: string): Promise<void>;
}

/** The Paperpeti folder itself is the empty path. */
export function parentOf(path: string): string {
  return path.replace(/[^/]+\/?$/, '');
}
