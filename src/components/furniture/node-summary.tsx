import type { PropsWithChildren, ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import type { FurnitureType } from '@/lib/furniture/model';
import { Pressable, View } from 'react-native';
import { FurnitureThumbnail } from '../illustrations/furniture-thumbnail';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

type Props = PropsWithChildren<Omit<PressableProps, 'children'> & {
  title: string;
  /** Without it, the row has no thumbnail. */
  furnitureType?: FurnitureType;
  isGray: boolean;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}>;

/** The pressable top row of a node's card. `children` is the status under the title. */
export function NodeSummary({ title, furnitureType, isGray, accessory, children, ...props }: Props): ReactNode {
  return (
    <Pressable role="button" className="min-h-12 flex-row items-center gap-2 active:opacity-60" {...props}>
      {furnitureType && <FurnitureThumbnail furnitureType={furnitureType} isGray={isGray} />}
      <View className="flex-1 gap-0.5 ps-1">
        <Text variant="cardTitle">{title}</Text>
        {children}
      </View>
      {accessory ?? <Icon name="chevron" color="muted" />}
    </Pressable>
  );
}
