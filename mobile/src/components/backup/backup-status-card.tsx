import { messageFor } from '@/domain/errors/user-error';
import { countOf, formatBytes, groupInLakhs } from '@/domain/numbers';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { useBackupOverview } from '@/hooks/use-backup';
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

  const { status, stats } = overview;
  const { pending, pendingBytes } = stats;
  const size = formatBytes(pendingBytes);
  return (
    <Card>
      <BackupHeadline />
      {'bytesDone' in status && (
        <ProgressBar label="Backup progress" done={status.bytesDone} total={status.bytesTotal} />
      )}
      {status.phase === 'checking' && (
        <ProgressBar label="Check progress" done={status.pagesDone} total={status.pagesTotal} />
      )}
      {pending > 0 && (
        <Text kind="small" tone="muted">
          {pendingBytes > 0
            ? `${countOf(pending, 'document')} pending (${size})`
            : `${countOf(pending, 'document')} pending`}
        </Text>
      )}
      {status.phase === 'error' && <ErrorText>{messageFor(status.code, status.values)}</ErrorText>}
      {status.phase === 'waiting_for_wifi' && (
        <Button
          label={
            pendingBytes > 0 ? `Use mobile data this once (${size})` : 'Use mobile data this once'
          }
          onPress={sendOnMobileData.run}
        />
      )}
      {!['off', 'lapsed', 'waiting_for_wifi'].includes(status.phase) && (
        <Button
          label={pending > 0 ? `Back up now (${groupInLakhs(pending)})` : 'Back up now'}
          busy={'bytesDone' in status || status.phase === 'checking'}
          onPress={() => void backup.backUpNow()}
        />
      )}
    </Card>
  );
}
