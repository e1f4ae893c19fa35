import type { ReactNode } from 'react';
import type { FurnitureNode } from '@/lib/furniture/model';
import { useNavigation } from '@react-navigation/native';
import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { HoldPads } from '@/components/furniture/hold-pads';
import { NodeSummary } from '@/components/furniture/node-summary';
import { FurnitureIllustration } from '@/components/illustrations/furniture-illustration';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { useDoubleTapGuard } from '@/components/ui/double-tap-guard';
import { useAppStore } from '@/hooks/use-app-store';
import { isUnreachable, useNodeAvailability } from '@/hooks/use-availability';
import { useControllers } from '@/hooks/use-controllers';
import { selectEmergencyStopNodeIds, selectNodeMotion, selectPriorityNodeId } from '@/stores/motion-state';
import { useRetainedHeight } from '../hooks/use-retained-height';
import { CardStatus } from './card-status';
import { EmergencyStopButton } from './emergency-stop-button';
import { FailedStopNotice } from './failed-stop-notice';
import { PriorityCardContext } from './priority-card-context';
import { RunProgress } from './run-progress';

type Props = { node: FurnitureNode; hasLargeIllustration: boolean };

/** Subscribes to the state of its own node only, so that motion renders no other card. */
export const DeviceCard = memo(({ node, hasLargeIllustration }: Props): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { discovery } = useControllers();
  const priorityCardRef = use(PriorityCardContext);
  const availability = useNodeAvailability(node.id);
  const motion = useAppStore('motion', state => selectNodeMotion(state, node.id));
  const hasPriority = useAppStore('motion', state => selectPriorityNodeId(state) === node.id);
  const hasEmergencyStop = useAppStore('motion', state => selectEmergencyStopNodeIds(state).has(node.id));
  const retainedHeightProps = useRetainedHeight(hasEmergencyStop);
  // "Check again" disappears when it is pressed, and the next card moves up.
  useDoubleTapGuard(availability === 'offline');
  const isGray = isUnreachable(availability);
  const idleVariant = availability === 'offline' ? 'dashed' : 'plain';

  return (
    <Card
      ref={hasPriority ? priorityCardRef : null}
      testID={`card-${node.id}`}
      variant={motion ? 'highlighted' : idleVariant}
      className="gap-3 p-3"
      {...retainedHeightProps}
    >
      <NodeSummary
        title={node.nickname}
        furnitureType={hasLargeIllustration ? undefined : node.furnitureType}
        isGray={isGray}
        accessibilityHint={t('devices.openControlsHint')}
        onPress={() => navigation.navigate('DeviceControl', { nodeId: node.id })}
      >
        <CardStatus node={node} />
      </NodeSummary>
      {hasLargeIllustration && (
        <FurnitureIllustration
          furnitureType={node.furnitureType}
          direction={motion?.direction}
          isGray={isGray}
          className="w-11/12"
        />
      )}
      {motion?.kind === 'run' && <RunProgress run={motion} />}
      <FailedStopNotice nodeId={node.id} hasEmergencyStop={hasEmergencyStop} />
      {hasEmergencyStop ? <EmergencyStopButton nodeId={node.id} /> : <HoldPads node={node} />}
      {availability === 'offline' && !hasEmergencyStop && (
        <Button
          variant="link"
          size="small"
          icon="retry"
          label={t('devices.checkAgain')}
          className="-my-1.5"
          onPress={() => discovery.checkNode(node.id)}
        />
      )}
    </Card>
  );
});
