import type { ReactNode } from 'react';
import type { Deadline } from '@/lib/time';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useIsRightToLeft } from '@/lib/i18n/use-language';
import { useRemainingFraction } from './use-countdown';

/** A bar that empties by `deadline`. Text beside it gives the same information to screen readers. */
export function CountdownBar({ deadline, durationMs }: { deadline: Deadline; durationMs: number }): ReactNode {
  const emptyOffsetPercent = useIsRightToLeft() ? 100 : -100;
  const fraction = useRemainingFraction(deadline, durationMs);
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: `${(1 - fraction.get()) * emptyOffsetPercent}%` }] }));

  return (
    <View className="h-1.5 overflow-hidden rounded-full bg-translucent">
      <Animated.View className="flex-1 rounded-full bg-accent-strong" style={style} />
    </View>
  );
}
