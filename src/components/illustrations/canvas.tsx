import type { ReactNode } from 'react';
import type { Paints } from './drawing';
import { useId } from 'react';
import Svg, { Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';
import { useUniwind } from 'uniwind';
import { CANVAS_SIZE } from './drawing';

const SHARED_COLORS = { accent: ['#C6F56B', '#84CC16'], wood: '#B98A5A' } as const;

/** Upholstery shades run from lightest to darkest. */
const PALETTES = {
  light: { ...SHARED_COLORS, upholstery: ['#D5DECE', '#AFBDA7', '#8E9E86', '#76866F'], metal: '#59615A' },
  dark: { ...SHARED_COLORS, upholstery: ['#838C83', '#636B64', '#474E48', '#363C37'], metal: '#242825' },
  lightGray: { upholstery: ['#E4E5E7', '#D3D5D8', '#C2C5C9', '#B3B6BB'], accent: ['#DDDFE1', '#C2C5C9'], wood: '#C2C5C9', metal: '#A5A8AD' },
  darkGray: { upholstery: ['#595B5D', '#4A4C4E', '#3E4042', '#343638'], accent: ['#626466', '#4A4C4E'], wood: '#4A4C4E', metal: '#2C2E30' },
} as const;

type Props = { isGray?: boolean; draw: (paints: Paints) => ReactNode };

/** The SVG surface and theme-dependent paints that all illustrations share. It fills its parent. */
export function Canvas({ isGray = false, draw }: Props): ReactNode {
  const id = useId();
  const theme = useUniwind().theme === 'dark' ? 'dark' : 'light';
  const { upholstery, accent, wood, metal } = PALETTES[isGray ? `${theme}Gray` as const : theme];
  const gradients = { cushion: upholstery.slice(0, 2), body: upholstery.slice(1, 3), accent };
  const getUrl = (name: keyof Paints): string => `url(#${id}${name})`;

  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE.width} ${CANVAS_SIZE.height}`}>
      <Defs>
        {Object.entries(gradients).map(([name, [topColor, bottomColor]]) => (
          <LinearGradient key={name} id={`${id}${name}`} x1={0.6} y1={0} x2={0.3} y2={1}>
            <Stop offset={0} stopColor={topColor} />
            <Stop offset={1} stopColor={bottomColor} />
          </LinearGradient>
        ))}
        <RadialGradient id={`${id}shadow`}>
          <Stop offset={0} stopColor="black" stopOpacity={0.16} />
          <Stop offset={1} stopColor="black" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {draw({
        cushion: getUrl('cushion'),
        body: getUrl('body'),
        accent: getUrl('accent'),
        shadow: getUrl('shadow'),
        frame: upholstery[3],
        wood,
        metal,
      })}
    </Svg>
  );
}
