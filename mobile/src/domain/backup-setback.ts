import type { PauseReason, Setback } from './backup-status';
import { DriveError, type DriveErrorReason } from './drive-error';
import { describeError } from './problem';

const PAUSE_REASONS: Partial<Record<DriveErrorReason, PauseReason>> = {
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
  const message = describeError(error);
  if (!(error instanceof DriveError)) return { phase: 'error', message };
  if (error.reason === 'offline') return { phase: 'offline', message };

  const reason = PAUSE_REASONS[error.reason];
  return reason ? { phase: 'paused', reason, message } : { phase: 'error', message };
}
