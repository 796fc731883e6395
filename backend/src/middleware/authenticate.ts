import type { Request, RequestHandler } from 'express';

import type { SessionRow } from '../db/repositories';
import { ApiError } from '../services/api-error';
import type { SessionService } from '../services/session-service';

declare module 'express-serve-static-core' {
  interface Request {
    session?: SessionRow;
  }
}

export function authenticate(sessions: SessionService): RequestHandler {
  return async (request, _response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) throw new ApiError('signed_out');
    request.session = await sessions.authenticate(token);
    next();
  };
}

export function sessionOf(request: Request): SessionRow {
  if (!request.session) throw new Error('This route lacks the authenticate middleware.');
  return request.session;
}
