import type { DriveLink } from '@/services/accounts';
import type { Walker } from '../walker';

export async function account({ page, tap, type, picture, command }: Walker) {
  await tap('Restore from backup');
  await picture('restore-signed-out');
  await tap('Sign in');
  await picture('sign-in');
  await type('Email', 'family@example.com');
  await type('Password', 'not the password');
  await tap('Sign in');
  await picture('sign-in-refused');

  await tap('Forgot password');
  await picture('forgot-password');
  await tap('Send code');
  await picture('enter-code');
  await tap('Back');

  await tap('Create account');
  await type('Password', 'password');
  await tap('Create account');
  await picture('create-account');
  await type('Password', 'kettle monsoon ladder');
  await tap('Create account');
  await picture('restore-no-drive');

  const link = await page.evaluate<DriveLink>('driveLink');
  await tap('Link your drive');
  await picture('link-drive');
  await type('Drive address', link.address);
  await type('User name', link.username);
  await type('App password', 'wrong');
  await tap('Link drive');
  await picture('link-drive-refused');
  await type('App password', link.password);
  await tap('Link drive');
  await picture('restore-no-backup');

  await tap(/^Account and drive/);
  await picture('account');
  await tap('Delete account');
  await picture('delete-account');
  await tap('Cancel');

  await tap('Back');
  await command('Account: damage the link');
  await tap(/^Account and drive/);
  await picture('link-unreadable');
  await command('Account: sign-in expired');
  await tap('Link your drive');
  await picture('link-drive-expired');
  await tap('Back');
  await picture('expired');

  await page.goto(`${page.url()}?damaged-database`);
  await tap('Restore from backup');
  await picture('start-again');
  await tap('Start again');
  await tap('Back');
  await tap('Start');
  await tap('Settings', 'tab');
  await tap(/^Damaged data/);
  await picture('damaged-data');
}
