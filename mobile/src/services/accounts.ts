import type { Credentials, DriveLink, PasswordReset, Session, Tokens } from '@paperpeti/contract';

export type { Credentials, DriveLink, PasswordReset, Session, Tokens };

/**
 * The user's account on our backend. Calls take input as it was typed. One that is refused, or
 * that cannot get through, rejects with an `AccountError`.
 */
export interface Accounts {
  /** Creates the account and signs this phone in. */
  register(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** This phone forgets its sign-in even when the server cannot be told. */
  signOut(): Promise<void>;
  /** Has a code mailed. Resolves alike whether or not the address has an account. */
  requestPasswordReset(email: string): Promise<void>;
  /** Signs every other phone out, drops the drive link, and signs this phone in. */
  resetPassword(reset: PasswordReset): Promise<void>;
  /** Deletes the account and its drive link. The drive and the phone keep their files. */
  deleteAccount(password: string): Promise<void>;
  getDriveLink(): Promise<DriveLink | null>;
  /** Resolves to the link as it was stored, with its address ending in a slash. */
  setDriveLink(link: DriveLink): Promise<DriveLink>;
  removeDriveLink(): Promise<void>;
}

/** Where a phone keeps its sign-in. */
export interface SessionKeeper {
  /** Null when signed out or expired. Rejects when the storage cannot be read. */
  read: () => Promise<Session | null>;
  begin: (session: Session) => Promise<void>;
  /** Swaps in new tokens, unless `session` has ended or been replaced meanwhile. */
  renew: (session: Session, tokens: Tokens) => Promise<void>;
  /** Drops the tokens and keeps the email, unless `session` has ended or been replaced meanwhile. */
  expire: (session: Session) => Promise<void>;
  clear: () => Promise<void>;
}

export type ConnectAccounts = (keeper: SessionKeeper) => Accounts;
