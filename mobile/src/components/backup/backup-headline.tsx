import { formatTime } from '@/domain/day';
import { useSetting } from '@/hooks/use-app';
import { useBackupOverview } from '@/hooks/use-backup';
import { t } from '@/i18n';
import { Point } from '../ui/point';

/** How backup stands, and when it last ran. */
export function BackupHeadline() {
  const overview = useBackupOverview();
  const lastBackupAt = useSetting('lastBackupAt');
  if (!overview) return null;
  const { status, title, safe, alerts } = overview;

  if (status.phase === 'off')
    return (
      <Point
        icon="cloud-offline-outline"
        title={title}
        detail={t('A lost phone means lost papers, unless you save a file or turn on backup.')}
      />
    );

  const detail =
    lastBackupAt === null
      ? t('No backup yet')
      : t('Last backup {time}', { time: formatTime(lastBackupAt) });
  if (safe) return <Point icon="cloud-done-outline" tone="success" title={title} detail={detail} />;
  return (
    <Point
      icon="cloud-upload-outline"
      tone={alerts.some(({ cause }) => cause !== 'unmerged') ? 'danger' : 'accentText'}
      title={title}
      detail={detail}
    />
  );
}
