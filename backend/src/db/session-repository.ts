import { and, eq, gt, inArray } from 'drizzle-orm';

import type { SessionRepository } from './repositories';
import { accounts, sessions } from './schema';
import { type Database, inTransaction } from './transaction';

export function createSessionRepository(db: Database): SessionRepository {
  return {
    create: (session, passwordHash) =>
      inTransaction(db, async (tx) => {
        const [account] = await tx
          .select({ id: accounts.id })
          .from(accounts)
          .where(and(eq(accounts.id, session.accountId), eq(accounts.passwordHash, passwordHash)))
          .for('share');
        if (!account) return false;
        await tx.insert(sessions).values(session);
        return true;
      }),
    async findById(id) {
      const [session] = await db.select().from(sessions).where(eq(sessions.id, id));
      return session ?? null;
    },
    async renew(tokenHashes, renewal, now) {
      const [session] = await db
        .update(sessions)
        .set(renewal)
        .where(and(inArray(sessions.tokenHash, tokenHashes), gt(sessions.expiresAt, now)))
        .returning();
      return session ?? null;
    },
    async deleteByToken(tokenHashes) {
      await db.delete(sessions).where(inArray(sessions.tokenHash, tokenHashes));
    },
  };
}
