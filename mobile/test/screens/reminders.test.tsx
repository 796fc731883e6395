import { screen } from '@testing-library/react-native';
import { dayOf } from '@/domain/day';
import { createPhone, type TestPhone } from '../support/test-phone';
import { happen, killAndReopen, leaveFor, open, tap } from '../support/user';

let phone: TestPhone;
let billId: string;

const reminderDays = async () =>
  (await phone.notifications.listScheduled()).map(({ at }) => dayOf(at));
const flipReminders = () => tap(/Reminders/, 'switch');

async function turnLockOn() {
  await tap(/App lock/, 'switch');
  await happen(() => phone.biometrics.answer(true));
}

beforeEach(async () => {
  phone = await createPhone();
  billId = await phone.papers.save({ name: 'Gas', amount: '900', secondaryDate: '2026-07-01' });
  await open(phone);
  await tap('Settings', 'tab');
});

test('until reminders are turned on, nothing is asked and nothing scheduled', async () => {
  expect(phone.notifications.wasAsked()).toBe(false);
  expect(await reminderDays()).toEqual([]);
});

test('with permission denied, reminders stay off and Open settings is offered', async () => {
  phone.notifications.deny();

  await flipReminders();

  expect(screen.getByRole('switch', { name: /Reminders/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test("allowing notifications in the phone's settings turns reminders on", async () => {
  phone.notifications.deny();
  await flipReminders();

  phone.notifications.allowInSettings();
  await leaveFor(phone, 10);

  expect(screen.getByRole('switch', { name: /Reminders/ })).toBeChecked();
  expect(await reminderDays()).toEqual(['2026-06-28', '2026-07-01']);
});

describe('with reminders on', () => {
  beforeEach(flipReminders);

  test('a bill has reminders three days before and on its due date', async () => {
    expect(await reminderDays()).toEqual(['2026-06-28', '2026-07-01']);
  });

  test('a ticket added at noon for today gets a reminder', async () => {
    await happen(() => phone.papers.save({ type: 'ticket', primaryDate: '2026-06-15' }));

    expect(await reminderDays()).toContain('2026-06-15');
  });

  test("a new due date replaces the bill's reminders", async () => {
    await happen(() => phone.papers.edit(billId, { secondaryDate: '2026-08-01' }));

    expect(await reminderDays()).toEqual(['2026-07-29', '2026-08-01']);
  });

  test.each([
    ['deleting the bill', () => happen(() => phone.app.library.trash.delete([billId]))],
    ['marking it Paid', () => happen(() => phone.app.library.filing.setSettled(billId, true))],
    ['turning reminders off', flipReminders],
  ])('%s cancels its reminders', async (_, act) => {
    await act();

    expect(await reminderDays()).toEqual([]);
  });

  test('turning the lock on takes the name and amount out of those already scheduled', async () => {
    await turnLockOn();

    expect(await phone.notifications.listScheduled()).toMatchObject([
      { title: 'A document needs a look', body: 'Due in 3 days' },
      { title: 'A document needs a look', body: 'Due today' },
    ]);
  });

  test('turning the lock on clears those already shown', async () => {
    phone.notifications.showAllScheduled();

    await turnLockOn();

    expect(phone.notifications.inTray()).toEqual([]);
  });

  test('tapping a reminder opens its document', async () => {
    await happen(() => phone.notifications.tap(billId));

    expect(screen.getByLabelText('Due date: 1 Jul 2026')).toBeOnTheScreen();
  });

  test('tapping the reminder of the document being edited leaves its form in front', async () => {
    await happen(() => phone.notifications.tap(billId));
    await tap('Edit');

    await happen(() => phone.notifications.tap(billId));

    expect(screen.getByRole('heading', { name: 'Edit document' })).toBeOnTheScreen();
  });

  test('a reminder that launches the app opens its document only behind the lock', async () => {
    await turnLockOn();
    phone.notifications.tapWhileAppIsClosed(billId);
    await killAndReopen(phone);
    expect(screen.queryByText('Gas')).toBeNull();

    await happen(() => phone.biometrics.answer(true));

    expect(screen.getByLabelText('Due date: 1 Jul 2026')).toBeOnTheScreen();
  });

  test('tapping the reminder of a document since erased says that it was deleted', async () => {
    await happen(() => phone.app.library.trash.delete([billId]));
    await happen(() => phone.app.library.trash.erase([billId]));

    await happen(() => phone.notifications.tap(billId));

    expect(screen.getByText('This document has been deleted.')).toBeOnTheScreen();
  });
});

test.each([
  ['receipt_bill', 'secondaryDate'],
  ['ticket', 'primaryDate'],
] as const)(
  "yesterday's %s that is given today's date gets a reminder today",
  async (type, field) => {
    await flipReminders();
    await happen(() => phone.papers.edit(billId, { type, secondaryDate: null }));
    await leaveFor(phone, 24 * 3600);
    const today = dayOf(phone.clock.now());

    await happen(() => phone.papers.edit(billId, { [field]: today }));

    expect(await reminderDays()).toEqual([today]);
  },
);
