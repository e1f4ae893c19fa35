import type { ReactNode } from 'react';
import type { PadNode, PadSize } from './hold-pad';
import { memo } from 'react';
import { View } from 'react-native';
import { HoldPad } from './hold-pad';

const PAD_ORDER = ['backward', 'forward'] as const;

/** Two equally wide pads, which stack when a label does not fit half the row. */
export const HoldPads = memo(({ node, size = 'list' }: { node: PadNode; size?: PadSize }): ReactNode => (
  <View className="-m-1.5 flex-row flex-wrap">
    {PAD_ORDER.map(direction => (
      <View key={direction} className="max-w-full min-w-[49.9%] grow p-1.5">
        <HoldPad node={node} direction={direction} size={size} />
      </View>
    ))}
  </View>
));
