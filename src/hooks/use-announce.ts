import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { isMicrophoneOpen } from '@/stores/voice-state';
import { useControllers } from './use-controllers';

/** Returns a function that makes the screen reader speak, unless the recognizer would hear it. */
export function useAnnounce(): (text: string) => void {
  const { stores } = useControllers();
  return useCallback((text) => {
    if (!isMicrophoneOpen(stores.voice.getState()))
      AccessibilityInfo.announceForAccessibility(text);
  }, [stores]);
}
