import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../ui/card';

const ROW_OPACITIES = [0.9, 0.45];

/** Marks where the results of a running scan will appear. */
export function PlaceholderRows(): ReactNode {
  return ROW_OPACITIES.map(opacity => (
    <Card key={opacity} className="flex-row items-center gap-3 p-3.5" style={{ opacity }}>
      <View className="size-12 rounded-field bg-fill" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 w-1/2 rounded-full bg-fill" />
        <View className="h-2.5 w-1/3 rounded-full bg-fill" />
      </View>
    </Card>
  ));
}
