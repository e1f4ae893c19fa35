import type { ReactNode } from 'react';
import type { FurnitureNode } from '@/lib/furniture/model';
import type { Run } from '@/stores/motion-state';
import { useTranslation } from 'react-i18next';
import { AvailabilityLabel } from '@/components/furniture/availability-label';
import { StatusLabel } from '@/components/ui/status-label';
import { useRemainingSeconds } from '@/components/ui/use-countdown';
import { useAppStore } from '@/hooks/use-app-store';
import { selectFailedStop, selectNodeMotion } from '@/stores/motion-state';

function RunStatus({ run }: { run: Run }): ReactNode {
  const { t } = useTranslation();
  const seconds = useRemainingSeconds(run.deadline);
  return (
    <StatusLabel
      color="accent-text"
      status={t(`motion.movingDirection.${run.direction}`)}
      detail={t('motion.secondsLeft', { seconds })}
    />
  );
}

export function CardStatus({ node }: { node: FurnitureNode }): ReactNode {
  const { t } = useTranslation();
  const motion = useAppStore('motion', state => selectNodeMotion(state, node.id));
  const hasFailedStop = useAppStore('motion', state => selectFailedStop(state, node.id) !== null);
  const phrase = node.forwardPhrase ?? node.backwardPhrase;

  if (motion?.kind === 'run')
    return <RunStatus run={motion} />;
  if (hasFailedStop)
    return <StatusLabel color="error" status={t('motion.stopNotConfirmed')} />;

  const onlineText = phrase === null ? undefined : `${t('furniture.online')} · ${t('common.quoted', { text: phrase })}`;
  return <AvailabilityLabel nodeId={node.id} onlineText={onlineText} />;
}
