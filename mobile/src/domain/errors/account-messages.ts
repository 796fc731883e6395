import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
  type Rule,
} from '@paperpeti/contract';
import type { LinkRule } from '../link-form';

const RULE_MESSAGES: Record<string, () => string> = {
  email_missing: () => 'Enter your email address.',
  email_invalid: () => 'Enter an email address like name@example.com.',
  password_missing: () => 'Enter your password.',
  password_too_short: () => `Choose a password of at least ${MIN_PASSWORD_LENGTH} characters.`,
  password_too_long: () => `A password can have up to ${MAX_PASSWORD_LENGTH} characters.`,
  code_invalid: () => `Enter the ${RESET_CODE_LENGTH}-digit code from the email.`,
  address_missing: () => 'Enter your drive address.',
  address_invalid: () => 'Enter a drive address like https://cloud.example.com/dav.',
  address_not_https: () =>
    'The drive address must start with https:// to keep your documents private.',
  address_has_login: () => 'Leave your user name and password out of the drive address.',
  address_too_long: () => 'That drive address is too long.',
  username_missing: () => 'Enter your user name.',
  username_has_colon: () => 'A user name cannot have a colon.',
  username_too_long: () => 'That user name is too long.',
  app_password_missing: () => 'Enter your app password.',
  app_password_too_long: () => 'That app password is too long.',
} satisfies Record<Rule | LinkRule, () => string>;

/** Words the code that an account's or a drive link's schema gives for a field. */
export function ruleMessage(rule = ''): string {
  return RULE_MESSAGES[rule]?.() ?? 'The request could not be read. Update the app and try again.';
}

function waitMessage(minutes = 1): string {
  const hours = Math.ceil(minutes / 60);
  if (hours > 1) return `Too many attempts. Try again in ${hours} hours.`;
  if (minutes > 1) return `Too many attempts. Try again in ${minutes} minutes.`;
  return 'Too many attempts. Try again in a minute.';
}

export const ACCOUNT_MESSAGES = {
  invalid_input: (values?: { rule?: string }) => ruleMessage(values?.rule),
  too_large: () => 'The request is too large.',
  not_found: () => 'The server does not know this request. Update the app and try again.',
  signed_out: () => 'Sign in to continue.',
  wrong_credentials: () =>
    'That email address and password do not match. Check them and try again.',
  wrong_password: () => 'That password is not right. Check it and try again.',
  weak_password: () =>
    'That password is too easy to guess. Try three or four unrelated words, with no name, date or phone number.',
  wrong_code: () => 'That code is wrong or has expired. Check it, or ask for a new one.',
  email_taken: () => 'This email address already has an account. Sign in, or reset your password.',
  too_many_attempts: (values?: { minutes?: number }) => waitMessage(values?.minutes),
  unavailable: () => 'Our server is having trouble. Try again in a few minutes.',
  no_server: () => 'This version of Paperpeti has no server to sign in to. Update the app.',
  link_unreadable: () =>
    'The saved link to your drive could not be opened. Link your drive again to reach your backup.',
};
