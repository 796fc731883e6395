// The rules and replies that the app and the server share. The app bundles this file, so it
// imports only zod and uses nothing that a phone lacks.
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_MINUTES = 15;
export const RESET_CODE_TRIES = 5;

const RULES = [
  'email_missing',
  'email_invalid',
  'password_missing',
  'password_too_short',
  'password_too_long',
  'code_invalid',
] as const;

/** A field that breaks a rule gives the rule's code in place of a message, and the app words it. */
export type Rule = (typeof RULES)[number];

export const ruleSchema = z.enum(RULES);
const rule = ruleSchema.enum;

const email = z
  .string(rule.email_missing)
  .trim()
  .min(1, rule.email_missing)
  .max(254, rule.email_invalid)
  .toLowerCase()
  .pipe(z.email(rule.email_invalid));

const password = z.string(rule.password_missing).max(MAX_PASSWORD_LENGTH, rule.password_too_long);
const currentPassword = password.min(1, rule.password_missing);
const newPassword = password.min(MIN_PASSWORD_LENGTH, rule.password_too_short);

const resetCode = z
  .string(rule.code_invalid)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), rule.code_invalid);

export const registerSchema = z.object({ email, password: newPassword });
export const signInSchema = z.object({ email, password: currentPassword });
export const resetRequestSchema = z.object({ email });
export const resetPasswordSchema = z.object({ email, code: resetCode, password: newPassword });
export const deleteAccountSchema = z.object({ password: currentPassword });
export const refreshTokenSchema = z.object({ refreshToken: z.string().min(1).max(1000) });

/** A drive link as JSON under AES-256-GCM: a 12-byte nonce, the ciphertext and a 16-byte tag. */
export const sealedLinkSchema = z.object({ sealed: z.base64().min(40).max(12_000) });

export type Credentials = z.output<typeof signInSchema>;
export type PasswordReset = z.output<typeof resetPasswordSchema>;
export type SealedLink = z.output<typeof sealedLinkSchema>;

export const tokensReply = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const sessionReply = tokensReply.extend({
  email: z.string(),
  /** Seals the account's drive link. It comes from the password, and only phones keep it. */
  linkKey: z.base64(),
});
// Any text will do here: a damaged link shows itself when the phone opens it.
export const linkReply = z.object({ sealed: z.string() }).nullable();

export type Tokens = z.output<typeof tokensReply>;
export type Session = z.output<typeof sessionReply>;

const errorCode = z.enum([
  'invalid_input',
  'too_large',
  'not_found',
  'signed_out',
  'wrong_credentials',
  'wrong_password',
  'weak_password',
  'wrong_code',
  'email_taken',
  'too_many_attempts',
  'unavailable',
]);

const errorValues = z.object({
  /** With `invalid_input`, when the user can mend it. */
  rule: ruleSchema.optional(),
  /** With `too_many_attempts`: how long to wait. */
  minutes: z.number().optional(),
});

export type ErrorCode = z.output<typeof errorCode>;
export type ErrorValues = z.output<typeof errorValues>;

export const replyEnvelope = z.discriminatedUnion('success', [
  z.object({ success: z.literal(true), data: z.unknown(), error: z.null() }),
  z.object({
    success: z.literal(false),
    data: z.null(),
    error: z.object({
      // An app older than its server can meet a code or a rule that it does not know.
      code: errorCode.catch('unavailable'),
      values: errorValues.catch({}),
      /** For developers. The app never shows it. */
      message: z.string(),
    }),
  }),
]);

export type Reply = z.output<typeof replyEnvelope>;
