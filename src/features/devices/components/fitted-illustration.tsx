import type { ComponentProps, ReactNode } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { CANVAS_STYLE } from '@/components/illustrations/drawing';
import { FurnitureIllustration } from '@/components/illustrations/furniture-illustration';

/** Draws the piece as large as the space that the screen's other content leaves. */
export function FittedIllustration(props: ComponentProps<typeof FurnitureIllustration>): ReactNode {
  const [width, setWidth] = useState(0);

  function fitWidth({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setWidth(Math.min(layout.width, layout.height * CANVAS_STYLE.aspectRatio));
  }

  return (
    <View className="min-h-16 grow items-center justify-center" onLayout={fitWidth}>
      <View className="absolute" style={{ width }}><FurnitureIllustration {...props} /></View>
    </View>
  );
}
