import { useNavigation } from '@react-navigation/native';
import type { DocumentRecord } from '@/domain/document';
import { UNFILED } from '@/domain/folder';
import { useStartEdit } from '@/hooks/use-drafts';
import { DeleteDialog } from '../document/delete-dialog';
import { MoveSheet } from '../folders/move-sheet';
import { ImageSheet } from '../share/image-sheet';
import { PdfSheet } from '../share/pdf-sheet';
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
        { icon: 'create-outline', label: 'Edit', onPress: () => startEdit(record.id) },
        {
          icon: 'folder-outline',
          label: 'Move',
          onPress: () =>
            show(<MoveSheet ids={ids} currentFolderId={record.folderId ?? UNFILED.id} />),
        },
        {
          icon: 'image-outline',
          label: 'Share image',
          onPress: () => show(<ImageSheet record={record} pageIndex={pageIndex} />),
        },
        {
          icon: 'document-text-outline',
          label: 'Share PDF',
          onPress: () => show(<PdfSheet ids={ids} severalPages={record.pages.length > 1} />),
        },
        {
          icon: 'trash-outline',
          label: 'Delete',
          dangerous: true,
          onPress: () => show(<DeleteDialog ids={ids} onDeleted={() => navigation.goBack()} />),
        },
      ]}
    />
  );
}
