import type { PropsWithChildren, ReactNode } from 'react';
import type { ThemeColors } from './theme-colors';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useCSSVariable, useUniwind } from 'uniwind';
import { useIsRightToLeft } from '@/lib/i18n/use-language';
import { DirectionView } from './direction-view';
import { DoubleTapGuardProvider } from './double-tap-guard-provider';
import { COLOR_TOKENS, ThemeColorsContext } from './theme-colors';

const COLOR_VARIABLES = COLOR_TOKENS.map(token => `--color-${token}`);

/** Provides what every screen needs: gestures, safe areas, keyboard events, theme colors and the layout direction. */
export function UiProvider({ children }: PropsWithChildren): ReactNode {
  const { theme } = useUniwind();
  const isRightToLeft = useIsRightToLeft();
  const colorValues = useCSSVariable(COLOR_VARIABLES);
  const colors = useMemo(
    () => Object.fromEntries(COLOR_TOKENS.map((token, index) => [token, colorValues[index]])) as ThemeColors,
    [colorValues],
  );

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
          <ThemeColorsContext value={colors}>
            <DoubleTapGuardProvider>
              <DirectionView direction={isRightToLeft ? 'rtl' : 'ltr'} className="flex-1">{children}</DirectionView>
            </DoubleTapGuardProvider>
          </ThemeColorsContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
