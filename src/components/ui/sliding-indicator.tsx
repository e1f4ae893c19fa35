import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { useIsRightToLeft } from '@/lib/i18n/use-language';
import { TRANSITION } from './animation';

type Props = { selectedIndex: number; itemCount: number; className: string };

/** The background of the selected item in a row of equally wide items. */
export function SlidingIndicator({ selectedIndex, itemCount, className }: Props): ReactNode {
  const percentPerItem = useIsRightToLeft() ? -100 : 100;
  const position = useDerivedValue(() => withTiming(selectedIndex, TRANSITION));
  const style = useAnimatedStyle(() => ({ transform: [{ translateX: `${position.get() * percentPerItem}%` }] }));

  return (
    <View className="pointer-events-none absolute inset-0 flex-row">
      <Animated.View className={className} style={[{ width: `${100 / itemCount}%` }, style]} />
    </View>
  );
}
