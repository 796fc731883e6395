import { ERROR_MESSAGES, type ErrorCode } from '@paperpeti/backend/contract';

import { NO_CONNECTION, Problem } from './problem';

/** `offline` leaves the user signed in. `signed_out` means no sign-in, or one that has expired. */
type AccountErrorReason = ErrorCode | 'offline';

const USUAL_MESSAGES = { ...ERROR_MESSAGES, offline: NO_CONNECTION };

export class AccountError extends Problem {
  readonly reason: AccountErrorReason;

  constructor(reason: AccountErrorReason, message = USUAL_MESSAGES[reason]) {
    super(message);
    this.reason = reason;
  }
}
