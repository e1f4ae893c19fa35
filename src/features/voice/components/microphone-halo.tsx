import type { ReactNode } from 'react';
import type { Deadline } from '@/lib/time';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { TRANSITION } from '@/components/ui/animation';
import { Icon } from '@/components/ui/icon';
import { useThemeColors } from '@/components/ui/theme-colors';
import { useRemainingFraction } from '@/components/ui/use-countdown';
import { useIsCompact } from '@/components/ui/use-is-compact';
import { LISTENING_LIMIT_MS } from '@/controllers/voice/listen-for-phrase';
import { useControllers } from '@/hooks/use-controllers';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 50, cy: 50, r: 30, fill: 'none', strokeWidth: 2.4 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** The halo follows the input volume, and the ring empties until listening ends. */
export function MicrophoneHalo({ deadline }: { deadline: Deadline }): ReactNode {
  const { stores } = useControllers();
  const colors = useThemeColors();
  const isCompact = useIsCompact();
  const isMotionReduced = useReducedMotion();
  const volume = useSharedValue(0);
  const remainingFraction = useRemainingFraction(deadline, LISTENING_LIMIT_MS);

  useEffect(() => {
    if (!isMotionReduced)
      return stores.voice.subscribe(({ volumeLevel }) => volume.set(withTiming(volumeLevel, TRANSITION)));
  }, [stores, volume, isMotionReduced]);

  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: 0.9 + 0.22 * volume.get() }] }));
  const ringProps = useAnimatedProps(() => ({ strokeDashoffset: RING_LENGTH * (1 - remainingFraction.get()) }));

  return (
    <View aria-hidden className={`items-center justify-center self-center ${isCompact ? 'size-28' : 'size-44'}`}>
      <Animated.View className="absolute inset-0 items-center justify-center rounded-full bg-accent/12" style={haloStyle}>
        <View className="size-5/6 rounded-full bg-accent/15" />
      </Animated.View>
      <View className="absolute inset-0 -rotate-90">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={25} fill={colors.accent} />
          <Circle {...RING} stroke={colors['accent-strong']} opacity={0.25} />
          <AnimatedCircle
            {...RING}
            stroke={colors['accent-strong']}
            strokeLinecap="round"
            strokeDasharray={RING_LENGTH}
            animatedProps={ringProps}
          />
        </Svg>
      </View>
      <Icon name="microphone" color="on-accent" size={isCompact ? 26 : 38} />
    </View>
  );
}
