import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StopWarning } from '@/components/furniture/stop-warning';
import { Button } from '@/components/ui/button';
import { useRemainingSeconds } from '@/components/ui/use-countdown';
import { useAppStore } from '@/hooks/use-app-store';
import { useIsConnected } from '@/hooks/use-availability';
import { useControllers } from '@/hooks/use-controllers';
import { selectFailedStop } from '@/stores/motion-state';

/** Warns while the stop of the node's run is unconfirmed. It renders nothing otherwise. */
export function FailedStopNotice({ nodeId, hasEmergencyStop }: { nodeId: string; hasEmergencyStop?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { motion } = useControllers();
  const isConnected = useIsConnected();
  const stop = useAppStore('motion', state => selectFailedStop(state, nodeId));
  const seconds = useRemainingSeconds(stop?.deadline ?? 0);

  return stop && (
    <>
      <StopWarning text={t('motion.mayStillMove')} detail={t('motion.secondsLeft', { seconds })} />
      {isConnected && !hasEmergencyStop && (
        <Button variant="destructive" label={t('motion.sendStopAgain')} onPress={() => motion.pressEmergencyStop(nodeId)} />
      )}
    </>
  );
}
