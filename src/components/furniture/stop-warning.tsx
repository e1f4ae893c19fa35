import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppStore } from '@/hooks/use-app-store';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function StopWarning({ text, detail }: { text: string; detail?: string }): ReactNode {
  return (
    <View accessible role="alert" className="flex-row items-center gap-3 rounded-button bg-error-tint p-3">
      <Icon name="alert" color="error" size={24} />
      <View className="flex-1">
        <Text weight="semibold" color="error">{text}</Text>
        {detail !== undefined && <Text variant="caption" weight="medium" color="error" className="tabular-nums">{detail}</Text>}
      </View>
    </View>
  );
}

/** Warns in a confirmation while a stop is pending, for `nodeId` or, without it, for any node. */
export function PendingStopWarning({ nodeId }: { nodeId?: string }): ReactNode {
  const { t } = useTranslation();
  const isPending = useAppStore('motion', state => state.pendingStops.some(stop => !nodeId || stop.nodeId === nodeId));
  return isPending && <StopWarning text={t('settings.pendingStopWarning')} />;
}
