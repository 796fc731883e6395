import { createBiometrics } from '@/device/biometrics';

const mockPhone: { level: number; answer: { success: boolean; error?: string } | Error } = {
  level: 0,
  answer: { success: false },
};

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => mockPhone.level,
  async authenticateAsync() {
    if (mockPhone.answer instanceof Error) throw mockPhone.answer;
    return mockPhone.answer;
  },
}));

test('the owner is let in', async () => {
  mockPhone.answer = { success: true };

  expect(await createBiometrics().authenticate('Unlock')).toBe(true);
});

test.each([
  ['a cancelled prompt', { success: false, error: 'user_cancel' }],
  ['a prompt that cannot be shown', new Error('The current activity is no longer available')],
])('%s lets nobody in', async (_case, answer) => {
  mockPhone.answer = answer;

  expect(await createBiometrics().authenticate('Unlock')).toBe(false);
});

test.each([
  ['nothing', false, 0],
  ['only a passcode', true, 1],
  ['a fingerprint', true, 3],
])('a phone with %s set up has a screen lock: %s', async (_guard, expected, level) => {
  mockPhone.level = level;
  mockPhone.answer = { success: false, error: 'passcode_not_set' };

  expect(await createBiometrics().hasScreenLock()).toBe(expected);
});

test('an iPhone that fails to report its passcode is not taken to have none', async () => {
  mockPhone.level = 0;
  mockPhone.answer = { success: false, error: 'system_cancel' };

  expect(await createBiometrics().hasScreenLock()).toBe(true);
});
