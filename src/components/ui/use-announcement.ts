import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Makes the screen reader speak `text` when it appears or changes. Live regions do that on Android only. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text)
      AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
