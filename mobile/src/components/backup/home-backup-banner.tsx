import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { RestoreState } from '@/domain/backup-status';
import { useApp } from '@/hooks/use-app';
import { useBackupOverview } from '@/hooks/use-backup';
import { Banner } from '../ui/banner';
import { TroubleBanner } from './trouble-banner';

const RESTORE_NEWS: Partial<Record<RestoreState['phase'], string>> = {
  restoring: 'Your documents are being restored, the newest first.',
  paused: 'Your restore is paused, so some documents are not here yet.',
  interrupted: 'Your restore was interrupted, so some documents are not here yet.',
  done: 'Your restore has finished.',
};

export function HomeBackupBanner() {
  const navigation = useNavigation();
  const { trouble, status } = useBackupOverview();
  const restoreNews = useStore(useApp().restorer.state, ({ phase }) => RESTORE_NEWS[phase]);

  if (restoreNews) {
    return (
      <Banner
        kind="tip"
        icon="cloud-download-outline"
        message={restoreNews}
        action={{ label: 'Open Restore', onPress: () => navigation.navigate('Restore') }}
      />
    );
  }
  if (!trouble) return null;
  // Away from the Backup screen, a sentence about the drive needs saying what it has stopped.
  const lead = status.phase === 'paused' ? 'Backup is paused. ' : '';
  return <TroubleBanner trouble={{ ...trouble, message: lead + trouble.message }} />;
}
