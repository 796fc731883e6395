import { useNavigation } from '@react-navigation/native';
import { COUNTED_TEXT_INSET, CountedRow } from '@/components/folders/counted-row';
import {
  DeleteFolderDialog,
  NewFolderDialog,
  RenameFolderDialog,
} from '@/components/folders/folder-dialogs';
import { StarterFolders } from '@/components/folders/starter-folders';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card-list';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { MenuRow } from '@/components/ui/menu-row';
import { useOverlays } from '@/components/ui/overlay-host';
import { TabScreen } from '@/components/ui/tab-screen';
import type { CountedFolder } from '@/db/folders';
import { UNFILED } from '@/domain/folder';
import { useDeletedCount } from '@/hooks/use-documents';
import { useCountedFolders } from '@/hooks/use-folders';
import { t } from '@/i18n';
import { groupInLakhs } from '@/i18n/digits';

export function FoldersScreen() {
  const navigation = useNavigation();
  const overlays = useOverlays();
  const folders = useCountedFolders();
  const deleted = useDeletedCount().data;

  function renderRow(folder: CountedFolder) {
    const row = {
      name: folder.name,
      count: folder.count,
      onOpen: () => navigation.navigate('Folder', { id: folder.id }),
    };
    if (folder.id === UNFILED.id)
      return <CountedRow {...row} name={UNFILED.name} icon="file-tray-outline" />;
    return (
      <CountedRow
        {...row}
        icon="folder-outline"
        dialogs={{
          rename: <RenameFolderDialog folder={folder} />,
          delete: <DeleteFolderDialog folder={folder} />,
        }}
      />
    );
  }

  const renderFooter = (items: CountedFolder[]) => (
    <Column>
      <StarterFolders folders={items} />
      <MenuRow
        icon="pricetags-outline"
        label={t('Tags')}
        onPress={() => navigation.navigate('Tags')}
      />
      <MenuRow
        icon="people-outline"
        label={t('People')}
        onPress={() => navigation.navigate('People')}
      />
      <MenuRow
        icon="trash-outline"
        label={t('Recently deleted')}
        value={deleted ? groupInLakhs(deleted) : undefined}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </Column>
  );

  return (
    <TabScreen
      title={t('Folders')}
      actions={
        <Button
          kind="link"
          icon="add"
          label={t('New')}
          spokenLabel={t('New folder')}
          onPress={() => overlays.show(<NewFolderDialog />)}
        />
      }
    >
      <Loaded query={folders}>
        {(items) => (
          <CardList
            items={items}
            keyOf={({ id }) => id}
            renderRow={renderRow}
            textInset={COUNTED_TEXT_INSET}
            footer={renderFooter(items)}
          />
        )}
      </Loaded>
    </TabScreen>
  );
}
