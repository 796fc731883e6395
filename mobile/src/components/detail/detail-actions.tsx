import { useNavigation } from '@react-navigation/native';
import type { DocumentRecord } from '@/domain/document';
import { UNFILED } from '@/domain/folder';
import { useStartEdit } from '@/hooks/use-drafts';
import { t } from '@/i18n';
import { DeleteDialog } from '../document/delete-dialog';
import { MoveSheet } from '../folders/move-sheet';
import { ActionStrip } from '../ui/actions';
import { useOverlays } from '../ui/overlay-host';

interface Props {
  record: DocumentRecord;
  pageIndex: number;
}

export function DetailActions({ record, pageIndex }: Props) {
  const startEdit = useStartEdit();
  const navigation = useNavigation();
  const { show } = useOverlays();
  const ids = [record.id];

  return (
    <ActionStrip
      actions={[
        { icon: 'create-outline', label: t('Edit'), onPress: () => startEdit(record.id) },
        {
          icon: 'folder-outline',
          label: t('Move'),
          onPress: () =>
            show(<MoveSheet ids={ids} currentFolderId={record.folderId ?? UNFILED.id} />),
        },
        {
          icon: 'image-outline',
          label: t('Share image'),
          onPress: () => navigation.navigate('ShareImage', { id: record.id, pageIndex }),
        },
        {
          icon: 'document-text-outline',
          label: t('Share PDF'),
          onPress: () => navigation.navigate('SharePdf', { ids }),
        },
        {
          icon: 'trash-outline',
          label: t('Delete'),
          dangerous: true,
          onPress: () => show(<DeleteDialog ids={ids} onDeleted={() => navigation.goBack()} />),
        },
      ]}
    />
  );
}
