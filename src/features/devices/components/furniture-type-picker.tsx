import type { ReactNode } from 'react';
import type { FurnitureType } from '@/lib/furniture/model';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FurnitureThumbnail } from '@/components/illustrations/furniture-thumbnail';
import { Card } from '@/components/ui/card';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { Text } from '@/components/ui/text';
import { FURNITURE_TYPES } from '@/lib/furniture/model';

type Props = { value: FurnitureType; onChange: (furnitureType: FurnitureType) => void };

export function FurnitureTypePicker({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('furniture.type')} className="flex-row gap-2">
      {FURNITURE_TYPES.map(type => (
        <SpringPressable key={type} role="radio" aria-checked={type === value} className="flex-1" onPress={() => onChange(type)}>
          <Card variant={type === value ? 'highlighted' : 'plain'} className="grow px-1 pt-1.5 pb-2.5">
            <FurnitureThumbnail furnitureType={type} className="w-full bg-transparent p-0" />
            <Text variant="caption" weight="semibold" color={type === value ? 'foreground' : 'muted'} className="text-center">
              {t(`furniture.types.${type}`)}
            </Text>
          </Card>
        </SpringPressable>
      ))}
    </View>
  );
}
