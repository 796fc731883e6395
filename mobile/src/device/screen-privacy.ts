import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from '@/services/security';

const STRONGEST_BLUR = 1;

/** It protects the window that is open now, so enable it again whenever the app returns. */
export function createScreenPrivacy(): ScreenPrivacy {
  const inOrder = pLimit(1);
  const heldKeys: string[] = [];

  async function enable() {
    if (Platform.OS === 'ios') await enableAppSwitcherProtectionAsync(STRONGEST_BLUR);
    // Expo ignores a key that it already holds, even after Android has replaced the window.
    const key = `window-${heldKeys.length}`;
    heldKeys.push(key);
    await preventScreenCaptureAsync(key);
  }

  async function disable() {
    if (Platform.OS === 'ios') await disableAppSwitcherProtectionAsync();
    for (const key of heldKeys.splice(0)) await allowScreenCaptureAsync(key);
  }

  return { setEnabled: (enabled) => inOrder(enabled ? enable : disable) };
}
