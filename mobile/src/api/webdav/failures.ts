import { DriveError, type DriveErrorCode } from '@/domain/errors/drive-error';

type Reasons = Partial<Record<number, DriveErrorCode>>;

const READ_FAILURES: Reasons = {
  301: 'moved',
  308: 'moved',
  401: 'revoked',
  403: 'forbidden',
  408: 'offline',
  423: 'busy',
  502: 'busy',
  503: 'busy',
  504: 'busy',
};
// When full, nginx answers 500 and rclone 405. When read-only, rclone answers 404.
const WRITE_FAILURES: Reasons = {
  ...READ_FAILURES,
  403: 'read_only',
  404: 'refused',
  405: 'refused',
  409: 'refused',
  413: 'file_too_large',
  500: 'refused',
  507: 'full',
};

export const readFailure = (status: number) =>
  new DriveError(READ_FAILURES[status] ?? 'unexpected');
export const writeFailure = (status: number) =>
  new DriveError(WRITE_FAILURES[status] ?? 'unexpected');
