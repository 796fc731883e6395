import { screen } from '@testing-library/react-native';
import { createPhone, type TestPhone } from '../support/test-phone';
import { happen, open, tap } from '../support/user';

async function openPaywall(prepare?: (phone: TestPhone) => void) {
  const phone = await open(await createPhone());
  prepare?.(phone);
  await tap('Search', 'tab');
  await tap('Filter by amount');
  return phone;
}

test('a free user who taps a filter sees the plans, and which drives work', async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: /₹79 a month/ })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: /₹599 a year/ })).toBeOnTheScreen();
  expect(screen.getByText(/does not work with Google Drive or iCloud/)).toBeOnTheScreen();
});

test("the yearly saving is worked out from the store's prices", async () => {
  await openPaywall();

  expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(/Save 36%/);
});

test('someone with no drive is pointed to the free file before they pay', async () => {
  await openPaywall();

  await tap('Save everything to a file');

  expect(screen.getByRole('heading', { name: /to a file/ })).toBeOnTheScreen();
});

test('buying a plan unlocks the filters', async () => {
  await openPaywall();

  await tap(/Monthly/, 'radio');
  await tap('Buy for ₹79 a month');

  expect(screen.getByLabelText('Minimum amount')).toBeOnTheScreen();
});

test.each([
  ['refuses', /declined the payment/],
  ['offline', /No connection/],
] as const)('a purchase that ends as "%s" says why', async (mood, reason) => {
  const phone = await openPaywall();
  phone.billing.setMood(mood);

  await tap(/^Buy/);

  expect(screen.getByRole('alert')).toHaveTextContent(reason);
});

test('cancelling a purchase shows no error, and leaves Buy on offer', async () => {
  await openPaywall((phone) => phone.billing.setMood('user_cancels'));

  await tap(/^Buy/);

  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
});

test('plans that could not load come by themselves when the connection is back', async () => {
  const phone = await openPaywall(({ billing }) => billing.setMood('offline'));
  phone.billing.setMood('sells');

  await happen(() => phone.network.switchTo('mobile'));

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeOnTheScreen();
});

test('Restore purchases brings back a subscription bought on another phone', async () => {
  const phone = await openPaywall(({ billing }) => billing.subscribe());

  await tap('Restore purchases');

  expect(await phone.app.premium.isActive()).toBe(true);
});

test('Restore purchases says so when there is nothing to restore', async () => {
  await openPaywall();

  await tap('Restore purchases');

  expect(screen.getByRole('alert')).toHaveTextContent(/no Paperpeti subscription/);
});
