import { boolean, index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid('id').primaryKey(),
  email: text('email').notNull().unique(),
  passwordHash: text('password_hash').notNull(),
  linkSalt: uuid('link_salt').notNull().defaultRandom(),
});

const owner = () => uuid('account_id').references(() => accounts.id, { onDelete: 'cascade' });
const expiry = () => timestamp('expires_at', { withTimezone: true }).notNull();

export const sessions = pgTable(
  'sessions',
  {
    id: uuid('id').primaryKey(),
    accountId: owner().notNull(),
    tokenHash: text('token_hash').notNull().unique(),
    expiresAt: expiry(),
  },
  (table) => [index('sessions_account_id_index').on(table.accountId)],
);

export const resetCodes = pgTable('reset_codes', {
  accountId: owner().primaryKey(),
  codeHash: text('code_hash').notNull(),
  triesLeft: integer('tries_left').notNull(),
  used: boolean('used').notNull().default(false),
  expiresAt: expiry(),
});

export const driveLinks = pgTable('drive_links', {
  accountId: owner().primaryKey(),
  sealed: text('sealed').notNull(),
  /** Sealed by version 1.0 under the server's key, and not yet under the account's own. */
  legacy: boolean('legacy').notNull().default(false),
});

export const attempts = pgTable('attempts', {
  key: text('key').primaryKey(),
  count: integer('count').notNull(),
  expiresAt: expiry(),
});
