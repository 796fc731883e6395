import type { ErrorCode, ErrorValues } from '@paperpeti/contract';

const MESSAGES: Record<ErrorCode, string> = {
  invalid_input: 'The request is not valid JSON.',
  too_large: 'The request is too large.',
  not_found: 'There is no such route.',
  signed_out: 'The token is missing, wrong or expired.',
  wrong_credentials: 'The email address and password do not match.',
  wrong_password: 'The password is wrong.',
  weak_password: 'The password is too easy to guess. Use three or four unrelated words.',
  wrong_code: 'The code is wrong, used or expired.',
  email_taken: 'The email address already has an account.',
  too_many_attempts: 'There have been too many attempts.',
  unavailable: 'The server could not answer. Its log has the cause.',
};

/** A request turned down on purpose. All of it is safe to send back. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly values: ErrorValues;

  constructor(code: ErrorCode, values: ErrorValues = {}, message = MESSAGES[code]) {
    super(message);
    this.code = code;
    this.values = values;
  }
}
