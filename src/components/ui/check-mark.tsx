import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View className={`size-6 items-center justify-center rounded-full ${isChecked ? 'bg-accent-text' : 'border-2 border-muted'}`}>
      {isChecked && <Icon name="check" color="background" size={16} />}
    </View>
  );
}
