import type { PropsWithChildren, ReactNode } from 'react';
import type { Tone } from './icon-tile';
import type { IconName } from './icons';
import { View } from 'react-native';
import { Card } from './card';
import { IconTile } from './icon-tile';
import { Text } from './text';

type Props = PropsWithChildren<{ icon: IconName; tone?: Tone; title: string; body: string }>;

/** A card that explains a condition. Its children are the actions that resolve it. */
export function Notice({ icon, tone, title, body, children }: Props): ReactNode {
  return (
    <Card className="gap-3 p-3.5">
      <View accessible className="flex-row gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 justify-center">
          <Text weight="semibold">{title}</Text>
          <Text variant="caption" color="muted">{body}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
