import { DriveError, type DriveErrorCode, isDriveError } from '@/domain/errors/drive-error';
import type { CloudDrive, Download } from '@/services/cloud-drive';
import type { Clock } from '@/services/system';

// After so many tries, or so long, without a byte, the other end is not answering.
const MOST_TRIES = 5;
const LONGEST_WAIT_MS = 20_000;

interface RetryOptions {
  /** How many bytes have arrived so far. */
  progress?: () => number;
  /** The error to give up with. */
  silence?: DriveErrorCode;
}

/**
 * The same drive, but a call that is cut is made again. `putChunk` is the exception: its caller
 * must first ask what arrived. `beforeCall` runs around every try, and throws to stop it.
 */
export function withRetries(
  drive: CloudDrive,
  clock: Clock,
  beforeCall: () => Promise<void>,
): CloudDrive {
  async function retried<Result>(
    call: () => Promise<Result>,
    { progress = () => 0, silence = 'drive_silent' }: RetryOptions = {},
  ) {
    let stalled = { at: progress(), since: clock.uptime(), tries: 0 };
    await beforeCall();
    for (;;) {
      try {
        return await call();
      } catch (error) {
        if (!isDriveError(error, 'offline')) throw error;
      }
      // A phone with no connection is stopped here, so what follows is the other end's doing.
      await beforeCall();
      if (progress() > stalled.at) stalled = { at: progress(), since: clock.uptime(), tries: 0 };
      else stalled.tries += 1;
      const hasWaitedEnough = clock.uptime() - stalled.since >= LONGEST_WAIT_MS;
      if (stalled.tries === MOST_TRIES || hasWaitedEnough) throw new DriveError(silence);
    }
  }

  function download(fileId: string, { size, from, onBytes }: Download) {
    let held = from;
    const receive = (bytes: Uint8Array) => {
      held += bytes.length;
      onBytes(bytes);
    };
    const rest = () => drive.download(fileId, { size, from: held, onBytes: receive });
    return retried(rest, { progress: () => held });
  }

  return {
    download,
    signIn: () => retried(() => drive.signIn(), { silence: 'server_silent' }),
    prepare: () => retried(() => drive.prepare()),
    findManifest: () => retried(() => drive.findManifest()),
    putManifest: (json) => retried(() => drive.putManifest(json)),
    startUpload: (name, size) => retried(() => drive.startUpload(name, size)),
    queryOffset: (sessionUrl) => retried(() => drive.queryOffset(sessionUrl)),
    hasPage: (fileId, size) => retried(() => drive.hasPage(fileId, size)),
    delete: (fileId) => retried(() => drive.delete(fileId)),
    async putChunk(sessionUrl, offset, bytes) {
      await beforeCall();
      return drive.putChunk(sessionUrl, offset, bytes);
    },
  };
}

/** How a drive refuses one locked or broken file while it serves the rest. */
export const SINGLE_FILE_ERRORS: DriveErrorCode[] = ['busy', 'unexpected', 'forbidden'];

// Past this many, the fault is the whole drive's, and more tries in this sync would be wasted.
const MOST_SKIPPED_FILES = 20;

export type SkipList = ReturnType<typeof createSkipList>;

/** The files that one sync has had to pass over, so that none of them holds up the rest. */
export function createSkipList(codes = SINGLE_FILE_ERRORS) {
  const errors = new Map<string, DriveError>();
  const firstError = () => [...errors.values()][0];
  const isFull = () => errors.size >= MOST_SKIPPED_FILES;

  return {
    firstError,
    isFull,

    /** Resolves to the work's result, or to the error that has put the file on the list. */
    async attempt<Result>(
      fileId: string,
      work: () => Promise<Result>,
    ): Promise<Result | DriveError> {
      const known = isFull() ? firstError() : errors.get(fileId);
      if (known) return known;
      try {
        return await work();
      } catch (error) {
        if (!(error instanceof DriveError && codes.includes(error.code))) throw error;
        errors.set(fileId, error);
        return error;
      }
    },
  };
}
