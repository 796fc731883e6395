import { Router } from 'express';

import { createDriveLinkController } from '../controllers/drive-link-controller';
import { authenticate } from '../middleware/authenticate';
import { reply } from '../middleware/replies';
import type { Services } from '../services';

export function driveLinkRoutes(services: Services): Router {
  const link = createDriveLinkController(services);
  const signedIn = authenticate(services.sessions);

  return Router()
    .get('/drive-link', signedIn, reply(link.get))
    .put('/drive-link', signedIn, reply(link.set))
    .delete('/drive-link', signedIn, reply(link.remove));
}
