import type { Folder } from '@/domain/folder';
import { useApp } from '@/hooks/use-app';
import { FolderSheet } from './folder-sheet';

interface Props {
  ids: string[];
  currentFolderId?: string;
  onMoved?: () => void;
}

export function MoveSheet({ ids, currentFolderId, onMoved }: Props) {
  const { library, toasts } = useApp();

  async function move(folder: Folder) {
    await library.filing.move(ids, folder.id);
    toasts.show(`Moved to ${folder.name}`);
    onMoved?.();
  }

  return <FolderSheet title="Move to folder" chosenId={currentFolderId} onChoose={move} />;
}
