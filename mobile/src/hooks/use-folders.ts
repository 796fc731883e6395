import { listCountedFolders, listFolders } from '@/db/folders';
import { type Folder, UNFILED } from '@/domain/folder';
import { useRead } from './use-database';

const useFolderQuery = () => useRead(['library', 'folders'], listFolders);

export function useFolders(): Folder[] {
  return useFolderQuery().data ?? [];
}

export function useFolderName(id: string | null): string {
  const folders = useFolderQuery().data;
  if (!folders) return '';
  return (folders.find((folder) => folder.id === id) ?? UNFILED).name;
}

/** A chosen folder's id, or null once that folder has been deleted. */
export function useExistingFolderId(id: string | null): string | null {
  return [...useFolders(), UNFILED].some((folder) => folder.id === id) ? id : null;
}

export function useCountedFolders() {
  return useRead(['library', 'counted folders'], listCountedFolders);
}
