import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import type { WakeLock } from '@/services/system';

export function createWakeLock(): WakeLock {
  const holders = new Set<string>();
  return {
    setHeld(holder, isHeld) {
      // Android sets a flag on the activity, and a background task has none.
      const shouldHold = isHeld && AppState.currentState === 'active';
      if (shouldHold === holders.has(holder)) return;
      if (shouldHold) holders.add(holder);
      else holders.delete(holder);
      (shouldHold ? activateKeepAwakeAsync : deactivateKeepAwake)(holder).catch(() => null);
    },
  };
}
