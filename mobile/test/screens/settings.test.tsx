import { screen } from '@testing-library/react-native';
import { createPhone, type TestPhone } from '../support/test-phone';
import { capturePage, happen, killAndReopen, open, tap } from '../support/user';

let phone: TestPhone;

beforeEach(async () => {
  phone = await open(await createPhone());
  await tap('Settings', 'tab');
});

test('the lock cannot be turned on with no fingerprint or face enrolled, and says so', async () => {
  phone.biometrics.setScreenLock('passcode_only');

  await tap(/App lock/, 'switch');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a fingerprint or face/);
  expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
});

test('the lock stays off unless turning it on is authenticated', async () => {
  await tap(/App lock/, 'switch');

  await happen(() => phone.biometrics.answer(false));

  expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
});

test('a new document starts in the default currency', async () => {
  await tap(/Default currency/);
  await tap(/UAE dirham/, 'radio');

  await capturePage();

  expect(screen.getByRole('button', { name: 'Currency: AED' })).toBeOnTheScreen();
});

test('the chosen theme is kept after a restart', async () => {
  await tap(/Theme/);
  await tap(/Jamun/, 'radio');

  await killAndReopen(phone);

  await tap('Settings', 'tab');
  expect(screen.getByText('Jamun')).toBeOnTheScreen();
});

test('with backup off, Settings says that a lost phone means lost papers', () => {
  expect(screen.getByText(/A lost phone means lost papers/)).toBeOnTheScreen();
});

test('About gives the version', async () => {
  await tap(/^About/);

  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test("About shows the font's licence in full", async () => {
  await tap(/^About/);

  await tap('Inter');

  expect(screen.getByText(/THE FONT SOFTWARE IS PROVIDED "AS IS"/)).toBeOnTheScreen();
});
