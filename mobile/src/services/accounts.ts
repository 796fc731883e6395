import type { Credentials, PasswordReset, Session, Tokens } from '@paperpeti/contract';

export type { Credentials, PasswordReset, Session, Tokens };

/** The way into the user's WebDAV drive. Our server only ever gets it sealed. */
export interface DriveLink {
  address: string;
  username: string;
  password: string;
}

/**
 * The user's account on our backend. Calls take input as it was typed. One that is refused, or
 * that cannot get through, rejects with an `AccountError`.
 */
export interface Accounts {
  /** Creates the account and signs this phone in. */
  register(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** This phone forgets its sign-in at once, and does not wait for the server to be told. */
  signOut(): Promise<void>;
  /** Has a code mailed. Resolves alike whether or not the address has an account. */
  requestPasswordReset(email: string): Promise<void>;
  /** Signs every other phone out, drops the drive link, and signs this phone in. */
  resetPassword(reset: PasswordReset): Promise<void>;
  /** Deletes the account and its drive link. The drive and the phone keep their files. */
  deleteAccount(password: string): Promise<void>;
  /** Rejects with `link_unreadable` when what the server holds will not open. */
  getDriveLink(): Promise<DriveLink | null>;
  /** Takes a link that `Drives.check` gave. */
  setDriveLink(link: DriveLink): Promise<void>;
  removeDriveLink(): Promise<void>;
}

/** Where a phone keeps its sign-in. */
export interface SessionKeeper {
  /** Null when signed out or expired. Rejects when the storage cannot be read. */
  read: () => Promise<Session | null>;
  begin: (session: Session) => Promise<void>;
  /** Swaps in new tokens, unless `session` has ended or been replaced meanwhile. */
  renew: (session: Session, tokens: Tokens) => Promise<void>;
  /** Keeps only the email, unless `session` has ended or been replaced meanwhile. */
  expire: (session: Session) => Promise<void>;
  clear: () => Promise<void>;
}

/** AES-256-GCM. Keys are in base64, and so is sealed text: its nonce, ciphertext and tag. */
export interface Cipher {
  seal(text: string, key: string): Promise<string>;
  /** Rejects when the key is wrong or a byte has changed. */
  open(sealed: string, key: string): Promise<string>;
}

export type ConnectAccounts = (keeper: SessionKeeper) => Accounts;
