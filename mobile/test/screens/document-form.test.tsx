import { screen } from '@testing-library/react-native';
import type { DocumentForm } from '@/domain/document-form';
import { fakeImage } from '../fakes/fake-compressor';
import { createPhone, reboot } from '../support/test-phone';
import { capturePage, killAndReopen, open, tap, type, wait } from '../support/user';

async function openNamedForm(earlierDocument?: Partial<DocumentForm>) {
  const phone = await createPhone();
  if (earlierDocument) await phone.papers.save(earlierDocument);
  await open(phone);
  await capturePage();
  await type('Name', 'Groceries');
  return phone;
}

test.each([
  ['Delivery confirmation', ['Order ID', 'Delivery date', 'Courier']],
  ['Ticket', ['Event or travel date', 'Reference ID', 'Venue']],
  ['Warranty/invoice', ['Amount', 'Purchase date', 'Warranty end date', 'Order ID']],
  ['Personal document', ['Document number', 'Expiry date']],
  ['Medical', ['Visit date', 'Provider', 'Amount']],
])('%s has the fields %j', async (typeName, labels) => {
  await openNamedForm();

  await tap(typeName, 'radio');

  for (const label of labels) expect(screen.getByText(label)).toBeOnTheScreen();
  expect(screen.queryByText('Merchant')).toBeNull();
});

test('an amount of 0 is saved and shown', async () => {
  await openNamedForm();
  await type('Amount', '0');

  await tap('Save');

  expect(screen.getByText('₹0')).toBeOnTheScreen();
});

test('an amount is saved in the currency chosen for it', async () => {
  await openNamedForm();
  await type('Amount', '20');
  await tap('Currency: INR');
  await tap(/US dollar/, 'radio');

  await tap('Save');

  expect(screen.getByText('$20')).toBeOnTheScreen();
});

test('a tag that is typed but not confirmed is saved', async () => {
  await openNamedForm();
  await type('Tags', 'Tax');

  await tap('Save');

  expect(screen.getByLabelText('Tags: tax')).toBeOnTheScreen();
});

test('a recent tag is one tap away', async () => {
  await openNamedForm({ tags: ['monthly'] });

  await tap('Add tag monthly');

  expect(screen.getByRole('button', { name: 'Remove tag monthly' })).toBeOnTheScreen();
});

test('an earlier merchant is one tap away', async () => {
  await openNamedForm({ party: 'Annapurna Stores' });

  await tap('Annapurna Stores');

  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Annapurna Stores');
});

test('a folder can be made without leaving the form', async () => {
  await openNamedForm();
  await tap('Folder: Unfiled');
  await tap('New folder');
  await type('Folder name', 'Kitchen');
  await tap('Create');

  await tap('Save');

  expect(screen.getByLabelText('Folder: Kitchen')).toBeOnTheScreen();
});

test('a person linked from contacts shows on the document', async () => {
  await openNamedForm();
  await tap('Link person');

  await tap('Save');

  expect(screen.getByLabelText('Person: Amma')).toBeOnTheScreen();
});

test('a date ten years off takes four taps', async () => {
  await openNamedForm();
  await tap(/^Due date/);

  for (const step of [/choose a year/, '2036', 'Mar', '9 March 2036']) await tap(step);

  expect(screen.getByRole('button', { name: 'Due date: 9 Mar 2036' })).toBeOnTheScreen();
});

test('Save asks before clearing what the new type does not use', async () => {
  const phone = await openNamedForm();
  await type('Amount', '500');
  await tap('Ticket', 'radio');

  await tap('Save');

  expect(screen.getByText(/saving clears them: Amount/)).toBeOnTheScreen();
  expect(await phone.papers.find()).toEqual([]);
});

test('once confirmed, the document is saved without the unused details', async () => {
  await openNamedForm();
  await type('Amount', '500');
  await tap('Ticket', 'radio');
  await tap('Save');

  await tap('Clear and save');

  expect(screen.getByText('Groceries')).toBeOnTheScreen();
  expect(screen.queryByText('₹500')).toBeNull();
});

test('Back asks first, and Keep editing loses nothing', async () => {
  await openNamedForm();

  await tap('Back');
  await tap('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Groceries');
});

test('a draft is offered again after the app is killed', async () => {
  const phone = await openNamedForm();

  await killAndReopen(phone);
  await tap('Continue');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Groceries');
  expect(screen.getByRole('button', { name: 'Remove page 1' })).toBeOnTheScreen();
});

test('Save waits for pages that a slow phone is still adding', async () => {
  const phone = await createPhone();
  const id = await phone.papers.save({ name: 'Claim' }, ['one']);
  const toJpeg: typeof phone.compressor.toJpeg = async (uri, format) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return phone.compressor.toJpeg(uri, format);
  };
  await open(reboot(phone, { compressor: { toJpeg } }));
  phone.gallery.willPick([fakeImage('two'), fakeImage('three')]);

  for (const step of [/^Claim/, 'Edit', 'Add page', 'Pick from gallery', 'Back', 'Save'])
    await tap(step);
  await wait(10_000);

  expect(await phone.papers.pagesShown(id)).toEqual(['one', 'two', 'three']);
});

test('Back still asks first when the typing could not be stored', async () => {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Rent' });
  await open(phone);
  await tap(/^Rent/);
  await tap('Edit');
  await phone.app.db.read((sql) => sql.exec('PRAGMA query_only = ON'));
  await type('Note', 'Not stored');

  await tap('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
