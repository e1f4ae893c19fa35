import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const SPRING = { duration: 200, dampingRatio: 0.7 };

export function SpringPressable(props: Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'>): ReactNode {
  const scale = useSharedValue(1);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      style={style}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      {...props}
    />
  );
}
