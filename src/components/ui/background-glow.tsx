import type { ReactNode } from 'react';
import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, G, RadialGradient, Stop } from 'react-native-svg';
import { useUniwind } from 'uniwind';

/** Centers and radii are percentages of the screen. */
const LIGHT_LAYERS = [
  { color: '#69DDFE', shape: { cx: 62, cy: 24, rx: 72, ry: 34 }, centerOpacity: 0.22, middleOpacity: 0.18 },
  { color: '#B7FF44', shape: { cx: 32, cy: 8, rx: 46, ry: 22 }, centerOpacity: 0.27, middleOpacity: 0.13 },
];
const DARK_LAYERS = [{ color: '#B0F845', shape: { cx: 53, cy: 0, rx: 100, ry: 48 }, centerOpacity: 0.31, middleOpacity: 0.11 }];

export const BackgroundGlow = memo((): ReactNode => {
  const id = useId();
  const layers = useUniwind().theme === 'dark' ? DARK_LAYERS : LIGHT_LAYERS;

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        {layers.map(({ color, shape, centerOpacity, middleOpacity }, index) => (
          <G key={color}>
            <Defs>
              <RadialGradient id={`${id}${index}`}>
                <Stop offset={0} stopColor={color} stopOpacity={centerOpacity} />
                <Stop offset={0.5} stopColor={color} stopOpacity={middleOpacity} />
                <Stop offset={1} stopColor={color} stopOpacity={0} />
              </RadialGradient>
            </Defs>
            <Ellipse {...shape} fill={`url(#${id}${index})`} />
          </G>
        ))}
      </Svg>
    </View>
  );
});
