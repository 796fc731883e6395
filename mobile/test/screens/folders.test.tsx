import { screen } from '@testing-library/react-native';
import { createPhone } from '../support/test-phone';
import { capturePage, listedDocuments, open, tap, type } from '../support/user';

beforeEach(async () => {
  const phone = await createPhone();
  const folder = await phone.app.library.filing.createFolder('Bills');
  await phone.papers.save({
    name: 'Gas',
    folderId: folder.id,
    tags: ['taxes'],
    primaryDate: '2026-05-01',
  });
  await phone.papers.save({ name: 'Cinema', tags: ['tax'] });
  await open(phone);
  await tap('Folders', 'tab');
});

test('a starter folder is made with one tap', async () => {
  await tap('Actions for Bills');
  await tap('Delete');
  await tap('Delete');

  await tap('Add the folder Bills');

  expect(screen.getByRole('button', { name: 'Bills, 0 documents' })).toBeOnTheScreen();
});

async function openRecentlyDeletedWithGas() {
  await tap('Bills, 1 document');
  await tap(/^Gas/);
  await tap('Delete');
  await tap('Delete');
  await tap('Back');
  await tap(/^Recently deleted/);
}

test('a deleted document shows its own date and when it was deleted', async () => {
  await openRecentlyDeletedWithGas();

  expect(
    screen.getByRole('button', { name: /^Gas.*1 May 2026.*Deleted 15 Jun 2026/ }),
  ).toBeOnTheScreen();
});

test('a deleted document can be viewed', async () => {
  await openRecentlyDeletedWithGas();
  await tap(/^Gas/);

  await tap('View');

  expect(screen.getByRole('heading', { name: 'Gas' })).toBeOnTheScreen();
  expect(screen.queryByText('Recover')).toBeNull();
});

test('a free user can open a folder', async () => {
  await tap('Bills, 1 document');

  expect(listedDocuments()).toEqual(['Gas']);
});

test('a document captured from inside a folder starts in that folder', async () => {
  await tap('Bills, 1 document');

  await tap('Capture into this folder');
  await tap('Take photo');
  await tap('Next');

  expect(screen.getByRole('button', { name: 'Folder: Bills' })).toBeOnTheScreen();
});

test('a folder name that is taken gets an error, and stays typed', async () => {
  await tap('New folder');
  await type('Folder name', 'bills');

  await tap('Create');

  expect(screen.getByRole('alert')).toHaveTextContent('There is already a folder named Bills.');
  expect(screen.getByLabelText('Folder name')).toHaveDisplayValue('bills');
});

test('a renamed folder keeps its documents', async () => {
  await tap('Actions for Bills');
  await tap('Rename');
  await type('Folder name', 'Utilities');

  await tap('Rename');

  expect(screen.getByRole('button', { name: 'Utilities, 1 document' })).toBeOnTheScreen();
});

test('a tag renamed onto another shows their joint count', async () => {
  await tap('Tags');
  await tap('Actions for taxes');
  await tap('Rename');
  await type('Tag name', 'Tax');

  await tap('Rename');

  expect(screen.getByRole('button', { name: 'tax, 2 documents' })).toBeOnTheScreen();
});

test('with a folder chosen on Home, Capture files into that folder', async () => {
  await tap('Home', 'tab');
  await tap('Bills');

  await capturePage();

  expect(screen.getByRole('button', { name: 'Folder: Bills' })).toBeOnTheScreen();
});

test('opening a tag lists its documents', async () => {
  await tap('Tags');

  await tap('tax, 1 document');

  expect(listedDocuments()).toEqual(['Cinema']);
});

test('a deleted tag leaves the list of tags', async () => {
  await tap('Tags');
  await tap('Actions for taxes');
  await tap('Delete');

  await tap('Delete');

  expect(screen.getByText('tax')).toBeOnTheScreen();
  expect(screen.queryByText('taxes')).toBeNull();
});
