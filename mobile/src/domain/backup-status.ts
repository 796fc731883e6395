/** What only the user can put right: free space, link the drive (again), or sign in. */
export type PauseReason = 'full' | 'revoked' | 'not_linked' | 'expired';

/** Why a backup or a restore stopped short. All but `paused` are tried again without being asked. */
export type Setback =
  | { phase: 'offline'; message: string }
  | { phase: 'paused'; reason: PauseReason; message: string }
  | { phase: 'error'; message: string };

export type BackupStatus =
  | { phase: 'off' }
  /** No run is needed. Documents that failed still wait for Retry. */
  | { phase: 'idle' }
  /** The total is 0 until it is known, and when there is no page to send. */
  | { phase: 'running'; bytesDone: number; bytesTotal: number }
  | { phase: 'checking'; pagesDone: number; pagesTotal: number }
  | { phase: 'waiting_for_wifi' }
  | { phase: 'lapsed' }
  | Setback;

export interface CheckResult {
  pagesChecked: number;
  /** Were gone from the drive or damaged there, and are back on it. */
  pagesResent: number;
  /** Their upload failed, or this phone has no image to send. */
  pagesMissing: number;
  /** The drive would not serve them, which says nothing about the pages. */
  pagesUnchecked: number;
}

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
}

export interface IncompleteDocument {
  id: string;
  name: string;
  /** Counted from 1. */
  missingPages: number[];
}

export interface RestoreResult {
  /** Documents that were added or brought up to date. */
  restored: number;
  movedToRecentlyDeleted: number;
  incomplete: IncompleteDocument[];
  /** Manifests that could not be read. Documents that only they list have not come back. */
  unreadableFiles: number;
}

export type RestoreState =
  | { phase: 'idle' }
  | { phase: 'looking' }
  | { phase: 'look_failed'; setback: Setback }
  | { phase: 'no_backup' }
  | { phase: 'found'; preview: RestorePreview }
  | { phase: 'restoring'; progress: RestoreProgress }
  /** By the user. */
  | { phase: 'paused'; progress: RestoreProgress }
  | { phase: 'interrupted'; progress: RestoreProgress; setback: Setback }
  | { phase: 'done'; result: RestoreResult };
