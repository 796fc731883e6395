import type { Request } from 'express';

import { sealedLinkSchema } from '@paperpeti/contract';
import { sessionOf } from '../middleware/authenticate';
import type { Services } from '../services';

export function createDriveLinkController({ driveLinks }: Services) {
  return {
    get: (request: Request) => driveLinks.get(sessionOf(request)),
    set: (request: Request) =>
      driveLinks.set(sessionOf(request), sealedLinkSchema.parse(request.body)),
    remove: (request: Request) => driveLinks.remove(sessionOf(request)),
  };
}
