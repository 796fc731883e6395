import { countOf, formatBytes, groupInLakhs } from '@/domain/numbers';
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
  const { status, figures } = useBackupOverview();
  const { pending, pendingBytes } = figures;
  const size = pendingBytes > 0 ? ` (${formatBytes(pendingBytes)})` : '';
  const working = status.phase === 'running' || status.phase === 'checking';
  const count = pending > 0 ? ` (${groupInLakhs(pending)})` : '';

  return (
    <Card>
      <BackupHeadline />
      {status.phase === 'running' && (
        <ProgressBar label="Backup progress" done={status.bytesDone} total={status.bytesTotal} />
      )}
      {status.phase === 'checking' && (
        <ProgressBar label="Check progress" done={status.pagesDone} total={status.pagesTotal} />
      )}
      {pending > 0 && (
        <Text kind="small" tone="muted">
          {countOf(pending, 'document')} pending{size}
        </Text>
      )}
      {status.phase === 'error' && <ErrorText>{status.message}</ErrorText>}
      {status.phase === 'waiting_for_wifi' && (
        <Button
          label={`Use mobile data this once${size}`}
          onPress={() => void backup.sendOnMobileDataOnce()}
        />
      )}
      {!['off', 'lapsed', 'waiting_for_wifi'].includes(status.phase) && (
        <Button
          label={`Back up now${count}`}
          busy={working}
          onPress={() => void backup.backUpNow()}
        />
      )}
    </Card>
  );
}
