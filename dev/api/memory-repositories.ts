import { RESET_CODE_TRIES } from '@paperpeti/contract';
import { later } from '@paperpeti/backend/src/config/time';
import type {
  Account,
  AttemptRow,
  Repositories,
  ResetCodeRow,
  SessionRow,
} from '@paperpeti/backend/src/db/repositories';

function findIn<Row>(table: Map<string, Row>, matches: (row: Row) => boolean): Row | null {
  return [...table.values()].find(matches) ?? null;
}

function deleteFrom<Row>(table: Map<string, Row>, matches: (row: Row) => boolean) {
  for (const [key, row] of table) if (matches(row)) table.delete(key);
}

/** No method awaits anything, which makes each one a transaction. */
export function createMemoryRepositories(): Repositories {
  const accounts = new Map<string, Account>();
  const sessions = new Map<string, SessionRow>();
  const resetCodes = new Map<string, ResetCodeRow>();
  const driveLinks = new Map<string, string>();
  const attempts = new Map<string, AttemptRow>();

  const accountWith = (email: string) => findIn(accounts, (account) => account.email === email);

  function deleteBelongings(accountId: string) {
    deleteFrom(sessions, (session) => session.accountId === accountId);
    resetCodes.delete(accountId);
    driveLinks.delete(accountId);
  }

  return {
    accounts: {
      async create(account) {
        if (accountWith(account.email)) return false;
        accounts.set(account.id, account);
        return true;
      },
      findById: async (id) => accounts.get(id) ?? null,
      findByEmail: async (email) => accountWith(email),
      async resetPassword({ id, codeHash, passwordHash, linkSalt }) {
        const account = accounts.get(id);
        const code = resetCodes.get(id);
        if (!account || code?.codeHash !== codeHash || code.used) return false;
        accounts.set(id, { ...account, passwordHash, linkSalt });
        deleteBelongings(id);
        resetCodes.set(id, { ...code, used: true, triesLeft: RESET_CODE_TRIES });
        return true;
      },
      async delete(id) {
        accounts.delete(id);
        deleteBelongings(id);
      },
    },

    sessions: {
      async create(session, checkedPasswordHash) {
        if (accounts.get(session.accountId)?.passwordHash !== checkedPasswordHash) return false;
        sessions.set(session.id, session);
        return true;
      },
      findById: async (id) => sessions.get(id) ?? null,
      async renew(tokenHashes, renewal, now) {
        const session = findIn(sessions, ({ tokenHash }) => tokenHashes.includes(tokenHash));
        if (!session || session.expiresAt <= now) return null;
        const renewed = { ...session, ...renewal };
        sessions.set(session.id, renewed);
        return renewed;
      },
      deleteByToken: async (tokenHashes) =>
        deleteFrom(sessions, ({ tokenHash }) => tokenHashes.includes(tokenHash)),
    },

    resetCodes: {
      save: async (code) => void resetCodes.set(code.accountId, code),
      async spendTry(accountId, now) {
        const code = resetCodes.get(accountId);
        if (!code?.triesLeft || code.expiresAt <= now) return null;
        resetCodes.set(accountId, { ...code, triesLeft: code.triesLeft - 1 });
        return code.codeHash;
      },
    },

    driveLinks: {
      find: async (accountId) => driveLinks.get(accountId) ?? null,
      async save(session, sealed) {
        if (!sessions.has(session.id)) return false;
        driveLinks.set(session.accountId, sealed);
        return true;
      },
      delete: async (accountId) => void driveLinks.delete(accountId),
      // Memory starts empty, so it holds nothing from an earlier version.
      findLegacy: async () => null,
      replaceLegacy: () => Promise.resolve(),
      countLegacy: async () => 0,
    },

    attempts: {
      async add(key, windowMs, now) {
        const earlier = attempts.get(key);
        const row =
          earlier && earlier.expiresAt > now
            ? { ...earlier, count: earlier.count + 1 }
            : { key, count: 1, expiresAt: later(now, windowMs) };
        attempts.set(key, row);
        return row;
      },
      async takeBack(key) {
        const row = attempts.get(key);
        if (row?.count) attempts.set(key, { ...row, count: row.count - 1 });
      },
      clear: async (key) => void attempts.delete(key),
    },

    async deleteExpired(now) {
      const tables: Map<string, { expiresAt: Date }>[] = [sessions, resetCodes, attempts];
      for (const table of tables) deleteFrom(table, ({ expiresAt }) => expiresAt <= now);
    },
    ping: () => Promise.resolve(),
    close: () => Promise.resolve(),
  };
}
