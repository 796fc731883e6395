import { screen } from '@testing-library/react-native';
import { createPhone, type TestPhone } from '../support/test-phone';
import {
  capturePage,
  happen,
  killAndReopen,
  leaveFor,
  listedDocuments,
  open,
  tap,
  type,
  wait,
} from '../support/user';

let phone: TestPhone;

const answerPrompt = (passed: boolean) => happen(() => phone.biometrics.answer(passed));
const lockScreen = () => screen.queryByText('Paperpeti is locked');

async function leaveWhile(change: () => void) {
  await happen(() => phone.lifecycle.enter('background'));
  change();
  await happen(() => phone.lifecycle.enter('active'));
}

beforeEach(async () => {
  phone = await createPhone();
  await phone.papers.save({ name: 'Passport' });
  await phone.app.settings.update({ lockEnabled: true });
  await open(phone);
  await answerPrompt(true);
});

test('after less than a minute away, the app is open', async () => {
  await leaveFor(phone, 59);

  expect(listedDocuments()).toEqual(['Passport']);
});

test('force-stopped and reopened within a minute, the app is locked', async () => {
  await killAndReopen(phone);

  expect(lockScreen()).toBeOnTheScreen();
  expect(listedDocuments()).toEqual([]);
});

test('after cancelling the prompt, leaving and coming back, the app is still locked', async () => {
  await leaveFor(phone, 61);
  await answerPrompt(false);

  await leaveFor(phone, 2);

  expect(lockScreen()).toBeOnTheScreen();
});

test('a cancelled prompt does not come straight back', async () => {
  await leaveFor(phone, 61);
  await happen(() => phone.lifecycle.enter('inactive'));

  await answerPrompt(false);
  await happen(() => phone.lifecycle.enter('active'));

  expect(phone.biometrics.isPrompting()).toBe(false);
});

test('Unlock asks again after a cancelled prompt', async () => {
  await leaveFor(phone, 61);
  await answerPrompt(false);

  await tap('Unlock');
  await answerPrompt(true);

  expect(listedDocuments()).toEqual(['Passport']);
});

test('setting the clock back while away locks the app', async () => {
  await leaveWhile(() => phone.clock.setTo(phone.clock.now() - 1000));

  expect(lockScreen()).toBeOnTheScreen();
});

test('time that the phone spent asleep counts as time away', async () => {
  await leaveWhile(() => phone.clock.setTo(phone.clock.now() + 61_000));

  expect(lockScreen()).toBeOnTheScreen();
});

test("two minutes at the system's passcode screen do not lock the app again", async () => {
  await leaveFor(phone, 61);
  await happen(() => phone.lifecycle.enter('background'));
  phone.clock.advance(120_000);

  await answerPrompt(true);
  await happen(() => phone.lifecycle.enter('active'));

  expect(listedDocuments()).toEqual(['Passport']);
});

test('an open dialog is hidden by the lock too', async () => {
  await tap(/^Passport/);
  await tap('Delete');

  await leaveFor(phone, 61);

  expect(
    screen.getByText('Delete this document?', { includeHiddenElements: true }),
  ).not.toBeVisible();
});

test('the app switcher shows no content', async () => {
  await happen(() => phone.lifecycle.enter('inactive'));

  expect(listedDocuments()).toEqual([]);
  expect(phone.screenPrivacy.isEnabled()).toBe(true);
});

test('with every fingerprint removed, the passcode still opens the app', async () => {
  phone.biometrics.setScreenLock('passcode_only');

  await leaveFor(phone, 61);
  await answerPrompt(true);

  expect(listedDocuments()).toEqual(['Passport']);
});

test("an owner who removed the phone's screen lock is let in, with a warning", async () => {
  phone.biometrics.setScreenLock('none');

  await leaveFor(phone, 61);

  expect(listedDocuments()).toEqual(['Passport']);
  expect(screen.getByText(/This phone has no screen lock/)).toBeOnTheScreen();
});

test('after two minutes in the gallery and unlocking, the form is as it was', async () => {
  await capturePage();
  await type('Name', 'Half typed');

  await leaveFor(phone, 120);
  await answerPrompt(true);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Half typed');
});

test('the lock stays on unless turning it off is authenticated', async () => {
  await tap('Settings', 'tab');

  await tap(/App lock/, 'switch');
  await answerPrompt(false);

  expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked();
});

test('when the settings cannot be read, the app starts locked', async () => {
  phone.preferences.setReadable(false);

  await killAndReopen(phone);

  expect(lockScreen()).toBeOnTheScreen();
});

describe("with one of the system's pickers open", () => {
  let coveredBeforehand: boolean;
  let cancelPicker: () => void;

  beforeEach(async () => {
    phone.contacts.pick = () => {
      coveredBeforehand = phone.app.lock.getState().away;
      return new Promise((resolve) => (cancelPicker = () => resolve({ outcome: 'cancelled' })));
    };
    await capturePage();
    await tap('Link person');
  });

  test('the app was covered before it opened', () => {
    expect(coveredBeforehand).toBe(true);
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('closing it shows the app again', async () => {
    await happen(cancelPicker);

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });

  test('the cover stays for as long as the app is paused behind it', async () => {
    await happen(() => phone.lifecycle.enter('background'));

    await wait(10_000);

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('the cover lifts when the app stays in front, though the picker never answers', async () => {
    await wait(10_000);

    expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  });
});

describe('a file that is ready only after the app has locked', () => {
  beforeEach(async () => {
    await leaveFor(phone, 60);
    await happen(() => void phone.app.services.sharing.shareArchive('everything.zip'));
  });

  test('is not offered over the lock', () => {
    expect(phone.sharing.sharedArchives).toEqual([]);
  });

  test('is offered once the app is unlocked', async () => {
    await answerPrompt(true);

    expect(phone.sharing.sharedArchives).toEqual(['everything.zip']);
  });
});
