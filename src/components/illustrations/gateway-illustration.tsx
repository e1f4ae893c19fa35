import type { ReactNode } from 'react';
import type { Paints } from './drawing';
import { View } from 'react-native';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { cn } from 'tailwind-variants';
import { Canvas } from './canvas';
import { CANVAS_STYLE, drawLeg, drawShadow } from './drawing';

function drawGateway(paints: Paints): ReactNode {
  return (
    <>
      {drawShadow(paints)}
      <G fill="none" stroke={paints.accent} strokeWidth={8} strokeLinecap="round">
        <Path d="M208 44a32 32 0 0 0 0 44M256 44a32 32 0 0 1 0 44" />
        <Path d="M191 28a56 56 0 0 0 0 76M273 28a56 56 0 0 1 0 76" opacity={0.5} />
      </G>
      <Rect x={226} y={70} width={12} height={70} rx={6} fill={paints.frame} />
      <Circle cx={232} cy={66} r={14} fill={paints.accent} />
      {drawLeg(104, paints)}
      {drawLeg(242, paints)}
      <Rect x={78} y={134} width={204} height={78} rx={22} fill={paints.body} />
      <Rect x={72} y={122} width={216} height={34} rx={17} fill={paints.cushion} />
      <Rect x={98} y={172} width={76} height={22} rx={11} fill={paints.metal} />
      {[114, 136, 158].map(x => <Circle key={x} cx={x} cy={183} r={5} fill={paints.accent} />)}
      {[216, 229, 242, 255].map(x => <Rect key={x} x={x} y={172} width={5} height={22} rx={2.5} fill={paints.frame} />)}
    </>
  );
}

export function GatewayIllustration({ isGray, className }: { isGray?: boolean; className?: string }): ReactNode {
  return (
    <View aria-hidden className={cn('w-full self-center', className)} style={CANVAS_STYLE}>
      <Canvas isGray={isGray} draw={drawGateway} />
    </View>
  );
}
