import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say the words whenever they appear or change. iOS has no live regions for this. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
  }, [words]);
}
