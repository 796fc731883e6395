import type { ErrorRequestHandler, Request, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import { type ErrorCode, type Reply, ruleSchema } from '@paperpeti/contract';
import { ApiError } from '../services/api-error';

const STATUS: Record<ErrorCode, number> = {
  invalid_input: 400,
  weak_password: 400,
  wrong_code: 400,
  signed_out: 401,
  wrong_credentials: 401,
  wrong_password: 403,
  not_found: 404,
  email_taken: 409,
  too_large: 413,
  too_many_attempts: 429,
  unavailable: 503,
};

/** Sends what a controller returns, inside the envelope. */
export function reply(
  action: (request: Request) => Promise<unknown>,
  status = 200,
): RequestHandler {
  return async (request, response) => {
    const data = (await action(request)) ?? null;
    response.status(status).json({ success: true, data, error: null } satisfies Reply);
  };
}

function invalidInput({ issues: [issue] }: ZodError): ApiError {
  const rule = ruleSchema.safeParse(issue?.message).data;
  const field = issue?.path.join('.') || 'body';
  return new ApiError('invalid_input', { rule }, `${field}: ${issue?.message}`);
}

/** The one place where a failure becomes a reply. */
export function replyToErrors(logger: Logger): ErrorRequestHandler {
  function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    if (error instanceof ZodError) return invalidInput(error);
    logger.error({ err: error }, 'A request failed');
    return new ApiError('unavailable');
  }

  return (error, _request, response, _next) => {
    const { code, values, message } = toApiError(error);
    const body: Reply = { success: false, data: null, error: { code, values, message } };
    response.status(STATUS[code]).json(body);
  };
}
