import type { accounts, attempts, resetCodes, sessions } from './schema';

export type Account = typeof accounts.$inferSelect;
export type SessionRow = typeof sessions.$inferSelect;
export type ResetCodeRow = typeof resetCodes.$inferSelect;
export type AttemptRow = typeof attempts.$inferSelect;

export interface AccountRepository {
  /** False when the email is taken. */
  create(account: Account): Promise<boolean>;
  findById(id: string): Promise<Account | null>;
  findByEmail(email: string): Promise<Account | null>;
  /**
   * In one step: marks the code used, sets the password, ends every session and drops the drive link.
   * False, with nothing changed, when the account does not hold that code unused.
   */
  resetPassword(reset: Omit<Account, 'email'> & { codeHash: string }): Promise<boolean>;
  /** Takes the account's sessions, reset code and drive link with it. */
  delete(id: string): Promise<void>;
}

export interface SessionRepository {
  /** False when the password has changed since it was checked, so no sign-in slips past a reset. */
  create(session: SessionRow, checkedPasswordHash: string): Promise<boolean>;
  findById(id: string): Promise<SessionRow | null>;
  /** Gives a new token and expiry to the unexpired session that holds one of these tokens. */
  renew(
    tokenHashes: string[],
    renewal: Pick<SessionRow, 'tokenHash' | 'expiresAt'>,
    now: Date,
  ): Promise<SessionRow | null>;
  deleteByToken(tokenHashes: string[]): Promise<void>;
}

export interface ResetCodeRepository {
  /** Replaces the account's earlier code. */
  save(code: ResetCodeRow): Promise<void>;
  /** Takes one try and gives the code's hash. Null when it has expired or has no try left. */
  spendTry(accountId: string, now: Date): Promise<string | null>;
}

export interface DriveLinkRepository {
  find(accountId: string): Promise<string | null>;
  /** False when the session has just ended, so no link slips past a reset. */
  save(session: SessionRow, sealed: string): Promise<boolean>;
  delete(accountId: string): Promise<void>;
  findLegacy(accountId: string): Promise<string | null>;
  /** Does nothing when the legacy link has just been replaced or dropped. */
  replaceLegacy(accountId: string, sealed: string): Promise<void>;
  countLegacy(): Promise<number>;
}

export interface AttemptRepository {
  /** Counts one attempt. The first opens a window, and the count starts afresh once it closes. */
  add(key: string, windowMs: number, now: Date): Promise<AttemptRow>;
  takeBack(key: string): Promise<void>;
  clear(key: string): Promise<void>;
}

export interface Repositories {
  accounts: AccountRepository;
  sessions: SessionRepository;
  resetCodes: ResetCodeRepository;
  driveLinks: DriveLinkRepository;
  attempts: AttemptRepository;
  /** Rejects when the store cannot be reached. */
  ping(): Promise<void>;
  deleteExpired(now: Date): Promise<void>;
  close(): Promise<void>;
}
