import { useNavigation } from '@react-navigation/native';
import { type BackupAlert, type Failure, type Fix, FIXES } from '@/domain/backup-status';
import type { DocumentRecord } from '@/domain/document';
import { messageFor } from '@/domain/errors/user-error';
import { countOf } from '@/domain/numbers';
import { useAction } from '@/hooks/use-action';
import { useApp, useSetting } from '@/hooks/use-app';
import { useBackupFailureCode, useBackupOverview } from '@/hooks/use-backup';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { Banner, type BannerProps } from '../ui/banner';

interface FailureProps {
  failure: Failure;
  title?: string;
  onRetry: () => void;
}

/** What has stopped a backup or a restore, with the one action that fixes it. */
export function FailureBanner({ failure: { code, values }, title, onRetry }: FailureProps) {
  const navigation = useNavigation();
  const retry = { label: 'Try again', onPress: onRetry };
  const fixes: Record<Fix, BannerProps['action']> = {
    free_space: retry,
    link_again: { label: 'Link your drive again', onPress: () => navigation.navigate('LinkDrive') },
    link: { label: 'Link your drive', onPress: () => navigation.navigate('LinkDrive') },
    sign_in: { label: 'Sign in again', onPress: () => navigation.navigate('SignIn') },
  };
  const fix = FIXES[code];
  return (
    <Banner
      kind="error"
      title={title}
      message={messageFor(code, values)}
      action={fix ? fixes[fix] : retry}
    />
  );
}

export function AlertBanner({
  alert,
  isOnHome = false,
}: {
  alert: BackupAlert;
  isOnHome?: boolean;
}) {
  const { backup } = useApp();
  const navigation = useNavigation();
  const retry = useAction(() => backup.retryFailed()).run;
  const openBackup = isOnHome
    ? { label: 'Open Backup', onPress: () => navigation.navigate('Backup') }
    : undefined;
  const openRestore = () => navigation.navigate('Restore');
  const error = (message: string, action: BannerProps['action']) => (
    <Banner kind="error" icon="cloud-offline-outline" message={message} action={action} />
  );

  switch (alert.cause) {
    case 'paused':
      return (
        <FailureBanner
          failure={alert.failure}
          title={isOnHome ? 'Backup is paused' : undefined}
          onRetry={retry}
        />
      );
    case 'lapsed':
      return error('Premium has ended, so backup has stopped. What is on your drive stays there.', {
        label: 'Renew Premium',
        onPress: () => navigation.navigate('Paywall'),
      });
    case 'failed':
      return error(
        `${countOf(alert.count, 'document')} could not be backed up.`,
        openBackup ?? { label: 'Retry', onPress: retry },
      );
    case 'waiting':
      return error(`Backup has been waiting for ${alert.days} days.`, openBackup);
    case 'lost_pages':
      return error(
        `Neither this phone nor your drive has ${countOf(alert.count, 'page')} of your documents.`,
        {
          label: 'Open Restore',
          onPress: openRestore,
        },
      );
    case 'unmerged':
      return (
        <Banner
          kind="tip"
          icon="cloud-download-outline"
          message={`Another phone has added or changed ${countOf(alert.count, 'document')} on your drive. Merge once, and its changes will arrive by themselves.`}
          action={{ label: 'Merge', onPress: openRestore }}
        />
      );
  }
}

export function StoppedByChangeBanner({ action }: Pick<BannerProps, 'action'>) {
  const changeSettings = useChangeSettings();
  if (!useSetting('backupStoppedByChange')) return null;
  return (
    <Banner
      kind="error"
      icon="cloud-offline-outline"
      message="Backup has turned off, because the account or its drive changed. Nothing has been sent there."
      action={action}
      onDismiss={() => changeSettings({ backupStoppedByChange: false })}
    />
  );
}

export function HomeBackupBanner() {
  const navigation = useNavigation();
  // Not merging can be a choice, so only the Backup screen goes on offering it.
  const alert = useBackupOverview()?.alerts.find(({ cause }) => cause !== 'unmerged');
  if (alert) return <AlertBanner alert={alert} isOnHome />;
  return (
    <StoppedByChangeBanner
      action={{ label: 'Open Backup', onPress: () => navigation.navigate('Backup') }}
    />
  );
}

export function DocumentBackupBanner({ record }: { record: DocumentRecord }) {
  const { backup } = useApp();
  const code = useBackupFailureCode(record.id);
  const retry = useAction(() => backup.retryFailed());
  if (!code) return null;
  return (
    <Banner
      kind="error"
      icon="cloud-offline-outline"
      title="This document could not be backed up"
      message={messageFor(code)}
      action={{ label: 'Retry', onPress: retry.run }}
    />
  );
}
