import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DISCOVERY_DURATION_MS } from '@/controllers/connection/discovery-controller';
import { useAppStore } from '@/hooks/use-app-store';
import { useGatewayStatus } from '@/hooks/use-availability';
import { useControllers } from '@/hooks/use-controllers';
import { MAX_NODE_COUNT } from '@/lib/furniture/model';
import { StateIllustration } from '../illustrations/state-illustration';
import { CountdownBar } from '../ui/countdown-bar';
import { Icon } from '../ui/icon';
import { Message } from '../ui/message';
import { Text } from '../ui/text';
import { Radar } from './radar';
import { SearchProgress } from './search-progress';

function EmptyResult({ cause }: { cause: 'searching' | 'noneFound' | 'gatewayOffline' }): ReactNode {
  const { t } = useTranslation();
  const picture = cause === 'searching'
    ? <Radar icon="sofa" />
    : <StateIllustration subject="recliner" badgeIcon={cause === 'noneFound' ? 'searchFailed' : 'unplug'} isFailure />;

  return (
    <View className="grow justify-center py-2">
      <Message picture={picture} title={t(`discovery.${cause}.title`)} body={t(`discovery.${cause}.body`)} />
    </View>
  );
}

/** Surrounds the rows of a node discovery with its empty states and its progress. */
export function NodeSearch({ rowCount, children }: PropsWithChildren<{ rowCount: number }>): ReactNode {
  const { t } = useTranslation();
  const { startDiscovery } = useControllers().discovery;
  const { status, deadline, isLimitExceeded } = useAppStore('discovery', state => state);
  const gatewayStatus = useGatewayStatus();
  const searchState = status === 'finished' ? 'noneFound' : 'searching';

  return (
    <>
      {rowCount === 0 && <EmptyResult cause={gatewayStatus === 'offline' ? 'gatewayOffline' : searchState} />}
      {isLimitExceeded && (
        <View accessible role="alert" className="flex-row items-center gap-3 rounded-button bg-warning-tint p-3">
          <Icon name="alert" color="warning" size={24} />
          <Text weight="medium" className="flex-1">{t('discovery.limitExceeded', { maxCount: MAX_NODE_COUNT })}</Text>
        </View>
      )}
      {children}
      {gatewayStatus === 'connected' && status !== 'idle' && (
        <View>
          <SearchProgress isSearching={status === 'searching'} deadline={deadline} onSearchAgain={startDiscovery} />
          <View className="h-1.5 w-40 self-center">
            {status === 'searching' && <CountdownBar deadline={deadline} durationMs={DISCOVERY_DURATION_MS} />}
          </View>
        </View>
      )}
    </>
  );
}
