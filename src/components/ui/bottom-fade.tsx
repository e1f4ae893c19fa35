import type { ReactNode } from 'react';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { cn } from 'tailwind-variants';
import { useThemeColors } from './theme-colors';

/** Fades scrolling content into the background above a bar at the bottom of the screen. */
export function BottomFade({ className }: { className: string }): ReactNode {
  const { background } = useThemeColors();
  return (
    <View className={cn('pointer-events-none absolute inset-x-0', className)}>
      <LinearGradient colors={[`${background}00`, background]} style={StyleSheet.absoluteFill} />
    </View>
  );
}
