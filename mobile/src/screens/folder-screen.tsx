import type { StaticScreenProps } from '@react-navigation/native';
import { DocumentList } from '@/components/document/document-list';
import { CapturePrompt } from '@/components/folders/capture-prompt';
import { ResultStrip } from '@/components/search/result-strip';
import { SortButton } from '@/components/search/sort-button';
import { IconButton } from '@/components/ui/icon-button';
import { PushedScreen } from '@/components/ui/pushed-screen';
import { EVERYTHING } from '@/domain/search';
import { useSetting } from '@/hooks/use-app';
import { useStartCapture } from '@/hooks/use-drafts';
import { useFolderName } from '@/hooks/use-folders';
import { t } from '@/i18n';

export function FolderScreen({ route }: StaticScreenProps<{ id: string }>) {
  const folderId = route.params.id;
  const name = useFolderName(folderId);
  const startCapture = useStartCapture(folderId);
  const query = { ...EVERYTHING, folderId, sort: useSetting('sort') };
  return (
    <PushedScreen
      title={name}
      actions={
        <>
          <SortButton />
          <IconButton
            icon="camera-outline"
            label={t('Capture into this folder')}
            onPress={startCapture}
          />
        </>
      }
    >
      <DocumentList
        query={query}
        header={<ResultStrip query={query} name={name} />}
        empty={<CapturePrompt folderId={folderId} />}
      />
    </PushedScreen>
  );
}
