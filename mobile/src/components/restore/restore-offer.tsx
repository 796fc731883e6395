import type { RestorePreview } from '@/domain/backup-status';
import { formatTime } from '@/domain/day';
import { countOf, formatBytes } from '@/domain/numbers';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Point } from '../ui/point';
import { SideBySide } from '../ui/side-by-side';
import { Text } from '../ui/text';

interface Props {
  preview: RestorePreview;
  onRestore: () => void;
  onLookAgain: () => void;
  onCancel: () => void;
}

export function RestoreOffer({ preview, onRestore, onLookAgain, onCancel }: Props) {
  const { documents, bytes, bytesToDownload, bytesShort, backedUpAt, hasLocalData } = preview;
  return (
    <>
      <Card>
        <Text kind="section">Backup found</Text>
        <Point
          icon="documents-outline"
          title={countOf(documents, 'document')}
          detail={`Last backup ${formatTime(backedUpAt)}`}
        />
        <Point
          icon="cloud-download-outline"
          title={formatBytes(bytes)}
          detail={
            bytesToDownload < bytes
              ? `${formatBytes(bytesToDownload)} of it is not on this phone yet.`
              : 'Downloads on Wi-Fi or mobile data. You can pause it.'
          }
        />
      </Card>
      {hasLocalData && (
        <Banner
          kind="tip"
          message="This phone already has documents. Merge keeps them and adds those in the backup. Where both have changed the same detail, the newer change is kept."
        />
      )}
      {bytesShort > 0 && (
        <Banner
          kind="error"
          message={`There is not enough room on this phone. Free ${formatBytes(bytesShort)} first.`}
          action={{ label: 'Check again', onPress: onLookAgain }}
        />
      )}
      <SideBySide>
        <Button kind="secondary" label="Cancel" onPress={onCancel} />
        <Button
          label={hasLocalData ? 'Merge' : 'Restore'}
          disabled={bytesShort > 0}
          onPress={onRestore}
        />
      </SideBySide>
    </>
  );
}
