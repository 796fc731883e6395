import { useNavigation } from '@react-navigation/native';
import type { BackupTrouble } from '@/domain/describe-backup';
import { useAction } from '@/hooks/use-action';
import { useApp } from '@/hooks/use-app';
import { Banner, type BannerProps } from '../ui/banner';

/** What has stopped backup, with the one action that fixes it. */
export function TroubleBanner({ trouble }: { trouble: BackupTrouble }) {
  const { backup } = useApp();
  const navigation = useNavigation();
  const retry = useAction(() => backup.retryFailed());

  const fixes: Record<BackupTrouble['cause'], BannerProps['action']> = {
    full: { label: 'Try again', onPress: retry.run },
    failed: { label: 'Retry', onPress: retry.run },
    revoked: { label: 'Link your drive again', onPress: () => navigation.navigate('LinkDrive') },
    not_linked: { label: 'Link your drive', onPress: () => navigation.navigate('LinkDrive') },
    expired: { label: 'Sign in again', onPress: () => navigation.navigate('SignIn') },
    lapsed: { label: 'Renew Premium', onPress: () => navigation.navigate('Paywall') },
    changed_elsewhere: { label: 'Restore', onPress: () => navigation.navigate('Restore') },
    waiting: { label: 'Open Backup', onPress: () => navigation.navigate('Backup') },
  };
  return (
    <Banner
      kind="error"
      icon="cloud-offline-outline"
      message={trouble.message}
      action={fixes[trouble.cause]}
    />
  );
}
