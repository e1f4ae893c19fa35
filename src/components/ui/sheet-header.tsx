import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from './button';
import { Text } from './text';

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Text variant="subheading" role="heading" className="flex-1">{title}</Text>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}
