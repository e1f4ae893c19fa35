import type { ReactNode, Ref } from 'react';
import type { ViewProps } from 'react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { tv } from 'tailwind-variants';
import { useThemeColors } from './theme-colors';

const cardStyle = tv({
  base: 'rounded-card border bg-card',
  variants: {
    variant: {
      plain: 'border-border shadow-soft',
      highlighted: 'border-accent-strong shadow-soft',
      dashed: 'border-dashed border-muted/45',
    },
  },
});

type Props = ViewProps & { ref?: Ref<View>; variant?: keyof typeof cardStyle.variants.variant };

export function Card({ variant = 'plain', className, children, ...props }: Props): ReactNode {
  const colors = useThemeColors();
  return (
    <View className={cardStyle({ variant, className })} {...props}>
      {variant === 'highlighted' && (
        <View className="pointer-events-none absolute inset-0 overflow-hidden rounded-[19px]">
          <LinearGradient colors={[colors['accent-tint'], colors.card]} locations={[0, 0.7]} style={StyleSheet.absoluteFill} />
        </View>
      )}
      {children}
    </View>
  );
}
