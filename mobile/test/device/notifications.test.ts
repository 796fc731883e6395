import { Platform } from 'react-native';
import { createNotifications } from '@/device/notifications';
import { resetSystem, system, tapNotification } from './libraries/expo-notifications';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-notifications', () => jest.requireActual<object>('./libraries/expo-notifications'));

const DAY = 24 * 60 * 60 * 1000;
const REMINDER = {
  id: 'bill-due',
  documentId: 'bill',
  at: Date.now() + DAY,
  title: 'बिजली बिल',
  body: 'Due in 3 days',
};

const notifications = createNotifications();

beforeEach(() => {
  Platform.OS = 'android';
  resetSystem();
});

async function tapReminder() {
  await notifications.schedule(REMINDER);
  system.scheduled.forEach(tapNotification);
}

function listenForTaps(): string[] {
  const opened: string[] = [];
  notifications.onTap((documentId) => opened.push(documentId));
  return opened;
}

test('a reminder is listed just as it was scheduled', async () => {
  await notifications.schedule(REMINDER);

  expect(await notifications.listScheduled()).toEqual([REMINDER]);
});

test('scheduling a reminder again rewords it', async () => {
  const reworded = { ...REMINDER, title: 'A bill is due' };
  await notifications.schedule(REMINDER);

  await notifications.schedule(reworded);

  expect(await notifications.listScheduled()).toEqual([reworded]);
});

test('a reminder whose time has just passed is dropped without an error on iOS', async () => {
  Platform.OS = 'ios';
  await notifications.schedule(REMINDER);

  await notifications.schedule({ ...REMINDER, at: Date.now() - 1 });

  expect(await notifications.listScheduled()).toEqual([]);
});

test('a reminder can be scheduled without making a channel, as Expo Go requires', async () => {
  await createNotifications({ ownChannel: false }).schedule(REMINDER);

  expect([system.scheduled.size, system.channels.size]).toEqual([1, 0]);
});

test("reminders have their own channel in Android's settings", async () => {
  await notifications.schedule(REMINDER);

  const channelId = system.scheduled.get(REMINDER.id)?.trigger.channelId ?? '';
  expect(system.channels.get(channelId)?.name).toBe('Reminders');
});

test.each(['android', 'ios'] as const)(
  'a fresh install on %s can ask for permission',
  async (os) => {
    Platform.OS = os;

    expect(await notifications.requestPermission()).toBe(true);
  },
);

test("notifications switched off in Android's settings count as no permission", async () => {
  system.permission = { status: 'denied', granted: true };

  expect(await notifications.hasPermission()).toBe(false);
});

test('a reminder shows while the app is open', async () => {
  listenForTaps();

  expect(await system.handler?.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('tapping a reminder opens its document', async () => {
  const opened = listenForTaps();

  await tapReminder();

  expect(opened).toEqual(['bill']);
});

test('the tap that launched the app is reported only once', async () => {
  await tapReminder();

  expect([listenForTaps(), listenForTaps()]).toEqual([['bill'], []]);
});

test('a tap that names no document opens nothing', () => {
  const opened = listenForTaps();

  tapNotification({ identifier: 'other', content: {} });

  expect(opened).toEqual([]);
});
