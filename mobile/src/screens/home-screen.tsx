import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { HomeBackupBanner } from '@/components/backup/home-backup-banner';
import { DocumentList } from '@/components/document/document-list';
import { CapturePrompt } from '@/components/folders/capture-prompt';
import { FolderChips } from '@/components/folders/folder-chips';
import { ComingUpCard } from '@/components/home/coming-up-card';
import { DraftBanners } from '@/components/home/draft-banners';
import { ChipLine } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { TabScreen } from '@/components/ui/tab-screen';
import { EVERYTHING } from '@/domain/search';
import { useBackUpOnPull } from '@/hooks/use-backup';
import { useExistingFolderId, useFolders } from '@/hooks/use-folders';
import { useColours } from '@/hooks/use-theme';

export function HomeScreen() {
  const navigation = useNavigation();
  const colours = useColours();
  const folders = useFolders();
  const backUp = useBackUpOnPull();
  const [chosenId, setChosenId] = useState<string | null>(null);

  const existingId = useExistingFolderId(chosenId);
  const folderId = folders.length > 0 ? existingId : null;

  const header = (
    <Column>
      <HomeBackupBanner />
      <DraftBanners />
      <ComingUpCard />
      {folders.length > 0 && (
        <ChipLine>
          <FolderChips folders={folders} chosenId={folderId} onChoose={setChosenId} />
        </ChipLine>
      )}
    </Column>
  );

  return (
    <TabScreen
      title="Paperpeti"
      actions={
        <IconButton
          icon="calendar-outline"
          label="Open the calendar"
          onPress={() => navigation.navigate('ComingUp')}
        />
      }
    >
      <DocumentList
        query={{ ...EVERYTHING, folderId }}
        header={header}
        empty={<CapturePrompt folderId={folderId} />}
        refreshControl={
          <RefreshControl
            refreshing={false}
            onRefresh={backUp}
            tintColor={colours.accentText}
            colors={[colours.accentText]}
            progressBackgroundColor={colours.card}
          />
        }
      />
    </TabScreen>
  );
}
