import type { ACCOUNT_MESSAGES } from './account-messages';
import { UserError } from './user-error';

/** `offline` leaves the user signed in. `signed_out` means no sign-in, or one that has expired. */
export class AccountError extends UserError<keyof typeof ACCOUNT_MESSAGES | 'offline'> {}
