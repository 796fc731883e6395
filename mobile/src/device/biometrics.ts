import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import type { Biometrics } from '@/services/security';

export function createBiometrics(): Biometrics {
  return {
    isEnrolled: () => isEnrolledAsync(),

    hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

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
