import type { PauseReason, Setback } from './backup-status';
import { DriveError, type DriveErrorCode } from './errors/drive-error';
import { errorMessage } from './errors/user-error';

const PAUSE_REASONS: Partial<Record<DriveErrorCode, PauseReason>> = {
  full: 'full',
  refused: 'full',
  revoked: 'revoked',
  read_only: 'revoked',
  forbidden: 'revoked',
  invalid_link: 'revoked',
  not_linked: 'not_linked',
  expired: 'expired',
};

export function setbackOf(error: unknown): Setback {
  const message = errorMessage(error);
  if (!(error instanceof DriveError)) return { phase: 'error', message };
  if (error.code === 'offline') return { phase: 'offline', message };

  const reason = PAUSE_REASONS[error.code];
  return reason ? { phase: 'paused', reason, message } : { phase: 'error', message };
}
