import { type DriveErrorCode, isDriveError } from '@/domain/errors/drive-error';

/** How a drive refuses one locked or broken file while it serves the rest. */
export const ONE_FILES_TROUBLE: DriveErrorCode[] = ['busy', 'unexpected', 'forbidden'];

// Past this many, the trouble is the whole drive's, and more tries in this run would be wasted.
const MOST_STUCK_FILES = 20;

export type StuckFiles = ReturnType<typeof createStuckFiles>;

/** The files that one run has had to pass over, so that none of them holds up the rest. */
export function createStuckFiles(reasons: DriveErrorCode[]) {
  const errors = new Map<string, unknown>();
  const isHopeless = () => errors.size >= MOST_STUCK_FILES;

  return {
    isHopeless,
    errors: () => [...errors.values()],

    /** Does the work, unless the file is stuck or proves to be. */
    async attempt<Result>(fileId: string, work: () => Promise<Result>): Promise<Result | 'stuck'> {
      if (errors.has(fileId) || isHopeless()) return 'stuck';
      try {
        return await work();
      } catch (error) {
        if (!isDriveError(error, ...reasons)) throw error;
        errors.set(fileId, error);
        return 'stuck';
      }
    },
  };
}
