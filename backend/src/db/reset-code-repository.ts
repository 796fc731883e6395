import { and, eq, gt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import type { ResetCodeRepository } from './repositories';
import { resetCodes } from './schema';

export function createResetCodeRepository(db: NodePgDatabase): ResetCodeRepository {
  return {
    async save(code) {
      await db
        .insert(resetCodes)
        .values(code)
        .onConflictDoUpdate({ target: resetCodes.accountId, set: code });
    },
    async spendTry(accountId, now) {
      const usable = and(gt(resetCodes.triesLeft, 0), gt(resetCodes.expiresAt, now));
      const [code] = await db
        .update(resetCodes)
        .set({ triesLeft: sql`${resetCodes.triesLeft} - 1` })
        .where(and(eq(resetCodes.accountId, accountId), usable))
        .returning();
      return code?.codeHash ?? null;
    },
  };
}
