import type { ReactNode } from 'react';
import type { Deadline } from '@/lib/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RECONNECT_WINDOW_MS } from '@/controllers/connection/connection-controller';
import { useAppStore } from '@/hooks/use-app-store';
import { useControllers } from '@/hooks/use-controllers';
import { useIsGatewaySaved } from '@/hooks/use-is-gateway-saved';
import { BluetoothNotice } from '../permissions/bluetooth-notice';
import { Button } from '../ui/button';
import { CountdownBar } from '../ui/countdown-bar';
import { Notice } from '../ui/notice';
import { Text } from '../ui/text';
import { useRemainingSeconds } from '../ui/use-countdown';

function ReconnectingNotice({ deadline }: { deadline: Deadline }): ReactNode {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(deadline);
  return (
    <Notice icon="gateway" tone="warning" title={t('connection.reconnecting')} body={t('connection.failures.unreachable.body')}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1"><CountdownBar deadline={deadline} durationMs={RECONNECT_WINDOW_MS} /></View>
        <Text variant="caption" color="muted" className="tabular-nums">{t('common.seconds', { seconds })}</Text>
      </View>
    </Notice>
  );
}

/** Explains why the gateway is not connected. It renders nothing while connected, and during the first attempt. */
export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { retryConnection } = useControllers().connection;
  const connection = useAppStore('connection', state => state);
  const isGatewaySaved = useIsGatewaySaved();

  if (connection.status === 'reconnecting')
    return <ReconnectingNotice deadline={connection.deadline} />;
  if (connection.status !== 'failed')
    return <BluetoothNotice />;

  const textKey = `connection.failures.${connection.failure}` as const;
  return (
    <Notice icon="unplug" tone="error" title={t(`${textKey}.title`)} body={t(`${textKey}.body`)}>
      <View className="flex-row flex-wrap gap-2">
        <Button size="small" label={t('common.retry')} className="grow" onPress={retryConnection} />
        {isGatewaySaved && (
          <Button
            size="small"
            variant="secondary"
            label={t('connection.findAgain')}
            className="grow"
            onPress={() => navigation.navigate('FindGateway')}
          />
        )}
      </View>
    </Notice>
  );
}
