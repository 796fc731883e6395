import { screen } from '@testing-library/react-native';
import { createPremiumPhone, type TestPhone } from '../support/test-phone';
import {
  happen,
  killAndReopen,
  leaveFor,
  listedDocuments,
  longPress,
  open,
  tap,
  type,
  wait,
} from '../support/user';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createPremiumPhone();
  await phone.papers.save({ name: 'Rent', amount: '18000', primaryDate: '2026-03-31' });
  await phone.papers.save({
    name: 'Hotel',
    amount: '120',
    currency: 'USD',
    primaryDate: '2026-04-01',
  });
  await phone.papers.save({ name: 'Dentist', type: 'medical', amount: '500' });
  await open(phone);
  await tap('Search', 'tab');
});

async function filterByLastFinancialYear() {
  await tap('Filter by date');
  await tap('Last financial year');
  await tap('Apply');
}

test('results and their count follow what is typed', async () => {
  await type('Search documents', 'ent');

  expect(screen.getByText('2 results')).toBeOnTheScreen();
  expect(listedDocuments()).toEqual(['Dentist', 'Rent']);
});

test('a type chip narrows the results', async () => {
  await tap('Medical');

  expect(listedDocuments()).toEqual(['Dentist']);
});

test('the count strip totals the results in each currency', () => {
  expect(screen.getByText('Total ₹18,500')).toBeOnTheScreen();
  expect(screen.getByText('+ $120')).toBeOnTheScreen();
});

test('a date filter says how many documents it left out for having no date', async () => {
  await filterByLastFinancialYear();

  expect(screen.getByText('1 document left out for having no date.')).toBeOnTheScreen();
});

test('the documents that a filter left out are one tap away', async () => {
  await filterByLastFinancialYear();

  await tap('See which');

  expect(listedDocuments()).toEqual(['Dentist']);
});

test("tapping a filter's chip removes the filter", async () => {
  await filterByLastFinancialYear();

  await tap('Remove filter 1 Apr 2025 to 31 Mar 2026');

  expect(screen.getByText('3 results')).toBeOnTheScreen();
});

test('a reversed range keeps the sheet open with an error', async () => {
  await tap('Filter by amount');
  await type('Minimum amount', '2000');
  await type('Maximum amount', '1000');

  await tap('Apply');

  expect(screen.getByText('The minimum is more than the maximum.')).toBeOnTheScreen();
});

test('Export shares exactly the filtered results', async () => {
  await filterByLastFinancialYear();

  await tap('Export');
  await tap('JSON', 'radio');
  await tap('Export 1 document');

  const [file] = phone.sharing.shared;
  expect(file?.name).toBe('Paperpeti 2026-06-15.json');
  expect(JSON.parse(new TextDecoder().decode(file?.bytes))).toMatchObject([{ name: 'Rent' }]);
});

async function letPremiumLapse() {
  phone.billing.refund();
  await leaveFor(phone, 5);
}

test('when premium lapses, the filters stay and Search says so', async () => {
  await filterByLastFinancialYear();

  await letPremiumLapse();

  expect(listedDocuments()).toEqual(['Rent']);
  expect(screen.getByText(/^Premium has ended/)).toBeOnTheScreen();
});

test('Export opens by itself once Premium is bought from it', async () => {
  await letPremiumLapse();
  await tap('Export');

  await tap(/^Buy/);

  expect(screen.getByRole('button', { name: 'Export 3 documents' })).toBeOnTheScreen();
});

test('a store that hangs does not hold up the Paywall', async () => {
  await letPremiumLapse();
  phone.billing.setMood('hangs');

  await tap('Export');
  await wait(500);

  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
});

async function filterByTagTax() {
  await happen(() => phone.papers.save({ name: 'Donation', tags: ['tax'] }));
  await tap('Filter by tags');
  await tap('tax');
  await tap('Apply');
}

test('a filter follows its tag through a rename', async () => {
  await filterByTagTax();

  await happen(() => phone.app.library.tagging.rename('tax', 'audit'));

  expect(screen.getByText('Tag: audit')).toBeOnTheScreen();
  expect(listedDocuments()).toEqual(['Donation']);
});

test('a filter whose tag is gone matches nothing', async () => {
  await filterByTagTax();

  await happen(() => phone.app.library.tagging.delete('tax'));

  expect(screen.getByText('0 results')).toBeOnTheScreen();
});

test('Export lists what narrows the results', async () => {
  await type('Search documents', 'rent');
  await filterByLastFinancialYear();

  await tap('Export');

  expect(screen.getByText('Search: rent')).toBeOnTheScreen();
  expect(screen.getByText('1 Apr 2025 to 31 Mar 2026')).toBeOnTheScreen();
});

test('close matches have a heading of their own, and are not counted', async () => {
  await type('Search documents', 'dentst');

  expect(screen.getByRole('heading', { name: 'Close matches' })).toBeOnTheScreen();
  expect(listedDocuments()).toEqual(['Dentist']);
  expect(screen.getByText('0 results')).toBeOnTheScreen();
});

test('Select all leaves out the close matches', async () => {
  await happen(() => phone.papers.save({ name: 'होटल' }));
  await type('Search documents', 'hotel');
  await longPress(/^Hotel/);

  await tap('Select all');

  expect(screen.getByRole('checkbox', { name: /^होटल/ })).not.toBeChecked();
});

test('a row says why it matched', async () => {
  await type('Search documents', 'medical');

  expect(screen.getByText('Type: Medical')).toBeOnTheScreen();
});

test('the chosen order is remembered', async () => {
  await tap('Sort');
  await tap(/^Amount/, 'radio');

  await killAndReopen(phone);
  await tap('Search', 'tab');

  expect(screen.getByRole('heading', { name: '10,000 to 99,999' })).toBeOnTheScreen();
});
