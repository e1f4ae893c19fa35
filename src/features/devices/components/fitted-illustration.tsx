import type { ComponentProps, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { CANVAS_STYLE } from '@/components/illustrations/drawing';
import { FurnitureIllustration } from '@/components/illustrations/furniture-illustration';

const MIN_WIDTH = 90;

/** Draws the piece as large as the screen's other content allows, or not at all. */
export function FittedIllustration(props: ComponentProps<typeof FurnitureIllustration>): ReactNode {
  const [width, setWidth] = useState(0);

  function fitWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(Math.min(layout.width, layout.height * CANVAS_STYLE.aspectRatio));
  }

  return (
    <View className="grow items-center justify-center" onLayout={fitWidth}>
      {width >= MIN_WIDTH && <View className="absolute" style={{ width }}><FurnitureIllustration {...props} /></View>}
    </View>
  );
}
