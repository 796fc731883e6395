import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { RefreshControl } from 'react-native';
import { HomeBackupBanner } from '@/components/backup/banners';
import { DocumentList } from '@/components/document/document-list';
import { CapturePrompt } from '@/components/folders/capture-prompt';
import { FolderChips } from '@/components/folders/folder-chips';
import { ComingUpCard } from '@/components/home/coming-up-card';
import { DraftBanners } from '@/components/home/draft-banners';
import { PinnedDocuments } from '@/components/pins/pinned-documents';
import { HomeRestoreBanner } from '@/components/restore/restore-banners';
import { ChipLine } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { TabScreen } from '@/components/ui/tab-screen';
import { EVERYTHING } from '@/domain/search';
import { useBackUpOnPull } from '@/hooks/use-backup';
import { useExistingFolderId, useFolders } from '@/hooks/use-folders';
import { useColours } from '@/hooks/use-theme';
import { t } from '@/i18n';

export type HomeParams = { folderId?: string | null };

export function HomeScreen({ route }: StaticScreenProps<HomeParams | undefined>) {
  const navigation = useNavigation();
  const colours = useColours();
  const folders = useFolders();
  const backUp = useBackUpOnPull();
  const chooseFolder = (id: string | null) =>
    navigation.dispatch(CommonActions.setParams({ folderId: id }));
  const existingId = useExistingFolderId(route.params?.folderId ?? null);
  const folderId = folders.length > 0 ? existingId : null;

  const header = (
    <Column>
      <HomeBackupBanner />
      <HomeRestoreBanner />
      <DraftBanners />
      <PinnedDocuments />
      <ComingUpCard />
      {folders.length > 0 && (
        <ChipLine>
          <FolderChips folders={folders} chosenId={folderId} onChoose={chooseFolder} />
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
          label={t('Open the calendar')}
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
