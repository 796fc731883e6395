import { screen } from '@testing-library/react-native';
import { createPremiumPhone, type TestPhone } from '../support/test-phone';
import { leaveFor, listedDocuments, open, tap, type } from '../support/user';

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
  expect(screen.getByText('Total ₹18,500 + $120')).toBeOnTheScreen();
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

test('filters stop applying when premium lapses', async () => {
  await filterByLastFinancialYear();
  phone.billing.refund();

  await leaveFor(phone, 5);

  expect(screen.getByText('3 results')).toBeOnTheScreen();
});
