import { messageFor } from '@/domain/errors/user-error';
import { formatBytes } from '@/domain/numbers';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useBackupOverview } from '@/hooks/use-backup';
import { t } from '@/i18n';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { ErrorText } from '../ui/field';
import { ProgressBar } from '../ui/progress-bar';
import { Text } from '../ui/text';
import { BackupHeadline } from './backup-headline';

export function BackupStatusCard() {
  const { backup } = useApp();
  const overview = useBackupOverview();
  const sendOnMobileData = useAction(() => backup.sendOnMobileDataOnce());
  if (!overview) return null;

  const { status, stats, alerts } = overview;
  const hasBanner = alerts.some(({ cause }) => cause === 'stopped');
  const { pending, pendingBytes } = stats;
  const size = formatBytes(pendingBytes);
  return (
    <Card>
      <BackupHeadline />
      {'bytesDone' in status && (
        <ProgressBar
          label={t('Backup progress')}
          done={status.bytesDone}
          total={status.bytesTotal}
        />
      )}
      {status.phase === 'checking' && (
        <ProgressBar
          label={t('Check progress')}
          done={status.pagesDone}
          total={status.pagesTotal}
        />
      )}
      {pending > 0 && (
        <Text kind="small" tone="muted">
          {pendingBytes > 0
            ? t(
                '{count, plural, one {# document pending ({size})} other {# documents pending ({size})}}',
                { count: pending, size },
              )
            : t('{count, plural, one {# document pending} other {# documents pending}}', {
                count: pending,
              })}
        </Text>
      )}
      {status.phase === 'error' && !hasBanner && (
        <ErrorText>{messageFor(status.code, status.values)}</ErrorText>
      )}
      {status.phase === 'waiting_for_wifi' && (
        <Button
          label={
            pendingBytes > 0
              ? t('Use mobile data this once ({size})', { size })
              : t('Use mobile data this once')
          }
          onPress={sendOnMobileData.run}
        />
      )}
      {!['off', 'lapsed', 'waiting_for_wifi'].includes(status.phase) && (
        <Button
          label={pending > 0 ? t('Back up now ({pending})', { pending }) : t('Back up now')}
          busy={'bytesDone' in status || status.phase === 'checking'}
          onPress={() => void backup.backUpNow()}
        />
      )}
    </Card>
  );
}
