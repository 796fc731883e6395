import { Platform } from 'react-native';
import { createScreenPrivacy } from '@/device/screen-privacy';
import { appWindow, heldKeys } from './libraries/expo-screen-capture';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-screen-capture', () =>
  jest.requireActual<object>('./libraries/expo-screen-capture'),
);

beforeEach(() => {
  Platform.OS = 'android';
  heldKeys.clear();
  Object.assign(appWindow, { secure: false, blur: 0 });
});

test.each([
  ['android', { secure: true, blur: 0 }],
  ['ios', { secure: true, blur: 1 }],
] as const)('on %s, the app switcher and screenshots show nothing', async (system, expected) => {
  Platform.OS = system;

  await createScreenPrivacy().setEnabled(true);

  expect(appWindow).toEqual(expected);
});

test('a window that Android has replaced is protected again', async () => {
  const privacy = createScreenPrivacy();
  await privacy.setEnabled(true);
  appWindow.secure = false;

  await privacy.setEnabled(true);

  expect(appWindow.secure).toBe(true);
});

test.each(['android', 'ios'] as const)(
  'on %s, turning it off once is enough, however often it was turned on',
  async (system) => {
    Platform.OS = system;
    const privacy = createScreenPrivacy();

    await Promise.all([true, true, false].map((enabled) => privacy.setEnabled(enabled)));

    expect(appWindow).toEqual({ secure: false, blur: 0 });
  },
);
