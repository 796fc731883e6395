import type { DRIVE_MESSAGES } from './drive-messages';
import { UserError } from './user-error';

/** `offline` is also a cut, or a reply that never came. The work may have been done all the same. */
export type DriveErrorCode = keyof typeof DRIVE_MESSAGES | 'offline';

export class DriveError extends UserError<DriveErrorCode> {}

export function isDriveError(error: unknown, ...codes: DriveErrorCode[]): boolean {
  return error instanceof DriveError && codes.includes(error.code);
}

/** The drive has asked for no more requests for a while. */
export class RateLimitError extends DriveError {
  readonly waitMs: number;

  constructor(waitMs: number) {
    super('rate_limited');
    this.waitMs = waitMs;
  }
}
