import { fireEvent, screen } from '@testing-library/react-native';
import { readFakeImage } from '../fakes/fake-compressor';
import { createPhone } from '../support/test-phone';
import { listedDocuments, open, tap, type } from '../support/user';

async function openDetail() {
  const phone = await createPhone();
  await phone.app.library.filing.createFolder('Flat');
  const id = await phone.papers.save({ name: 'किराया 04/2026', amount: '19.99' }, [
    'front',
    'back',
  ]);
  await open(phone);
  await tap(/^किराया/);
  return { ...phone, id };
}

test('fields that are blank have no row', async () => {
  await openDetail();

  expect(screen.getByText('₹19.99')).toBeOnTheScreen();
  expect(screen.queryByText('Merchant')).toBeNull();
});

test('an edit shows on Home afterwards', async () => {
  await openDetail();

  await tap('Edit');
  await type('Name', 'Rent');
  await tap('Save');

  await tap('Back');
  expect(listedDocuments()).toEqual(['Rent']);
});

test('Back from an edit with no changes asks nothing', async () => {
  await openDetail();
  await tap('Edit');

  await tap('Back');

  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

test('pages can be reordered and added in an edit', async () => {
  const phone = await openDetail();
  await tap('Edit');

  for (const step of ['Show page 2', 'More for page 2', 'Move earlier']) await tap(step);
  await tap('Add page');
  await tap('Take photo');
  await tap('Done');
  await tap('Save');

  expect(await phone.papers.pagesShown(phone.id)).toEqual(['back', 'front', 'a bill']);
});

test('Move files the document in the chosen folder', async () => {
  await openDetail();

  await tap('Move');
  await tap('Flat', 'radio');

  expect(screen.getByLabelText('Folder: Flat')).toBeOnTheScreen();
});

test('Share image shares the page in view, under a safe name with the Hindi kept', async () => {
  const phone = await openDetail();
  const size = { width: 750, height: 500 };
  fireEvent.scroll(screen.getByLabelText('Pages'), {
    nativeEvent: { contentOffset: { x: size.width }, layoutMeasurement: size, contentSize: size },
  });

  await tap('Share image');
  await tap('Share 1 KB');

  expect(phone.sharing.shared.map(({ name, bytes }) => [name, readFakeImage(bytes).shows])).toEqual(
    [['किराया 04-2026 (2).jpg', 'back']],
  );
});

test('Delete asks first, and Cancel keeps the document', async () => {
  const phone = await openDetail();

  await tap('Delete');
  await tap('Cancel');

  expect(await phone.papers.find()).toHaveLength(1);
});

describe('after Delete', () => {
  beforeEach(async () => {
    await openDetail();
    await tap('Delete');
    await tap('Delete');
  });

  async function chooseInRecentlyDeleted(action: string) {
    await tap('Folders', 'tab');
    await tap(/Recently deleted/);
    await tap(/30 days left/);
    await tap(action);
  }

  test('Home no longer lists the document', () => {
    expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  });

  test('Undo on the toast brings it back', async () => {
    await tap('Undo');

    expect(listedDocuments()).toEqual(['किराया 04/2026']);
  });

  test('it can be recovered from Recently deleted', async () => {
    await chooseInRecentlyDeleted('Recover');

    await tap('Back');
    expect(screen.getByRole('button', { name: 'Unfiled, 1 document' })).toBeOnTheScreen();
  });

  test('Delete now takes it out of Recently deleted', async () => {
    await chooseInRecentlyDeleted('Delete now');
    await tap('Delete now');

    expect(screen.getByRole('heading', { name: 'Recently deleted' })).toBeOnTheScreen();
    expect(listedDocuments()).toEqual([]);
  });
});
