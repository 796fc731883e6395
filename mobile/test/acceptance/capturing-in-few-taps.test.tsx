import { screen } from '@testing-library/react-native';
import { readDocuments } from '@/db/documents';
import { searchIds } from '@/db/search';
import { EVERYTHING } from '@/domain/search';
import { fakeImage } from '../fakes/fake-compressor';
import { createPhone, type TestPhone } from '../support/test-phone';
import { open, tap, type } from '../support/user';

/** Typing costs a tap too, unless the field has the focus when it appears. */
function countTaps() {
  const user = {
    taps: 0,
    async tap(...control: Parameters<typeof tap>) {
      user.taps += 1;
      await tap(...control);
    },
    async type(label: string, text: string) {
      if (!screen.getByLabelText(label).props.autoFocus) user.taps += 1;
      await type(label, text);
    },
  };
  return user;
}

const newestFirst = ({ app }: TestPhone) =>
  app.db.read(async (sql) => readDocuments(sql, await searchIds(sql, EVERYTHING)));

async function withThreeSavedForLater() {
  const phone = await createPhone();
  const id = await phone.papers.startDraft(['one', 'two', 'three']);
  await phone.app.library.draftPages.setPile(id, true);
  await phone.app.library.drafts.saveForLater(id);
  return open(phone);
}

test('A receipt in three taps', async () => {
  await open(await createPhone());

  for (const step of ['Capture', 'Take photo', 'Save for later']) await tap(step);

  expect(screen.getByText('Scan, 15 Jun, 12:00 pm')).toBeOnTheScreen();
  expect(screen.getByText('1 document needs details')).toBeOnTheScreen();
});

test('A shoebox: 25 photos are 25 documents in a folder in at most 8 taps', async () => {
  const phone = await open(await createPhone());
  phone.gallery.willPick(Array.from({ length: 25 }, (_, index) => fakeImage(`bill ${index}`)));
  const user = countTaps();

  for (const step of ['Capture', 'Pick from gallery', 'Next', 'Folder: Unfiled', 'New folder'])
    await user.tap(step);
  await user.type('Folder name', 'Old bills');
  for (const step of ['Create', 'Save 25 documents']) await user.tap(step);

  expect(await phone.papers.find({ text: 'Old bills' })).toHaveLength(25);
  expect(user.taps).toBeLessThanOrEqual(8);
});

test('A shoebox: a name and an amount then take at most 3 taps each', async () => {
  const phone = await withThreeSavedForLater();

  for (const [name, amount, button] of [
    ['Gas', '900', 'Save and next'],
    ['Water', '250', 'Save and next'],
    ['Milk', '64', 'Save'],
  ] as const) {
    const user = countTaps();
    // The first is opened from Home, and each of the others by the Save before it.
    if (name === 'Gas') await user.tap('3 documents need details');
    await user.type('Name', name);
    await user.type('Amount', amount);
    await user.tap(button);
    expect(user.taps).toBeLessThanOrEqual(3);
  }

  expect(await newestFirst(phone)).toMatchObject([
    { name: 'Milk', amount: 6400, needsDetailsSince: null },
    { name: 'Water', amount: 25000, needsDetailsSince: null },
    { name: 'Gas', amount: 90000, needsDetailsSince: null },
  ]);
});

test('Save and next carries the type and tags over, but not the amount', async () => {
  await withThreeSavedForLater();
  await tap('3 documents need details');
  await tap('Medical', 'radio');
  await type('Amount', '900');
  await type('Tags', 'claim');

  await tap('Save and next');

  expect(screen.getByRole('radio', { name: 'Medical' })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Remove tag claim' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('Skip moves on to the next document that needs details', async () => {
  await withThreeSavedForLater();
  await tap('3 documents need details');

  await tap('Skip');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/^Scan 2,/);
});

test('The next electricity bill', async () => {
  const phone = await createPhone();
  const { id: folderId } = await phone.app.library.filing.createFolder('Bills');
  const usual = { name: 'Electricity bill', party: 'BESCOM', folderId, tags: ['flat', 'monthly'] };
  await phone.papers.save({ ...usual, amount: '1200', primaryDate: '2026-05-14' });
  await open(phone);
  const user = countTaps();
  phone.clock.advance(1000);

  for (const step of ['Capture', 'Take photo', 'Next']) await user.tap(step);
  await user.type('Name', 'el');
  await user.tap('Electricity bill');
  await user.type('Amount', '1340');
  for (const step of ['Today as Bill date', 'Save']) await user.tap(step);

  expect((await newestFirst(phone))[0]).toMatchObject({
    ...usual,
    amount: 134000,
    primaryDate: '2026-06-15',
  });
  expect(user.taps).toBeLessThanOrEqual(7);
});
