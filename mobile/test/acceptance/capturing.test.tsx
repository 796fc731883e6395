import { screen } from '@testing-library/react-native';
import { createPhone, installApp } from '../support/test-phone';
import { capturePage, killAndReopen, open, tap, type } from '../support/user';

test('Empty start: Home shows "No documents yet" and asks for no sign-in', async () => {
  await open(installApp());

  await tap('Start');

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
  expect(screen.queryByText(/sign in/i)).toBeNull();
});

test('Save a receipt: the form shows amount, bill date, due date and merchant', async () => {
  await open(await createPhone());
  await capturePage();

  await tap('Receipt/bill', 'radio');

  for (const label of ['Amount', 'Bill date', 'Due date', 'Merchant']) {
    expect(screen.getByText(label)).toBeOnTheScreen();
  }
});

test('Save a receipt: it appears on Home', async () => {
  await open(await createPhone());
  await capturePage();
  await type('Name', 'Groceries');
  await type('Amount', '1,250.50');

  await tap('Save');
  await tap('Back');

  expect(
    screen.getByRole('button', { name: /^Groceries, Receipt\/bill, ₹1,250.50/ }),
  ).toBeOnTheScreen();
});

test('Save a receipt: Search finds it after a restart', async () => {
  const phone = await open(await createPhone());
  await capturePage();
  await type('Name', 'Groceries');
  await tap('Save');

  await killAndReopen(phone);
  await tap('Search', 'tab');
  await type('Search documents', 'groc');

  expect(screen.getByRole('button', { name: /^Groceries/ })).toBeOnTheScreen();
});

test('Validation: an amount of -5 blocks Save with an amount error', async () => {
  const phone = await open(await createPhone());
  await capturePage();
  await type('Name', 'Groceries');
  await type('Amount', '-5');

  await tap('Save');

  expect(screen.getByText('An amount cannot be less than 0.')).toBeOnTheScreen();
  expect(await phone.papers.find()).toEqual([]);
});

test('Contacts denied: Link person shows a free-text name field', async () => {
  const phone = await open(await createPhone());
  phone.contacts.deny();
  await capturePage();

  await tap('Link person');

  expect(screen.getByLabelText("Person's name")).toBeOnTheScreen();
});
