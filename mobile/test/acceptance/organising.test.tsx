import { screen } from '@testing-library/react-native';
import { createPhone, createPremiumPhone } from '../support/test-phone';
import { listedDocuments, open, tap, type } from '../support/user';

test('Multi-tag filter: tax + 2025 finds exactly the document with both', async () => {
  const phone = await createPremiumPhone();
  await phone.papers.save({ name: 'Rent', tags: ['tax'] });
  await phone.papers.save({ name: 'Fees', tags: ['tax'] });
  await phone.papers.save({ name: 'Donation', tags: ['tax', '2025'] });
  await open(phone);
  await tap('Search', 'tab');

  await tap('Filter by tags');
  await tap('tax');
  await tap('2025');
  await tap('Apply');

  expect(screen.getByText('1 result')).toBeOnTheScreen();
  expect(listedDocuments()).toEqual(['Donation']);
});

test('Amount range: 1000 to 2000 finds only the document of 1500', async () => {
  const phone = await createPremiumPhone();
  await phone.papers.save({ name: 'Small', amount: '500' });
  await phone.papers.save({ name: 'Large', amount: '1500' });
  await phone.papers.save({ name: 'Blank' });
  await open(phone);
  await tap('Search', 'tab');

  await tap('Filter by amount');
  await type('Minimum amount', '1000');
  await type('Maximum amount', '2000');
  await tap('Apply');

  expect(listedDocuments()).toEqual(['Large']);
});

test('Folder deletion: all 3 of its documents show in Unfiled', async () => {
  const phone = await createPhone();
  const folder = await phone.app.library.filing.createFolder('Bills');
  for (const name of ['Gas', 'Water', 'Power'])
    await phone.papers.save({ name, folderId: folder.id });
  await open(phone);
  await tap('Folders', 'tab');

  await tap('Actions for Bills');
  await tap('Delete');
  await tap('Delete');

  await tap('Unfiled, 3 documents');
  expect(listedDocuments()).toEqual(['Gas', 'Power', 'Water']);
});

test('Free user export: tapping Export opens the Paywall', async () => {
  await open(await createPhone());
  await tap('Search', 'tab');

  await tap('Export');

  expect(screen.getByRole('heading', { name: 'Paperpeti Premium' })).toBeOnTheScreen();
});
