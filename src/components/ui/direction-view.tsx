import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { LayoutDirection } from 'uniwind';

type Props = PropsWithChildren<{ direction: 'ltr' | 'rtl'; className?: string }>;

export function DirectionView({ direction, className, children }: Props): ReactNode {
  // LayoutDirection sets the direction on a `display: contents` view, where Yoga ignores it.
  return (
    <LayoutDirection rtl={direction === 'rtl'}>
      <View className={className} style={{ direction }}>{children}</View>
    </LayoutDirection>
  );
}
