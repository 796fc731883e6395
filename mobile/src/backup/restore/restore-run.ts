import type { PageStore } from '@/documents/page-store';
import type { DriveRun } from '../connect';
import type { Arrival } from '../download';

export interface PageArrival extends Arrival {
  busyReplies: number;
}

export interface RestoreRun extends DriveRun {
  pageStore: PageStore;
  /** Pages on their way, by file id. It outlives a run, so a drop or a pause repeats no byte. */
  arrivals: Map<string, PageArrival>;
}

/** What restoring one document works with. */
export interface DocumentRun extends RestoreRun {
  onProgress: () => void;
  listAgain: () => Promise<void>;
}
