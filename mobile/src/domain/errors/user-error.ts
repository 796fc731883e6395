import { t } from '@/i18n';
import { ACCOUNT_MESSAGES } from './account-messages';
import { BACKUP_MESSAGES } from './backup-messages';
import { CAPTURE_MESSAGES } from './capture-messages';
import { DEVICE_MESSAGES } from './device-messages';
import { DRIVE_MESSAGES } from './drive-messages';
import { FILING_MESSAGES } from './filing-messages';
import { SHARING_MESSAGES } from './sharing-messages';

const MESSAGES = {
  ...ACCOUNT_MESSAGES,
  ...BACKUP_MESSAGES,
  ...CAPTURE_MESSAGES,
  ...DEVICE_MESSAGES,
  ...DRIVE_MESSAGES,
  ...FILING_MESSAGES,
  ...SHARING_MESSAGES,
  /** A schema words each of its own rules. */
  broken_rule: ({ rule }: { rule: string }) => rule,
  unknown: () => t('That did not work. Please try again.'),
};

export type ErrorCode = keyof typeof MESSAGES;
type Values<Code extends ErrorCode> = Parameters<(typeof MESSAGES)[Code]>;

export function messageFor(code: ErrorCode, values?: unknown): string {
  return (MESSAGES[code] as (values: unknown) => string)(values);
}

/** An error that the user can act on. Code decides by `code`, and `errorMessage` words it. */
export class UserError<Code extends ErrorCode = ErrorCode> extends Error {
  readonly code: Code;
  readonly values: Values<Code>[0];

  constructor(code: Code, ...[values]: Values<Code>) {
    super(messageFor(code, values));
    this.code = code;
    this.values = values;
  }
}

// SQLite, Android and iOS report a full disk only in the text of their errors.
const FULL_DISK_TEXT = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function toUserError(error: unknown): UserError {
  if (error instanceof UserError) return error as UserError;
  return new UserError(FULL_DISK_TEXT.test(String(error)) ? 'storage_full' : 'unknown');
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return codes.includes(toUserError(error).code);
}

export const isStorageFull = (error: unknown) => hasCode(error, 'storage_full');

/** Words to show for any failure. The text of an unexpected error is never one of them. */
export function errorMessage(error: unknown, otherwise?: string): string {
  const { code, values } = toUserError(error);
  return code === 'unknown' && otherwise ? otherwise : messageFor(code, values);
}
