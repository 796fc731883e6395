import type { Folder } from '@/domain/folder';
import { useApp } from '@/hooks/use-app';
import { useNameIfSingle } from '@/hooks/use-documents';
import { t } from '@/i18n';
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
    toasts.show(
      name
        ? t('Moved {name} to {folder}', { name, folder: folder.name })
        : t(
            '{count, plural, one {Moved # document to {folder}} other {Moved # documents to {folder}}}',
            { count: ids.length, folder: folder.name },
          ),
      undo,
    );
    onMoved?.();
  }

  return <FolderSheet title={t('Move to folder')} chosenId={currentFolderId} onChoose={move} />;
}
