import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import type { Biometrics } from '@/services/security';

const NO_SCREEN_LOCK_ERRORS = ['passcode_not_set', 'not_enrolled'];

export function createBiometrics(): Biometrics {
  return {
    isEnrolled: () => isEnrolledAsync(),

    async hasScreenLock() {
      if ((await getEnrolledLevelAsync()) !== SecurityLevel.NONE) return true;
      // iOS also reports that level on any error. With truly no lock, this fails without a prompt.
      const result = await authenticateAsync();
      return result.success || !NO_SCREEN_LOCK_ERRORS.includes(result.error);
    },

    async authenticate(reason) {
      try {
        const { success } = await authenticateAsync({
          promptMessage: reason,
          disableDeviceFallback: false,
          requireConfirmation: false,
        });
        return success;
      } catch {
        return false;
      }
    },
  };
}
