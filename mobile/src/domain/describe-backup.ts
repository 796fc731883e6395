import { millisecondsInDay } from 'date-fns/constants';
import type { BackupStatus, PauseReason } from './backup-status';
import type { BackupState, DocumentRecord } from './document';
import { countOf } from './numbers';

interface Backlog {
  pending: number;
  failed: number;
  changedElsewhere: number;
  waitingSince: number | null;
}

/** Something that stops backup until the user acts. */
export interface BackupTrouble {
  cause: PauseReason | 'lapsed' | 'failed' | 'changed_elsewhere' | 'waiting';
  message: string;
}

const DAYS_BEFORE_WARNING = 3;

const PHASE_TITLES: Record<BackupStatus['phase'], string> = {
  off: 'Backup is off',
  idle: 'Waiting to back up',
  running: 'Backing up',
  checking: 'Checking your backup',
  waiting_for_wifi: 'Waiting for Wi-Fi',
  lapsed: 'Backup has stopped',
  offline: 'No connection',
  paused: 'Backup is paused',
  error: 'Backup will try again',
};

export function describeBackup(
  { phase }: BackupStatus,
  { pending, failed, changedElsewhere }: Backlog,
): { title: string; safe: boolean } {
  const isResting = phase === 'idle' && pending === 0;
  if (!isResting) return { title: PHASE_TITLES[phase], safe: false };
  return failed + changedElsewhere > 0
    ? { title: 'Backup is incomplete', safe: false }
    : { title: 'Everything is backed up', safe: true };
}

export function findBackupTrouble(
  status: BackupStatus,
  { pending, failed, changedElsewhere, waitingSince }: Backlog,
  now: number,
): BackupTrouble | null {
  if (status.phase === 'off') return null;
  if (status.phase === 'paused') return { cause: status.reason, message: status.message };
  if (status.phase === 'lapsed')
    return {
      cause: 'lapsed',
      message: 'Premium has ended, so backup has stopped. What is on your drive stays there.',
    };
  if (failed > 0)
    return { cause: 'failed', message: `${countOf(failed, 'document')} could not be backed up.` };
  if (changedElsewhere > 0) {
    return {
      cause: 'changed_elsewhere',
      message: `Another phone has changed or deleted ${countOf(changedElsewhere, 'document')}. Restore to bring this phone up to date.`,
    };
  }

  const days = Math.floor((now - (waitingSince ?? now)) / millisecondsInDay);
  if (days < DAYS_BEFORE_WARNING || status.phase === 'running') return null;
  return {
    cause: 'waiting',
    message: `Backup has been waiting for ${days} days, with ${countOf(pending, 'document')} to send.`,
  };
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
