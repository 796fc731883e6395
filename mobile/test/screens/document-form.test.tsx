import { fireEvent, screen } from '@testing-library/react-native';
import type { DocumentForm } from '@/domain/document-form';
import { fakeImage } from '../fakes/fake-compressor';
import { withSlowPhotos } from '../support/slow-photos';
import { createPhone } from '../support/test-phone';
import { capturePage, happen, killAndReopen, open, tap, type, wait } from '../support/user';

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

  expect(screen.getByLabelText('Due date')).toHaveDisplayValue('9 Mar 2036');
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
  expect(screen.getByRole('button', { name: 'Adjust page 1' })).toBeOnTheScreen();
});

test('Save waits for pages that a slow phone is still adding', async () => {
  const phone = await createPhone();
  const id = await phone.papers.save({ name: 'Claim' }, ['one']);
  await open(withSlowPhotos(phone));
  phone.gallery.willPick([fakeImage('two'), fakeImage('three')]);

  for (const step of [/^Claim/, 'Edit', 'Add page', 'Pick from gallery', 'Back', 'Save'])
    await tap(step);
  await wait(10_000);

  expect(await phone.papers.pagesShown(id)).toEqual(['one', 'two', 'three']);
});

test('Back waits while Save is at work', async () => {
  await open(withSlowPhotos(await createPhone()));
  await capturePage();
  await type('Name', 'Groceries');
  await tap('Save');

  await tap('Back');

  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Save' })).toBeBusy();
});

test('changing a paid bill to a warranty names all that goes', async () => {
  const phone = await createPhone();
  const id = await phone.papers.save({
    name: 'Fridge',
    secondaryDate: '2026-07-01',
    party: 'Croma',
  });
  await phone.app.library.filing.setSettled(id, true);
  await open(phone);
  await tap(/^Fridge/);
  await tap('Edit');
  await tap('Warranty/invoice', 'radio');

  await tap('Save');

  expect(screen.getByText(/clears them: Due date, Merchant and Paid\./)).toBeOnTheScreen();
});

test('a typed date is written out once the field is left', async () => {
  await openNamedForm();
  await type('Bill date', '8/1/27');

  await happen(() => fireEvent(screen.getByLabelText('Bill date'), 'blur'));

  expect(screen.getByLabelText('Bill date')).toHaveDisplayValue('8 Jan 2027');
});

test('a due date before the bill date is pointed out', async () => {
  await openNamedForm();
  await type('Bill date', '10/6/26');

  await type('Due date', '1/6/26');

  expect(screen.getByText(/The due date is before the bill date/)).toBeOnTheScreen();
});

test('an earlier person is one tap away', async () => {
  await openNamedForm({ contactName: 'Dadima' });

  await tap('Dadima');

  expect(screen.getByLabelText("Person's name")).toHaveDisplayValue('Dadima');
});

test('a child with no contact card can be typed', async () => {
  await openNamedForm();
  await tap('Type a name');
  await type("Person's name", 'Chintu');

  await tap('Save');

  expect(screen.getByLabelText(/^Person: Chintu/)).toBeOnTheScreen();
});

test('the first due date saved offers reminders', async () => {
  const phone = await openNamedForm();
  await type('Due date', '1/7/26');
  await tap('Save');

  await tap('Turn on');

  expect(await phone.notifications.listScheduled()).not.toEqual([]);
});

test('once declined, reminders are not offered again', async () => {
  await openNamedForm();
  await type('Due date', '1/7/26');
  for (const step of ['Save', 'Not now', 'Edit']) await tap(step);

  await tap('Save');

  expect(screen.queryByText('Turn on reminders?')).toBeNull();
});

test('Add another like this starts from the same details, without the amount', async () => {
  const phone = await createPhone();
  await phone.papers.save({ name: 'Rent', amount: '18000', party: 'Landlord' });
  await open(phone);

  for (const step of [/^Rent/, 'Add another like this', 'Take photo', 'Next']) await tap(step);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rent');
  expect(screen.getByLabelText('Merchant')).toHaveDisplayValue('Landlord');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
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

test('pages can be reordered on the form', async () => {
  const phone = await createPhone();
  const id = await phone.papers.save({ name: 'Claim' }, ['one', 'two']);
  await open(phone);

  for (const step of [/^Claim/, 'Edit', 'Show page 2', 'More for page 2', 'Move earlier', 'Save'])
    await tap(step);

  expect(await phone.papers.pagesShown(id)).toEqual(['two', 'one']);
});

test('Save stops when a photo that it waited for could not be added', async () => {
  const phone = await open(withSlowPhotos(await createPhone()));
  phone.gallery.willPick([fakeImage('one'), new Uint8Array([1, 2, 3])]);
  for (const step of ['Capture', 'Pick from gallery', 'Next']) await tap(step);
  await type('Name', 'Claim');

  await tap('Save');
  await wait(10_000);

  expect(screen.getByText(/A photo could not be added/)).toBeOnTheScreen();
  expect(await phone.papers.find()).toEqual([]);
});
