import type { CountedFolder } from '@/db/folders';
import type { Folder } from '@/domain/folder';
import { useApp } from '@/hooks/use-app';
import { t } from '@/i18n';
import { Dialog } from '../ui/dialog';
import { PromptDialog } from '../ui/prompt-dialog';

export function NewFolderDialog({ onCreated }: { onCreated?: (folder: Folder) => void }) {
  const { filing } = useApp().library;
  return (
    <PromptDialog
      title={t('New folder')}
      field={{ label: t('Folder name') }}
      confirmLabel={t('Create')}
      onConfirm={(name) => filing.createFolder(name).then(onCreated)}
    />
  );
}

export function RenameFolderDialog({ folder }: { folder: Folder }) {
  const { filing } = useApp().library;
  return (
    <PromptDialog
      title={t('Rename folder')}
      field={{ label: t('Folder name') }}
      initialText={folder.name}
      confirmLabel={t('Rename')}
      onConfirm={(name) => filing.renameFolder(folder.id, name)}
    />
  );
}

export function DeleteFolderDialog({ folder }: { folder: CountedFolder }) {
  const { filing } = useApp().library;
  return (
    <Dialog
      title={t('Delete {name}?', { name: folder.name })}
      message={
        folder.count > 0
          ? t(
              '{count, plural, one {# document will move to Unfiled.} other {# documents will move to Unfiled.}}',
              { count: folder.count },
            )
          : t('It has no documents in it.')
      }
      confirmLabel={t('Delete')}
      dangerous
      onConfirm={() => filing.deleteFolder(folder.id)}
    />
  );
}
