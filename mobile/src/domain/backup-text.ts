import { t } from '@/i18n';
import type { BackupStats, BackupStatus } from './backup-status';
import type { BackupState, DocumentRecord } from './document';

export function describeBackup(
  { phase }: BackupStatus,
  stats: BackupStats,
): { title: string; safe: boolean } {
  const titles: Record<BackupStatus['phase'], string> = {
    off: t('Backup is off'),
    idle: t('Waiting to back up'),
    running: t('Backing up'),
    receiving: t('Getting changes from another phone'),
    checking: t('Checking your backup'),
    waiting_for_wifi: t('Waiting for Wi-Fi'),
    lapsed: t('Backup has stopped'),
    offline: t('No connection'),
    paused: t('Backup is paused'),
    error: t('Backup will try again'),
  };
  if (phase !== 'idle' || stats.pending > 0) return { title: titles[phase], safe: false };
  if (stats.failed + stats.lostPages > 0) return { title: t('Backup is incomplete'), safe: false };
  if (stats.incoming > 0) return { title: t('Your drive has changes for this phone'), safe: false };
  return { title: t('Everything is backed up'), safe: true };
}

export function describeDocumentBackup(
  { backupState, pages }: DocumentRecord,
  { phase }: BackupStatus,
): string {
  const isWhole = pages.every((page) => page.fileName !== null);
  const descriptions: Record<BackupState, string> = {
    local: t('Not backed up'),
    queued: phase === 'waiting_for_wifi' ? t('Queued, waiting for Wi-Fi') : t('Queued'),
    uploading: t('Backing up'),
    backed_up: isWhole ? t('Backed up') : t('Backed up, but for what is missing'),
    failed: t('Failed'),
  };
  return descriptions[backupState];
}
