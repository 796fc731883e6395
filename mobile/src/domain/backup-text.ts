import type { BackupStats, BackupStatus } from './backup-status';
import type { BackupState, DocumentRecord } from './document';

export function describeBackup(
  { phase }: BackupStatus,
  stats: BackupStats,
): { title: string; safe: boolean } {
  const titles: Record<BackupStatus['phase'], string> = {
    off: 'Backup is off',
    idle: 'Waiting to back up',
    running: 'Backing up',
    receiving: 'Getting changes from another phone',
    checking: 'Checking your backup',
    waiting_for_wifi: 'Waiting for Wi-Fi',
    lapsed: 'Backup has stopped',
    offline: 'No connection',
    paused: 'Backup is paused',
    error: 'Backup will try again',
  };
  if (phase !== 'idle' || stats.pending > 0) return { title: titles[phase], safe: false };
  if (stats.failed + stats.lostPages > 0) return { title: 'Backup is incomplete', safe: false };
  if (stats.incoming > 0) return { title: 'Your drive has changes for this phone', safe: false };
  return { title: 'Everything is backed up', safe: true };
}

export function describeDocumentBackup(
  { backupState, pages }: DocumentRecord,
  { phase }: BackupStatus,
): string {
  const isWhole = pages.every((page) => page.fileName !== null);
  const descriptions: Record<BackupState, string> = {
    local: 'Not backed up',
    queued: phase === 'waiting_for_wifi' ? 'Queued, waiting for Wi-Fi' : 'Queued',
    uploading: 'Backing up',
    backed_up: isWhole ? 'Backed up' : 'Backed up, but for what is missing',
    failed: 'Failed',
  };
  return descriptions[backupState];
}
