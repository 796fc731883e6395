import type { CountedFolder } from '@/db/folders';
import type { Folder } from '@/domain/folder';
import { countOf } from '@/domain/numbers';
import { useApp } from '@/hooks/use-app';
import { Dialog } from '../ui/dialog';
import { PromptDialog } from '../ui/prompt-dialog';

const NAME_FIELD = { label: 'Folder name' };

export function NewFolderDialog({ onCreated }: { onCreated?: (folder: Folder) => void }) {
  const { filing } = useApp().library;
  return (
    <PromptDialog
      title="New folder"
      field={NAME_FIELD}
      confirmLabel="Create"
      onConfirm={(name) => filing.createFolder(name).then(onCreated)}
    />
  );
}

export function RenameFolderDialog({ folder }: { folder: Folder }) {
  const { filing } = useApp().library;
  return (
    <PromptDialog
      title="Rename folder"
      field={NAME_FIELD}
      initialText={folder.name}
      confirmLabel="Rename"
      onConfirm={(name) => filing.renameFolder(folder.id, name)}
    />
  );
}

export function DeleteFolderDialog({ folder }: { folder: CountedFolder }) {
  const { filing } = useApp().library;
  return (
    <Dialog
      title={`Delete ${folder.name}?`}
      message={
        folder.count > 0
          ? `${countOf(folder.count, 'document')} will move to Unfiled.`
          : 'It has no documents in it.'
      }
      confirmLabel="Delete"
      dangerous
      onConfirm={() => filing.deleteFolder(folder.id)}
    />
  );
}
