import type { ReactNode } from 'react';
import type { Paints } from './drawing';
import type { FurnitureType } from '@/lib/furniture/model';
import { Circle, Path, Rect } from 'react-native-svg';
import { drawLeg, drawShadow } from './drawing';

export type Hinge = { x: number; y: number; closedDegrees: number; openDegrees: number };

/** A part of a drawing, in painting order. A layer with a hinge rotates while the piece moves. */
export type Layer = { name: string; hinge?: Hinge; draw: (paints: Paints) => ReactNode };

function drawSeam(x: number, width: number, { frame }: Paints): ReactNode {
  return <Path d={`M${x} 197h${width}`} stroke={frame} strokeWidth={1.5} strokeDasharray="4 5" strokeLinecap="round" />;
}

function createFootrest(x: number, y: number): Layer {
  return {
    name: 'footrest',
    hinge: { x, y, closedDegrees: 84, openDegrees: 6 },
    draw: paints => (
      <>
        <Rect x={x - 14} y={y + 7} width={60} height={6} rx={3} fill={paints.metal} />
        <Rect x={x + 2} y={y - 14} width={60} height={26} rx={13} fill={paints.accent} />
      </>
    ),
  };
}

const RECLINER_LAYERS: Layer[] = [
  { name: 'shadow', draw: drawShadow },
  {
    name: 'backrest',
    hinge: { x: 130, y: 174, closedDegrees: -10, openDegrees: -42 },
    draw: paints => (
      <>
        <Rect x={98} y={40} width={38} height={152} rx={19} fill={paints.body} />
        <Rect x={118} y={84} width={38} height={96} rx={19} fill={paints.cushion} />
        <Rect x={118} y={38} width={40} height={52} rx={19} fill={paints.accent} />
      </>
    ),
  },
  createFootrest(250, 160),
  {
    name: 'seat',
    draw: paints => (
      <>
        <Rect x={130} y={170} width={116} height={38} rx={12} fill={paints.frame} />
        <Rect x={128} y={142} width={134} height={36} rx={18} fill={paints.cushion} />
        {drawLeg(122, paints)}
        {drawLeg(206, paints)}
        <Rect x={108} y={126} width={124} height={86} rx={20} fill={paints.body} />
        {drawSeam(124, 92, paints)}
        <Rect x={102} y={112} width={138} height={30} rx={15} fill={paints.cushion} />
        <Rect x={186} y={156} width={28} height={13} rx={6.5} fill={paints.metal} />
        <Circle cx={194} cy={162.5} r={3} fill={paints.accent} />
        <Circle cx={206} cy={162.5} r={3} fill={paints.cushion} />
      </>
    ),
  },
];

const SOFA_LAYERS: Layer[] = [
  {
    name: 'corner',
    draw: paints => (
      <>
        {drawShadow(paints)}
        {drawLeg(306, paints)}
        <Rect x={92} y={92} width={232} height={100} rx={18} fill={paints.frame} />
        <Rect x={104} y={76} width={104} height={76} rx={20} fill={paints.body} />
        <Rect x={210} y={76} width={104} height={76} rx={20} fill={paints.body} />
        <Rect x={120} y={174} width={208} height={36} rx={12} fill={paints.frame} />
        <Rect x={150} y={144} width={160} height={34} rx={15} fill={paints.body} />
        <Rect x={256} y={102} width={46} height={46} rx={13} transform="rotate(12 279 125)" fill={paints.cushion} />
        <Rect x={302} y={120} width={36} height={92} rx={17} fill={paints.cushion} />
      </>
    ),
  },
  {
    name: 'backrest',
    hinge: { x: 82, y: 176, closedDegrees: -8, openDegrees: -30 },
    draw: paints => (
      <>
        <Rect x={52} y={66} width={36} height={126} rx={18} fill={paints.body} />
        <Rect x={72} y={100} width={36} height={80} rx={18} fill={paints.cushion} />
        <Rect x={70} y={62} width={38} height={44} rx={17} fill={paints.accent} />
      </>
    ),
  },
  createFootrest(196, 164),
  {
    name: 'seat',
    draw: paints => (
      <>
        <Rect x={84} y={146} width={124} height={36} rx={17} fill={paints.cushion} />
        {drawLeg(72, paints)}
        {drawLeg(154, paints)}
        <Rect x={58} y={130} width={122} height={84} rx={18} fill={paints.cushion} />
        {drawSeam(74, 90, paints)}
      </>
    ),
  },
];

const BED_LAYERS: Layer[] = [
  {
    name: 'headboard',
    draw: paints => (
      <>
        {drawShadow(paints)}
        {drawLeg(56, paints)}
        {drawLeg(296, paints)}
        <Rect x={28} y={92} width={22} height={120} rx={11} fill={paints.body} />
      </>
    ),
  },
  {
    name: 'backrest',
    hinge: { x: 160, y: 176, closedDegrees: 4, openDegrees: 38 },
    draw: paints => (
      <>
        <Rect x={58} y={140} width={116} height={36} rx={16} fill={paints.cushion} />
        <Rect x={64} y={120} width={58} height={24} rx={12} fill={paints.accent} />
      </>
    ),
  },
  {
    name: 'mattress',
    draw: paints => (
      <>
        <Rect x={150} y={140} width={178} height={36} rx={16} fill={paints.cushion} />
        <Rect x={236} y={135} width={64} height={45} rx={9} fill={paints.accent} />
        <Rect x={38} y={174} width={294} height={38} rx={13} fill={paints.body} />
        {drawSeam(56, 258, paints)}
      </>
    ),
  },
];

export const FURNITURE_LAYERS: Record<FurnitureType, Layer[]> = { recliner: RECLINER_LAYERS, sofa: SOFA_LAYERS, bed: BED_LAYERS };

/** How far a piece at rest is drawn open, from 0 to 1. The gateway reports no position. */
export const RESTING_OPENNESS = 0.45;

export function getHingeDegrees({ closedDegrees, openDegrees }: Hinge, openness: number): number {
  'worklet';
  return closedDegrees + (openDegrees - closedDegrees) * openness;
}
