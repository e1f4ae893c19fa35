import type { ReactNode } from 'react';
import { Ellipse, Path } from 'react-native-svg';

export const CANVAS_SIZE = { width: 360, height: 260 };
export const CANVAS_STYLE = { aspectRatio: CANVAS_SIZE.width / CANVAS_SIZE.height };

/** The fill values that a drawing can use. */
export type Paints = Record<'cushion' | 'body' | 'frame' | 'accent' | 'wood' | 'metal' | 'shadow', string>;

export function drawShadow({ shadow }: Paints): ReactNode {
  return <Ellipse cx={180} cy={231} rx={160} ry={13} fill={shadow} />;
}

export function drawLeg(x: number, { wood }: Paints): ReactNode {
  return <Path d={`M${x} 208h14l-3 21a4 4 0 0 1-8 0z`} fill={wood} />;
}
