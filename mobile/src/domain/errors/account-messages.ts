import {
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  RESET_CODE_LENGTH,
  type Rule,
} from '@paperpeti/contract';
import { t } from '@/i18n';
import type { LinkRule } from '../link-form';

const RULE_MESSAGES: Record<string, () => string> = {
  email_missing: () => t('Enter your email address.'),
  email_invalid: () => t('Enter an email address like name@example.com.'),
  password_missing: () => t('Enter your password.'),
  password_too_short: () =>
    t('Choose a password of at least {length} characters.', { length: MIN_PASSWORD_LENGTH }),
  password_too_long: () =>
    t('A password can have up to {length} characters.', { length: MAX_PASSWORD_LENGTH }),
  code_invalid: () =>
    t('Enter the {length}-digit code from the email.', { length: RESET_CODE_LENGTH }),
  address_missing: () => t('Enter your drive address.'),
  address_invalid: () => t('Enter a drive address like https://cloud.example.com/dav.'),
  address_not_https: () =>
    t('The drive address must start with https:// to keep your documents private.'),
  address_has_login: () => t('Leave your user name and password out of the drive address.'),
  address_too_long: () => t('That drive address is too long.'),
  username_missing: () => t('Enter your user name.'),
  username_has_colon: () => t('A user name cannot have a colon.'),
  username_too_long: () => t('That user name is too long.'),
  app_password_missing: () => t('Enter your app password.'),
  app_password_too_long: () => t('That app password is too long.'),
} satisfies Record<Rule | LinkRule, () => string>;

/** Words the code that an account's or a drive link's schema gives for a field. */
export function ruleMessage(rule = ''): string {
  return (
    RULE_MESSAGES[rule]?.() ?? t('The request could not be read. Update the app and try again.')
  );
}

function waitMessage(minutes = 1): string {
  if (minutes > 60)
    return t(
      '{count, plural, one {Too many attempts. Try again in # hour.} other {Too many attempts. Try again in # hours.}}',
      { count: Math.ceil(minutes / 60) },
    );
  return t(
    '{count, plural, one {Too many attempts. Try again in # minute.} other {Too many attempts. Try again in # minutes.}}',
    { count: minutes },
  );
}

export const ACCOUNT_MESSAGES = {
  invalid_input: (values?: { rule?: string }) => ruleMessage(values?.rule),
  too_large: () => t('The request is too large.'),
  not_found: () => t('The server does not know this request. Update the app and try again.'),
  signed_out: () => t('Sign in to continue.'),
  wrong_credentials: () =>
    t('That email address and password do not match. Check them and try again.'),
  wrong_password: () => t('That password is not right. Check it and try again.'),
  weak_password: () =>
    t(
      'That password is too easy to guess. Try three or four unrelated words, with no name, date or phone number.',
    ),
  wrong_code: () => t('That code is wrong or has expired. Check it, or ask for a new one.'),
  email_taken: () =>
    t('This email address already has an account. Sign in, or reset your password.'),
  too_many_attempts: (values?: { minutes?: number }) => waitMessage(values?.minutes),
  unavailable: () => t('Our server is having trouble. Try again in a few minutes.'),
  no_server: () => t('This version of Paperpeti has no server to sign in to. Update the app.'),
  link_unreadable: () =>
    t(
      'The saved link to your drive could not be opened. Link your drive again to reach your backup.',
    ),
};
