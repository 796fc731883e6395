import { and, eq, type SQL } from 'drizzle-orm';

import type { DriveLinkRepository } from './repositories';
import { accounts, driveLinks, sessions } from './schema';
import { type Database, inTransaction } from './transaction';

export function createDriveLinkRepository(db: Database): DriveLinkRepository {
  const isLegacy = eq(driveLinks.legacy, true);
  const ownedBy = (accountId: string) => eq(driveLinks.accountId, accountId);

  async function find(...conditions: SQL[]) {
    const [link] = await db
      .select()
      .from(driveLinks)
      .where(and(...conditions));
    return link?.sealed ?? null;
  }

  return {
    find: (accountId) => find(ownedBy(accountId)),
    save: ({ id, accountId }, sealed) =>
      inTransaction(db, async (tx) => {
        // Takes its turn with a reset or a deletion, which lock the same row.
        await tx.select().from(accounts).where(eq(accounts.id, accountId)).for('share');
        if ((await tx.$count(sessions, eq(sessions.id, id))) === 0) return false;
        await tx
          .insert(driveLinks)
          .values({ accountId, sealed })
          .onConflictDoUpdate({ target: driveLinks.accountId, set: { sealed, legacy: false } });
        return true;
      }),
    async delete(accountId) {
      await db.delete(driveLinks).where(ownedBy(accountId));
    },
    findLegacy: (accountId) => find(ownedBy(accountId), isLegacy),
    async replaceLegacy(accountId, sealed) {
      await db
        .update(driveLinks)
        .set({ sealed, legacy: false })
        .where(and(ownedBy(accountId), isLegacy));
    },
    countLegacy: () => db.$count(driveLinks, isLegacy),
  };
}
