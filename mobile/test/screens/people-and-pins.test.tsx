import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/test-phone';
import { listedDocuments, open, tap } from '../support/user';

beforeEach(async () => {
  const phone = await createPhone();
  const { id: folderId } = await phone.app.library.filing.createFolder('IDs');
  await phone.papers.save({ name: 'Aadhaar', contactName: 'Amma', folderId, tags: ['kyc'] });
  await phone.papers.save({ name: 'X-ray', contactName: 'amma' });
  await phone.papers.save({ name: 'Passport', folderId });
  await phone.papers.save({ name: 'Gas', tags: ['kyc'] });
  await open(phone);
});

test("People lists each person's papers, whatever the case of the name", async () => {
  await tap('Folders', 'tab');
  await tap('People');

  await tap('Amma, 2 documents');

  expect(listedDocuments()).toEqual(['Aadhaar', 'X-ray']);
});

test('a row says whose paper it is', () => {
  expect(screen.getByRole('button', { name: /^Aadhaar/ })).toHaveTextContent(/Amma/);
});

test.each([
  ['Person: Amma', 'X-ray'],
  ['Folder: IDs', 'Passport'],
  ['Tags: kyc', 'Gas'],
])('on a document, %j opens its list', async (link, other) => {
  await tap(/^Aadhaar/);

  await tap(link);

  expect(listedDocuments()).toEqual(['Aadhaar', other]);
});

test('a pinned document is at the top of Home', async () => {
  await tap(/^Aadhaar/);

  await tap('Pin to Home');

  await tap('Back');
  expect(screen.getByRole('button', { name: 'Pinned: Aadhaar, Amma' })).toBeOnTheScreen();
});

test.each([[['Unpin from Home', 'Back']], [['Delete', 'Delete']]])(
  'a pin leaves Home after %j',
  async (taps) => {
    await tap(/^Aadhaar/);
    await tap('Pin to Home');

    for (const name of taps) await tap(name);

    expect(screen.queryByRole('button', { name: /^Pinned:/ })).toBeNull();
  },
);
