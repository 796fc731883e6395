import type { DocumentRecord } from '@/domain/document';
import { useApp } from '@/hooks/use-app';
import { SizedShareSheet } from './sized-share-sheet';

interface Props {
  record: DocumentRecord;
  pageIndex: number;
}

export function ImageSheet({ record, pageIndex }: Props) {
  const { pageSharing } = useApp();
  return (
    <SizedShareSheet
      title={
        record.pages.length > 1 ? `Share page ${pageIndex + 1} as an image` : 'Share as an image'
      }
      variant={record.id}
      prepare={(options) => pageSharing.prepareImage(record, pageIndex, options)}
    />
  );
}
