import { useBackupOverview } from '@/hooks/use-backup';
import { TroubleBanner } from './trouble-banner';

export function HomeBackupBanner() {
  const { trouble, status } = useBackupOverview();
  if (!trouble) return null;
  // Away from the Backup screen, a sentence about the drive must also say what it has stopped.
  const lead = status.phase === 'paused' ? 'Backup is paused. ' : '';
  return <TroubleBanner trouble={{ ...trouble, message: lead + trouble.message }} />;
}
