import { ERROR_MESSAGES, type ErrorCode } from '@paperpeti/contract';

/** A request turned down on purpose. Its message is safe to send back. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message = ERROR_MESSAGES[code]) {
    super(message);
    this.code = code;
  }
}
