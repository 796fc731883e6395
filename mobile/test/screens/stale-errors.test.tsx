import { screen } from '@testing-library/react-native';
import { createPhone, type TestPhone } from '../support/test-phone';
import { happen, leaveFor, open, tap, type } from '../support/user';

let phone: TestPhone;

beforeEach(async () => {
  phone = await open(await createPhone());
  await tap('Settings', 'tab');
});

async function failToTurnLockOn() {
  phone.biometrics.setScreenLock('passcode_only');
  await tap(/App lock/, 'switch');
  expect(screen.getByRole('alert')).toBeOnTheScreen();
}

test("an error about the phone goes after a visit to the phone's settings", async () => {
  await failToTurnLockOn();

  await leaveFor(phone, 30);

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an error goes after a visit to another screen', async () => {
  await failToTurnLockOn();

  await tap(/^Theme/);
  await tap('Back');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('"No connection" goes when the connection is back', async () => {
  await tap(/^Premium/);
  phone.billing.setMood('offline');
  await tap(/^Buy/);
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await happen(() => phone.network.switchTo('mobile'));

  expect(screen.queryByRole('alert')).toBeNull();
});

test('an error about a typed word goes when the word is changed', async () => {
  await tap('Delete all local data');
  await tap('Delete all');
  expect(screen.getByRole('alert')).toBeOnTheScreen();

  await type('Type DELETE to confirm', 'DELETE');

  expect(screen.queryByRole('alert')).toBeNull();
});
