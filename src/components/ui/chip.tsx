import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';

const chipStyle = tv({
  base: 'min-h-9 max-w-full shrink flex-row items-center gap-1.5 rounded-full border border-border bg-card px-3 py-1',
  variants: { isActive: { true: 'border-accent bg-accent' } },
});

export function Chip({ isActive, testID, children }: PropsWithChildren<{ isActive?: boolean; testID?: string }>): ReactNode {
  return <View accessible testID={testID} className={chipStyle({ isActive })}>{children}</View>;
}
