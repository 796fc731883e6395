import { json, type RequestHandler } from 'express';

import { ApiError } from '../services/api-error';

// Room for the longest sealed link, and for no photo.
const BODY_LIMIT = '16kb';

function toApiError(error: unknown): ApiError {
  return error instanceof Error && 'status' in error && error.status === 413
    ? new ApiError('too_large')
    : new ApiError('invalid_input');
}

/** The parser's own errors quote the body, so they go no further than this. */
export function jsonBody(): RequestHandler {
  const parse = json({ limit: BODY_LIMIT, inflate: false });
  return (request, response, next) =>
    parse(request, response, (error: unknown) => next(error ? toApiError(error) : undefined));
}
