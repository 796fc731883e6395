import { formatTime } from '@/domain/day';
import { useSetting } from '@/hooks/use-app';
import { useBackupOverview } from '@/hooks/use-backup';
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
        detail="A lost phone means lost papers, unless backup is on."
      />
    );

  const detail =
    lastBackupAt === null ? 'No backup yet' : `Last backup ${formatTime(lastBackupAt)}`;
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
