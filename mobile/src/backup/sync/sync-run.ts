import type { DriveRun } from '../connect';
import type { Pace } from './pace';
import type { UploadMeter } from './upload-meter';

export interface SyncRun extends DriveRun {
  pace: Pace;
  meter: UploadMeter;
}
