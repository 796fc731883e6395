import type { StaticScreenProps } from '@react-navigation/native';
import { DocumentList } from '@/components/document/document-list';
import { CapturePrompt } from '@/components/folders/capture-prompt';
import { IconButton } from '@/components/ui/icon-button';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { EVERYTHING } from '@/domain/search';
import { useStartCapture } from '@/hooks/use-drafts';
import { useFolderName } from '@/hooks/use-folders';

export function FolderScreen({ route }: StaticScreenProps<{ id: string }>) {
  const folderId = route.params.id;
  const name = useFolderName(folderId);
  const startCapture = useStartCapture(folderId);
  return (
    <PushedScreen
      title={name}
      actions={
        <IconButton icon="camera-outline" label="Capture into this folder" onPress={startCapture} />
      }
    >
      <DocumentList
        query={{ ...EVERYTHING, folderId }}
        empty={<CapturePrompt folderId={folderId} />}
      />
    </PushedScreen>
  );
}
