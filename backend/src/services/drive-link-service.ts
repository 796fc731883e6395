import type { DriveLink } from '@paperpeti/contract';
import type { DriveLinkRepository, SessionRow } from '../db/repositories';
import { ApiError } from './api-error';
import { seal, unseal } from './sealing';

/** Keeps the link and hands it back. Only phones ever contact the drive. */
export function createDriveLinkService(driveLinks: DriveLinkRepository, key: Buffer) {
  return {
    async get({ accountId }: SessionRow): Promise<DriveLink | null> {
      const sealed = await driveLinks.find(accountId);
      return sealed === null ? null : (JSON.parse(unseal(key, accountId, sealed)) as DriveLink);
    },

    async set(session: SessionRow, link: DriveLink) {
      const sealed = seal(key, session.accountId, JSON.stringify(link));
      if (!(await driveLinks.save(session, sealed))) throw new ApiError('signed_out');
    },

    remove: ({ accountId }: SessionRow) => driveLinks.delete(accountId),
  };
}
