import { eq } from 'drizzle-orm';

import type { DriveLinkRepository } from './repositories';
import { accounts, driveLinks, sessions } from './schema';
import { type Database, inTransaction } from './transaction';

export function createDriveLinkRepository(db: Database): DriveLinkRepository {
  return {
    async find(accountId) {
      const [link] = await db.select().from(driveLinks).where(eq(driveLinks.accountId, accountId));
      return link?.sealed ?? null;
    },
    save: ({ id, accountId }, sealed) =>
      inTransaction(db, async (tx) => {
        // Takes its turn with a reset or a deletion, which lock the same row.
        await tx.select().from(accounts).where(eq(accounts.id, accountId)).for('share');
        if ((await tx.$count(sessions, eq(sessions.id, id))) === 0) return false;
        await tx
          .insert(driveLinks)
          .values({ accountId, sealed })
          .onConflictDoUpdate({ target: driveLinks.accountId, set: { sealed } });
        return true;
      }),
    async delete(accountId) {
      await db.delete(driveLinks).where(eq(driveLinks.accountId, accountId));
    },
  };
}
