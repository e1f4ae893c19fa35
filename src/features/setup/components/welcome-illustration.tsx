import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { clamp } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FurnitureIllustration } from '@/components/illustrations/furniture-illustration';
import { GatewayIllustration } from '@/components/illustrations/gateway-illustration';
import { DirectionView } from '@/components/ui/direction-view';

/** The height that the rest of the step needs. */
const RESERVED_HEIGHT = 540;
const MIN_SIZE = 104;
const MAX_SIZE = 288;

export function WelcomeIllustration(): ReactNode {
  const { fontScale } = useWindowDimensions();
  const size = clamp(useSafeAreaFrame().height - RESERVED_HEIGHT * fontScale, MIN_SIZE, MAX_SIZE);
  return (
    <DirectionView direction="ltr" className="items-center">
      <View className="items-center justify-center rounded-full bg-accent/15" style={{ width: size, height: size }}>
        <View className="absolute size-3/4 rounded-full bg-accent/15" />
        <FurnitureIllustration furnitureType="recliner" direction="forward" className="w-[118%]" />
        <View className="absolute inset-e-0 top-0 size-1/3 justify-center rounded-full border border-border bg-card shadow-soft">
          <GatewayIllustration />
        </View>
      </View>
    </DirectionView>
  );
}
