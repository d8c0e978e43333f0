import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads a message aloud on a phone as it appears. In a browser, the element's role does that. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
