import type { RestorePreview } from '@/domain/backup-status';
import { formatTime } from '@/domain/day';
import { formatBytes } from '@/domain/numbers';
import { t } from '@/i18n';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Point } from '../ui/point';
import { SideBySide } from '../ui/side-by-side';
import { Text } from '../ui/text';

interface Props {
  preview: RestorePreview;
  onRestore: () => void;
  onCheckAgain: () => void;
  onCancel: () => void;
}

export function RestoreOffer({ preview, onRestore, onCheckAgain, onCancel }: Props) {
  const { documents, bytes, bytesToDownload, bytesShort, backedUpAt, hasLocalData } = preview;
  return (
    <>
      <Card>
        <Text kind="section">{t('Backup found')}</Text>
        <Point
          icon="documents-outline"
          title={t('{count, plural, one {# document} other {# documents}}', { count: documents })}
          detail={t('Last backup {time}', { time: formatTime(backedUpAt) })}
        />
        <Point
          icon="download-outline"
          title={formatBytes(bytes)}
          detail={
            bytesToDownload < bytes
              ? t('{size} of it is not on this phone yet.', { size: formatBytes(bytesToDownload) })
              : undefined
          }
        />
      </Card>
      {hasLocalData && (
        <Banner
          kind="tip"
          message={t(
            'This phone already has documents. Merge keeps them and adds those in the backup. Where both have changed the same detail, the newer change is kept.',
          )}
        />
      )}
      {bytesShort > 0 && (
        <Banner
          kind="error"
          message={t('There is not enough room on this phone. Free {size} first.', {
            size: formatBytes(bytesShort),
          })}
          action={{ label: t('Check again'), onPress: onCheckAgain }}
        />
      )}
      <SideBySide>
        <Button kind="secondary" label={t('Cancel')} onPress={onCancel} />
        <Button
          label={hasLocalData ? t('Merge') : t('Restore')}
          disabled={bytesShort > 0}
          onPress={onRestore}
        />
      </SideBySide>
    </>
  );
}
