import type { DriveRun } from '../connect';
import type { Pace } from './pace';
import { createStuckFiles, ONE_FILES_TROUBLE, type StuckFiles } from './stuck-files';
import type { UploadMeter } from './upload-meter';

export interface SyncRun extends DriveRun {
  pace: Pace;
  meter: UploadMeter;
  unsent: StuckFiles;
  undeleted: StuckFiles;
}

export function createSyncRun(run: DriveRun, pace: Pace, meter: UploadMeter): SyncRun {
  const unsent = createStuckFiles(ONE_FILES_TROUBLE);
  const undeleted = createStuckFiles([...ONE_FILES_TROUBLE, 'refused', 'read_only']);
  return { ...run, pace, meter, unsent, undeleted };
}

/** False when the drive would not delete the file. The next run tries again. */
export async function tryToDelete({ drive, undeleted }: SyncRun, fileId: string): Promise<boolean> {
  return (await undeleted.attempt(fileId, () => drive.delete(fileId))) !== 'stuck';
}
