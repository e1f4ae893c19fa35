import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';
import { NodeSearch } from '@/components/discovery/node-search';
import { Radar } from '@/components/discovery/radar';
import { AvailabilityLabel } from '@/components/furniture/availability-label';
import { NodeSummary } from '@/components/furniture/node-summary';
import { SLIDE_IN } from '@/components/ui/animation';
import { Card } from '@/components/ui/card';
import { Message } from '@/components/ui/message';
import { isUnreachable, useIsConnected, useNodeAvailability } from '@/hooks/use-availability';
import { useNodeDiscovery } from '@/hooks/use-node-discovery';
import { DEFAULT_NODE_SETTINGS } from '@/lib/furniture/model';

const FoundNodeRow = memo(({ nodeId }: { nodeId: string }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGray = isUnreachable(useNodeAvailability(nodeId));

  return (
    <Animated.View entering={SLIDE_IN}>
      <Card className="p-3">
        <NodeSummary
          title={t('furniture.board', { id: nodeId })}
          furnitureType={DEFAULT_NODE_SETTINGS.furnitureType}
          isGray={isGray}
          onPress={() => navigation.navigate('DeviceAdd', { nodeId })}
        >
          <AvailabilityLabel nodeId={nodeId} />
        </NodeSummary>
      </Card>
    </Animated.View>
  );
});

export function AddDeviceSection(): ReactNode {
  const { t } = useTranslation();
  const { status, nodeIds } = useNodeDiscovery();
  const isSearching = useIsConnected() && status === 'searching';

  return (
    <NodeSearch rowCount={nodeIds.length}>
      {nodeIds.length > 0 && (
        <Message
          picture={<Radar icon="sofa" isSmall isSearching={isSearching} />}
          title={t('discovery.results.title')}
          body={t('discovery.results.body')}
        >
          {nodeIds.map(nodeId => <FoundNodeRow key={nodeId} nodeId={nodeId} />)}
        </Message>
      )}
    </NodeSearch>
  );
}
