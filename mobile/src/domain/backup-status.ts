import { millisecondsInDay } from 'date-fns/constants';
import { type ErrorCode, toUserError } from './errors/user-error';

/** What only the user can do for the drive: free space, link it (again), or sign in. */
export type Fix = 'free_space' | 'link_again' | 'link' | 'sign_in';

export const FIXES: Partial<Record<ErrorCode, Fix>> = {
  full: 'free_space',
  refused: 'free_space',
  revoked: 'link_again',
  read_only: 'link_again',
  forbidden: 'link_again',
  invalid_link: 'link_again',
  link_unreadable: 'link_again',
  not_linked: 'link',
  expired: 'sign_in',
};

/** Why a backup or a restore stopped short. One that is `paused` has a fix. */
export interface Failure {
  phase: 'offline' | 'paused' | 'error';
  code: ErrorCode;
  values?: unknown;
}

export function failureOf(error: unknown): Failure {
  const { code, values } = toUserError(error);
  if (code === 'offline') return { phase: 'offline', code };
  return { phase: FIXES[code] ? 'paused' : 'error', code, values };
}

export type BackupStatus =
  | { phase: 'off' }
  /** No sync is needed. Documents that failed still wait for Retry. */
  | { phase: 'idle' }
  /** The total is 0 until it is known, and when there is no page to send or receive. */
  | { phase: 'running' | 'receiving'; bytesDone: number; bytesTotal: number }
  | { phase: 'checking'; pagesDone: number; pagesTotal: number }
  | { phase: 'waiting_for_wifi' }
  | { phase: 'lapsed' }
  | Failure;

export interface BackupStats {
  /** Documents that are queued or uploading. */
  pending: number;
  /** What is left to send of their pages. */
  pendingBytes: number;
  failed: number;
  /** Documents of which the drive has something that this phone lacks. */
  incoming: number;
  /** Whether those arrive by themselves, or wait for Merge. */
  isAccepted: boolean;
  /** Pages that neither this phone nor the drive holds. */
  lostPages: number;
  /** When the pending document that has waited longest was queued. */
  waitingSince: number | null;
}

export interface FailedDocument {
  id: string;
  name: string;
  code: ErrorCode;
}

/** Something about backup that the user should act on. */
export type BackupAlert =
  | { cause: 'stopped'; failure: Failure }
  | { cause: 'lapsed' }
  | { cause: 'failed' | 'unmerged' | 'lost_pages'; count: number }
  | { cause: 'waiting'; days: number };

const DAYS_BEFORE_WARNING = 3;
// These are tried again like any error, but waiting alone will not end them.
const NEEDS_THE_USER: ErrorCode[] = ['no_room', 'storage_full', 'newer_backup', 'moved'];

/** The most pressing first. */
export function findBackupAlerts(status: BackupStatus, stats: BackupStats, now: number) {
  const alerts: BackupAlert[] = [];
  if (status.phase === 'off') return alerts;
  const days = Math.floor((now - (stats.waitingSince ?? now)) / millisecondsInDay);

  if ('code' in status && (status.phase === 'paused' || NEEDS_THE_USER.includes(status.code))) {
    alerts.push({ cause: 'stopped', failure: status });
  }
  if (status.phase === 'lapsed') alerts.push({ cause: 'lapsed' });
  if (stats.failed > 0) alerts.push({ cause: 'failed', count: stats.failed });
  if (days >= DAYS_BEFORE_WARNING && status.phase !== 'running')
    alerts.push({ cause: 'waiting', days });
  if (stats.incoming > 0 && !stats.isAccepted)
    alerts.push({ cause: 'unmerged', count: stats.incoming });
  if (stats.lostPages > 0) alerts.push({ cause: 'lost_pages', count: stats.lostPages });
  return alerts;
}

/** What the user is told before agreeing to back up to a drive. */
export interface DrivePreview {
  /** Stands for this account and this drive together. */
  targetId: string;
  email: string;
  host: string;
  username: string;
  documents: number;
}

export interface CheckResult {
  pagesChecked: number;
  /** Were gone from the drive or damaged there, and are back on it. */
  pagesResent: number;
  /** Gone or damaged, and this phone could not send them. */
  pagesMissing: number;
  /** The drive would not serve them, which says nothing about the pages. */
  pagesUnchecked: number;
  /** Manifests that could not be read. What only they list has not been checked. */
  unreadableFiles: number;
}

export type CheckOutcome =
  { phase: 'none' | 'checking' } | { phase: 'done'; result: CheckResult } | Failure;

export interface RestorePreview {
  documents: number;
  bytes: number;
  backedUpAt: number;
  /** Less than `bytes` when this phone already holds some of the pages. */
  bytesToDownload: number;
  /** How much the user must free first. 0 when there is room. */
  bytesShort: number;
  /** If so, restoring is a merge. */
  hasLocalData: boolean;
}

export interface RestoreProgress {
  documentsDone: number;
  documentsTotal: number;
  bytesDone: number;
  bytesTotal: number;
  /** Documents that were added or brought up to date. */
  restored: number;
  movedToRecentlyDeleted: number;
}

export const NO_PROGRESS: RestoreProgress = {
  documentsDone: 0,
  documentsTotal: 0,
  bytesDone: 0,
  bytesTotal: 0,
  restored: 0,
  movedToRecentlyDeleted: 0,
};

export interface IncompleteDocument {
  id: string;
  name: string;
  /** Counted from 1. */
  missingPages: number[];
}

export interface RestoreResult extends Pick<
  RestoreProgress,
  'restored' | 'movedToRecentlyDeleted'
> {
  incomplete: IncompleteDocument[];
  /** In the backup, but deleted on this phone since. */
  leftOut: { id: string; name: string }[];
  /** Manifests that could not be read. Documents that only they list have not come back. */
  unreadableFiles: number;
  /** Why parts of a file were passed over. */
  faults?: ErrorCode[];
}

export const isWhole = (result: RestoreResult) =>
  result.incomplete.length + result.unreadableFiles === 0 && !result.faults?.length;

export type RestoreState =
  | { phase: 'idle' }
  | { phase: 'previewing' }
  | { phase: 'preview_failed'; failure: Failure }
  | { phase: 'no_backup' }
  | { phase: 'found'; preview: RestorePreview }
  /** Only the user pauses a restore. */
  | { phase: 'restoring' | 'paused'; progress: RestoreProgress }
  | { phase: 'interrupted'; progress: RestoreProgress; failure: Failure }
  | { phase: 'done'; result: RestoreResult };

/** One of the files that a library was saved to in one go. */
export interface FileOfSet {
  setId: string;
  /** Counted from 1. */
  number: number;
  total: number;
  savedAt: number;
}

export type FileSaveState =
  | { phase: 'idle' }
  | { phase: 'saving'; file: FileOfSet; bytesDone: number; bytesTotal: number }
  /** The share sheet has closed, and only the user knows whether the file went anywhere. */
  | { phase: 'shared'; file: FileOfSet }
  | { phase: 'done'; documents: number; files: number; pagesLeftOut: number }
  | { phase: 'failed'; failure: Failure };
