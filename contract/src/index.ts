// The rules and replies that the app and the server share. The app bundles this file, so it
// imports only zod and uses nothing that a phone lacks.
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_MINUTES = 15;
export const RESET_CODE_TRIES = 5;

const MAX_PASSWORD_LENGTH = 128;
const MAX_ADDRESS_LENGTH = 1000;
const PASSWORD_TOO_LONG = `A password can have up to ${MAX_PASSWORD_LENGTH} characters.`;

function requiredText(what: string, maxLength: number) {
  const missing = `Enter your ${what}.`;
  return z.string(missing).trim().min(1, missing).max(maxLength, `That ${what} is too long.`);
}

const email = requiredText('email address', 254)
  .toLowerCase()
  .pipe(z.email('Enter an email address like name@example.com.'));

const currentPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, PASSWORD_TOO_LONG);

const newPassword = z
  .string('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, PASSWORD_TOO_LONG);

const ENTER_CODE = `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`;
const resetCode = z
  .string(ENTER_CODE)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), ENTER_CODE);

const STARTS_WITH_SCHEME = /^[a-z]+:\/\//i;
// A bare word is a slip: "https//drive.example" would otherwise name a host called "https".
const WHOLE_HOST_NAME = /\.|^\[|^localhost$/;

function readAddress(typed: string): URL | null {
  try {
    const url = new URL(STARTS_WITH_SCHEME.test(typed) ? typed : `https://${typed}`);
    return WHOLE_HOST_NAME.test(url.hostname) ? url : null;
  } catch {
    return null;
  }
}

/** Gives one spelling, ending in a slash, for all the ways of typing one folder's address. */
function driveAddress(protocols: string[]) {
  return requiredText('drive address', MAX_ADDRESS_LENGTH).transform((typed, context) => {
    const refuse = (message: string) => {
      context.addIssue(message);
      return z.NEVER;
    };
    const url = readAddress(typed);
    if (!url) return refuse('Enter a drive address like https://cloud.example.com/dav.');
    if (!protocols.includes(url.protocol))
      return refuse('The drive address must start with https:// to keep your documents private.');
    if (url.username || url.password)
      return refuse('Leave your user name and password out of the drive address.');
    if (url.search || url.hash)
      return refuse("That is a web page's address. Use the WebDAV address that your drive gives.");

    const address = `${url.origin}${url.pathname}`.replace(/\/*$/, '/');
    return address.length > MAX_ADDRESS_LENGTH
      ? refuse('That drive address is too long.')
      : address;
  });
}

const fields = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape, 'The request must be a JSON object.');

export const registerSchema = fields({ email, password: newPassword });
export const signInSchema = fields({ email, password: currentPassword });
export const resetRequestSchema = fields({ email });
export const resetPasswordSchema = fields({ email, code: resetCode, password: newPassword });
export const deleteAccountSchema = fields({ password: currentPassword });
export const refreshTokenSchema = fields({ refreshToken: requiredText('refresh token', 1000) });

/** `allowHttp` is for a drive on a developer's own machine. */
export function driveLinkSchema({ allowHttp = false } = {}) {
  return fields({
    address: driveAddress(allowHttp ? ['https:', 'http:'] : ['https:']),
    // HTTP Basic sign-in ends the user name at its first colon.
    username: requiredText('user name', 255).regex(/^[^:]*$/, 'A user name cannot have a colon.'),
    password: requiredText('app password', 1000),
  });
}

export type Credentials = z.output<typeof signInSchema>;
export type PasswordReset = z.output<typeof resetPasswordSchema>;

export const tokensReply = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const sessionReply = tokensReply.extend({ email: z.string() });
export const driveLinkReply = z.object({
  address: z.string(),
  username: z.string(),
  password: z.string(),
});

export type Tokens = z.output<typeof tokensReply>;
export type Session = z.output<typeof sessionReply>;
export type DriveLink = z.output<typeof driveLinkReply>;

/** Every error code, with the words that go with it unless the server has more exact ones. */
export const ERROR_MESSAGES = {
  invalid_input: 'The request could not be read.',
  too_large: 'The request is too large.',
  not_found: 'The server does not know this request. Update the app and try again.',
  signed_out: 'Sign in to continue.',
  wrong_credentials: 'That email address and password do not match. Check them and try again.',
  wrong_password: 'That password is not right. Check it and try again.',
  wrong_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_taken: 'This email address already has an account. Sign in, or reset your password.',
  too_many_attempts: 'Too many attempts. Wait a while and try again.',
  unavailable: 'Our server is having trouble. Try again in a few minutes.',
};

export type ErrorCode = keyof typeof ERROR_MESSAGES;

// An app older than its server can meet a code that it does not know, and still shows the message.
const errorCode = z.enum(Object.keys(ERROR_MESSAGES) as ErrorCode[]).catch('unavailable');

export const replyEnvelope = z.discriminatedUnion('success', [
  z.object({ success: z.literal(true), data: z.unknown(), error: z.null() }),
  z.object({
    success: z.literal(false),
    data: z.null(),
    error: z.object({ code: errorCode, message: z.string() }),
  }),
]);

export type Reply = z.output<typeof replyEnvelope>;
