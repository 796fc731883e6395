import { screen } from '@testing-library/react-native';
import { createPhone, installApp } from '../support/test-phone';
import { killAndReopen, leaveFor, open, tap, type } from '../support/user';

test('In Hindi', async () => {
  const phone = installApp();
  phone.localization.setPhoneLanguages('hi', 'en');
  await open(phone);

  await tap('शुरू करें');
  await tap('स्कैन करें');
  await tap('फ़ोटो लें');
  await tap('आगे');
  await type('नाम', 'बिजली');
  await type('रकम', '१२३४५६');
  await type('बिल की तारीख', '14 मार्च 2026');
  await tap('सेव करें');
  await tap('वापस');
  await tap('खोज', 'tab');
  await type('दस्तावेज़ खोजें', 'रसीद मार्च');

  expect(screen.getByRole('button', { name: /^बिजली, रसीद\/बिल/ })).toHaveTextContent(
    /14 मार्च 2026.*₹1,23,456|₹1,23,456.*14 मार्च 2026/,
  );
  expect(phone.localization.loaded).toEqual(['hi']);
});

test('Welcome offers each language in its own script', async () => {
  await open(installApp());

  await tap('தமிழ்');

  expect(screen.getByRole('button', { name: 'தொடங்கு' })).toBeOnTheScreen();
});

test("the app follows a change of the phone's language", async () => {
  const phone = await open(await createPhone());

  phone.localization.setPhoneLanguages('bn');
  await leaveFor(phone, 10);

  expect(screen.getByRole('tab', { name: 'সেটিংস' })).toBeOnTheScreen();
});

describe('choosing Hindi in Settings', () => {
  async function chooseHindi() {
    const phone = await createPhone();
    await phone.papers.save({ name: 'Gas', secondaryDate: '2026-07-01' });
    await phone.app.reminders.turnOn();
    await open(phone);
    await tap('Settings', 'tab');
    await tap(/Language/);
    await tap(/हिंदी/, 'radio');
    return phone;
  }

  test('changes the screens beneath, and leaves the user where they were', async () => {
    await chooseHindi();

    await tap('वापस');

    expect(screen.getByRole('tab', { name: 'सेटिंग' })).toBeSelected();
    expect(screen.getByRole('button', { name: /भाषा/ })).toBeOnTheScreen();
  });

  test('changes the reminders that are already scheduled', async () => {
    const phone = await chooseHindi();

    expect((await phone.notifications.listScheduled()).map(({ body }) => body)).toEqual([
      '3 दिन में भरना है',
      'आज भरना है',
    ]);
  });

  test('holds after a restart', async () => {
    await killAndReopen(await chooseHindi());

    expect(screen.getByRole('tab', { name: 'सेटिंग' })).toBeOnTheScreen();
  });
});
