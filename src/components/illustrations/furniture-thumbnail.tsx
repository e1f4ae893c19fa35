import type { ReactNode } from 'react';
import type { Paints } from './drawing';
import type { FurnitureType } from '@/lib/furniture/model';
import { memo } from 'react';
import { View } from 'react-native';
import { G } from 'react-native-svg';
import { tv } from 'tailwind-variants';
import { useIsCompact } from '../ui/use-is-compact';
import { Canvas } from './canvas';
import { FURNITURE_LAYERS, getHingeDegrees, RESTING_OPENNESS } from './furniture-layers';

const thumbnailStyle = tv({
  base: 'h-17 w-22 rounded-field bg-accent-tint p-1',
  variants: { isGray: { true: 'bg-fill' }, isCompact: { true: 'h-14 w-17' } },
});

type Props = { furnitureType: FurnitureType; isGray?: boolean; className?: string };

export const FurnitureThumbnail = memo(({ furnitureType, isGray, className }: Props): ReactNode => {
  const isCompact = useIsCompact();
  const drawLayers = (paints: Paints): ReactNode => FURNITURE_LAYERS[furnitureType].map(({ name, hinge, draw }) => (
    <G key={name} transform={hinge && `rotate(${getHingeDegrees(hinge, RESTING_OPENNESS)} ${hinge.x} ${hinge.y})`}>
      {draw(paints)}
    </G>
  ));

  return (
    <View aria-hidden className={thumbnailStyle({ isGray, isCompact, className })}>
      <Canvas isGray={isGray} draw={drawLayers} />
    </View>
  );
});
