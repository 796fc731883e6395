import type { Walker } from '../walker';

export async function settings({
  page,
  translate,
  find,
  tap,
  doubleTap,
  see,
  picture,
  command,
}: Walker) {
  await tap('Start');
  await command('Load the sample library');
  await tap(/Overdue by/);
  await picture('overdue');
  await tap('Back');
  await tap('Open the calendar');
  await tap('Mark Water bill as paid');
  await picture('marked-paid');
  await tap('Undo');
  await tap('Back');

  await tap('Settings', 'tab');
  await picture('top');

  await command('Fingerprints: none');
  await tap(/^App lock/, 'switch');
  await picture('no-fingerprint');
  await command('Deny notifications');
  await tap(/^Reminders/, 'switch');
  await find('Delete all local data').scrollIntoViewIfNeeded();
  await picture('notifications-denied');

  // The second tap lands on the sheet, and must neither pick from it nor close it.
  await doubleTap(/^Default currency/);
  await picture('currency-after-a-double-tap');
  await tap('Close');

  await tap(/^Language/);
  await picture('language');
  await tap('Back');
  await tap(/^Theme/);
  await picture('theme');
  await tap('Back');
  await tap('Privacy');
  await picture('privacy');
  await tap('Back');
  await tap('About');
  await picture('about');
  await tap(/^Inter/);
  await picture('licence');
  await tap('Close');
  await tap('Back');
  await tap('Delete all local data');
  await picture('wipe-question');
  await tap('Cancel');

  await command('Fingerprints: enrolled');
  page.once('dialog', (prompt) => void prompt.accept());
  await tap(/^App lock/, 'switch');
  await page.getByRole('switch', { name: translate(/^App lock/), checked: true }).waitFor();
  await page.reload();
  await see('Paperpeti is locked');
  await picture('locked');
}
