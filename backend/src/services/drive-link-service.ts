import type { SealedLink } from '@paperpeti/contract';
import type { DriveLinkRepository, SessionRow } from '../db/repositories';
import { ApiError } from './api-error';

/** Keeps what a phone sealed and hands it back. Only the account's phones can open it. */
export function createDriveLinkService(driveLinks: DriveLinkRepository) {
  return {
    async get({ accountId }: SessionRow): Promise<SealedLink | null> {
      const sealed = await driveLinks.find(accountId);
      return sealed === null ? null : { sealed };
    },

    async set(session: SessionRow, { sealed }: SealedLink) {
      if (!(await driveLinks.save(session, sealed))) throw new ApiError('signed_out');
    },

    remove: ({ accountId }: SessionRow) => driveLinks.delete(accountId),
  };
}
