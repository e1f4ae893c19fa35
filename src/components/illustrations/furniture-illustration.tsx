import type { PropsWithChildren, ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Hinge } from './furniture-layers';
import type { Direction, FurnitureType } from '@/lib/furniture/model';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { cn } from 'tailwind-variants';
import { TRANSITION } from '../ui/animation';
import { Canvas } from './canvas';
import { CANVAS_SIZE, CANVAS_STYLE } from './drawing';
import { FURNITURE_LAYERS, getHingeDegrees, RESTING_OPENNESS } from './furniture-layers';

const HINGE_TIMING = { duration: 2600, easing: Easing.out(Easing.quad) };

function HingedLayer(
  { hinge, openness, children }: PropsWithChildren<{ hinge: Hinge; openness: SharedValue<number> }>,
): ReactNode {
  const transformOrigin = [`${100 * hinge.x / CANVAS_SIZE.width}%`, `${100 * hinge.y / CANVAS_SIZE.height}%`, 0];
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${getHingeDegrees(hinge, openness.get())}deg` }] }));
  return <Animated.View className="absolute inset-0" style={[{ transformOrigin }, style]}>{children}</Animated.View>;
}

type Props = { furnitureType: FurnitureType; direction?: Direction; isGray?: boolean; className?: string };

/** Opens or closes while the piece moves in `direction`. It shows the direction only, and returns to one resting pose. */
export function FurnitureIllustration({ furnitureType, direction, isGray, className }: Props): ReactNode {
  const openness = useSharedValue(RESTING_OPENNESS);

  useEffect(() => {
    if (direction)
      openness.set(withTiming(direction === 'forward' ? 1 : 0, HINGE_TIMING));
    else
      openness.set(withTiming(RESTING_OPENNESS, TRANSITION));
  }, [direction, openness]);

  return (
    <View aria-hidden className={cn('w-full self-center', className)} style={CANVAS_STYLE}>
      {FURNITURE_LAYERS[furnitureType].map(({ name, hinge, draw }) => hinge
        ? <HingedLayer key={name} hinge={hinge} openness={openness}><Canvas isGray={isGray} draw={draw} /></HingedLayer>
        : <View key={name} className="absolute inset-0"><Canvas isGray={isGray} draw={draw} /></View>)}
    </View>
  );
}
