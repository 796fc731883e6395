import type { Request } from 'express';

import { driveLinkSchema } from '@paperpeti/contract';
import { sessionOf } from '../middleware/authenticate';
import type { Services } from '../services';

export function createDriveLinkController({ driveLinks }: Services, allowHttp: boolean) {
  const linkSchema = driveLinkSchema({ allowHttp });

  return {
    get: (request: Request) => driveLinks.get(sessionOf(request)),
    set: async (request: Request) => {
      const link = linkSchema.parse(request.body);
      await driveLinks.set(sessionOf(request), link);
      return link;
    },
    remove: (request: Request) => driveLinks.remove(sessionOf(request)),
  };
}
