import { screen } from '@testing-library/react-native';
import { listCountedTags } from '@/db/tags';
import { createPhone } from '../support/test-phone';
import { listedDocuments, longPress, open, tap, type } from '../support/user';

async function selectGasAndWater() {
  const phone = await createPhone();
  await phone.app.library.filing.createFolder('Bills');
  for (const name of ['Gas', 'Water', 'Cinema']) await phone.papers.save({ name, tags: ['old'] });
  await open(phone);
  await longPress(/^Gas/);
  await tap(/^Water/, 'checkbox');
  return phone;
}

test('selected documents move to a folder together', async () => {
  await selectGasAndWater();

  await tap('Move');
  await tap('Bills', 'radio');

  await tap('Bills');
  expect(listedDocuments()).toEqual(['Gas', 'Water']);
});

test('Undo takes back a move', async () => {
  await selectGasAndWater();
  await tap('Move');
  await tap('Bills', 'radio');

  await tap('Undo');

  await tap('Bills');
  expect(listedDocuments()).toEqual([]);
});

test('selected documents gain and lose tags together', async () => {
  const phone = await selectGasAndWater();

  await tap('Tags');
  await type('Add tags', 'new');
  await tap('Take off old');
  await tap('Apply');

  expect(await phone.app.db.read(listCountedTags)).toEqual([
    { name: 'new', count: 2 },
    { name: 'old', count: 1 },
  ]);
});

test('changing the type of a selection asks before it clears anything', async () => {
  const phone = await createPhone();
  const id = await phone.papers.save({ name: 'Fridge', party: 'Croma' });
  await open(phone);
  await longPress(/^Fridge/);
  await tap('Edit');
  await tap('Type');

  await tap('Ticket', 'radio');

  expect(screen.getByText(/clears them: Merchant/)).toBeOnTheScreen();
  expect((await phone.papers.read(id)).type).toBe('receipt_bill');
});

test('selected documents are deleted together', async () => {
  await selectGasAndWater();

  await tap('Delete');
  await tap('Delete');

  expect(listedDocuments()).toEqual(['Cinema']);
});

test('showing another list ends the selection, so that nothing unseen is acted on', async () => {
  await selectGasAndWater();

  await tap('Bills');

  expect(screen.queryByText(/selected/)).toBeNull();
});

test('Select all takes every result, loaded or not, and nothing else', async () => {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Cinema' });
  for (let number = 1; number <= 150; number++) await phone.papers.save({ name: `Rent ${number}` });
  await open(phone);
  await tap('Search', 'tab');
  await type('Search documents', 'rent');
  await longPress(/^Rent 150/);

  await tap('Select all');

  expect(screen.getByText('150 selected')).toBeOnTheScreen();
});

test('going to another tab ends the selection', async () => {
  await selectGasAndWater();

  await tap('Search', 'tab');
  await tap('Home', 'tab');

  expect(screen.queryByText(/selected/)).toBeNull();
});

test('a change of tags says how many documents it reached', async () => {
  await selectGasAndWater();
  await tap('Tags');
  await type('Add tags', 'bills');

  await tap('Apply');

  expect(screen.getByText('Changed the tags of 2 documents')).toBeOnTheScreen();
});
