import { z } from 'zod';

const MAX_ADDRESS_LENGTH = 1000;
const MAX_USERNAME_LENGTH = 255;
const MAX_APP_PASSWORD_LENGTH = 1000;

const rule = z.enum([
  'address_missing',
  'address_invalid',
  'address_not_https',
  'address_has_login',
  'address_too_long',
  'username_missing',
  'username_has_colon',
  'username_too_long',
  'app_password_missing',
  'app_password_too_long',
]).enum;

/** As in the contract, a field that breaks a rule gives the rule's code in place of a message. */
export type LinkRule = keyof typeof rule;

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

/** Gives one spelling, whose path ends in a slash, for all the ways of typing one address. */
function driveAddress(protocols: string[]) {
  const typedAddress = z.string().trim().min(1, rule.address_missing);

  return typedAddress.transform((typed, context) => {
    const refuse = (broken: LinkRule) => {
      context.addIssue(broken);
      return z.NEVER;
    };
    const url = readAddress(typed);
    if (!url) return refuse(rule.address_invalid);
    if (!protocols.includes(url.protocol)) return refuse(rule.address_not_https);
    if (url.username || url.password) return refuse(rule.address_has_login);

    const address = url.origin + url.pathname.replace(/\/*$/, '/') + url.search;
    return address.length > MAX_ADDRESS_LENGTH ? refuse(rule.address_too_long) : address;
  });
}

/** `allowHttp` is for a drive on a developer's own machine. */
export function driveLinkSchema({ allowHttp = false } = {}) {
  return z.object({
    address: driveAddress(allowHttp ? ['https:', 'http:'] : ['https:']),
    username: z
      .string()
      .trim()
      .min(1, rule.username_missing)
      .max(MAX_USERNAME_LENGTH, rule.username_too_long)
      // HTTP Basic sign-in ends the user name at its first colon.
      .regex(/^[^:]*$/, rule.username_has_colon),
    password: z
      .string()
      .min(1, rule.app_password_missing)
      .max(MAX_APP_PASSWORD_LENGTH, rule.app_password_too_long),
  });
}
