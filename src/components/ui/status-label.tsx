import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { Text } from './text';

const dotStyle = tv({
  base: 'size-2 rounded-full',
  variants: {
    color: { 'success': 'bg-success', 'accent-text': 'bg-accent-text', 'warning': 'bg-warning', 'error': 'bg-error', 'muted': 'bg-muted' },
  },
});

export type StatusColor = keyof typeof dotStyle.variants.color;

export function StatusDot({ color }: { color: StatusColor }): ReactNode {
  return <View className={dotStyle({ color })} />;
}

type Props = { color: StatusColor; status: string; detail?: string; maxLineCount?: number };

export function StatusLabel({ color, status, detail, maxLineCount }: Props): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <StatusDot color={color} />
      <Text variant="caption" weight="medium" color={color} numberOfLines={maxLineCount} className="shrink tabular-nums">
        {detail ? `${status} · ${detail}` : status}
      </Text>
    </View>
  );
}
