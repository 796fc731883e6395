import { TEST_LOGIN } from '../../api/settings';
import type { Walker } from '../walker';

export async function backup({ tap, type, see, picture, command }: Walker) {
  async function signIn() {
    await type('Email', TEST_LOGIN.email);
    await type('Password', TEST_LOGIN.password);
    await tap('Sign in');
  }

  await tap('Start');
  await command('Load the sample library');
  await tap('Settings', 'tab');
  await tap('Backup');
  await picture('off');

  await command('Network: mobile data');
  await tap(/^Back up to my drive/, 'switch');
  await tap(/^Buy/);
  await signIn();
  await see('Back up to this drive?');
  await picture('consent');
  await tap('Back up');
  await see('Waiting for Wi-Fi');
  await picture('waiting-for-wifi');

  await command('Drive: full');
  await command('Network: Wi-Fi');
  await see('Your drive is full');
  await picture('drive-full');
  await tap('Back');
  await tap('Home', 'tab');
  await picture('home-banner');
  await tap('Settings', 'tab');
  await tap('Backup');

  await command('Drive: back to normal');
  await command('Drive: stall part of the way');
  await tap('Try again');
  await picture('running');
  await command('Drive: back to normal');
  await see('Everything is backed up');
  await tap(/^Check backup/);
  await picture('check-question');
  await tap('Check');
  await see('Your drive has them all');
  await picture('checked');
  await tap('Back');

  await tap('Delete all local data');
  await type(/to confirm/, 'DELETE');
  await tap('Delete all');
  await command('Drive: lose a page');
  await see('Private, and works offline');
  await tap('Restore from backup');
  await tap('Sign in');
  await command('Drive: stall now');
  await signIn();
  await picture('restore-looking');
  await command('Drive: back to normal');
  await see('Backup found');
  await picture('restore-found');
  await command('Drive: stall part of the way');
  await tap('Restore');
  await picture('restoring');
  await tap('Pause');
  await command('Drive: back to normal');
  await see('Restore is paused');
  await picture('restore-paused');
  await tap('Resume');
  await see('documents restored');
  await picture('restore-result');
  await tap('Done');

  await tap('Settings', 'tab');
  await tap('Restore from backup');
  await see('Backup found');
  await picture('restore-merge');
}
