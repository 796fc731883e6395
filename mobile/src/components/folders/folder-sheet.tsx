import { type Folder, UNFILED } from '@/domain/folder';
import { useAttempt } from '@/hooks/use-action';
import { useFolders } from '@/hooks/use-folders';
import { t } from '@/i18n';
import { Button } from '../ui/button';
import { ErrorText } from '../ui/field';
import { ChoiceRow } from '../ui/menu-row';
import { useOverlays } from '../ui/overlay-host';
import { useOwnLayer } from '../ui/overlay-layer';
import { Sheet } from '../ui/sheet';
import { NewFolderDialog } from './folder-dialogs';

interface Props {
  title: string;
  chosenId?: string;
  onChoose: (folder: Folder) => Promise<void> | void;
}

/** Chooses a folder, Unfiled included, or makes one on the spot. */
export function FolderSheet({ title, chosenId, onChoose }: Props) {
  const overlays = useOverlays();
  const { close } = useOwnLayer();
  const folders = useFolders();
  const choose = useAttempt(async (folder: Folder) => {
    await onChoose(folder);
    close();
  });

  const footer = (
    <>
      <ErrorText>{choose.error}</ErrorText>
      <Button
        kind="secondary"
        icon="add"
        label={t('New folder')}
        busy={choose.busy}
        onPress={() => overlays.show(<NewFolderDialog onCreated={choose.run} />)}
      />
    </>
  );

  return (
    <Sheet title={title} footer={footer}>
      {[UNFILED, ...folders].map((folder) => (
        <ChoiceRow
          key={folder.id}
          icon={folder === UNFILED ? 'file-tray-outline' : 'folder-outline'}
          label={folder.name}
          chosen={folder.id === chosenId}
          onPress={() => choose.run(folder)}
        />
      ))}
    </Sheet>
  );
}
