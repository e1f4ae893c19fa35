import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FurnitureIllustration } from '@/components/illustrations/furniture-illustration';
import { GatewayIllustration } from '@/components/illustrations/gateway-illustration';
import { DirectionView } from '@/components/ui/direction-view';
import { useIsCompact } from '@/components/ui/use-is-compact';

export function WelcomeIllustration(): ReactNode {
  return (
    <DirectionView
      direction="ltr"
      className={`aspect-square items-center justify-center self-center rounded-full bg-accent/15 ${useIsCompact() ? 'w-32' : 'w-68'}`}
    >
      <View className="absolute size-3/4 rounded-full bg-accent/15" />
      <FurnitureIllustration furnitureType="recliner" direction="forward" className="w-[118%]" />
      <View className="absolute inset-e-0 top-0 size-1/3 justify-center rounded-full border border-border bg-card shadow-soft">
        <GatewayIllustration />
      </View>
    </DirectionView>
  );
}
