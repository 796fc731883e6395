import { z } from 'zod';

const SECRET_RULE = 'must be 32 or more random characters (openssl rand -base64 32)';
const KEY_RULE = 'must be 32 random bytes in base64 (openssl rand -base64 32)';

const wholeNumber = (max: number) =>
  z.coerce.number(`must be a whole number from 0 to ${max}`).int().min(0).max(max);

const environmentSchema = z.object({
  DATABASE_URL: z.string('must be a postgres:// address').regex(/^postgres(ql)?:\/\//),
  TOKEN_SECRET: z.string(SECRET_RULE).min(32),
  DRIVE_LINK_KEY: z
    .base64({ error: KEY_RULE, abort: true })
    .refine((key) => Buffer.from(key, 'base64').length === 32, KEY_RULE)
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }),
  MAIL_FROM: z.string('must be the email address that reset codes come from').includes('@'),
  HOST: z.string().optional(),
  PORT: wholeNumber(65_535).default(4000),
  TRUSTED_PROXIES: wholeNumber(10).default(0),
});

/** Throws one error that names every wrong setting, and quotes none of their values. */
export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
    throw new Error(faults.join(' '));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    mail: { smtpUrl: data.SMTP_URL, from: data.MAIL_FROM },
    tokenSecret: data.TOKEN_SECRET,
    legacyLinkKey: data.DRIVE_LINK_KEY,
    trustedProxies: data.TRUSTED_PROXIES,
    host: data.HOST,
    port: data.PORT,
  };
}
