import { eq, gt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';

import { later } from '../config/time';
import type { AttemptRepository } from './repositories';
import { attempts } from './schema';

export function createAttemptRepository(db: NodePgDatabase): AttemptRepository {
  return {
    async add(key, windowMs, now) {
      const isOpen = gt(attempts.expiresAt, now);
      const [row] = await db
        .insert(attempts)
        .values({ key, count: 1, expiresAt: later(now, windowMs) })
        .onConflictDoUpdate({
          target: attempts.key,
          set: {
            count: sql`case when ${isOpen} then ${attempts.count} + 1 else 1 end`,
            expiresAt: sql`case when ${isOpen} then ${attempts.expiresAt} else excluded.expires_at end`,
          },
        })
        .returning();
      if (!row) throw new Error('Counting an attempt returned no row.');
      return row;
    },
    async takeBack(key) {
      await db
        .update(attempts)
        .set({ count: sql`greatest(${attempts.count} - 1, 0)` })
        .where(eq(attempts.key, key));
    },
    async clear(key) {
      await db.delete(attempts).where(eq(attempts.key, key));
    },
  };
}
