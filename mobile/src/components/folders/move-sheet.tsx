import type { Folder } from '@/domain/folder';
import { countOf } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { useNameIfSingle } from '@/hooks/use-documents';
import { FolderSheet } from './folder-sheet';

interface Props {
  ids: string[];
  currentFolderId?: string;
  onMoved?: () => void;
}

export function MoveSheet({ ids, currentFolderId, onMoved }: Props) {
  const { library, toasts } = useApp();
  const name = useNameIfSingle(ids);

  async function move(folder: Folder) {
    const undo = await library.filing.move(ids, folder.id);
    toasts.show(`Moved ${name ?? countOf(ids.length, 'document')} to ${folder.name}`, undo);
    onMoved?.();
  }

  return <FolderSheet title="Move to folder" chosenId={currentFolderId} onChoose={move} />;
}
