import type { Biometrics, ScreenPrivacy } from '@/services/security';

type ScreenLock = 'fingerprint' | 'passcode_only' | 'none';

/** A prompt stays open until it is answered, as the system's does. */
export function createFakeBiometrics() {
  let screenLock: ScreenLock = 'fingerprint';
  let answerOpenPrompt: ((passed: boolean) => void) | null = null;

  const biometrics: Biometrics = {
    isEnrolled: async () => screenLock === 'fingerprint',
    hasScreenLock: async () => screenLock !== 'none',
    async authenticate() {
      if (screenLock === 'none') return false;
      return new Promise((resolve) => (answerOpenPrompt = resolve));
    },
  };

  return {
    ...biometrics,
    isPrompting: () => answerOpenPrompt !== null,
    answer(passed: boolean) {
      if (!answerOpenPrompt) throw new Error('No prompt is open.');
      answerOpenPrompt(passed);
      answerOpenPrompt = null;
    },
    setScreenLock(next: ScreenLock) {
      screenLock = next;
    },
  };
}

export function createFakeScreenPrivacy() {
  let enabled = false;
  const privacy: ScreenPrivacy = {
    async setEnabled(next) {
      enabled = next;
    },
  };
  return { ...privacy, isEnabled: () => enabled };
}
