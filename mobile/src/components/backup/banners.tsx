import { useNavigation } from '@react-navigation/native';
import { type BackupAlert, type Failure, type Fix, FIXES } from '@/domain/backup-status';
import type { DocumentRecord } from '@/domain/document';
import { messageFor } from '@/domain/errors/user-error';
import { useAction } from '@/hooks/use-action';
import { useApp, useSetting } from '@/hooks/use-app';
import { useBackupFailureCode, useBackupOverview } from '@/hooks/use-backup';
import { useChangeSettings } from '@/hooks/use-change-settings';
import { useUnprotectedCount } from '@/hooks/use-files';
import { t } from '@/i18n';
import { Banner, type BannerProps } from '../ui/banner';

interface FailureProps {
  failure: Failure;
  title?: string;
  onRetry: () => void;
}

/** What has stopped a backup or a restore, with the one action that fixes it. */
export function FailureBanner({ failure: { code, values }, title, onRetry }: FailureProps) {
  const navigation = useNavigation();
  const retry = { label: t('Try again'), onPress: onRetry };
  const fixes: Record<Fix, BannerProps['action']> = {
    free_space: retry,
    link_again: {
      label: t('Link your drive again'),
      onPress: () => navigation.navigate('LinkDrive'),
    },
    link: { label: t('Link your drive'), onPress: () => navigation.navigate('LinkDrive') },
    sign_in: { label: t('Sign in again'), onPress: () => navigation.navigate('SignIn') },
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
    ? { label: t('Open Backup'), onPress: () => navigation.navigate('Backup') }
    : undefined;
  const openRestore = () => navigation.navigate('Restore');
  const error = (message: string, action: BannerProps['action']) => (
    <Banner kind="error" icon="cloud-offline-outline" message={message} action={action} />
  );

  switch (alert.cause) {
    case 'stopped':
      return (
        <FailureBanner
          failure={alert.failure}
          title={isOnHome ? t('Backup is paused') : undefined}
          onRetry={retry}
        />
      );
    case 'lapsed':
      return error(
        t('Premium has ended, so backup has stopped. What is on your drive stays there.'),
        {
          label: t('Renew Premium'),
          onPress: () => navigation.navigate('Paywall'),
        },
      );
    case 'failed':
      return error(
        t(
          '{count, plural, one {# document could not be backed up.} other {# documents could not be backed up.}}',
          { count: alert.count },
        ),
        openBackup ?? { label: t('Retry'), onPress: retry },
      );
    case 'waiting':
      return error(
        t(
          '{count, plural, one {Backup has been waiting for # day.} other {Backup has been waiting for # days.}}',
          { count: alert.days },
        ),
        openBackup,
      );
    case 'lost_pages':
      return error(
        t(
          '{count, plural, one {Neither this phone nor your drive has # page of your documents.} other {Neither this phone nor your drive has # pages of your documents.}}',
          { count: alert.count },
        ),
        {
          label: t('Open Restore'),
          onPress: openRestore,
        },
      );
    case 'unmerged':
      return (
        <Banner
          kind="tip"
          icon="cloud-download-outline"
          message={t(
            '{count, plural, one {Another phone has added or changed # document on your drive. Merge once, and its changes will arrive by themselves.} other {Another phone has added or changed # documents on your drive. Merge once, and its changes will arrive by themselves.}}',
            { count: alert.count },
          )}
          action={{ label: t('Merge'), onPress: openRestore }}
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
      message={t(
        'Backup has turned off, because the account or its drive changed. Nothing has been sent there.',
      )}
      action={action}
      onDismiss={() => changeSettings({ backupStoppedByChange: false })}
    />
  );
}

function UnprotectedBanner() {
  const { services } = useApp();
  const navigation = useNavigation();
  const changeSettings = useChangeSettings();
  const count = useUnprotectedCount();
  if (count === null) return null;
  return (
    <Banner
      kind="tip"
      icon="archive-outline"
      message={t(
        '{count, plural, one {# document is only on this phone.} other {# documents are only on this phone.}}',
        { count },
      )}
      action={{
        label: t('Save everything to a file'),
        onPress: () => navigation.navigate('SaveToFile'),
      }}
      onDismiss={() => changeSettings({ unprotectedNoticeAt: services.clock.now() })}
    />
  );
}

export function HomeBackupBanner() {
  const navigation = useNavigation();
  // Not merging can be a choice, so only the Backup screen goes on offering it.
  const alert = useBackupOverview()?.alerts.find(({ cause }) => cause !== 'unmerged');
  const hasStopped = useSetting('backupStoppedByChange');
  if (alert || !hasStopped) {
    return (
      <>
        {alert && <AlertBanner alert={alert} isOnHome />}
        <UnprotectedBanner />
      </>
    );
  }
  return (
    <StoppedByChangeBanner
      action={{ label: t('Open Backup'), onPress: () => navigation.navigate('Backup') }}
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
      title={t('This document could not be backed up')}
      message={messageFor(code)}
      action={{ label: t('Retry'), onPress: retry.run }}
    />
  );
}
