import type { Walker } from '../walker';

export async function files({ tap, type, see, picture, command }: Walker) {
  await tap('Start');
  await command('Load the sample library');
  await picture('home-line');
  await tap('Save everything to a file');
  await picture('save');
  await tap('Send to an app');
  await see('Did the other app take the file?');
  await picture('shared');
  await tap('Back');
  await picture('stop-question');
  await tap('Stop');
  await tap('Save everything to a file');
  await tap('Save in a folder');
  await see('Done');
  await picture('saved');
  await tap('Done');

  await tap('Settings', 'tab');
  await tap('Delete all local data');
  await type(/to confirm/, 'DELETE');
  await tap('Delete all');
  await see('Private, and works offline');
  await tap('Restore from a file');
  await picture('choose');
  await command('Files: pick a cut copy next');
  await tap('Choose a file');
  await see('Backup found');
  await picture('found');
  await tap('Restore');
  await see('Not everything could be brought back.');
  await picture('restored-from-a-cut-file');
}
