import { useId, useRef } from 'react';
import type { GestureResponderEvent, Role } from 'react-native';
import { DOUBLE_TAP_MS } from '@/constants/layout';

const SAME_SPOT_WITHIN = 32;

interface Touch {
  control: string;
  pageX: number;
  pageY: number;
  timestamp: number;
}

// Shared by every control, since a double tap spans two of them.
const touchScreen: { lastTap: Touch | null } = { lastTap: null };

/** Tapping one control again and again is meant, as with a calendar's arrows. */
function acceptTap(touch: Touch): boolean {
  const last = touchScreen.lastTap;
  const isStray =
    last !== null &&
    last.control !== touch.control &&
    Math.abs(touch.timestamp - last.timestamp) < DOUBLE_TAP_MS &&
    Math.hypot(touch.pageX - last.pageX, touch.pageY - last.pageY) < SAME_SPOT_WITHIN;
  if (!isStray) touchScreen.lastTap = touch;
  return !isStray;
}

/**
 * A Pressable's handlers, which ignore the second half of a double tap when the first has brought
 * another control under the finger. A control with a new label counts as another.
 */
export function useTap(onTap: () => void, label = '', role?: Role) {
  const id = useId();
  // Ticking a box moves nothing, and the next one is often ticked at once, so they count as one.
  const control = role === 'checkbox' ? role : id + label;
  const touch = useRef<Touch>(null);
  return {
    // The event's own time holds however late JavaScript hears of it.
    onPressIn: ({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) => {
      touch.current = { control, pageX, pageY, timestamp };
    },
    onPress: () => {
      // A screen reader presses without a touch.
      const accepted = touch.current === null || acceptTap(touch.current);
      touch.current = null;
      if (accepted) onTap();
    },
  };
}
