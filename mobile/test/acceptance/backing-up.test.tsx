import { screen } from '@testing-library/react-native';
import { listFolders } from '@/db/folders';
import { createPhoneWithBackup, installApp, LOGIN } from '../support/test-phone';
import { capturePage, happen, listedDocuments, open, signIn, tap, type } from '../support/user';

test('Wi-Fi only: a document saved on mobile data stays queued, with "Waiting for Wi-Fi"', async () => {
  const phone = await createPhoneWithBackup();
  phone.network.switchTo('mobile');
  await open(phone);

  await capturePage();
  await type('Name', 'Rent');
  await tap('Save');

  expect(screen.getByLabelText(/^Backup: Queued/)).toBeOnTheScreen();
  await tap('Back');
  await tap('Settings', 'tab');
  await tap('Backup');
  expect(screen.getByText('Waiting for Wi-Fi')).toBeOnTheScreen();
  expect(phone.cloud.drive.files('pages/').size).toBe(0);
});

test('Resume: a 5 MB page cut at 50% carries on from about there', async () => {
  const PAGE_BYTES = 5_000_000;
  const phone = await createPhoneWithBackup();
  await phone.papers.save({ name: 'X-ray' }, ['x'.repeat(PAGE_BYTES)]);
  phone.cloud.drive.dropAfter(PAGE_BYTES / 2, () => phone.network.switchTo('none'));
  await open(phone);
  await tap('Settings', 'tab');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  const sentBefore = phone.cloud.drive.bytesReceived();

  await happen(() => phone.network.switchTo('wifi'));

  expect(screen.getByText('Everything is backed up')).toBeOnTheScreen();
  const manifests = Buffer.concat([...phone.cloud.drive.files('manifests/').values()]);
  const sentAfter = phone.cloud.drive.bytesReceived() - sentBefore - manifests.length;
  expect(Math.round((100 * sentAfter) / PAGE_BYTES)).toBeLessThanOrEqual(55);
});

test('Free restore: a fresh install without premium gets every document, folder and tag back', async () => {
  const oldPhone = await createPhoneWithBackup();
  const home = await oldPhone.app.library.filing.createFolder('Home');
  const empty = await oldPhone.app.library.filing.createFolder('Travel');
  const rent = await oldPhone.papers.save({
    name: 'Rent',
    folderId: home.id,
    tags: ['2026', 'tax'],
  });
  await oldPhone.papers.save({ name: 'Passport', type: 'personal' });
  await oldPhone.app.backup.backUpNow();
  const phone = await open(installApp({ seed: 2, cloud: oldPhone.cloud }));

  await tap('Restore from backup');
  await tap('Sign in');
  await signIn(LOGIN);
  await tap('Restore');
  await tap('Done');

  expect(listedDocuments()).toEqual(['Passport', 'Rent']);
  expect(await phone.app.db.read(listFolders)).toEqual([home, empty]);
  expect(await phone.papers.read(rent)).toMatchObject({ folderId: home.id, tags: ['2026', 'tax'] });
});
