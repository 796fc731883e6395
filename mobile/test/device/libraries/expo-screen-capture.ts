import { Platform } from 'react-native';

export const appWindow = { secure: false, blur: 0 };
export const heldKeys = new Set<string>();

export async function preventScreenCaptureAsync(key = 'default') {
  if (heldKeys.has(key)) return;
  heldKeys.add(key);
  appWindow.secure = true;
}

export async function allowScreenCaptureAsync(key = 'default') {
  heldKeys.delete(key);
  if (heldKeys.size === 0) appWindow.secure = false;
}

async function setBlur(blur: number) {
  if (Platform.OS !== 'ios') throw new Error('The method is not available on android');
  appWindow.blur = blur;
}

export const enableAppSwitcherProtectionAsync = (blur = 0.5) => setBlur(blur);
export const disableAppSwitcherProtectionAsync = () => setBlur(0);
