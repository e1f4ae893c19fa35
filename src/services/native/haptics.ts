import type { HapticEffect, Haptics } from '@/services/haptics';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import { ignoreError } from './promises';

const ANDROID_11_API_LEVEL = 30;

const IOS_EFFECTS: Record<HapticEffect, () => Promise<void>> = {
  holdStart: () => impactAsync(ImpactFeedbackStyle.Medium),
  holdEnd: () => impactAsync(ImpactFeedbackStyle.Light),
  phraseMatched: () => notificationAsync(NotificationFeedbackType.Success),
  emergencyStop: () => impactAsync(ImpactFeedbackStyle.Heavy),
  wrongPin: () => notificationAsync(NotificationFeedbackType.Error),
};

/** Android 10 and older lack the gesture, confirm and reject effects. */
const ANDROID_EFFECTS: Record<HapticEffect, { preferred: AndroidHaptics; fallback: AndroidHaptics }> = {
  holdStart: { preferred: AndroidHaptics.Gesture_Start, fallback: AndroidHaptics.Virtual_Key },
  holdEnd: { preferred: AndroidHaptics.Gesture_End, fallback: AndroidHaptics.Clock_Tick },
  phraseMatched: { preferred: AndroidHaptics.Confirm, fallback: AndroidHaptics.Virtual_Key },
  emergencyStop: { preferred: AndroidHaptics.Long_Press, fallback: AndroidHaptics.Long_Press },
  wrongPin: { preferred: AndroidHaptics.Reject, fallback: AndroidHaptics.Long_Press },
};

function playEffect(effect: HapticEffect): Promise<void> {
  if (Platform.OS !== 'android') {
    return IOS_EFFECTS[effect]();
  }
  const { preferred, fallback } = ANDROID_EFFECTS[effect];
  return performAndroidHapticsAsync(Platform.Version >= ANDROID_11_API_LEVEL ? preferred : fallback);
}

export function createHaptics(): Haptics {
  // Every effect accompanies a visible change, so a missed one loses no information.
  return { play: effect => void playEffect(effect).catch(ignoreError) };
}
