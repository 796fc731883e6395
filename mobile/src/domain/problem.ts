/** An error whose message is written for the user: what happened, and what to do. */
export class Problem extends Error {}

export const STORAGE_FULL = "This phone's storage is full. Free some space and try again.";
export const NO_CONNECTION = 'No connection. Try again when you are back online.';

// SQLite, Android and iOS report a full disk only in the text of their errors.
const FULL_DISK_TEXT = /(disk|storage) is full|ENOSPC|no space left|out of space|enough space/i;

export function isStorageFull(error: unknown): boolean {
  return FULL_DISK_TEXT.test(String(error));
}

/** Words to show for any failure. The text of an unexpected error is never one of them. */
export function describeError(
  error: unknown,
  otherwise = 'That did not work. Please try again.',
): string {
  if (error instanceof Problem) return error.message;
  if (isStorageFull(error)) return STORAGE_FULL;
  return otherwise;
}
