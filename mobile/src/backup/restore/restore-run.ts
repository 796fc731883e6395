import type { PageStore } from '@/documents/page-store';
import type { DriveRun } from '../connect';
import type { Arrival } from '../download';

export interface RestoreRun extends DriveRun {
  pageStore: PageStore;
  /** Pages on their way, by file id. It outlives a run, so a drop or a pause repeats no byte. */
  arrivals: Map<string, Arrival>;
  /** How many runs each page has stopped by being busy. */
  busyReplies: Map<string, number>;
}

/** What restoring one document works with. */
export interface DocumentRun extends RestoreRun {
  onProgress: () => void;
}
