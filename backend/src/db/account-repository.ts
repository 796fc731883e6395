import { RESET_CODE_TRIES } from '@paperpeti/contract';
import { and, eq, type SQL } from 'drizzle-orm';

import type { AccountRepository } from './repositories';
import { accounts, driveLinks, resetCodes, sessions } from './schema';
import { type Database, inTransaction } from './transaction';

export function createAccountRepository(db: Database): AccountRepository {
  async function find(condition: SQL) {
    const [account] = await db.select().from(accounts).where(condition);
    return account ?? null;
  }

  return {
    async create(account) {
      const { rowCount } = await db.insert(accounts).values(account).onConflictDoNothing();
      return rowCount === 1;
    },
    findById: (id) => find(eq(accounts.id, id)),
    findByEmail: (email) => find(eq(accounts.email, email)),
    resetPassword: ({ id, codeHash, passwordHash, linkSalt }) =>
      inTransaction(db, async (tx) => {
        const isUnused = and(eq(resetCodes.codeHash, codeHash), eq(resetCodes.used, false));
        // The tries start afresh, so that a reset made on the last one can be repeated too.
        const { rowCount } = await tx
          .update(resetCodes)
          .set({ used: true, triesLeft: RESET_CODE_TRIES })
          .where(and(eq(resetCodes.accountId, id), isUnused));
        if (rowCount === 0) return false;

        // The update goes first: it waits for any sign-in or link being saved, so the deletes see them.
        await tx.update(accounts).set({ passwordHash, linkSalt }).where(eq(accounts.id, id));
        await tx.delete(sessions).where(eq(sessions.accountId, id));
        await tx.delete(driveLinks).where(eq(driveLinks.accountId, id));
        return true;
      }),
    async delete(id) {
      await db.delete(accounts).where(eq(accounts.id, id));
    },
  };
}
