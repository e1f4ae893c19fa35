import type { ReactNode } from 'react';
import type { IconName } from '../ui/icons';
import { useEffect, useId } from 'react';
import { View } from 'react-native';
import Animated, { cancelAnimation, Easing, useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { FADE_IN } from '../ui/animation';
import { Icon } from '../ui/icon';
import { useThemeColors } from '../ui/theme-colors';
import { useIsCompact } from '../ui/use-is-compact';

const TURN_DURATION_MS = 3500;
const RING_RADII = [50, 35, 21];
/** The golden angle keeps any number of markers apart. */
const MARKER_STEP_RADIANS = -2.4;
const FIRST_MARKER_RADIANS = -0.8;

/** `distance` runs from 0 at the center to 1 at the rim. */
type Marker = { id: string; distance: number };

function Beam(): ReactNode {
  const gradientId = useId();
  const { accent } = useThemeColors();
  const degrees = useSharedValue(0);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));

  useEffect(() => {
    degrees.set(withRepeat(withTiming(360, { duration: TURN_DURATION_MS, easing: Easing.linear }), -1));
    return () => cancelAnimation(degrees);
  }, [degrees]);

  return (
    <Animated.View className="absolute inset-0" style={style}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100">
        <Defs>
          <LinearGradient id={gradientId} gradientUnits="userSpaceOnUse" x1={38} y1={29} x2={82} y2={4}>
            <Stop offset={0} stopColor={accent} stopOpacity={0} />
            <Stop offset={1} stopColor={accent} stopOpacity={0.7} />
          </LinearGradient>
        </Defs>
        <Path d="M50 50L25 6.7A50 50 0 0 1 97 32.9z" fill={`url(#${gradientId})`} />
      </Svg>
    </Animated.View>
  );
}

type Props = { icon: IconName; isSearching?: boolean; isSmall?: boolean; markers?: Marker[] };

export function Radar({ icon, isSearching = true, isSmall = false, markers }: Props): ReactNode {
  const { accent } = useThemeColors();
  const isCompact = useIsCompact() || isSmall;
  const radius = isCompact ? 76 : 136;

  return (
    <View aria-hidden className="items-center justify-center self-center" style={{ width: 2 * radius, height: 2 * radius }}>
      <View className="absolute inset-0 overflow-hidden rounded-full">
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          {RING_RADII.map(ringRadius => <Circle key={ringRadius} cx={50} cy={50} r={ringRadius} fill={accent} opacity={0.13} />)}
        </Svg>
        {isSearching && <Beam />}
      </View>
      <View className={`items-center justify-center rounded-full bg-on-accent ${isCompact ? 'size-11' : 'size-16'}`}>
        <Icon name={icon} color="accent" size={isCompact ? 22 : 30} />
      </View>
      {markers?.map(({ id, distance }, index) => {
        const angle = FIRST_MARKER_RADIANS + index * MARKER_STEP_RADIANS;
        const offset = distance * radius;
        const transform = [{ translateX: Math.cos(angle) * offset }, { translateY: Math.sin(angle) * offset }];
        return (
          <View key={id} className="absolute" style={{ transform }}>
            <Animated.View
              entering={FADE_IN}
              className={`rounded-full border-2 border-accent-strong bg-card shadow-soft ${isCompact ? 'p-1.5' : 'p-3'}`}
            >
              <Icon name="gateway" size={isCompact ? 16 : 22} />
            </Animated.View>
          </View>
        );
      })}
    </View>
  );
}
